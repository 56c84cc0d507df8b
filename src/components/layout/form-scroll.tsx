import { createContext, use, useMemo, useRef, type FC, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

interface FormScrolling {
    /** Scrolls a part of the form into view. */
    reveal: (view: View | null) => void;
    /** Reveals it now and again whenever the keyboard changes the room, until it is given null. */
    keepInView: (view: View | null) => void;
}

const FormScrollContext = createContext<FormScrolling>({ reveal() {}, keepInView() {} });

export const useFormScroll = (): FormScrolling => use(FormScrollContext);

const MARGIN = 8;

export const FormScroll: FC<PropsWithChildren> = ({ children }) => {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const viewport = useRef({ top: 0, height: 0 });
    const kept = useRef<View | null>(null);

    const scrolling = useMemo((): FormScrolling => {
        const reveal = (view: View | null): void => {
            if (!content.current) return;
            view?.measureLayout(content.current, (_left, top, _width, height) => {
                const lowest = top + height + MARGIN - viewport.current.height;
                const y = Math.max(lowest, Math.min(viewport.current.top, top - MARGIN));
                scroller.current?.scrollTo({ y, animated: false });
            });
        };
        return { reveal, keepInView: (view) => reveal((kept.current = view)) };
    }, []);

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
            onLayout={({ nativeEvent }) => {
                viewport.current.height = nativeEvent.layout.height;
                scrolling.reveal(kept.current);
            }}
            onContentSizeChange={() => scrolling.reveal(kept.current)}
        >
            <View ref={content} collapsable={false}>
                <FormScrollContext value={scrolling}>{children}</FormScrollContext>
            </View>
        </ScrollView>
    );
};
