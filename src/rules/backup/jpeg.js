const START = "\xff\xd8\xff";
const END = "\xff\xd9";
// Some encoders pad a file after its end marker.
const TRAILER = 256;

/**
 * The photo in canonical base64, or null unless it decodes to a JPEG with its start and its end.
 * `atob` is native and strict, where the file system's decoders skip bad characters silently.
 */
export function wholeJpeg(base64) {
  if (typeof base64 !== "string") return null;
  let bytes;
  try {
    bytes = atob(base64);
  } catch {
    return null;
  }
  if (!bytes.startsWith(START) || !bytes.slice(-TRAILER).includes(END)) return null;
  // iOS refuses base64 without its closing "=", which `atob` forgives, as it does line breaks.
  const padding = "=".repeat((3 - (bytes.length % 3)) % 3);
  const isCanonical = base64.length === Math.ceil(bytes.length / 3) * 4 && base64.endsWith(padding);
  return isCanonical ? base64 : btoa(bytes);
}
