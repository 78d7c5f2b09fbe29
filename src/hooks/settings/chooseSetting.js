import { offerChoices } from "@/hooks/store/useFeedbackStore";
import { setSettings, useSettingsStore } from "@/hooks/store/useSettingsStore";

/** Lets the user pick one of a setting's `values`. `describe(value)` gives `{ label, hint }`. */
export async function chooseSetting(key, title, values, describe) {
  const value = await offerChoices({
    title,
    selected: useSettingsStore.getState()[key],
    choices: values.map((each) => ({ value: each, ...describe(each) })),
  });
  if (value !== undefined) await setSettings({ [key]: value });
}
