import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { t } from "@/constants/strings";
import { watchForeground } from "@/device/foreground";
import { isDraftOpen, useEditor, useEditorState } from "@/hooks/editor/editorSession";
import { addPhoto } from "@/hooks/editor/photoActions";
import { discardQuestion, useLeaveGuard } from "@/hooks/form/useLeaveGuard";
import { askUser, tellUser } from "@/hooks/store/useFeedbackStore";
import { forgetDraft } from "@/services/drafts";

const DRAFT_PAUSE = 300;
const DRAFT_TIMING = { maxWait: 2000 };

function discard(editor) {
  if (editor.getState().phase === "closed") return;
  forgetDraft().catch(() => {});
  editor.close();
}

async function mayLeave(editor) {
  if (isDraftOpen(editor.getState()) && (await askUser(discardQuestion()))) discard(editor);
  return editor.getState().phase === "closed";
}

/** Keeps the stored draft up to date, asks before changes are thrown away, and tidies up after. */
export function useEditorLifecycle() {
  const editor = useEditor();
  const storeSoon = useDebouncedCallback(editor.storeDraft, DRAFT_PAUSE, DRAFT_TIMING);

  useLeaveGuard(useEditorState(editor.isUnfinished), () => mayLeave(editor));

  useEffect(() => {
    const stopWatchingDraft = editor.subscribe((state, before) => {
      if (state.draft !== before.draft) storeSoon();
    });
    const stopWatchingApp = watchForeground((isActive) => isActive || editor.storeDraft());
    return () => {
      stopWatchingDraft();
      stopWatchingApp();
      storeSoon.cancel();
      // Still unfinished, it was not the user who closed it: the draft is the work's only copy.
      if (editor.isUnfinished(editor.getState())) editor.storeDraft();
      else discard(editor);
    };
  }, [editor, storeSoon]);

  useEffect(() => {
    if (!editor.isReopened) return;
    tellUser(t("editor.reopened"));
    addPhoto(editor, "interrupted");
  }, [editor]);
}
