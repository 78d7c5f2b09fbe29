// The user's rows as a whole: what a backup holds and a restore replaces.
import { forEachPage, upsertRecords } from "@/repositories/tables";

const PARENTS_FIRST = ["categories", "items", "measurements", "places"];

const ownRows = (table) => (table === "categories" ? "NOT isBuiltIn" : "true");

export const forEachOwnPage = (db, table, takePage) =>
  forEachPage(db, table, ownRows(table), takePage);

export async function selectOwnRows(db) {
  const rows = {};
  for (const table of PARENTS_FIRST) {
    const pages = [];
    await forEachOwnPage(db, table, (records) => pages.push(records));
    rows[table] = pages.flat();
  }
  return rows;
}

export async function replaceOwnRows(db, rows) {
  for (const table of [...PARENTS_FIRST].reverse()) {
    await db.execAsync(`DELETE FROM ${table} WHERE ${ownRows(table)}`);
  }
  for (const table of PARENTS_FIRST) await upsertRecords(db, table, rows[table]);
}
