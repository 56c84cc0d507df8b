import { describe, expect, test } from '@jest/globals';

import { boot, PHONES, storeWith } from '@test/phone/boot';
import { aPreset, BUILT_INS, cueSheet, NOW, settingsWith } from '@test/samples';

import { remainingMs } from '@/domain/run';

const BOXING = aPreset(BUILT_INS.boxing);
const TABATA = aPreset(BUILT_INS.tabata);
const LOCKED_TOLERANCE_MS = 150;

const NO_LOOP = {
    '@/services/audio/keep-alive': {
        KeepAlive: class {
            play() {}
            pause() {}
            leaveLockScreen() {}
        },
    },
};

describe.each(['ios', 'android'])('on a double of %s', (os) => {
    const open = (settings, replacing) =>
        boot({
            phone: new PHONES[os](),
            store: storeWith({ settings: settingsWith(settings) }),
            replacing,
        });

    /** Starts a session, locks the phone a second later, and lets `ms` pass. */
    const pocket = async (preset, ms, settings, replacing) => {
        const app = open(settings, replacing);
        app.startRun(preset);
        await app.phone.wait(1000);
        app.phone.lock();
        await app.phone.wait(ms - 1000);
        return app;
    };

    const expectOnTime = (heard, sheet) => {
        expect(heard.map(({ name }) => name)).toEqual(sheet.map(([, cue]) => cue));
        const lateness = heard.map(({ at }, index) => at - NOW - sheet[index][0]);
        expect(Math.min(...lateness)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...lateness)).toBeLessThanOrEqual(LOCKED_TOLERANCE_MS);
    };

    const expectAllLetGo = ({ phone }) => {
        expect(phone.playing).toEqual([]);
        expect(phone.holdsAudio).toBe(false);
        expect(phone.holdsScreen).toBe(false);
        expect(phone.music.at(-1).level).toBe('full');
    };

    const expectWholeLockedSession = (app) => {
        const { heard, music } = app.phone;
        expect(heard).toHaveLength(36);
        expectOnTime(heard, cueSheet(BOXING));

        // The music dips once for each cue, for as long as it rings, and never stops.
        expect(music.map(({ level }) => level)).toEqual([
            'full',
            ...heard.flatMap(() => ['ducked', 'full']),
        ]);
        heard.forEach(({ name, at }, index) => {
            const { lengthMs } = app.phone.players.find((player) => player.name === name);
            expect(Math.abs(music[2 * index + 1].at - at)).toBeLessThan(50);
            expect(Math.abs(music[2 * index + 2].at - at - lengthMs)).toBeLessThan(200);
        });
        expectAllLetGo(app);
        expect(app.stored('sessions')).toMatchObject([{ status: 'completed', workSecDone: 2160 }]);
        expect(app.stored('audioWarning')).toBe(null);
    };

    test('a locked Boxing session sounds all 36 cues on time, and ducks only around them', async () => {
        const app = await pocket(BOXING, 2_840_000);
        expectWholeLockedSession(app);
        // Each change of mode re-routes Android's speaker, so there it is set once for a session.
        if (os === 'android') expect(app.phone.modeChanges).toBe(2);
    });

    test('the same session fails that check without the keep-alive loop', async () => {
        const app = await pocket(BOXING, 2_840_000, {}, NO_LOOP);
        expect(() => expectWholeLockedSession(app)).toThrow('toHaveLength');
        expect(app.phone.heard).toEqual([]);
    });

    test('a gong that the OS held up sounds once on return, and raises the banner', async () => {
        const app = await pocket(BOXING, 500_000, {}, NO_LOOP);
        app.phone.unlock();
        await app.phone.wait(100);
        expect(app.phone.heard.map(({ name }) => name)).toEqual(['gong']);
        expect(app.run()).toMatchObject({ phase: 'work', round: 3 });
        expect(boot({ store: app.store }).useAudioWarning.getState()).toBe(true);
    });

    test('launch plays nothing, takes no focus and sets no mode', async () => {
        const app = open();
        await app.phone.wait(5000);
        expect(app.phone.players).toHaveLength(4);
        expect(app.phone).toMatchObject({ mode: null, music: [{ level: 'full' }] });
        expectAllLetGo(app);
    });

    test('with ducking off the music is untouched, and the volume and beep settings apply', async () => {
        const settings = { duckOthers: false, gongVolume: 0.4, warningBeep: false };
        const { phone } = await pocket(TABATA, 250_000, settings);
        expectOnTime(phone.heard, cueSheet({ ...TABATA, warningSec: 0 }));
        expect(new Set(phone.heard.map(({ volume }) => volume))).toEqual(new Set([0.4]));
        expect(phone.music).toHaveLength(1);
    });

    test('a gong at the tap waits for the mode, so that it never stops the music', async () => {
        const preset = aPreset({ prepSec: 0, restSec: 0, workSec: 5, warningSec: 1, rounds: 3 });
        const app = await pocket(preset, 25_000);
        expectOnTime(app.phone.heard, cueSheet(preset));
        expect(app.phone.music.map(({ level }) => level)).not.toContain('stopped');
        expectAllLetGo(app);
    });

    test('a gong that is still ringing is struck again', async () => {
        const app = open();
        app.startRun(BOXING);
        for (let skips = 0; skips < 4; skips++) {
            await app.phone.wait(500);
            app.skipPhase(app.run());
        }
        await app.phone.wait(5000);
        expectOnTime(
            app.phone.heard,
            [500, 1000, 1500, 2000].map((ms) => [ms, 'gong']),
        );
        const levelAt = (ms) => app.phone.music.findLast(({ at }) => at <= NOW + ms).level;
        expect([600, 1100, 1600, 4900].map(levelAt)).toEqual(Array(4).fill('ducked'));
        expect(levelAt(5200)).toBe('full');
    });

    test('acceptance 10: with background audio off, the background pauses with the same time left', async () => {
        const app = open({ backgroundAudio: false });
        app.startRun(BOXING);
        await app.phone.wait(15_000);
        expect(app.phone.playing).toEqual([]);
        expect(app.phone.music.map(({ level }) => level)).toEqual(['full', 'ducked', 'full']);

        app.phone.setAppState('inactive');
        expect(app.run().paused).toBe(false);
        app.phone.lock();
        await app.phone.wait(20_000);
        app.phone.unlock();
        await app.phone.wait(3000);
        expect(app.run()).toMatchObject({ paused: true, remainingMsWhenPaused: 175_000 });
        expect(app.phone.holdsAudio).toBe(false);
    });

    test('acceptance 11: locked, the gong ends a 30 s round, and the phase is right on return', async () => {
        const app = await pocket(aPreset({ workSec: 30, warningSec: 0 }), 34_000);
        app.phone.unlock();
        expectOnTime(app.phone.heard, [
            [0, 'gong'],
            [30_000, 'gong'],
        ]);
        expect([app.run().phase, remainingMs(app.run())]).toEqual(['rest', 6000]);
    });

    test('acceptance 12: the screen is held through a pause and a return, and let go at the end', async () => {
        const app = await pocket(BOXING, 20_000);
        app.phone.unlock();
        app.togglePause();
        await app.phone.wait(1000);
        expect(app.phone.holdsScreen).toBe(true);
        app.endRun();
        await app.phone.wait(5000);
        expect(app.phone.heard.at(-1).name).toBe('double-gong');
        expectAllLetGo(app);
    });

    test('with keep-awake off the screen is never held', async () => {
        const app = open({ keepAwake: false });
        app.startRun(BOXING);
        await app.phone.wait(1000);
        expect(app.phone.holdsScreen).toBe(false);
    });

    test('a pause stops the loop and every timer, and resuming brings both back', async () => {
        const app = open();
        app.startRun(TABATA);
        await app.phone.wait(5000);
        app.togglePause();
        await app.phone.wait(60_000);
        expect([app.phone.playing, app.phone.waitingTimers]).toEqual([[], 0]);

        app.togglePause();
        await app.phone.wait(500);
        app.phone.lock();
        await app.phone.wait(245_000);
        expectOnTime(app.phone.heard, cueSheet({ ...TABATA, prepSec: 70 }));
        expectAllLetGo(app);
    });

    test.each([15_000, 31_000])('headphones unplugged at %i ms lose no later cue', async (ms) => {
        const app = await pocket(TABATA, ms);
        app.phone.unplugHeadphones();
        await app.phone.wait(250_000 - ms);
        expectOnTime(app.phone.heard, cueSheet(TABATA));
        expectAllLetGo(app);
    });

    test.each([15_000, 31_000])(
        'a call at %i ms stops neither the timer nor later gongs',
        async (ms) => {
            const app = await pocket(TABATA, ms);
            app.phone.startCall();
            await app.phone.wait(75_000 - ms);
            app.phone.endCall();
            await app.phone.wait(175_000);
            expectOnTime(
                app.phone.heard.filter(({ at }) => at > NOW + 80_000),
                cueSheet(TABATA).filter(([at]) => at > 80_000),
            );
            expect(app.stored('sessions')).toMatchObject([
                { roundsCompleted: 8, workSecDone: 160 },
            ]);
            expectAllLetGo(app);
        },
    );

    test('after a call that resumes nothing, opening the app brings the gongs back', async () => {
        const app = await pocket(TABATA, 15_000);
        app.phone.startCall();
        await app.phone.wait(30_000);
        app.phone.endCall({ resumes: false });
        app.phone.unlock();
        await app.phone.wait(2000);
        app.phone.lock();
        await app.phone.wait(203_000);
        expectOnTime(
            app.phone.heard.filter(({ at }) => at > NOW + 50_000),
            cueSheet(TABATA).filter(([at]) => at > 50_000),
        );
    });

    test('a failed play raises the banner, and the timer and the next gong go on', async () => {
        const app = await pocket(TABATA, 5000);
        app.phone.brokenSounds.add('gong');
        await app.phone.wait(10_000);
        app.phone.brokenSounds.clear();
        await app.phone.wait(235_000);
        expectOnTime(app.phone.heard, cueSheet(TABATA).slice(1));
        expect(app.stored('audioWarning')).toBe(true);
        expectAllLetGo(app);
    });

    test('a player that reports an error raises the banner', async () => {
        const app = open();
        app.phone.players[0].emit({ error: 'The file could not be read' });
        await app.phone.wait(100);
        expect(app.stored('audioWarning')).toBe(true);
    });

    test('the gong from the volume slider ducks the music and lets it go', async () => {
        const app = open({ gongVolume: 0.25 });
        app.playCue('gong');
        await app.phone.wait(4000);
        expect(app.phone.heard).toMatchObject([{ name: 'gong', volume: 0.25 }]);
        expect(app.phone.music.map(({ level }) => level)).toEqual(['full', 'ducked', 'full']);
        expectAllLetGo(app);
    });

    test('each change of phase, and the end hold, gives one pulse', async () => {
        const app = open();
        app.startRun(TABATA);
        await app.phone.wait(45_000);
        expect(app.phone.pulses).toBe(3);
        app.endRun();
        expect(app.phone.pulses).toBe(4);
    });
});
