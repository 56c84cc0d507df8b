import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { CUES, type Cue } from '@/domain/cues';
import type { Run } from '@/domain/run';
import { samePosition } from '@/domain/schedule';
import { useSettings } from '@/stores/settings';

import { createCallQueue } from '../call-queue';
import { isInMode, switchMode, type Mixing } from './audio-mode';
import { CountdownDip } from './countdown-dip';
import { CuePlayer } from './cue-player';
import { KeepAlive, type LoopListeners } from './keep-alive';
import { hideControl, showControl } from './media-control';
import { NEEDS_PRIMING } from './playback';
import type { Track } from './track';
import { reportTrouble } from './trouble';

/** iOS can pause the loop unreported, so a run reconciles this often even if nothing changed. */
const RECONCILE_EVERY_MS = 1000;
/** Time for a screen to open. Safari counts a timer as part of the tap for up to a second. */
const AFTER_OPENING_MS = 500;

const IS_ANDROID = Platform.OS === 'android';
const enqueue = createCallQueue(reportTrouble);

let loop: KeepAlive;
/** The live run, paused or not. */
let run: Run | null = null;
let reconciledAt = -Infinity;

const isRunning = (): boolean => run !== null && !run.paused;
const isRinging = (): boolean => cuePlayers.some((cue) => cue.isRinging);
const isSounding = (): boolean => isRinging() || countdownDip.isDue;

const wantsLoop = (): boolean =>
    useSettings.getState().backgroundAudio && (isRunning() || (loop.isOn && isRinging()));

/**
 * Android ducks while a cue holds the focus. iOS ducks while the session is active, which the
 * loop makes all the time, so there the mode has to follow the cues.
 */
const wantedMixing = (): Mixing => {
    const { duckOthers, gongVolume, backgroundAudio } = useSettings.getState();
    const ducks = duckOthers && gongVolume > 0 && (IS_ANDROID || !backgroundAudio || isSounding());
    return ducks ? 'duckOthers' : 'mixWithOthers';
};

/** Brings the loop, the mode and the dip to what is wanted now, from whatever state they are in. */
const reconcile = async (): Promise<void> => {
    if (!wantsLoop()) {
        if (loop.isOn) loop.pause();
        if (!run && loop.player) hideControl(loop.player);
    } else if (loop.needsStarting && loop.load()) {
        // Started in any other mode, the loop would hold the music down for the whole session.
        await switchMode('mixWithOthers');
        loop.play();
        // iOS refuses during a call, and resumes the loop afterwards only if the mode is still mix.
        if (!loop.isOn) return;
    }
    const hasControl = IS_ANDROID && useSettings.getState().backgroundAudio;
    if (hasControl && run && loop.player) showControl(loop.player, run);

    const switched = await switchMode(wantedMixing());
    // iOS applies a mode when the session is activated, which `play` does.
    if (switched && loop.isOn && Platform.OS === 'ios') loop.play();
    countdownDip.reconcile();
};

const queueReconcile = (): void => {
    reconciledAt = performance.now();
    enqueue(reconcile);
};

const cuePlayers = CUES.map((cue) => new CuePlayer(cue, queueReconcile));
const playerOf = (cue: Cue): CuePlayer => cuePlayers[CUES.indexOf(cue)]!;
const countdownDip = new CountdownDip(queueReconcile);

/** Each player blocks the screen while it is made, so they take turns. */
const loadInTurn = ([next, ...rest]: Track[], afterMs: number): void => {
    if (!next) return;
    setTimeout(() => {
        next.load();
        loadInTurn(rest, 0);
    }, afterMs);
};

/**
 * Makes the players: at once the gong, which a run may open with, and the rest when the first
 * screen is up. It plays nothing and takes no audio focus.
 */
export const loadSounds = (listeners: Omit<LoopListeners, 'onChange'>): void => {
    loop = new KeepAlive({ ...listeners, onChange: queueReconcile });
    playerOf('gong').load();
    loadInTurn([loop, ...cuePlayers, countdownDip], AFTER_OPENING_MS);
};

export const playCue = (cue: Cue): void => {
    playerOf(cue).markDue();
    // In the wrong mode, a cue would stop the music or fail to duck it. On iOS the loop's mode is
    // safe to start in, and the music still dips when the mode changes after the cue has begun.
    const needsModeFirst = !isInMode(wantedMixing()) && (IS_ANDROID || !loop.isOn);
    if (needsModeFirst) queueReconcile();
    enqueue(() => void playerOf(cue).strike(useSettings.getState().gongVolume));
    queueReconcile();
};

/**
 * Android grants the focus that a cue asked for during a call when the call ends, and expo-audio
 * keeps it, with the music down, until a cue next stops. Switching audio off gives it up.
 */
export const releaseLateFocus = (): void =>
    enqueue(async () => {
        if (!IS_ANDROID || isSounding()) return;
        await setIsAudioActiveAsync(false).finally(() => setIsAudioActiveAsync(true));
    });

/** Reloads any cue that has failed since the last run, and in a browser, primes them all. */
const prepareCues = (): void =>
    cuePlayers.forEach((cue) => (NEEDS_PRIMING ? cue.prime() : cue.load()));

/** Called at every step of a run, with the run as it now is and the sound that is due. */
export const soundRun = (next: Run, cue: Cue | null): void => {
    const before = run;
    run = next.phase === 'done' ? null : next;
    countdownDip.follow(next, cue);

    const hasChanged = before?.paused !== next.paused || !samePosition(before, next);
    const isOverdue = performance.now() - reconciledAt >= RECONCILE_EVERY_MS;
    if (cue) playCue(cue);
    else if (hasChanged || isOverdue) queueReconcile();

    if (!before) setTimeout(prepareCues, AFTER_OPENING_MS);
};
