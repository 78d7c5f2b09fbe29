// Keeps edits out of a running backup or restore, and knows whether a restore can still be undone.
import { isOutOfSpace } from "@/device/files";
import { inTransaction } from "@/repositories/database";
import { AppFailure, failureCode } from "@/rules/errors";

let isHeld = false;
let undoPoint = null;

export const getUndoPoint = () => undoPoint;

export function setUndoPoint(point) {
  undoPoint = point;
}

/** Rethrows an error, as "diskFull" if that is its cause. Call it before freeing any space. */
export function rethrowNamingFullDisk(error) {
  throw !failureCode(error) && isOutOfSpace(error) ? new AppFailure("diskFull") : error;
}

/** The transaction for any write to items or categories. */
export async function editCollection(work) {
  if (isHeld) throw new AppFailure("busy");
  const result = await inTransaction(work).catch(rethrowNamingFullDisk);
  undoPoint = null;
  return result;
}

export async function whileEditsWait(work) {
  if (isHeld) throw new AppFailure("busy");
  isHeld = true;
  try {
    return await work();
  } finally {
    isHeld = false;
  }
}
