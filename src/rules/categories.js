import { BUILT_IN_CATEGORIES, CUSTOM_CATEGORY_ICON } from "@/constants/categories";
import { SYSTEM_UNIT } from "@/constants/units";
import { byName } from "@/rules/order";
import { foldText } from "@/rules/search";
import { caseKey } from "@/rules/text";

/** Every category by id: the built-in ones, then the user's from A to Z. */
export const indexCategories = (custom) =>
  new Map(
    [...BUILT_IN_CATEGORIES, ...[...custom].sort(byName)].map((category) => [
      category.id,
      { icon: CUSTOM_CATEGORY_ICON, ...category, searchText: foldText(category.name) },
    ]),
  );

/** A category's template. Built-in lengths follow the unit system; the user's own stay as set. */
export const templateOf = ({ isBuiltIn, templateFields }, unitSystem) =>
  templateFields.map(({ label, unit }) => ({
    label,
    unit: isBuiltIn && unit === SYSTEM_UNIT.metric ? SYSTEM_UNIT[unitSystem] : unit,
  }));

/** The first custom category whose name is taken by a built-in or an earlier one, ignoring case. */
export function firstRepeatedName(custom) {
  const taken = new Set();
  return [...BUILT_IN_CATEGORIES, ...custom].find(({ name }) => {
    const key = caseKey(name);
    if (taken.has(key)) return true;
    taken.add(key);
    return false;
  });
}
