import { describe, expect, test } from '@jest/globals';

import {
    BOXING,
    expectAllLetGo,
    expectOnTime,
    expectWholeLockedSession,
    namesHeard,
    open,
    pocket,
    SHORT,
} from '@test/phone/listening';
import { aPreset, cueSheet, NOW, seededRandom, TABATA_IN_SETS } from '@test/samples';

const NO_LOOP = {
    '@/services/audio/keep-alive': {
        KeepAlive: class {
            load = () => true;
            play() {}
            pause() {}
        },
    },
};

describe.each(['ios', 'android'])('on a double of %s', (os) => {
    test('a locked Boxing session sounds all 83 cues on time, and ducks only around them', async () => {
        const app = open(os);
        await expectWholeLockedSession(app, BOXING);
        expect(app.phone.heard).toHaveLength(83);
        expect(app.stored('audioWarning')).toBe(null);
        // Each change of mode re-routes Android's speaker, so there it is set once for a session.
        if (os === 'android') expect(app.phone.modeChanges).toBe(2);
    });

    test('a locked Tabata in four sets sounds every cue on time', async () => {
        const app = open(os);
        await expectWholeLockedSession(app, aPreset(TABATA_IN_SETS));
        expect(namesHeard(app).filter((name) => name === 'break-gong')).toHaveLength(3);
    });

    test('without the loop nothing sounds, and on return one gong does, with the banner', async () => {
        const app = await pocket(open(os, {}, NO_LOOP), BOXING, 500_000);
        expect(app.phone.heard).toEqual([]);
        app.phone.unlock();
        await app.phone.wait(100);
        expect(namesHeard(app)).toEqual(['gong']);
        expect(app.run()).toMatchObject({ phase: 'work', round: 3 });
        expect(app.stored('audioWarning')).toBe(true);
    });
});

test('on Android, a locked Boxing session sounds every cue through headset presses', async () => {
    const app = await pocket(open('android'), BOXING, 1000);
    const random = seededRandom(1);
    const reached = new Set();
    const sheet = cueSheet(BOXING);
    while (app.phone.now < NOW + sheet.at(-1)[0]) {
        const button = ['toggle', 'toggle', 'play', 'pause', 'stop'][Math.floor(random() * 5)];
        reached.add(app.phone.pressHeadsetButton(button));
        await app.phone.wait(Math.floor(random() ** 2 * 6000));
        expect(app.run()?.paused).not.toBe(true);
    }
    await app.phone.wait(5000);
    expectOnTime(app, sheet);
    expect([...reached]).toEqual(expect.arrayContaining(['keep-alive', 'gong', 'beep']));
    expect(app.stored('audioWarning')).toBe(null);
    expectAllLetGo(app);
});

describe.each(['ios', 'android'])('on %s, after a random string of mishaps', (os) => {
    test.each([1, 2, 3, 4, 5, 6, 7, 8])(
        'all is let go, and the next session is whole (seed %i)',
        async (seed) => {
            const app = open(os);
            const { phone } = app;
            const random = seededRandom(seed);
            const pick = (items) => items[Math.floor(random() * items.length)];
            const onScreen = (act) => () => phone.inBackground || act();
            const mishaps = [
                onScreen(() => app.startRun(SHORT)),
                onScreen(app.togglePause),
                onScreen(() => app.run() && app.skipPhase(app.run())),
                onScreen(app.undoSkip),
                onScreen(() => phone.lock()),
                () => phone.unlock(),
                () => (phone.inCall ? phone.endCall() : phone.startCall()),
                () => pick(phone.players).fail(),
                ...(os === 'ios'
                    ? [() => phone.unplugHeadphones()]
                    : [
                          () => phone.pressHeadsetButton(pick(['toggle', 'play', 'stop'])),
                          () => phone.startMusic(),
                          () => phone.swipeFromRecents(),
                      ]),
            ];
            app.startRun(SHORT);
            for (let count = 0; count < 80; count++) {
                await phone.wait(pick([15, 60, 450, 2000]));
                pick(mishaps)();
            }
            if (phone.inCall) phone.endCall();
            phone.unlock();
            app.endRun();
            await phone.wait(8000);
            expectAllLetGo(app);
            await expectWholeLockedSession(app, SHORT);
        },
    );
});
