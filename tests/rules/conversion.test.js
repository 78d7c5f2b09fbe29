import { showMeasurement } from "@/rules/conversion";
import { cases } from "../cases/conversions.json";

test.each(cases)(
  "$value $unit, $view, shows $shows",
  ({ view, shows, secondLine = null, ...measurement }) => {
    const { number, unit, tape } = showMeasurement(
      measurement,
      view.replace("as entered", "asEntered"),
      ".",
    );
    expect([`${number} ${unit}`, tape]).toEqual([shows, secondLine]);
  },
);

test("the phone's decimal mark is used on both lines", () => {
  expect(showMeasurement({ value: 4.2, unit: "m" }, "imperial", ",")).toEqual({
    number: "165,4",
    unit: "in",
    tape: "13 ft 9,4 in",
  });
});

test.each([
  [0.625, "5/8 in"],
  [31, null],
  [1 / 128, null],
])("%f in on a tape is %s", (value, tape) => {
  expect(showMeasurement({ value, unit: "in" }, "imperial", ".").tape).toBe(tape);
});

test("every quarter inch converts as exact arithmetic says", () => {
  for (let quarters = 1; quarters < 4000; quarters++) {
    const tenths = Math.floor((quarters * 635 + 50) / 100);
    const { number } = showMeasurement({ value: quarters / 4, unit: "in" }, "metric", ".");
    expect(Number(number)).toBe(tenths / 10);
  }
});
