import { aPreset, settingsWith } from '../test/samples';
import { createPreset, fillEditor } from './support/editor';
import { installTimerFreeze } from './support/probes';
import { expect, test } from './support/test';

/** The last three seconds before a round, and its start. */
const COUNT_IN = ['tick', 'tick', 'tick', 'gong'];

test('1. Fresh install, one-tap start', async ({ gym }) => {
    await gym.open();
    await gym.start('boxing');
    await gym.expectRun('GET READY', '0:10', '1 / 12');
    expect(await gym.color()).toBe('grey');

    await gym.wait(9999);
    await gym.expectRun('GET READY', '0:01');
    expect(await gym.cueNames()).not.toContain('gong');
    await gym.wait(1);
    await gym.expectRun('WORK', '3:00', '1 / 12');
    expect([await gym.color(), await gym.cueNames()]).toEqual(['red', COUNT_IN]);
});

test('2. Work to rest', async ({ gym }) => {
    await gym.open();
    await createPreset(gym, { name: 'Short', rounds: 2, workSec: 10, restSec: 10, warningSec: 0 });
    await gym.start((await gym.stored('presets'))[0].id);
    await gym.wait(19_999);
    await gym.expectRun('WORK', '0:01');
    await gym.wait(1);
    await gym.expectRun('REST', '0:10', '1 / 2');
    expect([await gym.color(), await gym.cueNames()]).toEqual([
        'green',
        [...COUNT_IN, 'rest-gong'],
    ]);
});

/** The colour of the screen every half second, starting now. */
const colorsOver = async (gym, seconds) => {
    const colors = [];
    for (let half = 0; half < seconds * 2; half++) {
        colors.push(await gym.color());
        await gym.wait(500);
    }
    return colors;
};
const flashing = (seconds) => Array(seconds).fill(['black', 'red']).flat();

test('3. Warning state', async ({ gym }) => {
    await gym.open();
    await gym.start('boxing');
    await gym.wait(10_000);
    await gym.page.clock.fastForward(169_000);
    await gym.expectRun('WORK', '0:11');
    expect(await gym.cueNames()).toEqual(COUNT_IN);
    expect(await colorsOver(gym, 1)).toEqual(['red', 'red']);

    await gym.expectRun('WORK', '0:10');
    expect(await gym.cueNames()).toEqual([...COUNT_IN, 'beep']);
    expect(await colorsOver(gym, 11)).toEqual([...flashing(10), 'green', 'green']);
    expect(await gym.cueNames()).toEqual([...COUNT_IN, 'beep', 'rest-gong']);
});

test('4. Tabata warning', async ({ gym }) => {
    await gym.open();
    await gym.start('tabata');
    for (let round = 1; round <= 8; round++) {
        await gym.page.clock.fastForward(round === 1 ? 24_000 : 28_000);
        await gym.expectRun('WORK', '0:06', `${round} / 8`);
        expect(await colorsOver(gym, 2)).toEqual(['red', 'red', ...flashing(1)]);
    }
});

test('5. Editor validation', async ({ gym }) => {
    await gym.open();
    await gym.tap('preset-add');
    await fillEditor(gym, { name: 'Too short', workSec: 8, warningSec: 10 });
    await gym.tap('editor-save');
    await expect(gym.text('Warning must be shorter than work')).toBeInViewport();
    expect(await gym.stored('presets')).toBe(null);
});

test('6. Saving a preset', async ({ gym, page }) => {
    await gym.open();
    await expect(gym.text('Your presets appear here')).toBeVisible();
    await createPreset(gym, {
        name: 'Pads',
        category: 'Sparring',
        rounds: 6,
        workSec: 120,
        restSec: 45,
    });

    const card = page.getByRole('button', { name: /^Pads/ });
    for (const restarted of [false, true]) {
        if (restarted) await gym.reload();
        await expect(card).toContainText(/Sparring.*6 × 2:00 \/ 0:45/);
        await expect
            .poll(
                async () =>
                    (await card.boundingBox()).y - (await gym.byId('preset-hiit').boundingBox()).y,
            )
            .toBeGreaterThan(0);
        await expect(gym.text('Your presets appear here')).toBeHidden();
    }
});

test('7. Deleting a preset', async ({ gym }) => {
    await gym.open({ stored: { presets: [aPreset()] } });
    await gym.start('pads');
    await gym.wait(31_000);
    await gym.tap('summary-done');

    await gym.openMenu('preset-pads');
    await gym.tap(gym.button('Delete'));
    await gym.wait(400);
    await gym.tap('confirm-yes');
    await expect(gym.byId('preset-pads')).toBeHidden();
    expect(await gym.stored('presets')).toEqual([]);
    await gym.wait(400);
    await gym.tap('tab-log');
    await expect(gym.byId('log-row')).toContainText('Pads');
});

