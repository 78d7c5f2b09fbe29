import { useNavigation } from "@react-navigation/native";
import { TextButton } from "@/components/common/TextButton";
import { t } from "@/constants/strings";
import { useEditor, useEditorState } from "@/hooks/editor/editorSession";
import { saveEditor } from "@/hooks/editor/saveEditor";
import { useEditorLifecycle } from "@/hooks/editor/useEditorLifecycle";

/** Save, and with it the watch over unsaved changes, whose renders reach no further than here. */
export function SaveAction() {
  const editor = useEditor();
  const navigation = useNavigation();
  const isSaving = useEditorState((state) => state.phase === "saving");
  useEditorLifecycle();
  return (
    <TextButton
      label={t("common.save")}
      look="plain"
      isBusy={isSaving}
      onPress={() => saveEditor(editor, navigation)}
    />
  );
}
