import { nanoid } from 'nanoid';

import { canAddRound, withOneMoreRound } from '@/domain/added-round';
import { msUntilRefresh } from '@/domain/clock-face';
import type { Draft, DraftOrigin } from '@/domain/preset';
import { isWorthLogging, type Run } from '@/domain/run';
import { samePosition, type Position } from '@/domain/schedule';
import { carryOver, firstStep, type Step } from '@/domain/step';
import {
    msUntilUndoLapses,
    undoableStep,
    type UndoableEvent,
    type UndoableRun,
    type Unskipped,
} from '@/domain/undo';
import { showNotice } from '@/stores/notice';
import { fileFinishedRun, useRun } from '@/stores/run';
import { saveRun } from '@/stores/saved-runs';
import { useSettings } from '@/stores/settings';

import { soundRun } from './audio/run-audio';
import { pulse } from './haptics';
import { keepScreenOn, letScreenSleep } from './keep-awake';
import { ignoreTouchesBriefly } from './touch-guard';

const SAVE_EVERY_MS = 5000;

let refreshTimer: ReturnType<typeof setTimeout> | undefined;
let lastSavedAt = 0;

const finish = (run: Run): void => {
    letScreenSleep();
    fileFinishedRun(run);
    useRun.setState({ run: null, unskipped: null, finished: run });
    if (!isWorthLogging(run)) showNotice('nothingLogged');
};

/** Sets the one timer. A paused run needs it only to withdraw Undo. */
const scheduleRefresh = ({ run, unskipped }: UndoableRun): void => {
    clearTimeout(refreshTimer);
    if (run.phase === 'done') return;
    if (!run.paused) refreshTimer = setTimeout(tick, msUntilRefresh(run));
    else if (unskipped) refreshTimer = setTimeout(tick, msUntilUndoLapses(unskipped, run.savedAt));
};

/** The sound goes out before anything is drawn or stored. */
const actOnStep = (before: Run | null, next: UndoableRun & Step, byUser: boolean): void => {
    const { run, unskipped, cue } = next;
    const isOver = run.phase === 'done';
    const hasMoved = before !== null && !samePosition(before, run);
    scheduleRefresh(next);

    soundRun(run, cue);
    if (hasMoved) pulse();
    if (byUser || isOver) ignoreTouchesBriefly();
    if (isOver) return finish(run);

    useRun.setState({ run, unskipped });
    if (byUser || hasMoved || Math.abs(run.savedAt - lastSavedAt) >= SAVE_EVERY_MS) {
        lastSavedAt = run.savedAt;
        saveRun(run);
    }
};

const send = (event: UndoableEvent): void => {
    const { run, unskipped } = useRun.getState();
    if (!run) return;
    const next = undoableStep({ run, unskipped }, event, Date.now(), useSettings.getState());
    actOnStep(run, next, event.type !== 'tick');
};

const begin = (first: Step): void => {
    useRun.setState({ interrupted: null, finished: null });
    actOnStep(null, { ...first, unskipped: null }, true);
    keepScreenOn();
};

/** Catches up with the clock. Safe to call at any moment, and as often as anything likes. */
export const tick = (): void => {
    const { run, unskipped } = useRun.getState();
    if (!run?.paused || unskipped) send({ type: 'tick' });
};

const isFree = (): boolean => {
    const { run, interrupted } = useRun.getState();
    return !run && !interrupted;
};

export const startRun = (preset: Run['preset']): void => {
    if (isFree()) begin(firstStep(preset, nanoid(), Date.now()));
};

/** Runs a draft from the Editor without saving it as a preset. */
export const startDraft = (draft: Draft, draftOrigin?: DraftOrigin): void => {
    const now = new Date().toISOString();
    startRun({ ...draft, id: null, builtIn: false, createdAt: now, updatedAt: now, draftOrigin });
};

/** "One more round", for the session that has just ended. */
export const addRound = (): void => {
    const { finished } = useRun.getState();
    const now = Date.now();
    if (isFree() && finished && canAddRound(finished, now)) {
        begin({ run: withOneMoreRound(finished, now), cue: null });
    }
};

export const resumeInterruptedRun = (): void => {
    const { interrupted } = useRun.getState();
    if (!interrupted) return;
    begin({ run: carryOver(interrupted, Date.now()), cue: interrupted.paused ? null : 'tick' });
};

export const pauseRun = (): void => send({ type: 'pause' });

/** For when leaving the app, or swiping it from Android's Recents, is what pauses the run. */
export const pauseRunSilently = (): void => send({ type: 'pause', silent: true });

const resumeRun = (): void => send({ type: 'resume' });

export const togglePause = (): void => (useRun.getState().run?.paused ? resumeRun() : pauseRun());

export const skipPhase = (from: Position): void => send({ type: 'skip', from });

export const undoSkip = (offer?: Unskipped | null): void => send({ type: 'undo', offer });

export const endRun = (): void => send({ type: 'end' });

/** Stores the run as it is at this moment. */
export const checkpoint = (): void => {
    lastSavedAt = -Infinity;
    send({ type: 'tick' });
};
