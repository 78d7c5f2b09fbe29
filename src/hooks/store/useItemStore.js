// The list's entries, always in the chosen order, and the search over them.
import { create } from "zustand";
import { OTHER_CATEGORY_ID } from "@/constants/categories";
import { useSettingsStore } from "@/hooks/store/useSettingsStore";
import { indexCategories } from "@/rules/categories";
import { entryOfItem } from "@/rules/entries";
import { comparisonFor, withEntryInOrder } from "@/rules/order";
import { findEntries } from "@/rules/search";

const NO_SEARCH = { typedQuery: "", query: "" };

export const useItemStore = create(() => ({
  entries: [],
  categories: indexCategories([]),
  sortKey: useSettingsStore.getState().sortKey,
  ...NO_SEARCH,
  openItem: null,
  // The item just added, until the search or the order changes.
  newItemId: null,
}));

const { getState, setState } = useItemStore;

function setInOrder(changes) {
  const { entries, categories, sortKey } = { ...getState(), ...changes };
  setState({
    ...changes,
    newItemId: null,
    entries: [...entries].sort(comparisonFor(sortKey, categories)),
  });
}

useSettingsStore.subscribe(({ sortKey }) => {
  if (sortKey !== getState().sortKey) setInOrder({ sortKey });
});

export function showCollection({ entries, categories, settings }) {
  setInOrder({
    entries,
    categories: indexCategories(categories),
    sortKey: settings.sortKey,
    ...NO_SEARCH,
  });
  useSettingsStore.setState(settings);
}

export function showSavedItem(item) {
  const { entries, categories, sortKey, query } = getState();
  const entry = entryOfItem(item);
  const placed = withEntryInOrder(entries, entry, comparisonFor(sortKey, categories));
  const isHidden = findEntries([entry], query, categories).length === 0;
  setState({
    entries: placed,
    openItem: item,
    ...(placed.length > entries.length && { newItemId: item.id }),
    ...(isHidden && NO_SEARCH),
  });
}

export function showAddedItems(items) {
  setInOrder({ entries: [...getState().entries, ...items.map(entryOfItem)], ...NO_SEARCH });
}

export function showWithoutItems(ids) {
  const gone = new Set(ids);
  const entries = getState().entries.filter(({ id }) => !gone.has(id));
  setState({ entries, ...(entries.length === 0 && NO_SEARCH) });
}

/** Items of a category that is no longer among `custom` are in Other. */
export function showCategories(custom) {
  const categories = indexCategories(custom);
  const entries = getState().entries.map((entry) =>
    categories.has(entry.categoryId) ? entry : { ...entry, categoryId: OTHER_CATEGORY_ID },
  );
  setInOrder({ entries, categories });
}

export const showOpenItem = (openItem) => setState({ openItem });

export const typeQuery = (typedQuery) => setState({ typedQuery });
export const applyTypedQuery = () => setState({ query: getState().typedQuery, newItemId: null });
export const clearSearch = () => setState(NO_SEARCH);

export const useItemCount = () => useItemStore((state) => state.entries.length);

/** Falls back on Other for the moment in which a deleted category's item is still on screen. */
export const useCategoryById = (id) =>
  useItemStore(({ categories }) => categories.get(id) ?? categories.get(OTHER_CATEGORY_ID));
