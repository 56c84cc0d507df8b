import { aPreset, aSession, settingsWith } from '../test/samples';
import { expect, test } from './support/test';

const SWITCHES = ['keepAwake', 'backgroundAudio', 'duckOthers', 'warningBeep', 'countdown'];

test('each switch starts on, is stored at once, and survives a restart', async ({ gym, page }) => {
    await gym.open({ path: '/settings' });
    const expected = settingsWith();
    for (const setting of SWITCHES) {
        await expect(gym.byId(`setting-${setting}`).getByRole('switch')).toBeChecked();
        await gym.tap(`setting-${setting}`);
        await gym.wait(400);
        expected[setting] = false;
        expect(await gym.stored('settings')).toEqual(expected);
    }
    await gym.reload();
    await expect(page.getByRole('switch', { checked: false })).toHaveCount(SWITCHES.length);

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
    await expect(slider).toHaveAttribute('aria-valuenow', '45');
    await gym.tap('tab-timer');
    await gym.start('pads');
    await gym.wait(10_000);
    expect((await gym.cues()).slice(1)).toMatchObject(
        ['gong', 'gong', 'beep', 'double-gong'].map((name) => ({ name, volume: 0.45 })),
    );
});

test('an upward swipe from the slider scrolls and stores nothing, and a tap sets it', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 390, height: 667 });
    await gym.open({ path: '/settings' });
    const slider = gym.byId('setting-gongVolume');
    await expect(page.getByRole('slider')).toHaveCount(1);
    const { y } = await gym.centre(slider);
    await gym.touch('touchStart', { x: 40, y });
    for (let up = 10; up <= 150; up += 10) await gym.touch('touchMove', { x: 42, y: y - up });
    await gym.lift();
    await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(y - 100);
    expect([await gym.storedText(), await gym.cues()]).toEqual([{}, []]);

    await gym.wait(400);
    await gym.tap(slider);
    expect(await gym.stored('settings')).toEqual(settingsWith({ gongVolume: 0.5 }));
});

test('in a wide window the groups stand in two columns, lined up with the title', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 1440, height: 800 });
    await gym.open({ path: '/settings' });
    const [title, sound, screen] = await Promise.all(
        ['Settings', 'Sound', 'Screen'].map((name) =>
            page.getByRole('heading', { name }).boundingBox(),
        ),
    );
    expect([sound.x, sound.y]).toEqual([title.x, screen.y]);
    expect(screen.x + screen.width).toBe(1440 - title.x);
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
    await gym.wait(400);
    await gym.tap('confirm-no');
    await gym.wait(400);
    expect(Object.keys(await gym.storedText())).toHaveLength(5);

    await gym.tap('setting-erase');
    await gym.wait(400);
    await gym.tap('confirm-yes');
    expect(await gym.storedText()).toEqual({});
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(SWITCHES.length);
    await gym.tap('tab-log');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    await gym.tap('tab-timer');
    await expect(gym.text('Your presets appear here')).toBeVisible();
});
