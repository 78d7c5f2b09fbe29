import {
  deleteCategoryRow,
  selectCustomCategories,
  upsertCategory,
} from "@/repositories/categories";
import { editCollection } from "@/services/writeGate";

// Both give the custom categories as they now are.
const editCategories = (work) =>
  editCollection(async (db) => {
    await work(db);
    return selectCustomCategories(db);
  });

/** Saves the `category` that `readCategoryForm` gave. */
export const saveCategory = (category) => editCategories((db) => upsertCategory(db, category));

/** Its items move to Other. */
export const deleteCategory = (id) => editCategories((db) => deleteCategoryRow(db, id));
