import { describe, expect, test } from '@jest/globals';

import {
    BOXING,
    expectAllLetGo,
    SHORT,
    expectWholeLockedSession,
    namesHeard,
    open,
    pocket,
} from '@test/phone/listening';
import { seededRandom } from '@test/samples';

const NO_LOOP = {
    '@/services/audio/keep-alive': {
        KeepAlive: class {
            load = () => true;
            play() {}
            pause() {}
            showControl() {}
            hideControl() {}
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

test('on Android, a locked Boxing session is whole after every kind of trouble in turn', async () => {
    const app = open('android');
    const { phone } = app;
    const troubles = [
        () => phone.pressMediaButton('stop'),
        () => phone.pressMediaButton('pause'),
        () => phone.startCall(),
        () => phone.swipeFromRecents(),
        () => phone.players.forEach((player) => player.fail()),
    ];
    for (const trouble of troubles) {
        await pocket(app, BOXING, 8000);
        trouble();
        await phone.wait(5000);
        phone.unlock();
        app.endRun();
        phone.endCall();
        await phone.wait(6000);
    }
    const heardBefore = phone.heard.length;
    await expectWholeLockedSession(app, BOXING);
    expect(phone.heard.length - heardBefore).toBe(83);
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
                os === 'ios'
                    ? () => phone.unplugHeadphones()
                    : () =>
                          phone.pressHeadsetButton(
                              pick(['play', 'pause', 'stop']),
                              pick(phone.players).name,
                          ),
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
