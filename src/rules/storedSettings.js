import { INITIAL_SETTINGS } from "@/constants/settings";
import { applySchema, RECORDS } from "@/rules/schemas";

function parseLeniently(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Settings from stored text. Whatever is missing or damaged takes its default, one by one. */
export function settingsFromText(json) {
  const stored = parseLeniently(json);
  return Object.fromEntries(
    Object.entries(RECORDS.settings.entries).map(([key, schema]) => [
      key,
      applySchema(schema, stored?.[key]).value ?? INITIAL_SETTINGS[key],
    ]),
  );
}
