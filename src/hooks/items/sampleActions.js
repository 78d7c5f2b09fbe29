import { t } from "@/constants/strings";
import { tellFailure, tellUser } from "@/hooks/store/useFeedbackStore";
import { showAddedItems, showWithoutItems } from "@/hooks/store/useItemStore";
import { setSettings } from "@/hooks/store/useSettingsStore";
import { addSamples, deleteSamples } from "@/services/samples";

export async function loadSamples() {
  try {
    showAddedItems(await addSamples());
    await setSettings({ sampleLoaded: true });
  } catch (error) {
    tellFailure(error, "changeFailed");
  }
}

export async function removeSamples() {
  try {
    const ids = await deleteSamples();
    showWithoutItems(ids);
    if (ids.length > 0) tellUser(t("settings.samplesRemoved", { count: ids.length }));
    await setSettings({ sampleLoaded: false });
  } catch (error) {
    tellFailure(error, "changeFailed");
  }
}
