import { FOLDERS } from "@/constants/files";
import { listFiles, readBase64 } from "@/device/files";
import { forEachOwnPage } from "@/repositories/collection";
import { withDatabase } from "@/repositories/database";
import { selectSettings } from "@/repositories/settings";
import { BACKUP_FORMAT, BACKUP_VERSION, ROW_LISTS } from "@/rules/backup/format";
import { wholeJpeg } from "@/rules/backup/jpeg";
import { passCheckpoint } from "@/services/backup/job";

/** Writes the document, a page of rows or one photo at a time, and counts what went in. */
export async function writeBackup(writer, createdAt, job) {
  const counts = {};
  const photos = [];
  const filesThere = new Set(await listFiles(FOLDERS.photos));

  async function writeList(key, produce) {
    counts[key] = 0;
    await writer.write(`,\n"${key}":[`);
    await produce(async (json, count) => {
      await writer.write(`${counts[key] > 0 ? "," : ""}\n${json}`);
      counts[key] += count;
    });
    await writer.write("]");
  }

  function notePhoto(item) {
    if (item.photoPath) photos.push({ itemId: item.id, name: item.photoPath });
    if (!filesThere.has(item.photoPath)) item.photoPath = null;
  }

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt };
  await writer.write(JSON.stringify(header).slice(0, -1));

  // One turn in the database's queue, so that rows and settings are of one moment.
  await withDatabase(async (db) => {
    for (const key of ROW_LISTS) {
      await writeList(key, (append) =>
        forEachOwnPage(db, key, (records) => {
          passCheckpoint(job, "writing", 0);
          if (key === "items") records.forEach(notePhoto);
          return append(JSON.stringify(records).slice(1, -1), records.length);
        }),
      );
    }
    await writer.write(`,\n"settings":${JSON.stringify(await selectSettings(db))}`);
  });

  await writeList("photos", async (append) => {
    for (const [index, { itemId, name }] of photos.entries()) {
      passCheckpoint(job, "writing", index / photos.length);
      const base64 = filesThere.has(name) && wholeJpeg(await readBase64(FOLDERS.photos, name));
      // Base64 needs no escaping, and an item's id is a UUID.
      if (base64) await append(`{"itemId":"${itemId}","base64":"${base64}"}`, 1);
    }
  });
  await writer.write("}\n");
  return { counts, missingPhotos: photos.length - counts.photos };
}
