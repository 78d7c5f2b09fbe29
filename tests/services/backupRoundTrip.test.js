import * as fc from "fast-check";
import { REMINDER_DAYS, SORT_KEYS, UNIT_SYSTEMS } from "@/constants/settings";
import { UNITS } from "@/constants/units";
import { applySchema, FIELDS } from "@/rules/schemas";
import { phone, switchOnNewPhone } from "../support/process";
import { idOf, jpegShapedBytes, seededBackup } from "../support/seededData";
import { bytesOf, caseFile, contentOf, launchPremium, storedData } from "../support/services";

// Whatever the editor lets through from any typing, half surrogate pairs and NULs included.
const typed = (schema) =>
  fc
    .string({
      unit: fc.oneof(
        fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
        fc.constantFrom(...'"\\\n\0\ufeff[{ ', "\ud83d"),
      ),
    })
    .map((text) => applySchema(schema, text))
    .filter(({ problem }) => !problem)
    .map(({ value }) => value);
const number = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const field = { label: typed(FIELDS.label), unit: fc.constantFrom(...UNITS) };
const date = fc.option(
  fc
    .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
    .map((each) => each.toISOString()),
);

const collections = fc.record({
  category: fc.record({
    name: typed(FIELDS.categoryName),
    templateFields: fc.array(fc.record(field), { maxLength: 3 }),
  }),
  settings: fc.record({
    unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
    sortKey: fc.constantFrom(...SORT_KEYS),
    reminderDays: fc.constantFrom(...REMINDER_DAYS),
    lastReminderAt: date,
    sampleLoaded: fc.boolean(),
  }),
  items: fc.array(
    fc.record({
      name: typed(FIELDS.itemName),
      notes: typed(FIELDS.notes),
      categoryId: fc.constantFrom("room", "custom"),
      rows: fc.array(fc.record({ ...field, value: number(Number.MIN_VALUE, 100000) }), {
        maxLength: 30,
      }),
      photoSize: fc.option(fc.oneof(fc.integer({ min: 5, max: 99 }), fc.constant(300000))),
      place: fc.option(
        fc.record({
          latitude: number(-90, 90),
          longitude: number(-180, 180),
          label: typed(FIELDS.placeLabel),
          radiusMeters: fc.integer({ min: 50, max: 5000 }),
        }),
      ),
    }),
    { maxLength: 4 },
  ),
});

test("any data the app can hold survives a backup and a restore on another phone", async () => {
  await fc.assert(
    fc.asyncProperty(collections, async ({ category, settings, items }) => {
      await switchOnNewPhone();
      const source = await launchPremium();
      await source.saveCategory({ ...category, id: "custom", isBuiltIn: false });
      await source.changeSettings(settings);
      const saved = [];
      for (const [at, { rows, photoSize, place, ...words }] of items.entries()) {
        const itemId = idOf(at);
        phone.camera.picture = photoSize && jpegShapedBytes(photoSize, at);
        const { photoPath, ...item } = await source.saveItem({
          ...words,
          id: itemId,
          photoPath: await source.addPhotoFrom("library"),
          measurements: rows.map((row, position) => ({
            ...row,
            id: idOf(1000 * (at + 1) + position),
            itemId,
            position,
          })),
          place: place && { itemId, ...place },
        });
        saved.push(item);
      }
      const before = storedData();
      const { createdAt } = await source.createBackup();
      const [{ bytes }] = phone.shared;

      await switchOnNewPhone();
      const target = await launchPremium();
      await target.restoreFrom(bytes);
      expect(storedData()).toEqual(before);
      for (const item of saved) expect(await target.loadItem(item.id)).toMatchObject(item);
      expect((await target.loadCollection()).settings).toEqual({
        ...settings,
        lastBackupAt: createdAt,
      });
    }),
    { seed: 7, numRuns: 15 },
  );
});

describe("on one phone", () => {
  beforeEach(switchOnNewPhone);

  test("the file written is the reference format, key for key", async () => {
    const app = await launchPremium();
    const reference = JSON.parse(caseFile("good-reference.json"));
    await app.restoreFrom(caseFile("good-reference.json"));
    await app.createBackup();
    const [{ name, bytes }] = phone.shared;
    const written = JSON.parse(bytes);
    reference.items[0].photoPath = phone.disk.list("photos")[0];
    reference.settings.lastBackupAt = reference.createdAt;
    expect(JSON.stringify(written)).toBe(
      JSON.stringify({ ...reference, createdAt: written.createdAt }),
    );
    expect(name).toMatch(/^measure-backup-\d{4}-\d\d-\d\d\.json$/);
  });

  test("10,000 items with 50,000 measurements restore in few calls, and back up whole", async () => {
    const app = await launchPremium();
    const backup = seededBackup(10000, 3, 5);
    phone.sqlLog.length = 0;
    await app.restoreFrom(bytesOf(backup));
    // expo-sqlite makes up to four native calls of each of these.
    expect(phone.sqlLog.length * 4).toBeLessThan(500);
    expect((await app.createBackup()).counts).toMatchObject({
      items: 10000,
      measurements: 50000,
      places: 1000,
    });
  });

  test("an item whose photo is missing or damaged is backed up without it", async () => {
    const app = await launchPremium();
    phone.disk.put("photos", [], "empty.jpg");
    await app.saveItem(contentOf(1, { photoPath: "gone.jpg" }));
    await app.saveItem(contentOf(2, { photoPath: "empty.jpg" }));
    expect(await app.createBackup()).toMatchObject({
      counts: { items: 2, photos: 0 },
      missingPhotos: 2,
    });
  });
});
