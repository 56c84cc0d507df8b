import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';

import type { Preset } from '@/domain/preset';

/** The place of a preset that has been added at the end, or moved to the top. */
const newPlace = (before: Preset[], after: Preset[]): number | null => {
    if (after.length > before.length) return after.length - 1;
    return after.length === before.length && after[0]?.id !== before[0]?.id ? 0 : null;
};

/**
 * Scrolls to a preset that has just been added or moved. Give the result to the list's
 * `onCommitLayoutEffect`.
 *
 * FlashList's `scrollToIndex` draws five screens of cards on its way. This jumps straight to the
 * card's estimated place, and aims again once the card has been drawn and measured.
 */
export const useFollowedPreset = (
    list: RefObject<FlashListRef<Preset> | null>,
    presets: Preset[],
): (() => void) => {
    const seen = useRef(presets);
    const wanted = useRef<number | null>(null);

    const aim = useCallback(() => {
        if (wanted.current === null || !list.current) return;
        const { getLayout, getFirstItemOffset, getWindowSize, scrollToOffset } = list.current;
        const card = getLayout(wanted.current);
        if (!card) return;
        const bottom = getFirstItemOffset() + card.y + card.height;
        scrollToOffset({ offset: Math.max(0, bottom - getWindowSize().height), animated: false });
        if (card.isHeightMeasured) wanted.current = null;
    }, [list]);

    useFocusEffect(
        useCallback(() => {
            wanted.current = newPlace(seen.current, presets);
            seen.current = presets;
            aim();
        }, [presets, aim]),
    );

    return aim;
};
