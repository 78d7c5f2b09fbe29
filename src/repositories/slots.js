function slot(name) {
  return {
    async read(db) {
      const row = await db.getFirstAsync("SELECT json FROM slots WHERE name = ?", [name]);
      return row ? JSON.parse(row.json) : null;
    },
    write: (db, value) =>
      db.runAsync(
        "INSERT INTO slots VALUES (?, ?) ON CONFLICT (name) DO UPDATE SET json = excluded.json",
        [name, JSON.stringify(value)],
      ),
    clear: (db) => db.runAsync("DELETE FROM slots WHERE name = ?", [name]),
  };
}

export const draftSlot = slot("draft");
export const entitlementSlot = slot("entitlement");
export const pendingSettingsSlot = slot("pendingSettings");
