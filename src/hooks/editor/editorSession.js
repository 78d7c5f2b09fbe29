// One store per open editor. Each field reads only its own part, so typing re-renders one row.
import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";
import { newId } from "@/device/ids";
import { DECIMAL_MARK } from "@/device/locale";
import { createFormController } from "@/hooks/form/formController";
import { useItemStore } from "@/hooks/store/useItemStore";
import { blankDraft, draftOfItem } from "@/rules/editor/draft";
import { sameData } from "@/rules/sameData";
import { forgetDraft, keepDraft } from "@/services/drafts";
import { removePhotos } from "@/services/photos";

export const isAwaitingAddition = (state) => state.isAddingPhoto || state.isLocating;

/** Neither closed nor being written, so the draft may still be stored or discarded. */
export const isDraftOpen = (state) =>
  state.phase === "editing" || (state.phase === "saving" && isAwaitingAddition(state));

/** For a new item or else the open one. `draft` is given when an unfinished edit is reopened. */
export function createEditor({ isNew, draft }) {
  const saved = isNew
    ? blankDraft(draft?.itemId ?? newId())
    : draftOfItem(useItemStore.getState().openItem, DECIMAL_MARK);
  const store = createStore(() => ({
    draft: draft ?? saved,
    problems: {},
    focusedRowId: null,
    // "editing", "saving", or "closed" once saved or discarded
    phase: "editing",
    isAddingPhoto: false,
    isLocating: false,
  }));
  // Photos that this edit stored. All but the one that is saved go when it ends.
  const addedPhotos = new Set(
    draft && draft.photoPath !== saved.photoPath ? [draft.photoPath] : [],
  );
  // Waiting for a picture counts: if Android ends the app meanwhile, it needs its editor back.
  const isUnfinished = (state) =>
    state.isAddingPhoto || state.phase === "saving" || !sameData(state.draft, saved);

  return {
    ...store,
    isNew,
    isReopened: Boolean(draft),
    form: createFormController(),
    addedPhotos,
    isUnfinished,
    // By row id, the `{ start, end }` selected in its value. Without one, the caret is at the end.
    selections: new Map(),

    /** Changes the draft, and clears the problem shown on the field that changed. */
    edit(changes, fieldKey) {
      store.setState(({ draft: current, problems: { [fieldKey]: _, ...problems } }) => ({
        draft: { ...current, ...changes },
        problems,
      }));
    },
    /** The stored draft is a safety net: if it cannot be written, Save still reports for itself. */
    async storeDraft() {
      const state = store.getState();
      if (!isDraftOpen(state)) return;
      await (isUnfinished(state) ? keepDraft(state.draft) : forgetDraft()).catch(() => {});
    },
    /** A Save that waits for a photo or a position must not go ahead without it. */
    callOffSave() {
      if (store.getState().phase === "saving") store.setState({ phase: "editing" });
    },
    async close(savedPhoto) {
      store.setState({ phase: "closed" });
      await removePhotos([...addedPhotos].filter((name) => name !== savedPhoto));
    },
  };
}

export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

export const useEditorState = (selector) => useStore(useEditor(), selector);
