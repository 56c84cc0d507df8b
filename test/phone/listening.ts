// What the audio tests do with a phone, and what they expect to hear from it.
import { expect } from '@jest/globals';

import { aPreset, BUILT_INS, cueSheet, NOW, settingsWith } from '../samples';
import { boot, PHONES, storeWith } from './boot';

export const BOXING = aPreset({ ...BUILT_INS.boxing, name: 'Boxing' });
export const TABATA = aPreset({ ...BUILT_INS.tabata, name: 'Tabata' });
/** 45 s, with a gong at 5 s and 30 s, a beep at 17 s and 42 s, and a rest from 20 s. */
export const SHORT = aPreset({ prepSec: 5, workSec: 15, restSec: 10, warningSec: 3, rounds: 2 });

const LOCKED_TARGET_MS = 150;

export const open = (os, settings, replacing) => {
    const phone = new PHONES[os]();
    const app = boot({ phone, store: storeWith({ settings: settingsWith(settings) }), replacing });
    phone.unmountScreens = app.launch();
    return app;
};

/** Starts a session, and lets `ms` pass with the app on screen. */
export const watch = async (app, preset, ms) => {
    app.startRun(preset);
    await app.phone.wait(ms);
    return app;
};

/** Starts a session, locks the phone a second later, and lets `ms` pass in all. */
export const pocket = async (app, preset, ms) => {
    await watch(app, preset, 1000);
    app.phone.lock();
    await app.phone.wait(ms - 1000);
    return app;
};

export const namesHeard = ({ phone }) => phone.heard.map(({ name }) => name);
export const musicLevels = ({ phone }) => phone.music.map(({ level }) => level);

/** From `fromMs` after `startedAt` on, exactly the sheet's cues sounded, from their start, on time. */
export const expectOnTime = ({ phone }, sheet, { fromMs = 0, startedAt = NOW } = {}) => {
    const heard = phone.heard.filter(({ at }) => at >= startedAt + fromMs);
    const due = sheet.filter(([at]) => at >= fromMs);
    expect(heard.map((cue) => [cue.name, cue.fromMs])).toEqual(due.map(([, cue]) => [cue, 0]));
    const lateness = heard.map(({ at }, index) => at - startedAt - due[index][0]);
    expect(Math.min(...lateness)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...lateness)).toBeLessThanOrEqual(LOCKED_TARGET_MS);
};

export const expectAllLetGo = ({ phone }) => {
    expect(phone.playing.map(({ name }) => name)).toEqual([]);
    expect(phone.holdsAudio).toBe(false);
    expect(phone.holdsScreen).toBe(false);
    expect(phone.music.at(-1).level).toBe('full');
};

/** The music dipped while cues rang, and from a countdown's first sound to the end of its gong. */
export const expectDipsAroundCues = ({ phone }, startedAt = NOW) => {
    const dips = [];
    let last;
    for (const cue of phone.heard.filter(({ at }) => at >= startedAt)) {
        const until = cue.at + phone.playersOf(cue.name)[0].lengthMs;
        const dip = dips.at(-1);
        const leadsIntoTick = cue.name === 'tick' && cue.at < last?.at + 1200;
        const countsDown = last?.name === 'tick' || (leadsIntoTick && last.name !== 'pause');
        if (dip && (cue.at <= dip.until || countsDown)) dip.until = Math.max(dip.until, until);
        else dips.push({ from: cue.at, until });
        last = cue;
    }
    const music = phone.music.slice(1).filter(({ at }) => at >= startedAt);
    expect(music.map(({ level }) => level)).toEqual(dips.flatMap(() => ['ducked', 'full']));
    dips.forEach(({ from, until }, index) => {
        expect(Math.abs(music[2 * index].at - from)).toBeLessThan(50);
        expect(Math.abs(music[2 * index + 1].at - until)).toBeLessThan(200);
    });
};

/** Runs a whole session in a pocket, and checks every cue, the music and the log. */
export const expectWholeLockedSession = async (app, preset) => {
    const startedAt = app.phone.now;
    const sheet = cueSheet(preset);
    await pocket(app, preset, sheet.at(-1)[0] + 5000);
    expectOnTime(app, sheet, { startedAt });
    expectDipsAroundCues(app, startedAt);
    expectAllLetGo(app);
    expect(app.stored('sessions')).toContainEqual(
        expect.objectContaining({
            status: 'completed',
            workSecDone: preset.sets * preset.rounds * preset.workSec,
        }),
    );
};
