import { DEFAULT_SETTINGS } from '@/domain/settings';
import { firstStep } from '@/domain/step';
import { undoableStep } from '@/domain/undo';

import { NOW } from './samples';

/**
 * Plays [ms after the tap, event type] pairs through the run's rules, and shows each step to
 * `watch`. A skip aims at the phase as it was last seen.
 */
export const play = (preset, script, { watch = () => {}, ...switches } = {}) => {
    let state = { ...firstStep(preset, 'id', NOW), unskipped: null };
    const cues = state.cue ? [[0, state.cue]] : [];
    for (const [ms, type = 'tick', more] of script) {
        const before = state;
        const event = { type, from: state.run, ...more };
        state = undoableStep(state, event, NOW + ms, { ...DEFAULT_SETTINGS, ...switches });
        if (state.cue) cues.push([ms, state.cue]);
        watch(before, state, type);
    }
    return { run: state.run, unskipped: state.unskipped, cues };
};

export const ticksEvery = (ms, untilMs) =>
    Array.from({ length: Math.floor(untilMs / ms) }, (_, index) => [(index + 1) * ms]);

/** Turns a script of gaps into one of moments. */
export const timed = (script, fromMs = 0) => {
    let ms = fromMs;
    return script.map(({ gap, type }) => [(ms += gap), type]);
};
