import { BUILT_INS, cueSheet, NOW } from '../test/samples';
import { expect, test } from './support/test';

const clock = (seconds) => new Date(seconds * 1000).toISOString().slice(14, 19).replace(/^0/, '');

for (const [id, total, work, counts] of [
    ['boxing', '47:10', '36:00', [12, 11, 12, 11, 36, 1]],
    ['mma', '29:10', '25:00', [5, 4, 5, 4, 15, 1]],
    ['tabata', '4:00', '2:40', [8, 7, 8, 0, 24, 1]],
    ['hiit', '9:50', '6:40', [10, 9, 10, 0, 30, 1]],
]) {
    test(`${id} runs from the tap to the Summary with every phase, colour and sound right`, async ({
        gym,
    }) => {
        const { rounds, workSec, restSec, warningSec } = BUILT_INS[id];
        await gym.open();
        await expect(gym.byId(`preset-${id}`)).toContainText(
            `${rounds} × ${clock(workSec)} / ${clock(restSec)}${total} total`,
        );
        const tappedAt = await gym.now();
        await gym.start(id);

        await gym.expectRun('GET READY', '0:10', `1 / ${rounds}`);
        expect(await gym.color()).toBe('grey');

        const opensWith = {
            gong: ['WORK', workSec, 'red'],
            beep: ['WORK', warningSec, 'black'],
            'rest-gong': ['REST', restSec, 'green'],
        };
        let [elapsed, round] = [0, 0];
        for (const [at, cue] of cueSheet(BUILT_INS[id])) {
            // Drawing every second of the way would take most of this file's time.
            await gym.page.clock.fastForward(at - elapsed - 50);
            await gym.wait(50);
            elapsed = at;
            if (cue === 'gong') round++;
            if (!opensWith[cue]) continue;
            const [word, seconds, color] = opensWith[cue];
            await gym.expectRun(word, clock(seconds), `${round} / ${rounds}`);
            if (round === 1 || round === rounds) expect(await gym.color()).toBe(color);
        }

        for (const text of ['Session complete', `${rounds}/${rounds}`, work, 'Completed']) {
            await expect(gym.text(text)).toBeVisible();
        }
        const cues = await gym.cues();
        expect(cues.map(({ at, name }) => [at - tappedAt, name])).toEqual(cueSheet(BUILT_INS[id]));
        expect(
            ['gong', 'rest-gong', 'beep', 'clack', 'tick', 'double-gong'].map(
                (cue) => cues.filter(({ name }) => name === cue).length,
            ),
        ).toEqual(counts);
        expect(await gym.probe('pulses')).toBe(rounds * 2);

        await gym.wait(1000);
        const [session, ...others] = await gym.stored('sessions');
        expect([session.id.length, session.presetId, others]).toEqual([21, id, []]);
        expect(clock((Date.parse(session.endedAt) - tappedAt) / 1000)).toBe(total);
        expect(await gym.stored('runState')).toBe(null);
    });
}

test('nothing is left playing once the double gong has rung out', async ({ gym, page }) => {
    const playing = () =>
        page.evaluate(() => window.probes.players.filter(({ paused }) => !paused).length);
    await gym.open();
    expect(await playing()).toBe(0);
    await gym.start('tabata');
    await page.clock.fastForward('05:00');
    await expect(gym.byId('summary')).toBeVisible();
    expect(await gym.cueNames()).toEqual(['double-gong']);
    await expect.poll(playing).toBe(0);
});

test('a clock set forward is a gap, and one set back adds no time', async ({ gym, page }) => {
    await gym.open();
    await gym.start('boxing');
    await page.clock.setSystemTime(NOW + 300_000);
    await gym.wait(100);
    await gym.expectRun('WORK', '2:10', '2 / 12');
    await page.clock.setSystemTime(NOW - 3_600_000);
    await gym.wait(10_200);
    await gym.expectRun('WORK', '2:00', '2 / 12');
    expect(await gym.cueNames()).toEqual(['gong']);
});

test('ending with under a second of work logs nothing', async ({ gym }) => {
    await gym.open();
    await gym.start('boxing');
    await gym.wait(500);
    await gym.end();
    await expect(gym.text('Nothing logged')).toBeVisible();
    await expect(gym.byId('preset-boxing')).toBeVisible();
    expect([await gym.storedText(), await gym.cueNames()]).toEqual([{}, []]);
    await gym.wait(4000);
    await expect(gym.byId('toast')).toBeHidden();
});

for (const path of ['/run', '/summary', '/no/such/page']) {
    test(`${path} with nothing to show goes to Presets, which works`, async ({ gym, page }) => {
        await gym.open({ path });
        await expect(gym.byId('preset-boxing')).toBeVisible();
        await expect(page).toHaveURL(`${gym.origin}/`);
        await gym.start('boxing');
        await gym.expectRun('GET READY', '0:10');
    });
}

test('after a blocked play the timer goes on, and the next open shows the banner', async ({
    gym,
}) => {
    await gym.open();
    await gym.setProbe('blockAudio', true);
    await gym.start('tabata');
    await gym.wait(10_000);
    await gym.page.clock.fastForward(230_000);
    await expect(gym.text('Session complete')).toBeVisible();

    await gym.reload();
    await expect(gym.text('Audio may not play when locked')).toBeVisible();
    await gym.tap(gym.button('Dismiss'));
    await gym.reload();
    await expect(gym.byId('preset-boxing')).toBeVisible();
    await expect(gym.byId('audio-banner')).toBeHidden();
});

test('a run that is over before its route has opened still gets its Summary', async ({
    gym,
    page,
}) => {
    await gym.open();
    await gym.byId('preset-tabata').evaluate((card) => {
        card.click();
        const later = Date.now() + 300_000;
        Date.now = () => later;
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(gym.text('Session complete')).toBeVisible();
    await expect(page).toHaveURL(/summary$/);
});
