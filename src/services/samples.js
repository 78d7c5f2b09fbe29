import { BUILT_IN_CATEGORIES } from "@/constants/categories";
import { SAMPLE_ITEMS } from "@/constants/samples";
import { t } from "@/constants/strings";
import { newId } from "@/device/ids";
import { countItems, deleteSampleRows, upsertItem } from "@/repositories/items";
import { nowAsText } from "@/rules/dates";
import { deleteWithPhotos, requireRoomFor } from "@/services/items";
import { editCollection } from "@/services/writeGate";

function sampleItem({ key, categoryId, values }, now) {
  const itemId = newId();
  const { templateFields } = BUILT_IN_CATEGORIES.find(({ id }) => id === categoryId);
  return {
    id: itemId,
    name: t(`samples.${key}.name`),
    categoryId,
    notes: t(`samples.${key}.notes`),
    photoPath: null,
    isSample: true,
    createdAt: now,
    updatedAt: now,
    measurements: templateFields.map((field, position) => ({
      ...field,
      id: newId(),
      itemId,
      value: values[position],
      position,
    })),
    place: null,
  };
}

/** Gives the items added: none if samples are there already. */
export const addSamples = () =>
  editCollection(async (db) => {
    if ((await countItems(db)).samples > 0) return [];
    await requireRoomFor(db, SAMPLE_ITEMS.length);
    const now = nowAsText();
    const items = SAMPLE_ITEMS.map((sample) => sampleItem(sample, now));
    for (const item of items) await upsertItem(db, item);
    return items;
  });

export const deleteSamples = () => deleteWithPhotos(deleteSampleRows);
