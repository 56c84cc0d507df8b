import { useEffect, useMemo } from 'react';
import {
    Gesture,
    PointerType,
    type GestureTouchEvent,
    type PanGesture,
    type TouchData,
} from 'react-native-gesture-handler';

import { isStray, pressedControl } from '@/services/touch-guard';

/** Long enough that a slow tap from a wrapped hand is still a tap. */
export const HOLD_MS = 1000;

/**
 * A Pan that activates stops a list from scrolling and cancels React Native's own touch events.
 * This one waits for a slide longer than any screen, and reports its fingers meanwhile.
 */
const LONGER_THAN_ANY_SCREEN = 100_000;

/** `x` and `y` count from the touched view's corner, `absoluteX` and `absoluteY` from the window's. */
export type Finger = TouchData;

/** What one touch does. A touch lasts from its first finger down to its last finger up. */
export interface TouchHandlers {
    onDown?: () => void;
    /** The last finger has lifted, and the touch was neither held nor void. */
    onLift?: () => void;
    /** The touch has lasted `HOLD_MS`. Its lift then does nothing. */
    onHold?: () => void;
    /** Comes once after every `onDown`: the touch lifted, was held, strayed or was taken away. */
    onOver?: () => void;
    /** The touch is void once this is true of every finger that is down. */
    hasStrayed?: (finger: Finger, landing: Finger) => boolean;
}

/** Asked once for each touch, as its first finger lands. */
export type HandlersFor = (landing: Finger, pointerType: PointerType) => TouchHandlers;

/** A `hasStrayed` rule: the finger is more than `distance` from where it landed. */
export const slidFurtherThan =
    (distance: number) =>
    (finger: Finger, landing: Finger): boolean =>
        Math.hypot(finger.absoluteX - landing.absoluteX, finger.absoluteY - landing.absoluteY) >
        distance;

const followTouches = (handlersFor: HandlersFor): { gesture: PanGesture; cancel: () => void } => {
    const fingers = new Map<number, { now: Finger; landing: Finger }>();
    let open: TouchHandlers | undefined;
    let isKey = false;
    let holdTimer: ReturnType<typeof setTimeout> | undefined;

    const close = (outcome?: 'onLift' | 'onHold'): void => {
        const handlers = open;
        open = undefined;
        clearTimeout(holdTimer);
        // On a phone the guard cannot keep a stray touch from this library, so it is asked here. It
        // may hear of a landing after this does, but it has its verdict long before the outcome.
        if (outcome && (isKey || pressedControl() !== null)) handlers?.[outcome]?.();
        handlers?.onOver?.();
    };

    const cancel = (): void => {
        fingers.clear();
        close();
    };

    const land = ({ changedTouches, pointerType }: GestureTouchEvent): void => {
        // Later fingers join the touch, and so do the repeats of a held key.
        const first = fingers.size === 0 ? changedTouches[0] : undefined;
        for (const finger of changedTouches)
            fingers.set(finger.id, { now: finger, landing: finger });
        if (!first) return;

        isKey = pointerType === PointerType.KEY;
        const touch = { x: first.absoluteX, y: first.absoluteY, control: pressedControl() };
        if (!isKey && isStray(touch)) return;
        open = handlersFor(first, pointerType);
        open.onDown?.();
        if (open.onHold) holdTimer = setTimeout(() => close('onHold'), HOLD_MS);
    };

    const closeIfStrayed = (): void => {
        const all = [...fingers.values()];
        if (all.every(({ now, landing }) => open?.hasStrayed?.(now, landing))) close();
    };

    const move = (moved: Finger[]): void => {
        for (const finger of moved) {
            const known = fingers.get(finger.id);
            if (known) known.now = finger;
        }
        closeIfStrayed();
    };

    const lift = (lifted: Finger[]): void => {
        move(lifted);
        for (const { id } of lifted) fingers.delete(id);
        if (fingers.size === 0) close('onLift');
        else closeIfStrayed();
    };

    // Babel turns a gesture's callbacks into worklets, which get copies of the variables that they
    // use. So the callbacks use none, and only call the functions above.
    const gesture = Gesture.Pan()
        .runOnJS(true)
        .minDistance(LONGER_THAN_ANY_SCREEN)
        .onTouchesDown((event) => land(event))
        .onTouchesMove(({ changedTouches }) => move(changedTouches))
        .onTouchesUp(({ changedTouches }) => lift(changedTouches))
        .onTouchesCancelled(() => cancel())
        .onFinalize(() => cancel());

    return { gesture, cancel };
};

/**
 * A touch from a wrapped hand: slow, sliding, and with any number of fingers. The library's Tap
 * and LongPress give up at a second finger, so this follows the raw touches of a Pan.
 *
 * Give the result to a `GestureDetector`, with `touchAction="pan-y"` inside a list. In a browser,
 * Enter or Space on a focused control counts as a finger on its middle. Memoise `handlersFor`:
 * a new one cancels the touch in progress, as unmounting does.
 */
export const useRawTouch = (handlersFor: HandlersFor): PanGesture => {
    const { gesture, cancel } = useMemo(() => followTouches(handlersFor), [handlersFor]);
    useEffect(() => cancel, [cancel]);
    return gesture;
};
