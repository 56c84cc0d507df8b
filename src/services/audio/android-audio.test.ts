import { describe, expect, jest, test } from '@jest/globals';

import {
    expectAllLetGo,
    expectOnTime,
    expectWholeLockedSession,
    musicLevels,
    namesHeard,
    open,
    pocket,
    SHORT,
    watch,
} from '@test/phone/listening';
import { cueSheet, NOW } from '@test/samples';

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
    ['Pause', (phone) => phone.pressMediaButton('pause')],
    ['Stop', (phone) => phone.pressMediaButton('stop')],
    ['a swipe from Recents', (phone) => phone.swipeFromRecents()],
])('%s, in the background', (_name, act) => {
    const paused = async () => {
        const app = await pocket(android(), SHORT, 10_000);
        act(app.phone);
        await app.phone.wait(60_000);
        return app;
    };

    test('pauses the run without a sound, and the next session is whole', async () => {
        const app = await paused();
        expect(app.stored('runState')).toMatchObject({ paused: true, phase: 'work', round: 1 });
        expect(remainingMs(app.run())).toBeGreaterThan(9400);
        expect(namesHeard(app)).toEqual(['tick', 'tick', 'tick', 'gong']);
        expect(app.phone.playing).toHaveLength(0);
        expect(app.stored('audioWarning')).toBe(null);
        await endAndRunAnother(app);
    });

    test('is undone by Play, and the rest of the session sounds', async () => {
        const app = await paused();
        app.phone.pressMediaButton('play');
        await app.phone.wait(1000);
        expect(namesHeard(app).slice(4)).toEqual(['tick']);
        const startedAt = app.run().phaseEndsAt - 20_000;
        await app.phone.wait(40_000);
        expectOnTime(app, cueSheet(SHORT), { startedAt, fromMs: 15_000 });
        expectAllLetGo(app);
    });
});

test('Pause holds at whatever moment it is pressed, while a gong rings too', async () => {
    const app = await pocket(android(), { ...SHORT, workSec: 60 }, 6000);
    for (let ms = 950; ms < 1150; ms += 7) {
        app.phone.pressMediaButton('pause');
        await app.phone.wait(100);
        expect([app.run().paused, loopOf(app).playing]).toEqual([true, false]);
        app.phone.pressMediaButton('play');
        await app.phone.wait(ms);
    }
});

test('Pause holds when the loop is looked at before its report has come', async () => {
    const app = await pocket(android({ duckOthers: false }), SHORT, 10_000);
    app.phone.pressMediaButton('pause');
    app.playCue('beep');
    await app.phone.wait(1000);
    expect(app.run().paused).toBe(true);
});

test('with background audio off there is no control, and a headset’s Play resumes nothing', async () => {
    const app = await pocket(android({ backgroundAudio: false }), SHORT, 2000);
    app.phone.pressHeadsetButton('play', 'keep-alive');
    await app.phone.wait(200);
    expect(app.run().paused).toBe(true);
    expect([app.phone.mediaControl, app.phone.playing.length]).toEqual([null, 0]);
});

