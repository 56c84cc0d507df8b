import { aPreset, aSession } from '../test/samples';
import { createPreset } from './support/editor';
import { expect, gymFor, test } from './support/test';

/** Boxing is left at 2:00 of round 2, and the app is opened again `awayMs` later. */
const killAndReopen = async (gym, awayMs) => {
    await gym.open();
    await gym.start('boxing');
    await gym.page.clock.fastForward(310_000);
    await gym.page.goto(`${gym.origin}/metadata.json`);
    await gym.page.clock.fastForward(awayMs);
    await gym.page.goto(`${gym.origin}/run`);
    await gym.ready();
};
const LOGGED = [
    { presetName: 'Boxing', status: 'ended_early', roundsCompleted: 1, workSecDone: 240 },
];

test('resuming carries on at the same time left, and credits none of the time away', async ({
    gym,
    page,
}) => {
    await killAndReopen(gym, 600_000);
    await expect(gym.text('Resume session?')).toBeVisible();
    await expect(gym.text('Work in round 2 of 12, 2:00 left')).toBeVisible();
    await page.keyboard.press('Escape');
    await page.touchscreen.tap(195, 60);
    await gym.tap('resume-yes');
    await gym.expectRun('WORK', '2:00', '2 / 12');
    await expect.poll(() => gym.holdsScreen()).toBe(true);
    await expect.poll(() => gym.cueNames()).toEqual(['tick']);

    await gym.wait(9000);
    await gym.end();
    expect(await gym.stored('sessions')).toMatchObject([{ workSecDone: 250 }]);
});

test('declining logs the session once, as ended early', async ({ gym }) => {
    await killAndReopen(gym, 60_000);
    await gym.tap('resume-no');
    await expect(gym.byId('toast')).toHaveText('Session logged as ended early');
    await gym.reload();
    await expect(gym.byId('preset-boxing')).toBeVisible();
    await expect(gym.byId('resume-yes')).toBeHidden();
    expect(await gym.stored('sessions')).toMatchObject(LOGGED);
});

test('a stale run is logged without asking', async ({ gym }) => {
    await killAndReopen(gym, 120_000 + 30 * 60_000);
    await expect(gym.byId('preset-boxing')).toBeVisible();
    await expect(gym.byId('resume-yes')).toBeHidden();
    await expect(gym.byId('toast')).toHaveText('Session logged as ended early');
    expect(await gym.stored('sessions')).toMatchObject(LOGGED);
});

test('a run that was paused comes back paused after a reload', async ({ gym }) => {
    await gym.open();
    await gym.start('tabata');
    await gym.wait(13_000);
    await gym.tap('run-clock');
    await gym.reload();
    await gym.tap('resume-yes');
    await gym.wait(5000);
    await gym.expectRun('PAUSED', '0:17', '1 / 8');
});

test('failed writes show one toast, stop nothing, and Retry stores all of them once', async ({
    gym,
}) => {
    await gym.open();
    await gym.setProbe('failWrites', true);
    await createPreset(gym, { name: 'Unsaved' });
    await gym.wait(400);
    await gym.start('tabata');
    await gym.page.clock.fastForward(240_000);
    await gym.wait(400);
    await gym.byId('summary-note').fill('Kept');
    await gym.wait(400);
    await gym.tap('summary-done');
    await gym.tap('toast-retry');
    await expect(gym.text('Could not save')).toHaveCount(1);
    expect(await gym.storedText()).toEqual({});

    await gym.setProbe('failWrites', false);
    await gym.tap('toast-retry');
    await expect(gym.byId('toast')).toBeHidden();
    expect(await gym.stored('presets')).toMatchObject([{ name: 'Unsaved' }]);
    expect(await gym.stored('sessions')).toMatchObject([{ status: 'completed', note: 'Kept' }]);
    expect(await gym.stored('runState')).toBe(null);
});

test('while reads throw the app opens and says so, and the data appears afterwards', async ({
    gym,
    page,
}) => {
    await page.addInitScript(() => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
            if (!window.unlocked) throw new DOMException('', 'SecurityError');
            return getItem.call(this, key);
        };
    });
    await gym.open({ stored: { presets: [aPreset()], sessions: [aSession()] } });
    await expect(gym.byId('preset-boxing')).toBeVisible();
    await gym.tap('tab-log');
    await gym.wait(5000);
    await expect(gym.byId('toast')).toContainText('Could not read your data');

    await page.evaluate(() => (window.unlocked = true));
    await gym.wait(2000);
    await expect(gym.byId('log-row')).toHaveCount(1);
    await expect(gym.byId('toast')).toBeHidden();
    await gym.tap('tab-timer');
    await expect(gym.byId('preset-pads')).toBeVisible();
});

test('corrupt data crashes nothing, and good records still show', async ({ gym }) => {
    const stored = {
        presets: [7, aPreset()],
        sessions: [{}, aSession()],
        settings: '{',
        runState: '[1',
    };
    await gym.open({ stored });
    await expect(gym.byId('preset-pads')).toBeVisible();
    await gym.tap('tab-log');
    await expect(gym.byId('log-row')).toHaveCount(1);
    await gym.tap('tab-settings');
    await expect(gym.text('100%')).toBeVisible();
});

test("two tabs keep each other's presets", async ({ gym, context }) => {
    await gym.open({ realClock: true });
    const other = await gymFor(await context.newPage(), gym.origin);
    await other.open({ realClock: true });
    await createPreset(other, { name: 'Second tab' });
    await createPreset(gym, { name: 'First tab' });
    expect(await gym.stored('presets')).toMatchObject([
        { name: 'Second tab' },
        { name: 'First tab' },
    ]);
});
