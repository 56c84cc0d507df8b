import { afterEach, expect, jest, test } from '@jest/globals';

import { boot } from '@test/phone/boot';
import { IPhone } from '@test/phone/iphone';
import { namesHeard, SHORT, watch } from '@test/phone/listening';

import { CUES } from '@/domain/cues';

afterEach(() => jest.dontMock('@/services/audio/playback'));

/** The web's playback module over the iPhone's players, with a record of each `play()`. */
const browse = async () => {
    const phone = Object.assign(new IPhone(), { os: 'web' });
    const addEventListener = jest.fn();
    globalThis.window = { addEventListener };
    jest.resetModules();
    const playback = jest.requireActual('./playback.web');
    const app = boot({ phone, replacing: { '@/services/audio/playback': playback } });
    await phone.wait(2000);

    const plays = [];
    for (const player of phone.players) {
        const play = player.play.bind(player);
        player.play = () => {
            plays.push({ name: player.name, muted: player.muted });
            if (!phone.blocksAudio) play();
        };
    }
    return { app, plays, onRejection: addEventListener.mock.calls[0][1] };
};

test('the tap starts only the loop, and the cues are primed, muted, within a second', async () => {
    const { app, plays } = await browse();
    await watch(app, SHORT, 400);
    expect(plays.splice(0)).toEqual([{ name: 'keep-alive', muted: false }]);
    await app.phone.wait(500);
    expect(plays.splice(0)).toEqual(CUES.map((name) => ({ name, muted: true })));
    expect(app.phone.playing).toHaveLength(1);

    await app.phone.wait(5000);
    expect(plays).toEqual(['tick', 'tick', 'tick', 'gong'].map((name) => ({ name, muted: false })));
    expect(app.phone.playersOf('keep-alive')).toHaveLength(1);
});

test('priming leaves a gong at the tap ringing', async () => {
    const { app } = await browse();
    await watch(app, { ...SHORT, prepSec: 0 }, 4000);
    expect(app.phone.heard).toMatchObject([{ name: 'gong', toMs: 3000 }]);
});

test('no player is paused while its file is on its way, which would reject its play()', async () => {
    const { app } = await browse();
    const { phone } = app;
    const aborted = [];
    for (const player of phone.players) {
        const { start, pause } = Object.getPrototypeOf(player);
        let isWaiting = false;
        Object.defineProperty(player, 'paused', { get: () => !isWaiting && !player.playing });
        player.isLoaded = false;
        player.start = () => (player.isLoaded ? start.call(player) : (isWaiting = true));
        player.pause = () => (isWaiting ? aborted.push(player.name) : pause.call(player));
        phone.after(5200, () => {
            player.isLoaded = true;
            if (isWaiting) player.start();
            isWaiting = false;
        });
    }
    await watch(app, { ...SHORT, prepSec: 5 }, 5300);
    expect(aborted).toEqual([]);
    expect(phone.playing.map(({ name }) => name)).toContain('gong');
    expect(phone.playing.filter(({ muted }) => muted)).toEqual([]);
});

test('a blocked sound raises the banner', async () => {
    const { app } = await browse();
    app.phone.blocksAudio = true;
    await watch(app, SHORT, 6000);
    expect([namesHeard(app), app.useAudioWarning.getState()]).toEqual([[], true]);
});

test.each([
    [new DOMException('', 'AbortError'), true],
    [new DOMException('', 'QuotaExceededError'), false],
    [Object.assign(new Error('Ours'), { name: 'AbortError' }), false],
])('of unhandled rejections, only those of play() are hushed: %s', async (reason, isHushed) => {
    const preventDefault = jest.fn();
    (await browse()).onRejection({ reason, preventDefault });
    expect(preventDefault).toHaveBeenCalledTimes(Number(isHushed));
});
