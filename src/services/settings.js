import { withDatabase } from "@/repositories/database";
import { selectSettings, storeSettings } from "@/repositories/settings";

export const changeSettings = (changes) =>
  withDatabase(async (db) => storeSettings(db, { ...(await selectSettings(db)), ...changes }));
