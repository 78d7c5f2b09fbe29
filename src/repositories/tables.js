// Rows travel to and from SQLite as JSON, thousands to a call: each call crosses into native code.
const PAGE_ROWS = 5000;

// How a column is taken from the JSON list `value`, and how it is put into JSON.
const plain = { from: (index) => `value ->> ${index}`, to: (column) => column };
const flag = { from: plain.from, to: (column) => `json(iif(${column}, 'true', 'false'))` };
const json = { from: (index) => `value -> ${index}`, to: (column) => `json(${column})` };

// Columns have the names and the order of the records' keys. The first is the row's key.
const TABLES = {
  items: {
    id: plain,
    name: plain,
    categoryId: plain,
    notes: plain,
    photoPath: plain,
    isSample: flag,
    createdAt: plain,
    updatedAt: plain,
  },
  measurements: {
    id: plain,
    itemId: plain,
    label: plain,
    value: json,
    unit: plain,
    position: plain,
  },
  categories: { id: plain, name: plain, isBuiltIn: flag, templateFields: json },
  places: { itemId: plain, latitude: json, longitude: json, label: plain, radiusMeters: plain },
};

/** The SQL for a column as a JSON value. */
export const columnAsJson = (table, column) => TABLES[table][column].to(column);

/** The SQL for a JSON list of a table's records. `rest` narrows and orders them. */
export function recordsAsJson(table, rest = "") {
  const pairs = Object.keys(TABLES[table]).map((name) => `'${name}', ${columnAsJson(table, name)}`);
  return `json((SELECT json_group_array(json_object(${pairs})) FROM (SELECT * FROM ${table} ${rest})))`;
}

export async function selectJson(db, expression, params = []) {
  const row = await db.getFirstAsync(`SELECT ${expression} AS json`, params);
  return JSON.parse(row.json);
}

/** Calls `takePage(records)` until all of a table's rows that meet `condition` have been given. */
export async function forEachPage(db, table, condition, takePage) {
  const [key] = Object.keys(TABLES[table]);
  const page = recordsAsJson(
    table,
    `WHERE ${condition} AND ${key} > ? ORDER BY ${key} LIMIT ${PAGE_ROWS}`,
  );
  for (let after = ""; ;) {
    const records = await selectJson(db, page, [after]);
    if (records.length > 0) await takePage(records);
    if (records.length < PAGE_ROWS) return;
    after = records.at(-1)[key];
  }
}

/** Inserts or updates by key. Never INSERT OR REPLACE, which would fire the cascades. */
export async function upsertRecords(db, table, records) {
  const columns = Object.keys(TABLES[table]);
  const [key, ...others] = columns;
  const statement = `INSERT INTO ${table} (${columns})
    SELECT ${columns.map((name, index) => TABLES[table][name].from(index))} FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${others.map((name) => `${name} = excluded.${name}`)}`;
  for (let first = 0; first < records.length; first += PAGE_ROWS) {
    const page = records.slice(first, first + PAGE_ROWS);
    const lists = page.map((record) => columns.map((name) => record[name]));
    await db.runAsync(statement, [JSON.stringify(lists)]);
  }
}
