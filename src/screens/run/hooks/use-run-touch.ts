import { useCallback } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { create } from 'zustand';

import { useRawTouch, type Finger, type TouchHandlers } from '@/components/touch/use-raw-touch';
import { togglePause } from '@/services/run-driver';
import { useRun } from '@/stores/run';
import { useSaveFailed } from '@/stores/saving';

import { controlsOf, type Control } from '../controls';
import { distanceTo } from '../layout/rect';
import type { RunLayout } from '../layout/run-layout';
import { slowFactsOf } from '../slow-facts';

/** A touch that drifts further than this beyond its control does nothing. */
const DRIFT = 48;

/** The control that a finger is on, as it was when the finger landed. */
export const usePressed = create<Control | null>(() => null);

const handlersAt = (landing: Finger, layout: RunLayout): TouchHandlers => {
    const facts = slowFactsOf(useRun.getState());
    const shown = facts ? Object.values(controlsOf(facts, layout, useSaveFailed.getState())) : [];
    const control = shown.find((each) => each && distanceTo(each.rect, landing) === 0);
    if (!control) return { onLift: togglePause };

    return {
        ...(control.isHold ? { onHold: control.act } : { onLift: control.act }),
        onDown: () => usePressed.setState(control, true),
        onOver: () => usePressed.setState(null, true),
        hasStrayed: (finger) => distanceTo(control.rect, finger) > DRIFT,
    };
};

/**
 * One gesture for the whole screen. Where a touch's first finger lands decides what it does, so a
 * hand that covers Skip and the screen beside it cannot both skip and pause.
 */
export const useRunTouch = (layout: RunLayout): PanGesture =>
    useRawTouch(useCallback((landing) => handlersAt(landing, layout), [layout]));
