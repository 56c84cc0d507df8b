import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A touch that has moved this far is either a slide or a scroll, by its direction so far. */
const DECIDED_AFTER = 8;
/** The thumb's middle stops about this far from each end of the track. */
const TRACK_INSET = 14;

interface SlideHandlers {
    /** Where a sliding finger is along the track, from 0 to 1. Null once the touch is over. */
    onSlide: (fraction: number | null) => void;
    /** Where a tap or a slide ended. A swipe up or down never gets here. */
    onChoose: (fraction: number) => void;
}

interface Touch {
    pageX: number;
    pageY: number;
    /** The track's left edge on the page. */
    left: number;
    kind: 'tap' | 'slide' | 'scroll';
}

/** Props that make a view in a scrolling page follow taps and sideways slides. */
export const useSidewaysSlide = ({ onSlide, onChoose }: SlideHandlers): ViewProps => {
    const width = useRef(0);
    const touch = useRef<Touch>({ pageX: 0, pageY: 0, left: 0, kind: 'tap' });

    const fractionAt = ({ nativeEvent }: GestureResponderEvent): number =>
        (nativeEvent.pageX - touch.current.left - TRACK_INSET) / (width.current - 2 * TRACK_INSET);

    return {
        onLayout: ({ nativeEvent }) => {
            width.current = nativeEvent.layout.width;
        },
        onStartShouldSetResponder: () => true,
        onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX } }) => {
            touch.current = { pageX, pageY, left: pageX - locationX, kind: 'tap' };
        },
        onResponderMove: (event) => {
            const across = Math.abs(event.nativeEvent.pageX - touch.current.pageX);
            const down = Math.abs(event.nativeEvent.pageY - touch.current.pageY);
            if (touch.current.kind === 'tap' && Math.max(across, down) > DECIDED_AFTER) {
                touch.current.kind = across > down ? 'slide' : 'scroll';
            }
            if (touch.current.kind === 'slide') onSlide(fractionAt(event));
        },
        onResponderTerminationRequest: () => touch.current.kind !== 'slide',
        onResponderTerminate: () => onSlide(null),
        onResponderRelease: (event) => {
            if (touch.current.kind !== 'scroll') onChoose(fractionAt(event));
            onSlide(null);
        },
    };
};
