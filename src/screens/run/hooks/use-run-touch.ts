import { useCallback, useEffect } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { create } from 'zustand';

import { useRawTouch, type Finger, type TouchHandlers } from '@/components/touch/use-raw-touch';
import { togglePause } from '@/services/run-driver';
import { useRun } from '@/stores/run';
import { useSaveFailed } from '@/stores/saving';

import { controlsOf, UNDO_ID, type Control } from '../controls';
import { distanceTo } from '../layout/rect';
import type { RunLayout } from '../layout/run-layout';
import { slowFactsOf } from '../slow-facts';

/** A touch that drifts further than this beyond its control does nothing. */
const DRIFT = 48;
/** For this long after Undo has gone, a touch on its place was meant for it, and does not pause. */
const AFTER_UNDO_MS = 1000;

/** The control that a finger is on, as it was when the finger landed. */
export const usePressed = create<Control | null>(() => null);

let undoGoneAt = -Infinity;
const noteUndoGone = (): void => {
    undoGoneAt = performance.now();
};

const isLateForUndo = (landing: Finger, { controls }: RunLayout): boolean =>
    performance.now() - undoGoneAt < AFTER_UNDO_MS && distanceTo(controls.undo, landing) === 0;

const handlersAt = (landing: Finger, layout: RunLayout): TouchHandlers => {
    const state = useRun.getState();
    const facts = slowFactsOf(state);
    const shown = facts ? Object.values(controlsOf(facts, layout, useSaveFailed.getState())) : [];
    const control = shown.find((each) => each && distanceTo(each.rect, landing) === 0);
    if (!control) return isLateForUndo(landing, layout) ? {} : { onLift: togglePause };

    return {
        [control.isHold ? 'onHold' : 'onLift']: () => control.act(state),
        onDown: () => usePressed.setState(control, true),
        onOver: () => {
            // Under a finger, Undo outlasts its offer.
            if (control.id === UNDO_ID) noteUndoGone();
            usePressed.setState(null, true);
        },
        hasStrayed: (finger) => distanceTo(control.rect, finger) > DRIFT,
    };
};

/**
 * One gesture for the whole screen. Where a touch's first finger lands decides what it does, so a
 * hand that covers Skip and the screen beside it cannot both skip and pause.
 */
export const useRunTouch = (layout: RunLayout): PanGesture => {
    useEffect(
        () =>
            useRun.subscribe(({ unskipped }, before) => {
                if (before.unskipped && !unskipped) noteUndoGone();
            }),
        [],
    );
    return useRawTouch(useCallback((landing) => handlersAt(landing, layout), [layout]));
};
