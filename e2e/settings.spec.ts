import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { aPreset, aSession, settingsWith } from '../test/samples';
import { expect, test } from './support/test';

const SWITCHES = Object.entries(DEFAULT_SETTINGS).filter(([, on]) => typeof on === 'boolean');

const expectSwitches = async (gym, settings) => {
    for (const [name] of SWITCHES) {
        const toggle = gym.byId(`setting-${name}`).getByRole('switch');
        await expect(toggle).toBeChecked({ checked: settings[name] });
    }
};

test('each switch is stored at once and survives a restart, and Erase asks and leaves nothing', async ({
    gym,
    page,
}) => {
    const stored = {
        presets: [aPreset()],
        sessions: [aSession()],
        audioWarning: true,
        'presets.unreadable.1': '{',
    };
    await gym.open({ path: '/settings', stored });
    await expectSwitches(gym, DEFAULT_SETTINGS);
    const flipped = settingsWith();
    for (const [name, isOn] of SWITCHES) {
        await gym.tap(`setting-${name}`);
        await gym.wait(400);
        flipped[name] = !isOn;
        await expect.poll(() => gym.stored('settings')).toEqual(flipped);
    }
    await gym.reload();
    await expectSwitches(gym, flipped);

    await gym.tap(gym.text('Warning beep'));
    await page.getByRole('switch', { name: 'Duck other audio' }).press('Space');
    await expect
        .poll(() => gym.stored('settings'))
        .toEqual({ ...flipped, warningBeep: true, duckOthers: true });

    await gym.tap('tab-log');
    await expect(gym.byId('log-row')).toHaveCount(1);
    await gym.tap('tab-settings');
    for (const [answer, keysLeft] of [
        ['confirm-no', 5],
        ['confirm-yes', 0],
    ]) {
        await gym.wait(400);
        await gym.tap('setting-erase');
        await gym.wait(400);
        await gym.tap(answer);
        await expect(gym.byId(answer)).toBeHidden();
        expect(Object.keys(await gym.storedText())).toHaveLength(keysLeft);
    }
    await expectSwitches(gym, DEFAULT_SETTINGS);
    await gym.tap('tab-log');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    await gym.tap('tab-timer');
    await expect(gym.text('Your presets appear here')).toBeVisible();
});

test('the slider follows a slide, a tap and a key but not a scroll, and sets every cue', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 390, height: 667 });
    await gym.open({ path: '/settings', stored: { presets: [aPreset({ rounds: 1 })] } });
    const slider = page.getByRole('slider');
    const top = async () => (await slider.boundingBox()).y;
    // The thumb stands at the track's end once the row has been measured.
    await expect(async () => {
        await gym.wait(50);
        expect((await slider.boundingBox()).width).toBeGreaterThan(200);
    }).toPass();

    await test.step('a slide holds the page still, and sounds when it is let go', async () => {
        const { x, y } = await gym.centre(slider);
        const topBefore = await top();
        await gym.touch('touchStart', { x: x + 100, y });
        await gym.touch('touchMove', { x: x + 70, y });
        await gym.touch('touchMove', { x: x + 40, y: y - 60 });
        await gym.touch('touchMove', { x: x - 58, y: y - 120 });
        await expect(gym.text('30%')).toBeVisible();
        expect([await top(), await gym.cues()]).toEqual([topBefore, []]);
        await gym.lift();
        await expect.poll(() => gym.cues()).toMatchObject([{ name: 'gong', volume: 0.3 }]);
    });

    await test.step('a slow tap and an arrow key set it, and Enter does not', async () => {
        await gym.wait(400);
        await gym.hold(slider, 900);
        await expect(slider).toHaveAttribute('aria-valuenow', '50');
        await slider.press('ArrowLeft');
        await slider.press('Enter');
        await expect(slider).toHaveAttribute('aria-valuenow', '45');
    });

    await test.step('an upward swipe scrolls the page', async () => {
        await gym.wait(400);
        const { y } = await gym.centre(slider);
        await gym.touch('touchStart', { x: 40, y });
        for (let up = 30; up <= 150; up += 30) await gym.touch('touchMove', { x: 42, y: y - up });
        await gym.lift();
        await expect.poll(top).toBeLessThan(y - 100);
        expect(await gym.stored('settings')).toEqual(settingsWith({ gongVolume: 0.45 }));
    });

    await test.step('a tap on the current tab goes back to the top', async () => {
        const firstRow = gym.text('Background audio');
        await gym.byId('setting-erase').scrollIntoViewIfNeeded();
        await expect(firstRow).not.toBeInViewport();
        await gym.tap('tab-settings');
        await gym.wait(100);
        await expect(firstRow).toBeInViewport();
    });

    await test.step('in a wide window the groups stand in two columns', async () => {
        await gym.resize(1440, 800);
        await expect(async () => {
            const [title, sound, screen] = await Promise.all(
                ['Settings', 'Sound', 'Screen'].map((name) =>
                    page.getByRole('heading', { name }).boundingBox(),
                ),
            );
            expect([sound.x, sound.y]).toEqual([title.x, screen.y]);
            expect(screen.x + screen.width).toBe(1440 - title.x);
        }).toPass();
    });

    await gym.tap('tab-timer');
    await gym.start('pads');
    await gym.wait(10_000);
    await expect
        .poll(async () => (await gym.cues()).slice(2))
        .toMatchObject(
            ['gong', 'gong', 'beep', 'double-gong'].map((name) => ({ name, volume: 0.45 })),
        );
});
