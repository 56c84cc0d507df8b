import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import { useCallback, useMemo, useRef, type FC, type ReactElement, type RefObject } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { usePageWidth } from './use-page-width';

interface LongListProps<Row> extends FlashListProps<Row> {
    ref: RefObject<FlashListRef<Row> | null>;
    itemsPerRow?: number;
}

/** Rows are reused out of order. A phone's focus goes by place, but a browser's has to be told. */
const BrowserCell: FC<ViewProps & { index: number }> = ({ index, style, ...props }) => (
    <div className="list-row" style={{ ...(style as object), readingOrder: `${index}` } as object}>
        <View {...props} />
    </div>
);

/** A tab's list. It draws only what is in view, and keeps its place when the phone is turned. */
export const LongList = <Row,>({
    ref,
    itemsPerRow = 1,
    onScroll,
    ...props
}: LongListProps<Row>): ReactElement => {
    useScrollToTop(ref);
    const { contentWidth } = usePageWidth();
    // A new object at every turn: two turns under another screen also move the list.
    const shape = useMemo(() => ({ contentWidth, itemsPerRow }), [contentWidth, itemsPerRow]);
    const place = useRef({ shape, item: 0 });

    useFocusEffect(
        useCallback(() => {
            if (place.current.shape === shape) return;
            place.current.shape = shape;
            const index = Math.floor(place.current.item / shape.itemsPerRow);
            if (index === 0) ref.current?.scrollToTop({ animated: false });
            else void ref.current?.scrollToIndex({ index, animated: false });
        }, [ref, shape]),
    );

    const notePlace = (offset: number): void => {
        const list = ref.current;
        if (!list || place.current.shape !== shape) return;
        const first = list.getFirstVisibleIndex();
        const row = list.getLayout(first);
        const isMostlyGone = row && list.getFirstItemOffset() + row.y + row.height / 2 < offset;
        place.current.item = (isMostlyGone ? first + 1 : first) * itemsPerRow;
    };

    return (
        <FlashList
            {...props}
            ref={ref}
            CellRendererComponent={Platform.select({ web: BrowserCell })}
            drawDistance={80}
            maintainVisibleContentPosition={{ disabled: true }}
            onScroll={(event) => {
                notePlace(event.nativeEvent.contentOffset.y);
                onScroll?.(event);
            }}
        />
    );
};
