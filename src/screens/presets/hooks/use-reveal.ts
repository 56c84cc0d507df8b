import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

interface Reveal {
    /** Scrolls this item to the bottom of the list's window, or as near as the list goes. */
    reveal: (index: number) => void;
    /** For the list's `onCommitLayoutEffect`. */
    aim: () => void;
}

/**
 * FlashList's `scrollToIndex` draws five screens of items on its way. This jumps straight to the
 * item's estimated place, and aims again once the item has been drawn and measured.
 */
export const useReveal = <Item>(list: RefObject<FlashListRef<Item> | null>): Reveal => {
    const wanted = useRef<number | null>(null);

    const aim = useCallback(() => {
        if (wanted.current === null || !list.current) return;
        const { getLayout, getFirstItemOffset, getWindowSize, scrollToOffset } = list.current;
        const item = getLayout(wanted.current);
        if (!item) return;
        const bottom = getFirstItemOffset() + item.y + item.height;
        scrollToOffset({ offset: Math.max(0, bottom - getWindowSize().height), animated: false });
        if (item.isHeightMeasured) wanted.current = null;
    }, [list]);

    const reveal = useCallback(
        (index: number) => {
            wanted.current = index;
            aim();
        },
        [aim],
    );

    return { reveal, aim };
};
