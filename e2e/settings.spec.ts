import { aPreset, aSession, settingsWith } from '../test/samples';
import { expect, test } from './support/test';

test('each switch starts on, is stored at once, and survives a restart', async ({ gym, page }) => {
    await gym.open({ path: '/settings' });
    const expected = settingsWith();
    for (const setting of ['keepAwake', 'backgroundAudio', 'duckOthers', 'warningBeep']) {
        await expect(gym.byId(`setting-${setting}`).getByRole('switch')).toBeChecked();
        await gym.tap(`setting-${setting}`);
        expected[setting] = false;
        expect(await gym.stored('settings')).toEqual(expected);
    }
    await gym.reload();
    await expect(page.getByRole('switch', { checked: false })).toHaveCount(4);

    await gym.tap(gym.text('Warning beep'));
    await page.getByRole('switch', { name: 'Duck other audio' }).press('Space');
    expect(await gym.stored('settings')).toEqual({
        ...expected,
        warningBeep: true,
        duckOthers: true,
    });
});

test('letting go of the slider plays the gong at that volume, which then applies to every cue', async ({
    gym,
}) => {
    await gym.open({ path: '/settings', stored: { presets: [aPreset({ rounds: 1 })] } });
    const slider = gym.byId('setting-gongVolume');
    await expect(async () => {
        await gym.wait(50);
        expect((await slider.boundingBox()).width).toBeGreaterThan(200);
    }).toPass();
    const middle = await gym.centre(slider);
    await gym.touch('touchStart', { ...middle, x: middle.x + 100 });
    await gym.touch('touchMove', middle);
    await expect(gym.text('50%')).toBeVisible();
    expect(await gym.cues()).toEqual([]);
    await gym.lift();
    await expect.poll(() => gym.cues()).toMatchObject([{ name: 'gong', volume: 0.5 }]);

    await slider.press('ArrowLeft');
    await gym.tap('tab-timer');
    await gym.start('pads');
    await gym.wait(10_000);
    expect((await gym.cues()).slice(1)).toMatchObject(
        ['gong', 'gong', 'beep', 'double-gong'].map((name) => ({ name, volume: 0.45 })),
    );
});

test('Erase all data asks first, and then leaves nothing', async ({ gym, page }) => {
    const stored = {
        presets: [aPreset()],
        sessions: [aSession()],
        settings: settingsWith({ keepAwake: false }),
        audioWarning: true,
        'presets.unreadable.1': '{',
    };
    await gym.open({ path: '/log', stored });
    await gym.tap('tab-settings');
    await gym.tap('setting-erase');
    await gym.tap('confirm-no');
    expect(Object.keys(await gym.storedText())).toHaveLength(5);

    await gym.tap('setting-erase');
    await gym.tap('confirm-yes');
    expect(await gym.storedText()).toEqual({});
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(4);
    await gym.tap('tab-log');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    await gym.tap('tab-timer');
    await expect(gym.text('Your presets appear here')).toBeVisible();
});
