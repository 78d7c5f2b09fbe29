// One connection and one queue. In expo-sqlite any query made during a transaction joins it, so
// every piece of work waits for the one before it to end.
import { openDatabaseAsync } from "expo-sqlite";
import { MIGRATIONS } from "@/repositories/migrations";
import { AppFailure } from "@/rules/errors";

const FILE_NAME = "measurements.db";

let connection = null;
let queue = Promise.resolve();

/** Runs `work(db)` with the database to itself. Work must not queue further work and wait for it. */
export function withDatabase(work) {
  const result = queue.then(() => work(connection));
  queue = result.catch(() => {});
  return result;
}

async function transact(db, work) {
  await db.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work(db);
    await db.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already. The first error is the one to report.
    await db.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

export const inTransaction = (work) => withDatabase((db) => transact(db, work));

async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) throw new AppFailure("databaseNewer");
  await db.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
  for (let next = version + 1; next <= MIGRATIONS.length; next++) {
    await transact(db, () => db.execAsync(`${MIGRATIONS[next - 1]} PRAGMA user_version = ${next}`));
  }
}

/** Opens and migrates the database, and may be tried again. It never deletes or recreates one. */
export const openDatabase = () =>
  withDatabase(async () => {
    connection ??= await openDatabaseAsync(FILE_NAME).catch((error) => {
      throw /access handle/i.test(error?.message) ? new AppFailure("databaseInUse") : error;
    });
    await migrate(connection);
  });