describe('with the app on screen', () => {
    test.each(['pause', 'stop'])('a speaker’s %s only restarts the loop', async (button) => {
        const app = await watch(android(), SHORT, 10_000);
        app.phone.pressMediaButton(button);
        await app.phone.wait(200);
        app.phone.lock();
        await app.phone.wait(40_000);
        expectOnTime(app, cueSheet(SHORT));
        expect(musicLevels(app).filter((level) => level === 'ducked')).toHaveLength(6);
        await endAndRunAnother(app);
    });

    test('a speaker’s Play does not resume a paused run', async () => {
        const app = await watch(android(), SHORT, 10_000);
        app.togglePause();
        await app.phone.wait(1000);
        app.phone.pressMediaButton('play');
        await app.phone.wait(200);
        expect([app.run().paused, loopOf(app).playing]).toEqual([true, false]);
    });

    test('a late report of the loop’s own start is not taken for Play', async () => {
        const app = await watch(android(), SHORT, 10_000);
        app.pauseRunSilently();
        await app.phone.wait(1000);
        app.phone.latency = () => 100;
        app.phone.after(20, () => app.phone.lock());
        app.phone.pressMediaButton('play');
        app.phone.pressMediaButton('pause');
        await app.phone.wait(1000);
        expect(app.run().paused).toBe(true);
        expect(namesHeard(app).at(-1)).toBe('gong');
    });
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

test.each([3000, 6000])('a cue that was stopped at %i ms sounds the next time', async (ms) => {
    const app = await pocket(android(), SHORT, ms);
    app.phone.pressHeadsetButton('stop', 'gong');
    await app.phone.wait(50_000 - ms);
    expect(namesHeard(app)).toEqual(cueSheet(SHORT).map(([, cue]) => cue));
    expectAllLetGo(app);
});

describe('a headset’s Play rings nothing', () => {
    test.each(['gong', 'beep', 'keep-alive'])('on %s, between sessions', async (name) => {
        const app = android();
        app.playCue('gong');
        await app.phone.wait(5000);
        app.phone.pressHeadsetButton('play', name);
        await app.phone.wait(200);
        expect(namesHeard(app)).toEqual(['gong']);
        expectAllLetGo(app);
        await expectWholeLockedSession(app, SHORT);
    });

    test('on a gong that its Pause has cut short', async () => {
        const app = await pocket(android(), SHORT, 6000);
        app.phone.pressHeadsetButton('pause', 'gong');
        await app.phone.wait(1000);
        app.phone.pressHeadsetButton('play', 'gong');
        await app.phone.wait(43_000);
        expectOnTime(app, cueSheet(SHORT));
    });
});

describe('after a call with a cue in it, the music is back within about a second', () => {
    const expectMusicBack = async ({ phone }) => {
        expect(phone.focus).toBe('waiting');
        phone.endCall();
        await phone.wait(1200);
        expect([phone.focus, phone.music.at(-1).level]).toEqual([null, 'full']);
    };

    test.each([1500, 3500, 6000])('locked, with a call from %i ms', async (ms) => {
        const app = await pocket(android(), SHORT, ms);
        app.phone.startCall();
        await app.phone.wait(11_000 - ms);
        await expectMusicBack(app);
        await app.phone.wait(38_000);
        expectOnTime(app, cueSheet(SHORT), { fromMs: 9000 });
        await endAndRunAnother(app);
    });

    test('with background audio off', async () => {
        const app = await watch(android({ backgroundAudio: false }), SHORT, 1500);
        app.phone.startCall();
        await app.phone.wait(9000);
        await expectMusicBack(app);
    });

    test.each(['togglePause', 'endRun'])('on screen, after %s', async (action) => {
        const app = await watch(android(), SHORT, 10_000);
        app.phone.startCall();
        app[action]();
        await app.phone.wait(120_000);
        await expectMusicBack(app);
    });

    test('after the volume slider’s gong', async () => {
        const app = android();
        app.phone.startCall();
        app.playCue('gong');
        await app.phone.wait(10_000);
        await expectMusicBack(app);
    });

    test('when leaving the app paused the run', async () => {
        const app = await watch(android({ backgroundAudio: false }), SHORT, 1500);
        app.phone.startCall();
        await app.phone.wait(9000);
        app.phone.lock();
        app.phone.unlock();
        await expectMusicBack(app);
    });

    test('of opening the app, if the session ended during the call', async () => {
        const app = await pocket(android(), SHORT, 10_000);
        app.phone.startCall();
        await app.phone.wait(3_600_000);
        app.phone.endCall();
        app.phone.unlock();
        await app.phone.wait(1200);
        expectAllLetGo(app);
        await app.phone.wait(700_000);
        expect(app.phone.waitingTimers).toBe(0);
    });
});

test('a running run gives the focus back once a second, midway between cues', async () => {
    const app = await watch(android(), SHORT, 1000);
    for (const toggle of [app.togglePause, app.togglePause]) {
        toggle();
        await app.phone.wait(4000);
        expect(app.phone.waitingTimers).toBe(1);
    }
    await app.phone.wait(4000);
    const moments = [];
    jest.spyOn(app.phone, 'releaseFocus').mockImplementation(() =>
        moments.push(app.phone.now - NOW),
    );
    await app.phone.wait(3000);
    expect(moments.map((ms) => Math.abs((ms % 1000) - 500) < 200)).toEqual([true, true, true]);
});

test('a skip sounds its gong even while the focus is being given back', async () => {
    const app = await watch(android(), SHORT, 10_000);
    for (let ms = 0; ms < 1100 && app.phone.audioEnabled; ms++) await app.phone.wait(1);
    expect(app.phone.audioEnabled).toBe(false);
    app.skipPhase(app.run());
    await app.phone.wait(50);
    expect(namesHeard(app).at(-1)).toBe('rest-gong');
});

test('the media control names the preset, the phase and the round', async () => {
    const app = await pocket(android(), SHORT, 1500);
    const titles = [app.phone.mediaControl.title];
    for (const ms of [5000, 15_000, 10_000]) {
        await app.phone.wait(ms);
        titles.push(app.phone.mediaControl.title);
    }
    expect(titles).toEqual([
        'Pads · Get ready · Round 1/2',
        'Pads · Work · Round 1/2',
        'Pads · Rest · Round 1/2',
        'Pads · Work · Round 2/2',
    ]);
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
