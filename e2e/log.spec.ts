import { aHistory, aPreset, aSession } from '../test/samples';
import { expect, test } from './support/test';

const atSummary = async (gym) => {
    await gym.open({ stored: { presets: [aPreset()] } });
    await gym.start('pads');
    await gym.wait(30_000);
    await expect(gym.byId('summary')).toBeVisible();
};
const storedNote = async (gym) => (await gym.stored('sessions'))[0].note;

const NOTE = '  <b>Sharp</b> jab 🥊\nслева {{limit}} ';
for (const [way, leave] of Object.entries({
    Done: (gym) => gym.tap('summary-done'),
    Back: (gym) => gym.back(),
    'a reload': (gym) => gym.reload(),
    'the background': (gym) => gym.setVisibility('hidden'),
    'a pause in the typing': (gym) => gym.wait(500),
})) {
    test(`a note is kept as typed after ${way}`, async ({ gym }) => {
        await atSummary(gym);
        await gym.byId('summary-note').fill(NOTE);
        await leave(gym);
        await expect.poll(() => storedNote(gym)).toBe(NOTE);
    });
}

test('a note takes 200 characters, and says so at the 201st', async ({ gym, page }) => {
    await atSummary(gym);
    const full = '🇹🇭'.repeat(200);
    await gym.byId('summary-note').fill(full);
    await expect(gym.text('A note holds up to 200 characters')).toBeHidden();
    await page.keyboard.type('x');
    await expect(gym.text('A note holds up to 200 characters')).toBeVisible();
    await gym.tap('summary-done');
    await expect.poll(() => storedNote(gym)).toBe(full);
});

test('Discard asks first, and then takes the session and its note away', async ({ gym }) => {
    await atSummary(gym);
    await gym.byId('summary-note').fill('Never mind');
    await gym.tap('summary-discard');
    await gym.tap('confirm-no');
    expect(await gym.stored('sessions')).toHaveLength(1);
    await gym.tap('summary-discard');
    await gym.wait(500);
    await gym.tap('confirm-yes');
    await gym.tap('tab-log');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    expect(await gym.stored('sessions')).toEqual([]);
});

test('a double touch on Discard does not answer its own question', async ({ gym, page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await atSummary(gym);
    const spot = await gym.centre('summary-discard');
    await page.touchscreen.tap(spot.x, spot.y);
    const { y, height } = await gym.byId('confirm-yes').boundingBox();
    expect(spot.y > y && spot.y < y + height).toBe(true);
    await gym.wait(200);
    await page.touchscreen.tap(spot.x, spot.y);
    await gym.wait(500);
    expect(await gym.stored('sessions')).toHaveLength(1);
});

test('the list is newest first, and the filter narrows only the list', async ({ gym, page }) => {
    const sessions = [
        aSession({ id: 'b', presetName: 'Middle', category: 'conditioning', workSecDone: 6048 }),
        aSession({ id: 'c', presetName: 'Newest', startedAt: '2027-01-06T07:05:00.000Z' }),
        aSession({ id: 'a', presetName: 'Oldest', startedAt: '2026-12-14T00:00:00.000Z' }),
    ];
    await gym.open({ path: '/log', stored: { sessions } });
    await expect(gym.byId('log-row')).toHaveText([
        /^Newest.*12\/12 rounds · 47:00Wed 6 Jan 2027, 07:05/,
        /^Middle.*1:51:48/,
        /^Oldest/,
    ]);
    const chart = await gym.byId('log-chart').innerHTML();
    await gym.tap(page.getByRole('radio', { name: 'Conditioning' }));
    await expect(gym.byId('log-row').filter({ visible: true })).toHaveText([/^Middle/]);
    await expect(gym.byId('log-ratio')).toHaveText('Conditioning : Sparring = 1.4 : 1');
    expect(await gym.byId('log-chart').innerHTML()).toBe(chart);
});

test('the detail edits the note and the category, or deletes, and the Log follows', async ({
    gym,
    page,
}) => {
    await gym.open({ path: '/log', stored: { sessions: [aSession()] } });
    await gym.tap('log-row');
    await gym.byId('session-note').fill('Shadow only');
    await gym.tap(gym.byId('session').getByRole('radio', { name: 'Conditioning' }));
    await gym.tap('session-done');
    await expect(gym.byId('log-row')).toContainText('Conditioning');
    await expect(gym.byId('log-ratio')).toHaveText('No sparring logged');
    expect(await gym.stored('sessions')).toEqual([
        aSession({ note: 'Shadow only', category: 'conditioning' }),
    ]);

    await gym.tap('log-row');
    await gym.tap('session-delete');
    await gym.tap('confirm-yes');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    await expect(page).toHaveURL(/\/log$/);
});

test('the chart moves on when the week turns while the app is away', async ({ gym, page }) => {
    await gym.open({ path: '/log', stored: { sessions: [aSession()] } });
    await expect(gym.byId('log-bar-7-sparring')).toBeVisible();
    await gym.setVisibility('hidden');
    await page.clock.setSystemTime('2027-01-11T00:00:00Z');
    await gym.setVisibility('visible');
    await expect(gym.byId('log-bar-6-sparring')).toBeVisible();
});

test('a long log is read only when it is opened, and only what is in view is drawn', async ({
    gym,
}) => {
    await gym.open({ stored: { sessions: aHistory(5000) } });
    await gym.start('boxing');
    await gym.wait(500);
    await gym.end();
    expect(await gym.probe('reads')).not.toContain('sessions');
    await gym.tap('tab-log');
    await expect(gym.byId('log-row').first()).toBeVisible();
    await gym.tap(gym.byId('log-row').first());
    await gym.byId('session-note').fill('Drawn under another screen too');
    await gym.wait(1000);
    await gym.tap('session-done');
    await expect(gym.byId('log-row').first()).toBeVisible();
    expect(await gym.byId('log-row').count()).toBeLessThan(30);
});
