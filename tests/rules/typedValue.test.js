import * as fc from "fast-check";
import { UNITS } from "@/constants/units";
import { readRadius } from "@/rules/editor/readDraft";
import { showNumber } from "@/rules/numbers";
import { readTypedValue } from "@/rules/typedValue";
import { cases } from "../cases/typed-values.json";

const PROBLEMS = {
  "not positive": "notPositive",
  "too large": "tooLarge",
  "not a number": "notNumber",
  "letter size": "letterSize",
  "not a single size": "notSingleSize",
  "not a tape fraction": "notTapeFraction",
  "more than one measurement": "severalValues",
  "too many inches": "tooManyInches",
};

const MORE_CASES = [
  { text: "1¹⁄₁₆", value: 1.0625 },
  { text: "3 - ¾", value: 3.75 },
  { text: "31\u00a01⁄2", value: 31.5 },
  { text: "\u200f۴۲\u200f", value: 42 },
  { text: "١٫٢٠٠", value: 1.2 },
  { text: "١٬٢٠٠", value: 1200 },
  { text: "1234,567", value: 1234.567 },
  { text: "８０㎝", value: 80, unit: "cm", row: "in" },
  { text: "2.4 metres", value: 2.4, unit: "m" },
  { text: "30''", value: 30, unit: "in" },
  { text: "5'", value: 5, unit: "ft" },
  { text: "5'-10.1\"", value: 70.1, unit: "in" },
  { text: "5′½", value: 60.5, unit: "in" },
  { text: "42 EU", value: 42, unit: "EU" },
  { text: "41⅓", value: 41.33, row: "EU" },
  { text: "1,200 mm", decimalMark: ".", asks: [1200, 1.2], unit: "mm" },
  { text: "123,456", decimalMark: ".", asks: [123.456] },
  { text: "1'200", refused: "too many inches" },
  { text: "1'005", refused: "too many inches" },
  { text: "5²", refused: "not a number" },
  { text: "1,20,000", refused: "not a number" },
  { text: "Infinity", refused: "not a number" },
  { text: "9".repeat(5000), refused: "not a number" },
  { text: "−5", refused: "not positive" },
  { text: "0/2", refused: "not positive" },
  { text: "1,234,567", refused: "too large" },
  { text: "1 234,5", refused: "more than one measurement" },
  { text: "90, 200", refused: "more than one measurement" },
  { text: "1m20", refused: "more than one measurement" },
  { text: "120 cm × 60 cm", refused: "more than one measurement" },
  { text: "5' 2 1/3", refused: "not a tape fraction" },
  { text: "38-40", refused: "not a single size", row: "EU" },
  { text: "9 1/4", refused: "not a single size", row: "US" },
];

describe.each([".", ","])("with %s as the phone's decimal mark", (mark) => {
  const applicable = [...cases, ...MORE_CASES].filter(
    ({ decimalMark = mark }) => decimalMark === mark,
  );

  test.each(applicable.map((each) => [each.text.slice(0, 20), each]))("%s", (_, each) => {
    const { text, row = "cm", unit = row, value, asks, refused } = each;
    let expected = { value, unit };
    if (asks) expected = { problem: "twoReadings", readings: asks, unit };
    if (refused) expected = { problem: PROBLEMS[refused] };
    expect(readTypedValue(text, row, mark)).toMatchObject(expected);
  });

  test("any stored value reads back unchanged", () => {
    const stored = fc.oneof(
      fc.double({ min: 0, minExcluded: true, max: 100000, noNaN: true }),
      fc.integer({ min: 1, max: 1e8 }).map((thousandths) => thousandths / 1000),
    );
    fc.assert(
      fc.property(stored, fc.constantFrom(...UNITS), (value, unit) => {
        expect(readTypedValue(showNumber(value, mark), unit, mark)).toEqual({ value, unit });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test("any typing gives a value in range or a problem", () => {
    const typing = fc.string({ unit: fc.constantFrom(..."0123456789.,/ -'\"½cmx"), maxLength: 9 });
    fc.assert(
      fc.property(typing, fc.constantFrom(...UNITS), (text, unit) => {
        const { value, problem } = readTypedValue(text, unit, mark);
        expect(problem ? value === undefined : value > 0 && value <= 100000).toBe(true);
      }),
      { seed: 2, numRuns: 3000 },
    );
  });
});

test.each([
  ["", 300],
  ["50", 50],
  ["1,000", 1000],
  ["1 500 m", 1500],
  ["３００", 300],
  ["1.5", 0],
  ["far", 0],
])("a radius typed as %j is %i", (typed, meters) => expect(readRadius(typed)).toBe(meters));
