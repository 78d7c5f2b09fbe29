import { foldText } from "@/rules/search";

export const PREVIEW_ROWS = 2;

/** What the list keeps of an item. `preview` is its first measurements as [label, value, unit]. */
export const listEntry = ([
  id,
  name,
  categoryId,
  photoPath,
  isSample,
  createdAt,
  updatedAt,
  preview,
]) => ({
  id,
  name,
  categoryId,
  photoPath,
  isSample,
  createdAt,
  updatedAt,
  preview,
  searchText: foldText(name),
});

export const entryOfItem = (item) =>
  listEntry([
    item.id,
    item.name,
    item.categoryId,
    item.photoPath,
    item.isSample,
    item.createdAt,
    item.updatedAt,
    item.measurements.slice(0, PREVIEW_ROWS).map(({ label, value, unit }) => [label, value, unit]),
  ]);
