import { DEFAULT_RADIUS } from "@/constants/limits";
import { rowFieldKey, startFormCheck } from "@/rules/editor/formCheck";
import { isUnusedRow } from "@/rules/editor/rows";
import { FIELDS } from "@/rules/schemas";
import { plainTyping } from "@/rules/typedText";
import { readTypedValue } from "@/rules/typedValue";

/** Whole metres, or 0 if unreadable. A radius is at least 50, so "1,000" has only one reading. */
export function readRadius(typed) {
  const text = plainTyping(typed, ".");
  if (text === "") return DEFAULT_RADIUS;
  const digits = /^(\d[., ]\d{3}|\d+) ?m?$/.exec(text)?.[1] ?? "";
  return Number(digits.replace(/\D/, ""));
}

/** Checks a draft. With no `problems`, `content` is what to save and `dropped` counts unused rows. */
export function readDraft(draft, decimalMark) {
  const { problems, take, field } = startFormCheck();
  const { itemId, categoryId, photoPath, place } = draft;
  const name = field("name", FIELDS.itemName, draft.name);
  const measurements = draft.rows
    .filter((row) => !isUnusedRow(row))
    .map((row, position) => {
      const label = field(rowFieldKey(row.id, "label"), FIELDS.label, row.label);
      const read = readTypedValue(row.text, row.unit, decimalMark);
      const { value, unit } = take(rowFieldKey(row.id, "value"), read);
      return { id: row.id, itemId, label, value, unit, position };
    });
  const content = {
    id: itemId,
    name,
    categoryId,
    notes: field("notes", FIELDS.notes, draft.notes),
    photoPath,
    measurements,
    place: place && {
      itemId,
      latitude: place.latitude,
      longitude: place.longitude,
      label: field("placeLabel", FIELDS.placeLabel, place.label),
      radiusMeters: field("radius", FIELDS.radius, readRadius(place.radius)),
    },
  };
  return { problems, content, dropped: draft.rows.length - measurements.length };
}
