import { firstRepeatedName } from "@/rules/categories";
import { rowFieldKey, startFormCheck } from "@/rules/editor/formCheck";
import { FIELDS } from "@/rules/schemas";

/** Checks a custom category's form against the user's `others`. Blank fields are dropped. */
export function readCategoryForm({ id, name: typedName, rows }, others) {
  const { problems, take, field } = startFormCheck();
  const name = field("name", FIELDS.categoryName, typedName);
  if (name && firstRepeatedName([...others, { name }])) take("name", { problem: "nameTaken" });
  const templateFields = rows
    .filter((row) => row.label.trim() !== "")
    .map((row) => ({
      label: field(rowFieldKey(row.id, "label"), FIELDS.label, row.label),
      unit: row.unit,
    }));
  return { problems, category: { id, name, isBuiltIn: false, templateFields } };
}
