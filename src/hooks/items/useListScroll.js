import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useItemStore } from "@/hooks/store/useItemStore";

// FlashList lays out every row it is given, so it gets these few until the user scrolls on.
const FIRST_ROWS = 60;

/** The list's props. A new search or sort starts at the top, and a new item is brought into view. */
export function useListScroll({ rows, query, sortKey }) {
  const ref = useRef(null);
  const view = `${sortKey} ${query}`;
  const [scrolledView, setScrolledView] = useState(null);
  const newItemId = useItemStore((state) => state.newItemId);
  const revealedId = useRef(null);

  const newIndex = useMemo(
    () => (newItemId ? rows.findIndex(({ id }) => id === newItemId) : -1),
    [rows, newItemId],
  );
  const isWhole = scrolledView === view || newIndex >= FIRST_ROWS;
  const givenRows = useMemo(() => (isWhole ? rows : rows.slice(0, FIRST_ROWS)), [rows, isWhole]);

  const shownView = useRef(view);
  useEffect(() => {
    if (shownView.current !== view) ref.current?.scrollToOffset({ offset: 0, animated: false });
    shownView.current = view;
  }, [view]);

  useFocusEffect(
    useCallback(() => {
      if (newIndex < 0 || revealedId.current === newItemId) return;
      revealedId.current = newItemId;
      ref.current?.scrollToIndex({ index: newIndex, viewPosition: 0.5, animated: false });
    }, [newItemId, newIndex]),
  );

  return {
    ref,
    rows: givenRows,
    onEndReached: () => setScrolledView(view),
    onEndReachedThreshold: 2,
  };
}
