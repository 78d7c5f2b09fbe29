import { withDatabase } from "@/repositories/database";
import { countItems, deleteItemRow, selectItem, upsertItem } from "@/repositories/items";
import { draftSlot } from "@/repositories/slots";
import { nowAsText } from "@/rules/dates";
import { sameData } from "@/rules/sameData";
import { AppFailure } from "@/rules/errors";
import { hasRoomFor } from "@/rules/plan";
import { forgetDraft } from "@/services/drafts";
import { removePhotos } from "@/services/photos";
import { currentPlan } from "@/services/premium";
import { editCollection } from "@/services/writeGate";

export const loadItem = (id) => withDatabase((db) => selectItem(db, id));

/** The free plan's limit. It must run in the transaction that inserts. */
export async function requireRoomFor(db, added) {
  const { total } = await countItems(db);
  if (!hasRoomFor(added, total, currentPlan().isPremium)) throw new AppFailure("needsPremium");
}

/** Saves the `content` that `readDraft` gave, and gives the item as stored. */
export async function saveItem(content) {
  const before = await loadItem(content.id);
  if (before && sameData(before, { ...before, ...content })) {
    await forgetDraft();
    return before;
  }
  const now = nowAsText();
  const item = { ...content, isSample: false, createdAt: before?.createdAt ?? now, updatedAt: now };
  await editCollection(async (db) => {
    if (!before) await requireRoomFor(db, 1);
    await upsertItem(db, item);
    await draftSlot.clear(db);
  });
  if (before && before.photoPath !== item.photoPath) await removePhotos([before.photoPath]);
  return item;
}

/** Runs a deletion, then removes the photos of what it deleted. Gives the deleted items' ids. */
export async function deleteWithPhotos(deleteRows) {
  const deleted = await editCollection(deleteRows);
  await removePhotos(deleted.map(({ photoPath }) => photoPath));
  return deleted.map(({ id }) => id);
}

export const deleteItem = (id) => deleteWithPhotos((db) => deleteItemRow(db, id));
