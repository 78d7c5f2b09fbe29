import { FOLDERS } from "@/constants/files";
import { listFiles, removeFile } from "@/device/files";

let sweep = null;

/** A file that will not go is only wasted space, and the next launch tries again. */
export async function removeFiles(folder, names) {
  for (const name of names) await removeFile(folder, name).catch(() => {});
}

export async function emptyFolder(folder, keep = new Set()) {
  const names = await listFiles(folder).catch(() => []);
  await removeFiles(
    folder,
    names.filter((name) => !keep.has(name)),
  );
}

/**
 * For launch only, with the photos that a complete read of the database named. Once a process:
 * after that, files that no row names may belong to an undo or to a restore under way.
 */
export function sweepFiles(photosInUse) {
  sweep ??= Promise.all(
    Object.values(FOLDERS).map((folder) =>
      emptyFolder(folder, folder === FOLDERS.photos ? photosInUse : undefined),
    ),
  );
}

/** Whatever writes a file waits for this first, or the sweep would take it for a stray. */
export const afterSweep = () => sweep;
