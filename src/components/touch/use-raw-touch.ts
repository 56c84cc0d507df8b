import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

export interface TouchHandlers {
    onDown: () => void;
    /** The last finger has lifted. */
    onLift?: () => void;
    /** The touch is over, whether it lifted or the system took it. */
    onOver?: () => void;
}

const rawTouch = ({ onDown, onLift, onOver }: TouchHandlers): PanGesture => {
    // Babel turns a gesture's callbacks into worklets, which get copies of the variables that they
    // use. So only these two functions touch this one.
    let isDown = false;
    const open = (): void => {
        if (!isDown) onDown();
        isDown = true;
    };
    const close = (lifted: boolean): void => {
        if (!isDown) return;
        isDown = false;
        if (lifted) onLift?.();
        onOver?.();
    };

    return Gesture.Pan()
        .runOnJS(true)
        .onTouchesDown(() => open())
        .onTouchesUp(({ numberOfTouches }) => {
            if (numberOfTouches === 0) close(true);
        })
        .onTouchesCancelled(() => close(false))
        .onFinalize(() => close(false));
};

/**
 * A touch from a wrapped hand: slow, sliding, and with any number of fingers. The library's Tap
 * and LongPress give up at a second finger, so this follows the raw touches of a Pan, which never
 * does. In a browser, holding Enter or Space counts as a touch. `handlers` must not change.
 */
export const useRawTouch = (handlers: TouchHandlers): PanGesture =>
    useMemo(() => rawTouch(handlers), [handlers]);
