import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { forgetNewItem, useItemStore } from "@/hooks/store/useItemStore";

/** The list's ref. A new search or sort starts at the top, and a new item is brought into view. */
export function useListScroll({ rows, query, sortKey }) {
  const listRef = useRef(null);
  const newItemId = useItemStore((state) => state.newItemId);
  const isFocused = useIsFocused();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, sortKey]);

  useEffect(() => {
    if (!newItemId || !isFocused) return;
    const index = rows.findIndex(({ id }) => id === newItemId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    forgetNewItem();
  }, [newItemId, isFocused, rows]);

  return listRef;
}
