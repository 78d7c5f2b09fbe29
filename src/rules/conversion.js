import { IMPERIAL_UNITS, LENGTH_UNITS, SYSTEM_UNIT } from "@/constants/units";
import { plainDecimal, showNumber } from "@/rules/numbers";

export const VIEWS = ["asEntered", "metric", "imperial"];

const TENTHS_IN_A_FOOT = 120;
const FEET_FROM = 8;

// Whole-number arithmetic on the decimal digits: in floating point, 22.5 in rounds to 57.1 cm.
function convertToTenths(value, from, to) {
  const [whole, decimals = ""] = plainDecimal(value).split(".");
  const top = BigInt(whole + decimals) * BigInt(LENGTH_UNITS[from] * 10);
  const bottom = BigInt(LENGTH_UNITS[to] + "0".repeat(decimals.length));
  return Number((top * 2n + bottom) / (bottom * 2n));
}

const showTenths = (tenths, mark) => `${Math.floor(tenths / 10)}${mark}${tenths % 10}`;

function tapeFraction(inches) {
  const denominator = [1, 2, 4, 8, 16, 32, 64].find((each) => Number.isInteger(inches * each));
  if (!(denominator > 1)) return null;
  const whole = Math.floor(inches);
  return `${whole ? `${whole} ` : ""}${(inches - whole) * denominator}/${denominator} in`;
}

function feetWithInches(tenths, mark) {
  const feet = Math.floor(tenths / TENTHS_IN_A_FOOT);
  return feet < FEET_FROM ? null : `${feet} ft ${showTenths(tenths % TENTHS_IN_A_FOOT, mark)} in`;
}

/** A measurement as one of the VIEWS shows it: `{ number, unit, tape }`. `tape` may be null. */
export function showMeasurement({ value, unit }, view, mark) {
  const system = IMPERIAL_UNITS.includes(unit) ? "imperial" : "metric";
  if (view === "asEntered" || view === system || !LENGTH_UNITS[unit]) {
    const tape = unit === "in" ? tapeFraction(value) : null;
    return { number: showNumber(value, mark), unit, tape };
  }
  const tenths = convertToTenths(value, unit, SYSTEM_UNIT[view]);
  return {
    number: tenths === 0 ? `<${showTenths(1, mark)}` : showTenths(tenths, mark),
    unit: SYSTEM_UNIT[view],
    tape: view === "imperial" ? feetWithInches(tenths, mark) : null,
  };
}
