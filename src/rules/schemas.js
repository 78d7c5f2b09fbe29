// What a record may hold, for the editors and for backups alike. Each message is a key under
// "problems" in the locale file.
import * as v from "valibot";
import { DEFAULT_RADIUS, LIMITS } from "@/constants/limits";
import { REMINDER_DAYS, SORT_KEYS, UNIT_SYSTEMS } from "@/constants/settings";
import { UNITS } from "@/constants/units";
import { toUtcText } from "@/rules/dates";
import { fitsLength, storableText } from "@/rules/text";

const text = (tidy, max, tooLong) =>
  v.pipe(
    v.string("notText"),
    v.transform(tidy),
    v.check((value) => fitsLength(value, max), tooLong),
  );
const trimmed = (value) => storableText(value).trim();
const between = (min, max, problem) =>
  v.pipe(v.number("wrongType"), v.minValue(min, problem), v.maxValue(max, problem));
const oneOf = (choices) => v.picklist(choices, "unknownChoice");
const record = (fields) => v.object(fields, "missing");

const id = v.pipe(v.string("notId"), v.uuid("notId"));
const categoryId = v.pipe(v.string("notId"), v.regex(/^[ -~]{1,64}$/, "notId"));
const flag = v.optional(v.boolean("wrongType"), false);
const shortText = text(trimmed, LIMITS.labelLength, "labelTooLong");

export const FIELDS = {
  date: v.pipe(v.string("notDate"), v.transform(toUtcText), v.string("notDate")),
  itemName: v.pipe(text(trimmed, LIMITS.nameLength, "nameTooLong"), v.nonEmpty("nameRequired")),
  categoryName: v.pipe(shortText, v.nonEmpty("nameRequired")),
  label: v.pipe(shortText, v.nonEmpty("labelRequired")),
  notes: text(storableText, LIMITS.notesLength, "notesTooLong"),
  placeLabel: v.pipe(
    text(trimmed, LIMITS.nameLength, "nameTooLong"),
    v.transform((label) => label || null),
  ),
  radius: v.pipe(between(LIMITS.radiusMin, LIMITS.radiusMax, "badRadius"), v.integer("badRadius")),
};

export const RECORDS = {
  items: record({
    id,
    name: FIELDS.itemName,
    categoryId,
    notes: v.nullish(FIELDS.notes, ""),
    isSample: flag,
    createdAt: FIELDS.date,
    updatedAt: FIELDS.date,
  }),
  measurements: record({
    id,
    itemId: id,
    label: FIELDS.label,
    value: v.pipe(
      v.number("wrongType"),
      v.gtValue(0, "notPositive"),
      v.maxValue(LIMITS.value, "tooLarge"),
    ),
    unit: oneOf(UNITS),
    position: v.pipe(v.number("wrongType"), v.safeInteger("wrongType")),
  }),
  categories: record({
    id: categoryId,
    name: FIELDS.categoryName,
    isBuiltIn: v.optional(v.literal(false, "notCustom"), false),
    templateFields: v.pipe(
      v.array(record({ label: FIELDS.label, unit: oneOf(UNITS) }), "wrongType"),
      v.maxLength(LIMITS.rows, "tooManyRows"),
    ),
  }),
  places: record({
    itemId: id,
    latitude: between(-90, 90, "offTheMap"),
    longitude: between(-180, 180, "offTheMap"),
    label: v.nullish(FIELDS.placeLabel, null),
    radiusMeters: v.optional(FIELDS.radius, DEFAULT_RADIUS),
  }),
  photos: record({ itemId: id, base64: v.optional(v.unknown()) }),
  settings: record({
    unitSystem: oneOf(UNIT_SYSTEMS),
    sortKey: oneOf(SORT_KEYS),
    reminderDays: oneOf(REMINDER_DAYS),
    lastBackupAt: v.nullish(FIELDS.date, null),
    lastReminderAt: v.nullish(FIELDS.date, null),
    sampleLoaded: flag,
  }),
};

const FIRST_PROBLEM_ONLY = { abortEarly: true };

/** Gives `{ value }`, tidied, or the first `{ problem, field }`. */
export function applySchema(schema, input) {
  const { output, issues } = v.safeParse(schema, input, FIRST_PROBLEM_ONLY);
  if (!issues) return { value: output };
  return { problem: issues[0].message, field: v.getDotPath(issues[0]) };
}
