import fs from "node:fs";
import { READ_CHUNK_BYTES } from "@/constants/files";

/** A file on this computer as the `nextBytes` that `readBackup` takes. */
export function chunksOfFile(file) {
  const descriptor = fs.openSync(file);
  const buffer = Buffer.allocUnsafe(READ_CHUNK_BYTES);
  return async () => {
    const length = fs.readSync(descriptor, buffer);
    if (length === 0) fs.closeSync(descriptor);
    return buffer.subarray(0, length);
  };
}
