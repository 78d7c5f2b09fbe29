// A draft is an item as it stands in the editor: text as typed, not yet checked.
import { OTHER_CATEGORY_ID } from "@/constants/categories";
import { showNumber } from "@/rules/numbers";

export const blankDraft = (itemId) => ({
  itemId,
  name: "",
  categoryId: OTHER_CATEGORY_ID,
  notes: "",
  photoPath: null,
  rows: [],
  place: null,
});

export const draftPlace = ({ latitude, longitude, label, radiusMeters }) => ({
  latitude,
  longitude,
  label: label ?? "",
  radius: String(radiusMeters),
});

export const draftOfItem = (item, decimalMark) => ({
  itemId: item.id,
  name: item.name,
  categoryId: item.categoryId,
  notes: item.notes,
  photoPath: item.photoPath,
  rows: item.measurements.map(({ id, label, value, unit }) => ({
    id,
    label,
    text: showNumber(value, decimalMark),
    unit,
    template: null,
  })),
  place: item.place && draftPlace(item.place),
});
