import { readdirSync } from "node:fs";
import path from "node:path";
import { readBackup } from "@/rules/backup/reader";
import { idOf } from "../support/seededData";
import { bytesOf, caseFile } from "../support/services";

function read(bytes, size = 1 << 18) {
  let at = 0;
  return readBackup(
    async () => bytes.subarray(at, (at += size)),
    (base64) => base64,
  );
}

const causeOf = (bytes) =>
  read(bytes).then(
    () => "accepted",
    (error) => (error.code === "invalidBackup" ? error.detail : error),
  );

const REFERENCE = caseFile("good-reference.json");

function changed(change) {
  const document = JSON.parse(REFERENCE);
  change(document);
  return bytesOf(document);
}

const CAUSES = {
  "bad-cut-short.json": /cut off/,
  "bad-duplicate-id.json": /^\w+ \d, id: This id is used twice/,
  "bad-empty.json": /is empty/,
  "bad-negative-value.json": /^Measurement \d, value: Must be a positive/,
  "bad-newer-version.json": /newer version/,
  "bad-no-items-key.json": /list of items is missing/,
  "bad-orphan-measurement.json": /^Measurement \d, itemId: It refers to something that is not/,
  "bad-other-format.json": /other kind of file/,
  "bad-plain-text.txt": /other kind of file/,
};
const named = (start) =>
  readdirSync(path.join(__dirname, "../cases/backups")).filter((name) => name.startsWith(start));

test("the reference file reads as what it says", async () => {
  const { items, measurements, categories, places, settings, photos, createdAt } =
    JSON.parse(REFERENCE);
  expect(await read(REFERENCE)).toEqual({
    createdAt,
    counts: { items: 3, measurements: 7, categories: 1, places: 1, photos: 1 },
    damagedPhotos: 0,
    settings: { ...settings, lastBackupAt: createdAt },
    rows: {
      items: items.map((item, at) => ({ ...item, photoPath: photos[at]?.base64 ?? null })),
      measurements,
      categories,
      places,
    },
  });
});

test.each(named("good"))(
  "%s gives the same data, with characters split across chunks",
  async (name) => {
    const expected = await read(REFERENCE);
    for (const size of [1, 2, 3, 5, 7, 64, 1000])
      expect(await read(caseFile(name), size)).toEqual(expected);
  },
);

test.each(named("bad"))("%s is refused with its cause", async (name) => {
  expect(await causeOf(caseFile(name))).toMatch(CAUSES[name]);
});

test.each(named("warn"))("%s restores without its photo", async (name) => {
  expect(await read(caseFile(name))).toMatchObject({
    counts: { items: 3, photos: 0 },
    damagedPhotos: 1,
  });
});

test("a file cut at any byte is refused as cut off", async () => {
  const whole = changed(() => {});
  for (let length = 1; length < whole.length; length += 7)
    expect(await causeOf(whole.subarray(0, length))).toMatch(/cut off/);
});

test.each([
  ["dates with an offset", (file) => (file.items[0].createdAt = "2024-01-10T09:00:00+01:00")],
  ["gaps in positions", (file) => file.measurements.forEach((row) => (row.position *= 10))],
  ["spaces round a name", (file) => (file.items[0].name = " Hall alcove\0 ")],
  [
    "base64 in lines",
    (file) => (file.photos[0].base64 = file.photos[0].base64.replace(/.{76}/g, "$&\r\n")),
  ],
  [
    "base64 without padding",
    (file) => (file.photos[0].base64 = file.photos[0].base64.replace(/=+$/, "")),
  ],
])("%s makes no difference", async (_, change) => {
  expect(await read(changed(change))).toEqual(await read(REFERENCE));
});

test.each([
  ["cut short", (base64) => base64.slice(0, 600)],
  ["a bad character", (base64) => `${base64.slice(0, 600)}!!!!${base64.slice(604)}`],
  ["not text", () => 7],
])("a photo that is %s is left out", async (_, damage) => {
  const file = changed(({ photos }) => (photos[0].base64 = damage(photos[0].base64)));
  expect((await read(file)).damagedPhotos).toBe(1);
});

const manyRows = (file) =>
  Array.from({ length: 28 }, (_, n) => ({ ...file.measurements[0], id: idOf(900 + n) }));

test.each([
  [/^Item 2, name: Use at most 80/, (file) => (file.items[1].name = "x".repeat(81))],
  [/^Item 1, categoryId: It refers/, (file) => (file.items[0].categoryId = "gone")],
  [/^Item 1, id: Not a valid id/, (file) => (file.items[0].id = "../../x")],
  [/^Item 1, updatedAt: Not a date/, (file) => (file.items[0].updatedAt = "2024-01-10 08:00")],
  [/^Item 4: Missing/, (file) => file.items.push(null)],
  [/^Measurement 1, value: Not the right kind/, (file) => (file.measurements[0].value = "1,200")],
  [/^Measurement 1, unit: Not one of/, (file) => (file.measurements[0].unit = "yd")],
  [/^Measurement 35, itemId: More than 30/, (file) => file.measurements.push(...manyRows(file))],
  [/^Category 1, name: .* exists already/, (file) => (file.categories[0].name = "SHOES")],
  [/^Category 1, id: This id is used twice/, (file) => (file.categories[0].id = "room")],
  [/^Place 1, radiusMeters/, (file) => (file.places[0].radiusMeters = 49)],
  [/^Place 2, itemId: This id is used twice/, (file) => file.places.push(file.places[0])],
  [/^Photo 1, itemId: It refers/, (file) => (file.photos[0].itemId = idOf(999))],
  [/^Settings, sortKey/, (file) => (file.settings.sortKey = "size")],
  [/^Settings: Missing/, (file) => delete file.settings],
  [/list of photos is missing/, (file) => (file.photos = {})],
  [/version is missing or unknown/, (file) => (file.version = "1")],
  [
    /newer version/,
    (file) => delete file.version && Object.assign(file, { items: [{ title: "" }], version: 2 }),
  ],
  [/limit of 16 levels/, (file) => (file.extra = JSON.parse("[".repeat(16) + "]".repeat(16)))],
  [/^accepted$/, (file) => (file.extra = JSON.parse("[".repeat(15) + "]".repeat(15)))],
])("%s", async (cause, change) => expect(await causeOf(changed(change))).toMatch(cause));

test("text in another encoding is refused, not misread", async () => {
  const latin1 = Buffer.from(
    changed((file) => file.items.splice(2) && (file.items[1].name = "Étagère")).toString(),
    "latin1",
  );
  expect(await causeOf(latin1)).toMatch(/not UTF-8/);
});
