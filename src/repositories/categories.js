import { OTHER_CATEGORY_ID } from "@/constants/categories";
import { recordsAsJson, selectJson, upsertRecords } from "@/repositories/tables";

export const selectCustomCategories = (db) =>
  selectJson(db, recordsAsJson("categories", "WHERE NOT isBuiltIn"));

export const upsertCategory = (db, category) => upsertRecords(db, "categories", [category]);

export async function deleteCategoryRow(db, id) {
  await db.runAsync("UPDATE items SET categoryId = ? WHERE categoryId = ?", [
    OTHER_CATEGORY_ID,
    id,
  ]);
  await db.runAsync("DELETE FROM categories WHERE id = ? AND NOT isBuiltIn", [id]);
}
