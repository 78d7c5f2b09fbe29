import { phone, switchOnNewPhone } from "../support/process";
import { idOf, jpegShapedBytes, seededBackup } from "../support/seededData";
import { contentOf, launchServices, seedPhone, storedData, strayFiles } from "../support/services";

beforeEach(switchOnNewPhone);

test("two saves racing at nine items give ten", async () => {
  await seedPhone(seededBackup(9, 2));
  const app = await launchServices();
  const results = await Promise.allSettled([
    app.saveItem(contentOf(1)),
    app.saveItem(contentOf(2)),
  ]);
  expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, "needsPremium"]);
  expect(storedData().items).toHaveLength(10);
});

test("samples count toward the limit, and a double tap loads them once", async () => {
  await seedPhone(seededBackup(8, 2));
  const app = await launchServices();
  await expect(app.addSamples()).rejects.toMatchObject({ code: "needsPremium" });
  await app.deleteItem(app.opened.collection.entries[0].id);
  await Promise.all([app.addSamples(), app.addSamples()]);
  expect(storedData().items.filter(({ isSample }) => isSample)).toHaveLength(3);
  await expect(app.saveItem(contentOf(1))).rejects.toMatchObject({ code: "needsPremium" });
});

test("a save that fails at any of its writes changes nothing, and keeps the draft", async () => {
  const app = await launchServices();
  await app.saveItem(contentOf(1));
  await app.keepDraft({ itemId: idOf(1) });
  const before = storedData();
  const edited = contentOf(1, {
    name: "Edited",
    measurements: [{ ...contentOf(1).measurements[0], value: 2 }],
  });
  let failures = 0;
  for (let saved = false; !saved;) {
    let writes = 0;
    phone.fault = () => {
      if (writes++ === failures) throw new Error("I/O error");
    };
    saved = await app.saveItem(edited).catch(() => {
      failures++;
      expect(storedData()).toEqual(before);
      expect(phone.query("SELECT name FROM slots")).toEqual([["draft"]]);
    });
  }
  expect(failures).toBe(7);
  expect(phone.query("SELECT name FROM slots")).toEqual([]);
});

test("a save reads back only its own item", async () => {
  await seedPhone(seededBackup(5, 2));
  const app = await launchServices();
  phone.sqlLog.length = 0;
  await app.saveItem(contentOf(1));
  const reads = phone.sqlLog.filter((sql) => sql.startsWith("SELECT"));
  expect(reads).toEqual([
    expect.stringContaining("WHERE id = ?1"),
    expect.stringContaining("count(*)"),
  ]);
});

test("text stays text in SQL", async () => {
  const app = await launchServices();
  const name = `'); DROP TABLE items; -- "\\ %{count} $& 007`;
  await app.saveItem(contentOf(1, { name, notes: "[1, 2]" }));
  expect(await app.loadItem(idOf(1))).toMatchObject({ name, notes: "[1, 2]" });
});

describe("launch", () => {
  const plant = (name) => phone.disk.put("photos", jpegShapedBytes(99, 1), name);

  test("sweeps the files that no item and no draft names", async () => {
    const app = await launchServices();
    ["item.jpg", "draft.jpg", "stray.jpg"].forEach(plant);
    phone.disk.put("outgoing", [1]);
    await app.saveItem(contentOf(1, { photoPath: "item.jpg" }));
    await app.keepDraft({ itemId: idOf(2), photoPath: "draft.jpg" });
    await launchServices();
    expect(phone.disk.list("photos")).toEqual(["draft.jpg", "item.jpg"]);
    expect(strayFiles()).toEqual(["draft.jpg"]);
  });

  test.each([/FROM items/, /FROM slots/])(
    "sweeps nothing after a failed read %s",
    async (table) => {
      await launchServices();
      plant("only-copy.jpg");
      phone.onSql = (sql) => {
        if (table.test(sql)) throw new Error("I/O error");
      };
      await expect(launchServices()).rejects.toThrow("I/O error");
      expect(phone.disk.list("photos")).toEqual(["only-copy.jpg"]);
    },
  );

  test.each([
    ["{not json", "updated"],
    ['{"sortKey":"name","reminderDays":5,"unitSystem":7}', "name"],
  ])("takes what it can from the settings %s", async (json, sortKey) => {
    phone.asyncStorage.set("settings", json);
    const { opened } = await launchServices();
    expect(opened.collection.settings).toMatchObject({
      sortKey,
      reminderDays: 30,
      unitSystem: "metric",
    });
  });
});
