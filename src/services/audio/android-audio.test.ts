import { describe, expect, test } from '@jest/globals';

import {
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
import { cueSheet } from '@test/samples';

import { remainingMs } from '@/domain/run';

const android = (settings) => open('android', settings);
const loopOf = ({ phone }) => phone.mediaControl.player;

const endAndRunAnother = async (app) => {
    app.phone.unlock();
    app.endRun();
    await app.phone.wait(5000);
    expectAllLetGo(app);
    await expectWholeLockedSession(app, SHORT);
};

describe.each([
    ['the control’s Pause', (phone) => phone.pressMediaButton('pause')],
    ['the control’s Stop', (phone) => phone.pressMediaButton('stop')],
    ['an earbud', (phone) => phone.pressHeadsetButton('toggle')],
])('%s only restarts the loop', (_name, press) => {
    test.each([
        ['locked', pocket],
        ['on screen', watch],
    ])('%s', async (_where, start) => {
        const app = await start(android(), SHORT, 10_000);
        press(app.phone);
        expect(loopOf(app).playing).toBe(false);
        await app.phone.wait(200);
        app.phone.lock();
        await app.phone.wait(40_000);
        expectOnTime(app, cueSheet(SHORT));
        expectDipsAroundCues(app);
        expectAllLetGo(app);
        expect(app.stored('audioWarning')).toBe(null);
    });
});

test.each(['pause', 'stop'])('a %s while the loop reloads restarts it too', async (second) => {
    const app = await pocket(android(), SHORT, 10_000);
    for (const button of ['stop', second]) {
        app.phone.pressMediaButton(button);
        await app.phone.wait(30);
    }
    await app.phone.wait(40_000);
    expectOnTime(app, cueSheet(SHORT));
});

describe('a swipe from Recents pauses the run', () => {
    test.each([
        { screensGoAtMs: 0, loopStopsAtMs: 900 },
        { screensGoAtMs: 900, loopStopsAtMs: 0 },
    ])('without a sound, and it can be resumed: %j', async (order) => {
        const app = await pocket(android(), SHORT, 10_000);
        app.phone.swipeFromRecents(order);
        await app.phone.wait(60_000);
        expect(app.stored('runState')).toMatchObject({ paused: true, phase: 'work', round: 1 });
        expect(remainingMs(app.run())).toBeGreaterThan(9000);
        expect(namesHeard(app)).toEqual(['tick', 'tick', 'tick', 'gong']);
        expect(app.phone.playing).toHaveLength(0);

        app.phone.unlock();
        app.togglePause();
        const startedAt = app.run().phaseEndsAt - 20_000;
        await app.phone.wait(500);
        app.phone.lock();
        await app.phone.wait(40_000);
        expectOnTime(app, cueSheet(SHORT), { startedAt, fromMs: 15_000 });
        expectAllLetGo(app);
    });

    test('though a cue falls between the loop’s stop and its report', async () => {
        const app = await pocket(android({ duckOthers: false }), SHORT, 10_000);
        app.phone.swipeFromRecents({ screensGoAtMs: 0, loopStopsAtMs: 500 });
        await app.phone.wait(500);
        app.playCue('beep');
        await app.phone.wait(1000);
        expect(app.run().paused).toBe(true);
    });
});

describe('what is only half of a swipe pauses nothing:', () => {
    const earbud = (phone) => phone.pressHeadsetButton('toggle');
    const dropScreens = (phone) => phone.dropScreens();

    test.each([
        [
            'Android drops the screens, and an earbud follows later',
            pocket,
            dropScreens,
            earbud,
            4000,
        ],
        ['an earbud, and Android drops the screens later', pocket, earbud, dropScreens, 4000],
        ['a crash on screen, and an earbud at once', watch, dropScreens, earbud, 100],
    ])('%s', async (_what, start, first, second, apartMs) => {
        const app = await start(android(), SHORT, 10_000);
        first(app.phone);
        await app.phone.wait(apartMs);
        second(app.phone);
        await app.phone.wait(40_000);
        expectOnTime(app, cueSheet(SHORT));
    });
});

test('Play, which may be an earbud’s, does not resume a paused run', async () => {
    const app = await watch(android(), SHORT, 10_000);
    app.togglePause();
    app.phone.lock();
    await app.phone.wait(1000);
    app.phone.pressMediaButton('play');
    await app.phone.wait(200);
    expect([app.run().paused, loopOf(app).playing]).toEqual([true, false]);
});

describe('a player error', () => {
    test('in the loop never pauses the run or loses a cue, however often it comes', async () => {
        const app = await pocket(android(), SHORT, 9500);
        for (let errors = 0; errors < 6; errors++) {
            loopOf(app).fail();
            await app.phone.wait(3000);
        }
        await app.phone.wait(25_000);
        expectOnTime(app, cueSheet(SHORT));
        await endAndRunAnother(app);
    });

    test('that comes as soon as the loop plays is not retried without end', async () => {
        const app = await pocket(android(), SHORT, 10_000);
        let errors = 0;
        for (let ms = 0; ms < 5000; ms += 200) {
            if (loopOf(app).playing && ++errors) loopOf(app).fail();
            await app.phone.wait(200);
        }
        expect(errors).toBeLessThan(6);
    });

    test('that will not go away is not retried without end, and the run goes on', async () => {
        const app = await pocket(android(), SHORT, 10_000);
        app.phone.unreadableSounds.add('keep-alive');
        loopOf(app).fail();
        await app.phone.wait(5000);
        expect(app.phone.modeChanges).toBeLessThan(12);
        expect(app.run().paused).toBe(false);

        app.phone.unreadableSounds.clear();
        await app.phone.wait(500);
        app.phone.unlock();
        await app.phone.wait(1000);
        app.phone.lock();
        await app.phone.wait(35_000);
        expectOnTime(app, cueSheet(SHORT));
    });
});

test.each([
    ['a headset’s Pause', (phone) => phone.pressHeadsetButton('pause')],
    ['a headset’s Stop', (phone) => phone.pressHeadsetButton('stop')],
    ['music that takes the focus for good', (phone) => phone.startMusic()],
])('a gong that is cut short by %s rings whole the next time', async (_cause, cut) => {
    const app = await pocket(android(), SHORT, 6000);
    cut(app.phone);
    await app.phone.wait(44_000);
    expectOnTime(app, cueSheet(SHORT));
    const gongs = app.phone.heard.filter(({ name }) => name === 'gong');
    expect(gongs.map(({ toMs }) => Math.round(toMs / 1000))).toEqual([1, 3]);
    expect(musicLevels(app).filter((level) => level === 'ducked')).toHaveLength(6);
    expectAllLetGo(app);
});

test('with no music on, a headset’s Play reaches the last cue, and rings nothing', async () => {
    const app = android();
    expect(app.phone.pressHeadsetButton('pause')).toBe('music');
    app.playCue('gong');
    await app.phone.wait(5000);
    expect(app.phone.pressHeadsetButton('play')).toBe('gong');
    await app.phone.wait(200);
    expect(namesHeard(app)).toEqual(['gong']);
    expectAllLetGo(app);
    await expectWholeLockedSession(app, SHORT);
});

describe('the music that a call with a cue in it leaves down', () => {
    /** The call spans the first gong, and ends at 11 s. */
    const afterCall = async () => {
        const app = await pocket(android(), SHORT, 1500);
        app.phone.startCall();
        await app.phone.wait(9500);
        app.phone.endCall();
        await app.phone.wait(1000);
        expect(musicLevels(app).at(-1)).toBe('ducked');
        return app;
    };

    test('comes back after the next cue, with audio never switched off', async () => {
        const app = await afterCall();
        await app.phone.wait(6000);
        expect([namesHeard(app).at(-1), musicLevels(app).at(-1)]).toEqual(['beep', 'full']);
        expect(app.phone.timesSwitchedOff).toBe(0);
    });

    test('comes back when the app is opened, and a gong at that moment sounds', async () => {
        const app = await afterCall();
        app.phone.unlock();
        await app.phone.wait(5);
        expect([musicLevels(app).at(-1), app.phone.audioEnabled]).toEqual(['full', false]);
        app.skipPhase(app.run());
        await app.phone.wait(50);
        expect(namesHeard(app).at(-1)).toBe('rest-gong');
    });
});

test('opening the app does not cut a gong short', async () => {
    const app = await pocket(android(), SHORT, 6000);
    app.phone.unlock();
    await app.phone.wait(3000);
    expect(app.phone.heard.at(-1)).toMatchObject({ name: 'gong', toMs: 3000 });
});

test('audio is switched on again though switching it off has failed', async () => {
    const app = await pocket(android(), SHORT, 10_000);
    app.phone.releaseFocus = () => {
        delete app.phone.releaseFocus;
        throw new Error('The focus could not be given up');
    };
    app.phone.unlock();
    await app.phone.wait(40_000);
    expectOnTime(app, cueSheet(SHORT));
});

test('the media control says where to pause and resume', async () => {
    const app = await watch(android(), SHORT, 10_000);
    expect(app.phone.mediaControl.artist).toBe('Open the app to pause');
    app.togglePause();
    await app.phone.wait(20);
    expect(app.phone.mediaControl.artist).toBe('Open the app to resume');
});

test.each([
    [
        'the preset, the phase and the round',
        SHORT,
        ['Get ready · Round 1/2', 'Work · Round 1/2', 'Rest · Round 1/2', 'Work · Round 2/2'],
    ],
    [
        'the set and the break',
        { ...SHORT, rounds: 1, sets: 2, breakSec: 10 },
        [
            'Get ready · Round 1/1 · Set 1/2',
            'Work · Round 1/1 · Set 1/2',
            'Break · Set 2 next',
            'Work · Round 1/1 · Set 2/2',
        ],
    ],
])('the media control names %s', async (_what, preset, places) => {
    const app = await pocket(android(), preset, 1500);
    const titles = [app.phone.mediaControl.title];
    for (const ms of [5000, 15_000, 10_000]) {
        await app.phone.wait(ms);
        titles.push(app.phone.mediaControl.title);
    }
    expect(titles).toEqual(places.map((place) => `Pads · ${place}`));
    expect(app.phone.titleChanges).toBe(3);
});

test('the title follows an Undo, which has no sound', async () => {
    const app = await watch(android(), SHORT, 10_000);
    app.skipPhase(app.run());
    await app.phone.wait(500);
    app.undoSkip();
    await app.phone.wait(20);
    expect(app.phone.mediaControl.title).toBe('Pads · Work · Round 1/2');
});
