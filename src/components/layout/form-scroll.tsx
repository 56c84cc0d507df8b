import {
    createContext,
    use,
    useMemo,
    useRef,
    useState,
    type FC,
    type PropsWithChildren,
} from 'react';
import type { View } from 'react-native';
import {
    KeyboardAwareScrollView,
    KeyboardController,
    type KeyboardAwareScrollViewProps,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { units } from '@/theme/themes';

import { Flex } from '../primitives/flex';

interface FormScrollProps extends Pick<
    KeyboardAwareScrollViewProps,
    'bottomOffset' | 'extraKeyboardSpace'
> {
    sideMargin: number;
    /** Is told whether any of the form lies below what is in view. */
    onMoreBelow: (hasMore: boolean) => void;
}

interface FormScroller {
    /** Puts the keyboard away, and scrolls just enough to show a part of the form. */
    reveal: (view: View | null) => Promise<void>;
    /** Call it before the form gets shorter, which would otherwise scroll it under the finger. */
    holdStill: () => void;
}

const ScrollerContext = createContext<FormScroller | null>(null);

export const useFormScroller = (): FormScroller => use(ScrollerContext)!;

/** The room kept around a revealed view, and the padding at the end of the form. */
export const SCROLL_MARGIN = 8;

export const FormScroll: FC<PropsWithChildren<FormScrollProps>> = ({
    sideMargin,
    onMoreBelow,
    children,
    ...keyboardRoom
}) => {
    const scroller = useRef<KeyboardAwareScrollViewRef>(null);
    const content = useRef<View>(null);
    const measured = useRef({ top: 0, height: 0, contentHeight: 0 });
    const [heldHeight, setHeldHeight] = useState(0);

    const note = (change: Partial<typeof measured.current>): void => {
        const { top, height, contentHeight } = Object.assign(measured.current, change);
        onMoreBelow(height > 0 && contentHeight - top - height > SCROLL_MARGIN);
        // The room that was held is given back as it scrolls out of view.
        if (heldHeight > top + height) setHeldHeight(top > 0 ? top + height : 0);
    };

    const actions = useMemo<FormScroller>(
        () => ({
            reveal: async (view) => {
                await KeyboardController.dismiss();
                if (!content.current) return;
                view?.measureLayout(content.current, (_left, top, _width, height) => {
                    const lowest = top + height + SCROLL_MARGIN - measured.current.height;
                    const y = Math.max(
                        lowest,
                        Math.min(measured.current.top, top - SCROLL_MARGIN),
                        0,
                    );
                    scroller.current?.scrollTo({ y, animated: false });
                });
            },
            holdStill: () => {
                const { top, height, contentHeight } = measured.current;
                setHeldHeight(Math.min(top + height, contentHeight));
            },
        }),
        [],
    );

    return (
        <KeyboardAwareScrollView
            ref={scroller}
            {...keyboardRoom}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            // Otherwise the form would scroll back under a finger when the keyboard goes.
            disableScrollOnKeyboardHide
            onScroll={({ nativeEvent }) => note({ top: nativeEvent.contentOffset.y })}
            onLayout={({ nativeEvent }) => note({ height: nativeEvent.layout.height })}
            onContentSizeChange={(_width, contentHeight) => note({ contentHeight })}
        >
            <Flex
                ref={content}
                minHeight={heldHeight}
                gap={units(2)}
                paddingHorizontal={sideMargin}
                paddingBottom={SCROLL_MARGIN}
            >
                <ScrollerContext value={actions}>{children}</ScrollerContext>
            </Flex>
        </KeyboardAwareScrollView>
    );
};
