// Checks a backup's lists as their records stream past, keeping only ids and references.
import { BUILT_IN_CATEGORIES } from "@/constants/categories";
import { LIMITS } from "@/constants/limits";
import { t } from "@/constants/strings";
import { invalidBackup, ROW_LISTS } from "@/rules/backup/format";
import { describeProblem } from "@/rules/errors";
import { applySchema, RECORDS } from "@/rules/schemas";

const BUILT_IN_IDS = BUILT_IN_CATEGORIES.map(({ id }) => id);

// `id` is the field that must be unique; `refers` is the field that names a record of list `to`.
const SHAPES = {
  items: { id: "id", refers: "categoryId", to: "categories" },
  measurements: { id: "id", refers: "itemId", to: "items", mostEach: LIMITS.rows },
  categories: { id: "id", takenIds: BUILT_IN_IDS },
  places: { id: "itemId", refers: "itemId", to: "items" },
  photos: { id: "itemId", refers: "itemId", to: "items" },
};

export const LIST_KEYS = [...ROW_LISTS, "photos"];

/** The failure for a record, named by its list and its place there, counted from 1. */
export const badRecord = (key, number, { field, problem }) =>
  invalidBackup(field ? "badField" : "badRecord", {
    record: t(`records.${key}`, { number }),
    field,
    problem: describeProblem(problem),
  });

export const startList = (key) => ({
  key,
  count: 0,
  ids: new Set(SHAPES[key].takenIds),
  references: new Map(),
  failure: null,
});

function findProblem(list, record) {
  const { id, refers, mostEach } = SHAPES[list.key];
  if (list.ids.has(record[id])) return { field: id, problem: "repeatedId" };
  list.ids.add(record[id]);
  if (!refers) return null;
  const reference = list.references.get(record[refers]) ?? { first: list.count, uses: 0 };
  list.references.set(record[refers], reference);
  return ++reference.uses > mostEach ? { field: refers, problem: "tooManyRows" } : null;
}

/**
 * Gives the record, tidied, or null once the list has a failure. That waits in `list.failure`,
 * because the file may yet turn out to be of another format or version, which says more.
 */
export function admitRecord(list, input) {
  const most = LIMITS.backupItems * (SHAPES[list.key].mostEach ?? 1);
  if (++list.count > most)
    throw invalidBackup("tooMany", { most: most.toLocaleString("en"), list: list.key });
  if (list.failure) return null;
  const checked = applySchema(RECORDS[list.key], input);
  const found = checked.problem ? checked : findProblem(list, checked.value);
  if (!found) return checked.value;
  list.failure = badRecord(list.key, list.count, found);
  return null;
}

/** Throws the first failure in the finished lists, or for the first reference that leads nowhere. */
export function verifyLists(lists) {
  for (const key of LIST_KEYS) {
    if (!lists[key]) throw invalidBackup("missingList", { list: key });
    if (lists[key].failure) throw lists[key].failure;
  }
  for (const key of LIST_KEYS) {
    const { refers, to } = SHAPES[key];
    for (const [id, { first }] of lists[key].references) {
      if (!lists[to].ids.has(id)) {
        throw badRecord(key, first, { field: refers, problem: "leadsNowhere" });
      }
    }
  }
}