test('8. Early end', async ({ gym, page }) => {
    await gym.open();
    await gym.start('mma');
    await page.clock.fastForward(675_000);
    await gym.end();
    for (const text of ['Ended early', '2/5', '10:00']) {
        await expect(gym.text(text).first()).toBeVisible();
    }
    expect(await gym.stored('sessions')).toMatchObject([{ status: 'ended_early' }]);

    await gym.tap('summary-done');
    await gym.wait(400);
    await gym.tap('tab-log');
    await gym.tap(page.getByRole('radio', { name: 'Sparring' }));
    await expect(gym.byId('log-row')).toContainText(/MMA.*2\/5 rounds · 11:06.*Ended early/);
    await gym.tap(page.getByRole('radio', { name: 'Conditioning' }));
    await expect(gym.byId('log-row')).toBeHidden();
});

test('9. Chart split', async ({ gym, page }) => {
    await gym.open();
    for (const [preset, ratio] of [
        ['tabata', 'No sparring logged'],
        ['boxing', 'Conditioning : Sparring = 0.1 : 1'],
    ]) {
        await gym.tap('tab-timer');
        await gym.start(preset);
        await page.clock.fastForward('50:00');
        await gym.wait(400);
        await gym.tap('summary-done');
        await gym.wait(400);
        await gym.tap('tab-log');
        await expect(gym.byId('log-ratio')).toHaveText(ratio);
    }

    await expect(async () => {
        const sparring = await gym.byId('log-bar-7-sparring').boundingBox();
        const conditioning = await gym.byId('log-bar-7-conditioning').boundingBox();
        expect(conditioning.x).toBe(sparring.x);
        expect(conditioning.y + conditioning.height).toBeCloseTo(sparring.y - 2);
        expect(conditioning.height / sparring.height).toBeCloseTo(160 / 2160);
    }).toPass({ timeout: 10_000 });
});

test('10. Background audio off', async ({ gym }) => {
    await gym.open();
    await gym.tap('tab-settings');
    await gym.tap('setting-backgroundAudio');
    await gym.tap('tab-timer');
    await gym.start('boxing');
    await gym.wait(25_000);

    await gym.setVisibility('hidden');
    await gym.wait(20_000);
    await gym.setVisibility('visible');
    await gym.wait(3000);
    await gym.expectRun('PAUSED', '2:45');
    expect((await gym.probe('plays')).map(({ name }) => name)).toEqual(COUNT_IN);
});

test('11. Background audio on: on the real clock, hidden, with every JS timer frozen', async ({
    gym,
    page,
}) => {
    await page.addInitScript(installTimerFreeze);
    const preset = aPreset({ workSec: 30, restSec: 60, warningSec: 0, prepSec: 2 });
    await gym.open({ realClock: true, stored: { presets: [preset] } });
    await gym.start('pads');
    await gym.setVisibility('hidden');
    await page.evaluate(() => (window.frozen = true));

    // The loop is 30 s long, so this also crosses its seam.
    await expect
        .poll(() => gym.cueNames(), { timeout: 45_000 })
        .toEqual(['tick', 'gong', 'rest-gong']);
    const { startedAt } = await gym.stored('runState');
    expect((await gym.cues())[2].at - Date.parse(startedAt)).toBeGreaterThanOrEqual(32_000);

    await page.evaluate(() => (window.frozen = false));
    await gym.setVisibility('visible');
    await expect(gym.byId('run-phase')).toHaveText('REST');
    expect(await gym.stored('audioWarning')).toBe(null);
});

for (const keepAwake of [true, false]) {
    test(`12. Keep awake (${keepAwake ? 'on' : 'off'})`, async ({ gym }) => {
        await gym.open({ stored: { settings: settingsWith({ keepAwake }) } });
        expect(await gym.holdsScreen()).toBe(false);
        await gym.start('boxing');
        await gym.page.clock.fastForward(190_000);
        await expect.poll(() => gym.holdsScreen()).toBe(keepAwake);

        await gym.tap('run-clock');
        await gym.setVisibility('hidden');
        await gym.setVisibility('visible');
        await expect.poll(() => gym.holdsScreen()).toBe(keepAwake);
        await gym.wait(400);

        await gym.end();
        await expect(gym.byId('summary')).toBeVisible();
        await expect.poll(() => gym.holdsScreen()).toBe(false);
    });
}
