import { describe, expect, jest, test } from '@jest/globals';

import { boot, PHONES } from '@test/phone/boot';
import {
    BOXING,
    expectAllLetGo,
    expectDipsAroundCues,
    expectOnTime,
    expectWholeLockedSession,
    musicLevels,
    namesHeard,
    open,
    pocket,
    SHORT,
    watch,
} from '@test/phone/listening';
import { aPreset, cueSheet, NOW } from '@test/samples';

import { CUES } from '@/domain/cues';
import { remainingMs } from '@/domain/run';

describe.each(['ios', 'android'])('on a double of %s', (os) => {
    describe('launch', () => {
        test('makes one player at once and the rest soon after, and plays nothing', async () => {
            const app = open(os);
            expect(app.phone.players).toHaveLength(1);
            await app.phone.wait(2000);
            expect(new Set(app.phone.players.map(({ name }) => name))).toEqual(
                new Set([...CUES, 'keep-alive']),
            );
            expect(app.phone).toMatchObject({ mode: null, heard: [], waitingTimers: 0 });
            expectAllLetGo(app);
        });

        test('with no player to be had, still recovers the run and keeps time', async () => {
            const { store } = await watch(open(os), SHORT, 10_000);
            const phone = Object.assign(new PHONES[os](), { refusesPlayers: true });
            const app = boot({ phone, store });
            expect(app.stored('audioWarning')).toBe(true);
            app.resumeInterruptedRun();
            await phone.wait(21_500);
            expect(app.run().paused).toBe(false);
            expect(phone.modeChanges).toBeLessThan(15);

            phone.refusesPlayers = false;
            await phone.wait(1200);
            phone.lock();
            await phone.wait(30_000);
            expect(namesHeard(app).slice(-3)).toEqual(['gong', 'beep', 'double-gong']);
            expect(app.stored('sessions')).toMatchObject([{ status: 'completed' }]);
        });
    });

    describe('cues', () => {
        test('signals, clacks and ticks sound while locked, and the music dips around them', () =>
            expectWholeLockedSession(open(os), { ...SHORT, restSec: 30, signalSec: 5 }));

        test.each([true, false])(
            'each is played in its own tick (background audio %s)',
            async (backgroundAudio) => {
                const app = await watch(open(os, { backgroundAudio }), SHORT, 1000);
                for (const [ms, cue] of cueSheet(SHORT)) {
                    await app.phone.wait(NOW + ms - app.phone.now);
                    app.tick();
                    expect(app.phone.heard.at(-1)).toMatchObject({ name: cue, at: NOW + ms });
                }
                await app.phone.wait(5000);
                expectDipsAroundCues(app);
            },
        );

        test('the volume, beep and countdown settings apply', async () => {
            const settings = { gongVolume: 0.4, warningBeep: false, countdown: false };
            const app = await pocket(open(os, settings), SHORT, 50_000);
            expectOnTime(app, cueSheet(SHORT, settings));
            expect(new Set(app.phone.heard.map(({ volume }) => volume))).toEqual(new Set([0.4]));
        });

        test('a short cue never cuts off a ringing gong, nor lets the music up under it', async () => {
            const app = await watch(open(os), SHORT, 5500);
            app.togglePause();
            await app.phone.wait(1000);
            app.togglePause();
            await app.phone.wait(3000);
            expect(namesHeard(app).slice(3)).toEqual(['gong', 'pause', 'tick']);
            expect(app.phone.heard[3].toMs).toBe(3000);
            expect(musicLevels(app)).toEqual(['full', 'ducked', 'full']);
        });

        test('a gong that is still ringing is struck again from its start', async () => {
            const app = await watch(open(os), { ...BOXING, restSec: 0 }, 500);
            for (let skips = 0; skips < 4; skips++) {
                app.skipPhase(app.run());
                await app.phone.wait(500);
            }
            await app.phone.wait(5000);
            expectOnTime(
                app,
                [500, 1000, 1500, 2000].map((ms) => [ms, 'gong']),
            );
            const levelAt = (ms) => app.phone.music.findLast(({ at }) => at <= NOW + ms).level;
            expect([600, 1100, 1600, 4900].map(levelAt)).toEqual(Array(4).fill('ducked'));
            expect(levelAt(5200)).toBe('full');
        });

        test('a gong struck just as its last ring ends rings whole, with the music down', async () => {
            const app = await watch(open(os), { ...BOXING, prepSec: 0, restSec: 0 }, 4000);
            for (let afterEndMs = -9; afterEndMs <= 21; afterEndMs += 3) {
                app.playCue('gong');
                await app.phone.wait(3000 + afterEndMs);
                app.playCue('gong');
                await app.phone.wait(1500);
                if (os === 'ios') expect(app.phone.music.at(-1).level).toBe('ducked');
                await app.phone.wait(2000);
                expect(app.phone.heard.at(-1)).toMatchObject({ fromMs: 0, toMs: 3000 });
            }
            expect(app.phone.heard).toHaveLength(23);
        });
    });

    test('Resume from the prompt ticks, over the music and not instead of it', async () => {
        const { store } = await watch(open(os), SHORT, 10_000);
        const app = boot({ phone: new PHONES[os](), store });
        app.acceptInterruptedRun();
        await app.phone.wait(1000);
        expect(app.phone.heard).toMatchObject([{ name: 'tick', volume: 1, fromMs: 0, toMs: 100 }]);
        expect(musicLevels(app)).toEqual(['full', 'ducked', 'full']);
    });

    // The double gong rings for 3.6 s, and the loop and Android's service go just after it.
    test.each([500, 3600, 3625, 3650])(
        'one more round, %i ms after the end, sounds locked',
        async (ms) => {
            const app = await watch(open(os), { ...SHORT, restSec: 15 }, 50_000 + ms);
            app.addRound();
            await app.phone.wait(200);
            app.phone.lock();
            await app.phone.wait(20_000);
            if (os === 'android')
                expect(app.phone.mediaControl.title).toBe('Pads · Work · Round 3/3');
            await app.phone.wait(15_000);

            const sheet = cueSheet({ ...SHORT, restSec: 15, rounds: 3 });
            expectOnTime(app, sheet, { fromMs: 51_000 });
            expect(app.phone.heard.find(({ name }) => name === 'double-gong').toMs).toBe(3600);
            expectDipsAroundCues(app);
            expectAllLetGo(app);
            expect(app.stored('audioWarning')).toBe(null);
        },
    );

    describe('the music', () => {
        test.each([{ duckOthers: false }, { gongVolume: 0 }])(
            'is untouched with %j',
            async (settings) => {
                const app = await pocket(open(os, settings), SHORT, 50_000);
                app.phone.unlock();
                app.playCue('gong');
                await app.phone.wait(4000);
                expect(musicLevels(app)).toEqual(['full']);
                expect(app.stored('sessions')).toHaveLength(1);
            },
        );

        test('is never stopped by a gong at the tap, which waits for the mode', () =>
            expectWholeLockedSession(open(os), { ...SHORT, prepSec: 0, restSec: 0 }));

        test.each([0, 3])(
            'with no rest, dips once for the ticks and their gong (warning %i)',
            async (warningSec) => {
                const app = await watch(open(os), { ...SHORT, restSec: 0, warningSec }, 10_000);
                const [heard, levels] = [namesHeard(app).length, musicLevels(app).length];
                app.phone.lock();
                await app.phone.wait(15_000);
                expect(namesHeard(app).slice(heard)).toEqual([
                    warningSec ? 'beep' : 'tick',
                    'tick',
                    'tick',
                    'gong',
                ]);
                expect(musicLevels(app).slice(levels)).toEqual(['ducked', 'full']);
            },
        );

        test('dips for the volume slider’s gong, and comes back', async () => {
            const app = open(os, { gongVolume: 0.25 });
            app.playCue('gong');
            await app.phone.wait(4000);
            expect(app.phone.heard).toMatchObject([{ name: 'gong', volume: 0.25 }]);
            expectDipsAroundCues(app);
            expectAllLetGo(app);
        });

        test('dips for the next gong after a change of mode was refused', async () => {
            const app = open(os);
            for (const refusesModes of [true, false]) {
                app.phone.refusesModes = refusesModes;
                app.playCue('gong');
                await app.phone.wait(4000);
            }
            expect(musicLevels(app).slice(-2)).toEqual(['ducked', 'full']);
        });

        test('comes back on a pause in the countdown, and dips once from the resume', async () => {
            const app = await watch(open(os), SHORT, 2400);
            app.togglePause();
            await app.phone.wait(600);
            expect(musicLevels(app)).toEqual(['full', 'ducked', 'full']);
            app.togglePause();
            await app.phone.wait(7000);
            expect(namesHeard(app)).toEqual(['tick', 'pause', 'tick', 'tick', 'tick', 'gong']);
            expectDipsAroundCues(app);
        });

        test.each([
            ['early in a rest', 22_500, {}],
            ['late in a round', 18_000, {}],
            ['with the countdown off', 27_000, { countdown: false }],
        ])('dips only briefly for a pause and a resume %s', async (_when, ms, settings) => {
            const app = await watch(open(os, settings), SHORT, ms);
            for (const cue of ['pause', 'tick']) {
                app.togglePause();
                await app.phone.wait(80);
                expect([namesHeard(app).at(-1), musicLevels(app).at(-1)]).toEqual([cue, 'ducked']);
                await app.phone.wait(500);
                expect(musicLevels(app).at(-1)).toBe('full');
            }
        });
    });

    describe('the background', () => {
        test('acceptance 10: with background audio off, it pauses with the same time left', async () => {
            const app = await watch(open(os, { backgroundAudio: false }), BOXING, 15_000);
            expect(app.phone.playing).toHaveLength(0);

            app.phone.setAppState('inactive');
            expect(app.run().paused).toBe(false);
            app.phone.lock();
            await app.phone.wait(20_000);
            app.phone.unlock();
            await app.phone.wait(3000);
            expect(app.run()).toMatchObject({ paused: true, remainingMsWhenPaused: 175_000 });
            expect(namesHeard(app).at(-1)).toBe('gong');
            expect(app.phone.holdsAudio).toBe(false);
        });

        test('acceptance 11: the gong ends a 30 s round, and the phase is right on return', async () => {
            const preset = aPreset({ workSec: 30, warningSec: 0 });
            const app = await pocket(open(os), preset, 34_000);
            app.phone.unlock();
            expectOnTime(app, cueSheet(preset).slice(0, 2));
            expect([app.run().phase, remainingMs(app.run())]).toEqual(['rest', 6000]);
        });

        test('a pause stops the loop, and resuming brings it back', async () => {
            const app = await watch(open(os, { duckOthers: false }), SHORT, 1000);
            app.togglePause();
            await app.phone.wait(60_000);
            expect([app.phone.playing.length, app.phone.waitingTimers]).toEqual([0, 0]);

            app.togglePause();
            await app.phone.wait(500);
            app.phone.lock();
            await app.phone.wait(50_000);
            expectOnTime(app, cueSheet(SHORT), { startedAt: NOW + 60_000, fromMs: 2000 });
            expectAllLetGo(app);
        });

        test.each([6000, 10_000])('headphones unplugged at %i ms lose no later cue', async (ms) => {
            const app = await pocket(open(os), SHORT, ms);
            app.phone.unplugHeadphones();
            await app.phone.wait(50_000 - ms);
            expectOnTime(app, cueSheet(SHORT));
            expectAllLetGo(app);
        });
    });

    describe('a call', () => {
        test.each([6000, 10_000])('at %i ms stops neither the timer nor later cues', async (ms) => {
            const app = await pocket(open(os), SHORT, ms);
            app.phone.startCall();
            await app.phone.wait(22_000 - ms);
            app.phone.endCall();
            await app.phone.wait(28_000);
            expectOnTime(app, cueSheet(SHORT), { fromMs: 25_000 });
            expect(app.stored('sessions')).toMatchObject([{ roundsCompleted: 2, workSecDone: 30 }]);
            expectAllLetGo(app);
        });

        test('that resumes nothing costs no cue once the app has been opened', async () => {
            const app = await pocket(open(os), SHORT, 10_000);
            app.phone.startCall();
            await app.phone.wait(12_000);
            app.phone.endCall({ resumes: false });
            app.phone.unlock();
            await app.phone.wait(2000);
            app.phone.lock();
            await app.phone.wait(26_000);
            expectOnTime(app, cueSheet(SHORT), { fromMs: 25_000 });
        });

        test.each([true, false])(
            'in which the run is paused and ended leaves the music up (resumes: %s)',
            async (resumes) => {
                const app = await watch(open(os), SHORT, 10_000);
                for (const act of [() => app.phone.startCall(), app.togglePause, app.endRun]) {
                    act();
                    await app.phone.wait(5000);
                }
                app.phone.lock();
                app.phone.endCall({ resumes });
                app.phone.unlock();
                await app.phone.wait(1500);
                expectAllLetGo(app);
            },
        );

        test('in the foreground raises no banner, and later cues sound', async () => {
            const app = await watch(open(os), SHORT, 1500);
            app.phone.startCall();
            await app.phone.wait(22_000);
            app.phone.endCall({ resumes: false });
            await app.phone.wait(1500);
            app.phone.lock();
            await app.phone.wait(25_000);
            expect(app.stored('audioWarning')).toBe(null);
            expectOnTime(app, cueSheet(SHORT), { fromMs: 25_000 });
        });
    });

    describe('the banner is raised, and later cues sound,', () => {
        test('when a play throws', async () => {
            const app = await pocket(open(os), SHORT, 1500);
            app.phone.brokenSounds.add('gong');
            await app.phone.wait(4000);
            expect(musicLevels(app).at(-1)).toBe('full');
            app.phone.brokenSounds.clear();
            await app.phone.wait(45_000);
            expectOnTime(app, cueSheet(SHORT), { fromMs: 6000 });
            expect(app.stored('audioWarning')).toBe(true);
            expectAllLetGo(app);
        });

        test('when a ringing player reports an error', async () => {
            const app = await pocket(open(os), SHORT, 6000);
            app.phone.playersOf('gong')[0].fail();
            await app.phone.wait(200);
            expect(musicLevels(app).at(-1)).toBe('full');
            await app.phone.wait(44_000);
            expect(namesHeard(app)).toEqual(cueSheet(SHORT).map(([, cue]) => cue));
            expect(app.stored('audioWarning')).toBe(true);
        });

        test('when a rewind fails', async () => {
            const app = await pocket(open(os), SHORT, 1500);
            const [gong] = app.phone.playersOf('gong');
            gong.seekTo = () => Promise.reject(new Error('The seek failed'));
            await app.phone.wait(50_000);
            expect(namesHeard(app)).toEqual(cueSheet(SHORT).map(([, cue]) => cue));
            expect(app.stored('audioWarning')).toBe(true);
            expectAllLetGo(app);
        });

        test('when a change of mode is refused', async () => {
            const app = await pocket(open(os), SHORT, 1500);
            app.phone.refusesModes = true;
            app.pauseRunSilently();
            await app.phone.wait(100);
            app.togglePause();
            await app.phone.wait(900);
            app.phone.refusesModes = false;
            await app.phone.wait(3000);
            expect(app.phone.music.at(-1).level).toBe('ducked');
            await app.phone.wait(45_000);
            expectOnTime(app, cueSheet(SHORT), { startedAt: NOW + 100, fromMs: 5000 });
            expect(app.stored('audioWarning')).toBe(true);
        });
    });
});

describe('on iOS', () => {
    // Each `play` activates the session, and each `pause` asks to release it.
    test.each([true, false])(
        'the session is left alone between cues (background audio %s)',
        async (backgroundAudio) => {
            const app = await watch(open('ios', { backgroundAudio }), SHORT, 9000);
            const calls = ['activateSession', 'onPlayerStopped'].map((name) =>
                jest.spyOn(app.phone, name),
            );
            await app.phone.wait(7000);
            expect(calls.flatMap(({ mock }) => mock.calls)).toEqual([]);
        },
    );

    test('the system’s own pause of the loop never pauses the run', async () => {
        const app = await pocket(open('ios'), SHORT, 10_000);
        app.phone.playersOf('keep-alive')[0].pause();
        await app.phone.wait(40_000);
        expectOnTime(app, cueSheet(SHORT));
    });

    test.each([true, false])(
        'unplugging during the double gong lets the music go (background audio %s)',
        async (backgroundAudio) => {
            const app = await watch(open('ios', { backgroundAudio }), SHORT, 46_000);
            app.phone.unplugHeadphones();
            await app.phone.wait(5000);
            expectAllLetGo(app);
        },
    );
});
