import { columnAsJson, recordsAsJson, selectJson, upsertRecords } from "@/repositories/tables";
import { listEntry, PREVIEW_ROWS } from "@/rules/entries";

const ENTRIES = `(
  SELECT json_group_array(json_array(
    id, name, categoryId, photoPath, ${columnAsJson("items", "isSample")}, createdAt, updatedAt,
    json((
      SELECT json_group_array(json_array(label, ${columnAsJson("measurements", "value")}, unit))
      FROM (
        SELECT label, value, unit FROM measurements
        WHERE itemId = items.id ORDER BY position LIMIT ${PREVIEW_ROWS}
      )
    ))
  )) FROM items
)`;

const ONE_ITEM = `json_array(
  ${recordsAsJson("items", "WHERE id = ?1")},
  ${recordsAsJson("measurements", "WHERE itemId = ?1 ORDER BY position")},
  ${recordsAsJson("places", "WHERE itemId = ?1")}
)`;

export const selectEntries = async (db) => (await selectJson(db, ENTRIES)).map(listEntry);

/** The item with its `measurements` and `place`, or null. */
export async function selectItem(db, id) {
  const [[item], measurements, [place = null]] = await selectJson(db, ONE_ITEM, [id]);
  return item ? { ...item, measurements, place } : null;
}

export const selectPlaces = (db) => selectJson(db, recordsAsJson("places"));

export const countItems = (db) =>
  db.getFirstAsync("SELECT count(*) AS total, total(isSample) AS samples FROM items");

export async function upsertItem(db, item) {
  await upsertRecords(db, "items", [item]);
  await db.runAsync("DELETE FROM measurements WHERE itemId = ?", [item.id]);
  await upsertRecords(db, "measurements", item.measurements);
  if (item.place) await upsertRecords(db, "places", [item.place]);
  else await db.runAsync("DELETE FROM places WHERE itemId = ?", [item.id]);
}

// Both give the `{ id, photoPath }` of each item deleted.
export const deleteItemRow = (db, id) =>
  db.getAllAsync("DELETE FROM items WHERE id = ? RETURNING id, photoPath", [id]);
export const deleteSampleRows = (db) =>
  db.getAllAsync("DELETE FROM items WHERE isSample RETURNING id, photoPath");
