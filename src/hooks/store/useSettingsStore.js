import { create } from "zustand";
import { INITIAL_SETTINGS } from "@/constants/settings";
import { tellFailure } from "@/hooks/store/useFeedbackStore";
import { changeSettings } from "@/services/settings";

export const useSettingsStore = create(() => INITIAL_SETTINGS);

/** Shows the change at once, and takes it back if it cannot be stored. Gives whether it was. */
export async function setSettings(changes) {
  const before = useSettingsStore.getState();
  useSettingsStore.setState(changes);
  try {
    await changeSettings(changes);
    return true;
  } catch (error) {
    useSettingsStore.setState(
      Object.fromEntries(Object.keys(changes).map((key) => [key, before[key]])),
    );
    tellFailure(error, "changeFailed");
    return false;
  }
}
