import { BACKUP_FORMAT, BACKUP_VERSION, invalidBackup } from "@/rules/backup/format";
import { wholeJpeg } from "@/rules/backup/jpeg";
import { admitRecord, badRecord, LIST_KEYS, startList, verifyLists } from "@/rules/backup/lists";
import { createSplitter } from "@/rules/backup/splitter";
import { firstRepeatedName } from "@/rules/categories";
import { applySchema, FIELDS, RECORDS } from "@/rules/schemas";

const HEADER_KEYS = ["format", "version", "createdAt", "settings"];

async function forEachPart(nextBytes, takePart) {
  const splitter = createSplitter();
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const decode = (bytes, options) => {
    try {
      return decoder.decode(bytes, options);
    } catch {
      throw invalidBackup("notUtf8");
    }
  };
  for (let bytes = await nextBytes(); bytes.length > 0; bytes = await nextBytes()) {
    for (const part of splitter.push(decode(bytes, { stream: true }))) await takePart(part);
  }
  splitter.end();
  decode();
}

function verifyHeader({ format, version, createdAt }) {
  if (format !== BACKUP_FORMAT) throw invalidBackup("notBackup");
  if (version !== BACKUP_VERSION) {
    const isNewer = Number.isInteger(version) && version > BACKUP_VERSION;
    throw invalidBackup(isNewer ? "newerVersion" : "unknownVersion", { version });
  }
  const date = applySchema(FIELDS.date, createdAt);
  if (date.problem) throw badRecord("file", 1, { ...date, field: "createdAt" });
  return date.value;
}

function verifyNames(categories) {
  const repeated = firstRepeatedName(categories);
  if (!repeated) return;
  const number = categories.indexOf(repeated) + 1;
  throw badRecord("categories", number, { field: "name", problem: "nameTaken" });
}

// Positions in a file may have gaps or ties. Stored ones count from 0 within their item.
function renumbered(measurements) {
  const used = new Map();
  for (const measurement of [...measurements].sort((a, b) => a.position - b.position)) {
    measurement.position = used.get(measurement.itemId) ?? 0;
    used.set(measurement.itemId, measurement.position + 1);
  }
  return measurements;
}

function rowsToRestore({ items, measurements, categories, places, photos }) {
  const photoPaths = new Map(photos.kept);
  return {
    items: items.kept.map((item) => ({ ...item, photoPath: photoPaths.get(item.id) ?? null })),
    measurements: renumbered(measurements.kept),
    categories: categories.kept,
    places: places.kept,
  };
}

/**
 * Reads and checks a whole backup. `nextBytes()` gives the file piece by piece, and no bytes at
 * its end. The result is `{ createdAt, counts, damagedPhotos }`.
 *
 * Given `keepPhoto(base64)`, which stores a photo and gives the item's `photoPath`, the result also
 * has the `rows` and `settings` to restore. Without it, records are let go as they are checked.
 */
export async function readBackup(nextBytes, keepPhoto) {
  const header = {};
  const lists = {};

  async function takePhoto(list, { itemId, base64 }) {
    const jpeg = wholeJpeg(base64);
    if (!jpeg) list.damaged++;
    else if (keepPhoto) list.kept.push([itemId, await keepPhoto(jpeg)]);
  }

  await forEachPart(nextBytes, async ({ key, value, records }) => {
    if (HEADER_KEYS.includes(key) && !records) header[key] = value;
    if (!LIST_KEYS.includes(key)) return;
    if (!records) {
      // As in JSON.parse, a key that comes twice has its last value.
      lists[key] = Array.isArray(value) ? { ...startList(key), kept: [], damaged: 0 } : null;
      return;
    }
    for (const input of records) {
      const record = admitRecord(lists[key], input);
      if (!record) continue;
      if (key === "photos") await takePhoto(lists.photos, record);
      else if (keepPhoto || key === "categories") lists[key].kept.push(record);
    }
  });

  const createdAt = verifyHeader(header);
  verifyLists(lists);
  verifyNames(lists.categories.kept);
  const settings = applySchema(RECORDS.settings, header.settings);
  if (settings.problem) throw badRecord("settings", 1, settings);

  const counts = Object.fromEntries(
    LIST_KEYS.map((key) => [key, lists[key].count - lists[key].damaged]),
  );
  const summary = { createdAt, counts, damagedPhotos: lists.photos.damaged };
  if (!keepPhoto) return summary;
  return {
    ...summary,
    rows: rowsToRestore(lists),
    settings: { ...settings.value, lastBackupAt: createdAt },
  };
}
