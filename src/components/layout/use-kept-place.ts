import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/**
 * Keeps a list's first visible item at its top when `columns` changes, as it does when the phone
 * is turned. Call the result from the list's `onScroll`.
 */
export const useKeptPlace = <Item>(
    list: RefObject<FlashListRef<Item> | null>,
    columns: number,
): (() => void) => {
    const place = useRef<number | 'header'>('header');
    const placeColumns = useRef(columns);

    useEffect(() => {
        if (placeColumns.current === columns) return;
        placeColumns.current = columns;
        if (place.current === 'header') list.current?.scrollToTop({ animated: false });
        // One point in, so that the item above does not count as visible at the next turn.
        else void list.current?.scrollToIndex({ index: place.current, viewOffset: 1 });
    }, [list, columns]);

    return () => {
        if (!list.current) return;
        const { getAbsoluteLastScrollOffset, getFirstItemOffset, getFirstVisibleIndex } =
            list.current;
        const isInHeader = getAbsoluteLastScrollOffset() < getFirstItemOffset();
        place.current = isInHeader ? 'header' : getFirstVisibleIndex();
    };
};
