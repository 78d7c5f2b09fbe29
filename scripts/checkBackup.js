// Runs the app's own backup reader on a file: npm run -s check-backup -- [--json] FILE
import { createHash } from "node:crypto";
import path from "node:path";
import { parseArgs } from "node:util";
import { BACKUP_FORMAT, BACKUP_VERSION, summaryLines } from "@/rules/backup/format";
import { readBackup } from "@/rules/backup/reader";
import { describeFailure, failureCode } from "@/rules/errors";
import { chunksOfFile } from "./fileChunks";

const USAGE = "Usage: npm run -s check-backup -- [--json] FILE";

const sha256 = (base64) => createHash("sha256").update(base64, "base64").digest("hex");

// By id, so that the order of a file's records makes no difference.
const sortedBy = (key, records) =>
  records.sort((a, b) => (a[key] < b[key] ? -1 : Number(a[key] > b[key])));

function asRestored({ createdAt, rows, settings, damagedPhotos }) {
  const items = sortedBy("id", rows.items);
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    items: items.map(({ photoPath, ...item }) => item),
    measurements: sortedBy("itemId", sortedBy("position", rows.measurements)),
    categories: sortedBy("id", rows.categories),
    places: sortedBy("itemId", rows.places),
    settings,
    photos: items
      .filter((item) => item.photoPath)
      .map((item) => ({ itemId: item.id, sha256: item.photoPath })),
    damagedPhotos,
  };
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { json: { type: "boolean" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the project's folder, and notes where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? "", positionals[0]);
  // As in the app, the check comes first: a file past a limit never gets to fill the memory.
  const summary = await readBackup(chunksOfFile(file));
  if (!values.json) return summaryLines(summary).join("\n");
  return JSON.stringify(asRestored(await readBackup(chunksOfFile(file), sha256)), null, 2);
}

main().then(console.log, (error) => {
  const { title, detail } = describeFailure(error, "loadFailed");
  console.error(failureCode(error) ? `${title}\n${detail}` : error.message);
  process.exitCode = 1;
});
