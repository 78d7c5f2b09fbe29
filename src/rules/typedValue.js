import { LIMITS } from "@/constants/limits";
import { SIZE_UNITS } from "@/constants/units";
import { plainTyping } from "@/rules/typedText";

// Room for the longest number that can be stored, written out in full.
const LONGEST_TEXT = 400;
const TAPE_DENOMINATORS = [2, 4, 8, 16, 32, 64];
const SIZE_DENOMINATORS = [2, 3];

const FEET = "(?:'|ft\\.?|foot|feet)";
const INCHES = '(?:"|in\\.?|ins|inch|inches)';
const UNIT_SPELLINGS = Object.entries({
  mm: "(?:mm\\.?|millimet(?:er|re)s?|мм)",
  cm: "(?:cm\\.?|cms|centimet(?:er|re)s?|см)",
  m: "(?:m\\.?|met(?:er|re)s?|м)",
  in: INCHES,
  ft: FEET,
  EU: "eur?",
  US: "us",
  UK: "uk",
  JP: "jp",
}).map(([unit, spelling]) => [unit, new RegExp(`^(.*[\\d.,]) ?${spelling}$`)]);

const FEET_WITH_INCHES = new RegExp(`^(\\d+) ?${FEET}[ -]*([\\d.,][\\d.,/ -]*?) ?${INCHES}?$`);
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const SEVERAL = /\d ?(?:[mc]?m|in|ft|["'])?(?: ?(?:[-x×*/;+~]|by|to|, ) ?| )[.,]?\d|\d ?m\d/;

const refuse = (problem) => ({ problem });

function readDecimal(text, decimalMark) {
  const asDecimal = DECIMAL.test(text) ? Number(text.replace(",", ".")) : null;
  const [, whole, groupMark, decimals = ""] = GROUPED.exec(text) ?? [];
  const asGrouped = whole ? Number(`${whole.replace(/[.,]/g, "")}.${decimals}`) : null;
  if (asDecimal === null) return asGrouped === null ? null : { value: asGrouped };
  if (asGrouped === null || groupMark === decimalMark) return { value: asDecimal };
  const readings = [asGrouped, asDecimal].filter((value) => value <= LIMITS.value);
  return { problem: "twoReadings", readings };
}

function readFraction(text, isSize) {
  const match = FRACTION.exec(text);
  if (!match) return null;
  const [whole, top, bottom] = match.slice(1).map((digits) => Number(digits ?? 0));
  if (bottom === 0) return refuse("notNumber");
  const denominators = isSize ? SIZE_DENOMINATORS : TAPE_DENOMINATORS;
  if (top >= bottom || !denominators.includes(bottom) || (isSize && whole === 0)) {
    return refuse(isSize ? "notSingleSize" : "notTapeFraction");
  }
  const value = whole + top / bottom;
  return { value: isSize ? Math.round(value * 100) / 100 : value };
}

const readNumber = (text, isSize, decimalMark) =>
  readDecimal(text, decimalMark) ?? readFraction(text, isSize);

function readFeetWithInches(text, decimalMark) {
  const [, feet, rest] = FEET_WITH_INCHES.exec(text) ?? [];
  const inches = feet && readNumber(rest, false, decimalMark);
  if (!inches) return null;
  if (inches.problem && !inches.readings) return inches;
  // 1'200 is how the Swiss write 1200, so only a true remainder counts as inches.
  if (!(inches.value < 12) || /^\d{3}/.test(rest)) return refuse("tooManyInches");
  return { value: Number((feet * 12 + inches.value).toPrecision(15)), unit: "in" };
}

function readWithUnit(text, rowUnit, decimalMark) {
  const isSizeRow = SIZE_UNITS.includes(rowUnit);
  for (const [unit, spelling] of UNIT_SPELLINGS) {
    const number = spelling.exec(text)?.[1];
    const isSize = SIZE_UNITS.includes(unit);
    // On a size row, "9 M" is a shoe width and not nine metres.
    if (number === undefined || (isSizeRow && !isSize)) continue;
    const read = readNumber(number, isSize, decimalMark);
    if (read) return { ...read, unit };
  }
  return isSizeRow ? null : readFeetWithInches(text, decimalMark);
}

function whyUnreadable(text, isSize) {
  if (/^- ?[.,]?\d/.test(text)) return "notPositive";
  if (isSize && /[a-z]/.test(text)) return "letterSize";
  if (SEVERAL.test(text) && !/^0x/.test(text)) return isSize ? "notSingleSize" : "severalValues";
  return "notNumber";
}

/**
 * Reads what was typed into a value field. Gives `{ value, unit }` or `{ problem }`; the problem
 * "twoReadings" comes with the `readings` to choose from and their `unit`.
 */
export function readTypedValue(typed, rowUnit, decimalMark) {
  if (typed.length > LONGEST_TEXT) return refuse("notNumber");
  const text = plainTyping(typed, decimalMark);
  if (text === "") return refuse("valueRequired");
  const isSize = SIZE_UNITS.includes(rowUnit);
  const read = readNumber(text, isSize, decimalMark) ?? readWithUnit(text, rowUnit, decimalMark);
  if (!read) return refuse(whyUnreadable(text, isSize));
  if (read.value <= 0) return refuse("notPositive");
  if (read.value > LIMITS.value) return refuse("tooLarge");
  return { unit: rowUnit, ...read };
}
