import { useCallback } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { create } from 'zustand';

import { useRawTouch, type Finger, type TouchHandlers } from '@/components/touch/use-raw-touch';
import { secondsShown } from '@/domain/clock-face';
import { isLastPhase } from '@/domain/run';
import { endRun, skipPhase, togglePause, undoSkip } from '@/services/run-driver';
import { useRun } from '@/stores/run';
import { useSaveFailed, vault } from '@/stores/saving';

import { distanceTo, type Rect } from '../layout/rect';
import { faceAt, type RunLayout } from '../layout/run-layout';

export type ControlName = 'skip' | 'undo' | 'end' | 'retry';

export interface Press {
    name: ControlName;
    isHold: boolean;
}

interface Control extends Press {
    frame: Rect;
    act: () => void;
}

/** A touch that drifts further than this beyond its control does nothing. */
const DRIFT = 48;

/** The control that a finger is on. */
export const usePress = create<Press | null>(() => null);

const controlsShown = ({ controls, faces }: RunLayout): Control[] => {
    const { run, unskipped } = useRun.getState();
    if (!run) return [];

    const shown: Control[] = [
        { name: 'end', frame: controls.end, isHold: true, act: endRun },
        // Skip is aimed at this phase. If that runs out under the finger, the next one is spared.
        { name: 'skip', frame: controls.skip, isHold: isLastPhase(run), act: () => skipPhase(run) },
    ];
    if (unskipped) shown.push({ name: 'undo', frame: controls.undo, isHold: false, act: undoSkip });
    if (useSaveFailed.getState()) {
        const frame = faces[faceAt(secondsShown(run))].retry;
        shown.push({ name: 'retry', frame, isHold: false, act: vault.flush });
    }
    return shown;
};

const handlersAt = (landing: Finger, layout: RunLayout): TouchHandlers => {
    const control = controlsShown(layout).find(({ frame }) => distanceTo(frame, landing) === 0);
    if (!control) return { onLift: togglePause };

    const { name, isHold, frame, act } = control;
    return {
        ...(isHold ? { onHold: act } : { onLift: act }),
        onDown: () => usePress.setState({ name, isHold }, true),
        onOver: () => usePress.setState(null, true),
        hasStrayed: (finger) => distanceTo(frame, finger) > DRIFT,
    };
};

/**
 * One gesture for the whole screen. Where a touch's first finger lands decides what it does, so a
 * hand that covers Skip and the screen beside it cannot both skip and pause.
 */
export const useRunTouch = (layout: RunLayout): PanGesture =>
    useRawTouch(useCallback((landing) => handlersAt(landing, layout), [layout]));
