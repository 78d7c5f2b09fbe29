import { t } from "@/constants/strings";

const builtIn = (id, icon, fields) => ({
  id,
  icon,
  name: t(`categoryNames.${id}`),
  isBuiltIn: true,
  templateFields: Object.entries(fields).map(([key, unit]) => ({
    label: t(`fields.${key}`),
    unit,
  })),
});

const BOX = { width: "cm", depth: "cm", height: "cm" };

export const BUILT_IN_CATEGORIES = [
  builtIn("furniture", "sofa-outline", BOX),
  builtIn("storage", "archive-outline", BOX),
  builtIn("room", "floor-plan", { width: "cm", length: "cm", ceilingHeight: "cm" }),
  builtIn("appliance", "fridge-outline", BOX),
  builtIn("clothing", "tshirt-crew-outline", { chest: "cm", waist: "cm", length: "cm" }),
  builtIn("shoes", "shoe-sneaker", { length: "cm", size: "EU" }),
  builtIn("other", "cube-outline", {}),
];

export const OTHER_CATEGORY_ID = "other";
export const CUSTOM_CATEGORY_ICON = "tag-outline";
