import { t } from "@/constants/strings";
import { DECIMAL_MARK } from "@/device/locale";
import { isAwaitingAddition } from "@/hooks/editor/editorSession";
import { tellFailure, tellUser } from "@/hooks/store/useFeedbackStore";
import { showSavedItem } from "@/hooks/store/useItemStore";
import { judgePlan } from "@/hooks/store/usePlanStore";
import { readDraft } from "@/rules/editor/readDraft";
import { failureCode } from "@/rules/errors";
import { saveItem } from "@/services/items";

// A photo or a position that is on its way belongs to this save.
const additionsDone = (editor) =>
  new Promise((resolve) => {
    const stop = editor.subscribe((state) => {
      if (isAwaitingAddition(state)) return;
      stop();
      resolve();
    });
  });

async function checkAndSave(editor, navigation) {
  if (isAwaitingAddition(editor.getState())) await additionsDone(editor);
  if (editor.getState().phase !== "saving") return;
  const { problems, content, dropped } = readDraft(editor.getState().draft, DECIMAL_MARK);
  editor.setState({ problems });
  if (editor.form.showFirstProblem(problems)) return;
  const item = await saveItem(content);
  editor.close(item.photoPath);
  showSavedItem(item);
  navigation.popTo("Detail");
  tellUser(dropped > 0 ? t("editor.savedWithout", { count: dropped }) : t("editor.saved"));
}

export async function saveEditor(editor, navigation) {
  if (editor.getState().phase !== "editing") return;
  editor.setState({ phase: "saving" });
  try {
    await checkAndSave(editor, navigation);
  } catch (error) {
    judgePlan();
    if (failureCode(error) === "needsPremium") navigation.navigate("Paywall");
    else tellFailure(error, "saveFailed");
  }
  if (editor.getState().phase !== "saving") return;
  editor.setState({ phase: "editing" });
  await editor.storeDraft();
}
