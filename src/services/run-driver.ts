import { nanoid } from 'nanoid';

import { msUntilRefresh } from '@/domain/clock-face';
import type { Preset } from '@/domain/preset';
import { isWorthLogging, type Run } from '@/domain/run';
import {
    carryOver,
    firstStep,
    samePosition,
    step,
    type Position,
    type RunEvent,
    type Step,
} from '@/domain/step';
import { showNotice } from '@/stores/notice';
import { fileFinishedRun, saveRun, useRun } from '@/stores/run';

import { soundRun } from './audio/run-audio';
import { pulse } from './haptics';
import { keepScreenOn, letScreenSleep } from './keep-awake';
import { acceptTap } from './tap-guard';

const SAVE_EVERY_MS = 5000;

let refreshTimer: ReturnType<typeof setTimeout> | undefined;
let lastSavedAt = 0;

const finish = (run: Run): void => {
    const logged = isWorthLogging(run);
    letScreenSleep();
    fileFinishedRun(run);
    useRun.setState({ run: null, summaryId: logged ? run.sessionId : null });
    if (!logged) showNotice('nothingLogged');
};

const isDueToSave = (before: Run | null, run: Run): boolean =>
    !before ||
    !samePosition(before, run) ||
    before.paused !== run.paused ||
    Math.abs(run.savedAt - lastSavedAt) >= SAVE_EVERY_MS;

/** Acts on a step. The sound goes out before anything is drawn or stored. */
const actOnStep = (before: Run | null, { run, cue }: Step): void => {
    const activity = run.phase === 'done' ? 'idle' : run.paused ? 'paused' : 'running';
    clearTimeout(refreshTimer);
    if (activity === 'running') refreshTimer = setTimeout(tick, msUntilRefresh(run));

    soundRun(activity, cue);
    if (before && !samePosition(before, run)) pulse();
    if (run.phase === 'done') return finish(run);

    useRun.setState({ run });
    if (isDueToSave(before, run)) {
        lastSavedAt = run.savedAt;
        saveRun(run);
    }
};

const send = (event: RunEvent): void => {
    const { run } = useRun.getState();
    if (run) actOnStep(run, step(run, event, Date.now()));
};

const begin = (first: Step): void => {
    useRun.setState({ interrupted: null, summaryId: null });
    actOnStep(null, first);
    keepScreenOn();
};

/** Catches up with the clock. Safe to call at any moment, and as often as anything likes. */
export const tick = (): void => {
    if (!useRun.getState().run?.paused) send({ type: 'tick' });
};

export const startRun = (preset: Preset): void => {
    const { run, interrupted } = useRun.getState();
    if (!run && !interrupted && acceptTap()) begin(firstStep(preset, nanoid(), Date.now()));
};

export const resumeInterruptedRun = (): void => {
    const { interrupted } = useRun.getState();
    if (interrupted && acceptTap()) begin({ run: carryOver(interrupted, Date.now()), cue: null });
};

export const pauseRun = (): void => send({ type: 'pause' });

export const togglePause = (): void => {
    if (acceptTap()) send({ type: useRun.getState().run?.paused ? 'resume' : 'pause' });
};

export const skipPhase = (from: Position): void => {
    if (acceptTap()) send({ type: 'skip', from });
};

export const endRun = (): void => send({ type: 'end' });

/** Stores the run as it is at this moment. */
export const checkpoint = (): void => {
    lastSavedAt = -Infinity;
    send({ type: 'tick' });
};
