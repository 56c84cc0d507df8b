import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';

interface KeptPlace {
    /** For the list's `initialScrollIndex`. Undefined while its header is in view. */
    startIndex: number | undefined;
    /** For the list's `onScroll`. */
    notePlace: () => void;
}

const followPlace = <Item>(
    list: RefObject<FlashListRef<Item> | null>,
): { note: () => void; read: () => number | undefined } => {
    let index: number | undefined;
    return {
        note: () => {
            const current = list.current;
            if (!current) return;
            const top = current.getAbsoluteLastScrollOffset() - current.getFirstItemOffset();
            const first = current.getFirstVisibleIndex();
            const item = current.getLayout(first);
            const isMostlyGone = item && item.y + item.height / 2 < top;
            index =
                top < 0 ? undefined : first + (isMostlyGone ? (current.props.numColumns ?? 1) : 0);
        },
        read: () => index,
    };
};

/**
 * Keeps the place in a list when the phone is turned. Give the list `columns` as its key: one that
 * lives through the change keeps the item heights of its old layout.
 */
export const useKeptPlace = <Item>(
    list: RefObject<FlashListRef<Item> | null>,
    columns: number,
    itemCount: number,
): KeptPlace => {
    const [place] = useState(() => followPlace(list));
    const [start, setStart] = useState<{ columns: number; index?: number }>({ columns });
    if (start.columns !== columns) {
        const index = place.read();
        // The list may have shrunk since it last scrolled, and FlashList throws past its end.
        setStart({ columns, index: index !== undefined && index < itemCount ? index : undefined });
    }
    return { startIndex: start.index, notePlace: place.note };
};
