import { SORT_KEYS } from "@/constants/settings";
import { t } from "@/constants/strings";
import { DECIMAL_MARK } from "@/device/locale";
import { shareText } from "@/device/sharing";
import { chooseSetting } from "@/hooks/settings/chooseSetting";
import { askUser, tellFailure, tellUser } from "@/hooks/store/useFeedbackStore";
import { showOpenItem, showWithoutItems, useItemStore } from "@/hooks/store/useItemStore";
import { judgePlan } from "@/hooks/store/usePlanStore";
import { hasRoomFor } from "@/rules/plan";
import { itemAsText } from "@/rules/shareText";
import { deleteItem, loadItem } from "@/services/items";

export function startNewItem(navigation) {
  const hasRoom = hasRoomFor(1, useItemStore.getState().entries.length, judgePlan());
  if (hasRoom) navigation.navigate("Editor", { isNew: true });
  else navigation.navigate("Paywall");
}

/** Loads first, so that Detail's first frame is whole. */
export async function openDetail(navigation, id) {
  try {
    const item = await loadItem(id);
    if (!item) return;
    showOpenItem(item);
    navigation.navigate("Detail");
  } catch (error) {
    tellFailure(error, "loadFailed");
  }
}

export async function confirmAndDelete(navigation, { id, name }) {
  const isSure = await askUser({
    icon: "trash-can-outline",
    title: t("detail.deleteTitle"),
    lines: [t("detail.deleteText", { name })],
    yes: t("common.delete"),
    isDanger: true,
  });
  if (!isSure) return;
  try {
    showWithoutItems(await deleteItem(id));
    if (navigation.isFocused()) navigation.goBack();
    tellUser(t("detail.deleted"));
  } catch (error) {
    tellFailure(error, "changeFailed");
  }
}

export async function shareItem(item, categoryName, view) {
  try {
    const { copied } = await shareText(itemAsText(item, categoryName, view, DECIMAL_MARK));
    if (copied) tellUser(t("detail.copied"));
  } catch (error) {
    tellFailure(error, "shareFailed");
  }
}

export const chooseSort = () =>
  chooseSetting("sortKey", t("list.sortTitle"), SORT_KEYS, (key) => ({
    label: t(`sorts.${key}.name`),
    hint: t(`sorts.${key}.hint`),
  }));
