import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { CUES, type Cue } from '@/domain/cues';
import { drawnText } from '@/domain/drawn-text';
import type { Run } from '@/domain/run';
import { samePosition, type LivePhase } from '@/domain/schedule';
import { t } from '@/locale/i18n';
import { useSettings } from '@/stores/settings';

import { createCallQueue } from '../call-queue';
import { isInMode, switchMode, type Mixing } from './audio-mode';
import { CountdownDip } from './countdown-dip';
import { CuePlayer } from './cue-player';
import { KeepAlive, type LoopListeners } from './keep-alive';
import { NEEDS_PRIMING } from './playback';
import { reportTrouble } from './trouble';

/** iOS can pause the loop without a word, so it is also looked at this often. */
const INSPECT_EVERY_MS = 1000;
/** Time for a screen to open. Safari counts a timer as part of the tap for up to a second. */
const AFTER_OPENING_MS = 500;

const IS_ANDROID = Platform.OS === 'android';
const enqueue = createCallQueue(reportTrouble);

type LiveRun = Run & { phase: LivePhase };

let loop: KeepAlive;
/** The live run, paused or not. */
let run: LiveRun | null = null;
let inspectedAt = -Infinity;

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

const titleOf = ({ preset: { name, rounds }, phase, round }: LiveRun): string =>
    t('mediaControl.title', {
        name: drawnText(name),
        phase: t(`mediaControl.${phase}`),
        round,
        rounds,
    });

/** Brings the loop, the mode and the dip to what is wanted now, from whatever state they are in. */
const reconcile = async (): Promise<void> => {
    if (!wantsLoop()) {
        loop.pause();
        if (!run) loop.hideControl();
    } else if (loop.needsStarting && loop.load()) {
        // Started in any other mode, the loop would hold the music down for the whole session.
        await switchMode('mixWithOthers');
        loop.play();
        // iOS refuses during a call, and resumes the loop afterwards only if the mode is still mix.
        if (!loop.isOn) return;
    }
    if (IS_ANDROID && run && useSettings.getState().backgroundAudio) {
        loop.showControl(titleOf(run), run.paused);
    }

    const switched = await switchMode(wantedMixing());
    // iOS applies a mode when the session is activated, which `play` does.
    if (switched && loop.isOn && Platform.OS === 'ios') loop.play();
    countdownDip.reconcile();
};

const settle = (): void => {
    inspectedAt = performance.now();
    enqueue(reconcile);
};

const inspect = (): void => {
    if (performance.now() - inspectedAt >= INSPECT_EVERY_MS) settle();
};

const cues = Object.fromEntries(CUES.map((cue) => [cue, new CuePlayer(cue, settle)])) as Record<
    Cue,
    CuePlayer
>;
const cuePlayers = Object.values(cues);
const countdownDip = new CountdownDip(settle);

/** Each player blocks the screen while it is made, so they take turns. */
const loadInTurn = ([next, ...rest]: { load: () => unknown }[], afterMs: number): void => {
    if (!next) return;
    setTimeout(() => {
        next.load();
        loadInTurn(rest, 0);
    }, afterMs);
};

/** Mends any cue that has died since the last run, and in a browser, primes them all. */
const readyCues = (): void =>
    cuePlayers.forEach((cue) => (NEEDS_PRIMING ? cue.prime() : cue.load()));

/**
 * Makes the players: at once the gong, which a run may open with, and the rest when the first
 * screen is up. It plays nothing and takes no audio focus.
 */
export const loadSounds = (listeners: Omit<LoopListeners, 'onChange'>): void => {
    loop = new KeepAlive({ ...listeners, onChange: settle });
    cues.gong.load();
    loadInTurn([loop, ...cuePlayers, countdownDip], AFTER_OPENING_MS);
};

export const playCue = (cue: Cue): void => {
    const strike = (): void => void cues[cue].strike(useSettings.getState().gongVolume);
    cues[cue].expectStrike();
    // A cue in the wrong mode could stop the music, or fail to duck it. Under the loop, iOS is in a
    // safe mode and ducks a cue that has already begun.
    const needsModeFirst = !isInMode(wantedMixing()) && (IS_ANDROID || !loop.isOn);
    if (needsModeFirst) settle();
    enqueue(strike);
    settle();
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

/** Called at every step of a run, with the run as it now is and the sound that is due. */
export const soundRun = (next: Run, cue: Cue | null): void => {
    const before = run;
    run = next.phase === 'done' ? null : (next as LiveRun);
    countdownDip.follow(next, cue);

    if (cue) playCue(cue);
    else if (before?.paused === next.paused && samePosition(before, next)) inspect();
    else settle();

    if (!before) setTimeout(readyCues, AFTER_OPENING_MS);
};
