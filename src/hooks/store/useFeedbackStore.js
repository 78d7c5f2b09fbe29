// What the app asks and tells the user, over whichever screen is open.
import { Keyboard } from "react-native";
import { create } from "zustand";
import { describeFailure } from "@/rules/errors";

export const useFeedbackStore = create(() => ({ overlay: null, result: null }));

const { getState, setState } = useFeedbackStore;
let lastId = 0;

export const closeOverlay = () => getState().overlay?.close();

function openOverlay(kind, props) {
  closeOverlay();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (answer) => {
      if (getState().overlay?.id === id) setState({ overlay: null });
      resolve(answer);
    };
    setState({ overlay: { id, kind, props, close }, result: null });
  });
}

/** `{ icon, title, lines, yes, no, isDanger }`. Resolves true only for `yes`. */
export const askUser = (question) => openOverlay("question", question).then(Boolean);

/** `{ title, selected, choices: [{ value, label, hint, icon }] }`. Undefined if dismissed. */
export const offerChoices = (sheet) => openOverlay("choices", sheet);

export const tellUser = (text) => setState({ result: { id: ++lastId, text } });

export const hideResult = () => setState({ result: null });

export function tellFailure(error, fallback) {
  // The keyboard would cover the message.
  Keyboard.dismiss();
  tellUser(describeFailure(error, fallback).title);
}
