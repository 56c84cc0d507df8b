import { aPreset } from '../test/samples';
import { expect, test } from './support/test';

const MIDDLE = { x: 195, y: 400 };
const near = ({ x, y }, dx, dy = 0) => ({ x: x + dx, y: y + dy });

const touchAt = async (gym, point) => {
    await gym.touch('touchStart', point);
    await gym.lift();
};

/** Boxing, five seconds into round 1. */
const inRoundOne = async (gym) => {
    await gym.open();
    await gym.start('boxing');
    await gym.wait(15_000);
};

test.describe('a card', () => {
    test('touched twice starts once, and the second touch does not pause', async ({ gym }) => {
        await gym.open();
        const card = await gym.centre('preset-boxing');
        await touchAt(gym, card);
        await expect(gym.byId('run')).toBeVisible();
        await gym.wait(399);
        await touchAt(gym, card);
        await gym.wait(601);
        await gym.expectRun('GET READY', '0:09');
    });

    test('shows that it is pressed, and a slow touch starts it', async ({ gym, page }) => {
        await gym.open();
        await gym.touch('touchStart', await gym.centre('preset-mma'));
        // The browser tells a tap from a long press by the real clock, and the app by its own.
        await Promise.all([gym.wait(900), page.waitForTimeout(700)]);
        await expect(gym.byId('preset-mma')).toHaveCSS('opacity', '0.6');
        await gym.lift();
        await expect(gym.byId('run-round')).toHaveText('Round 1 / 5');
    });

    test('is not started by scrolling', async ({ gym, page }) => {
        await page.setViewportSize({ width: 390, height: 400 });
        await gym.open();
        const card = await gym.centre('preset-mma');
        await gym.touch('touchStart', card);
        for (let dy = 20; dy <= 140; dy += 20) await gym.touch('touchMove', near(card, 0, -dy));
        await gym.wait(1500);
        await gym.lift();
        await expect
            .poll(async () => (await gym.byId('preset-mma').boundingBox()).y)
            .toBeLessThan(card.y - 100);
        await expect(gym.byId('menu')).toBeHidden();
        expect(await gym.stored('runState')).toBe(null);
    });

    for (const device of ['finger', 'mouse']) {
        test(`is not started by a long press of a ${device}, whose lift presses nothing`, async ({
            gym,
            page,
        }) => {
            await gym.open({ realClock: true });
            const { x, y } = await gym.centre('preset-hiit');
            if (device === 'finger') await gym.touch('touchStart', { x, y });
            else await page.mouse.move(x, y).then(() => page.mouse.down());
            await expect(gym.byId('menu')).toBeInViewport({ ratio: 1 });
            await (device === 'finger' ? gym.lift() : page.mouse.up());
            await gym.wait(800);
            await expect(gym.byId('menu').getByRole('button')).toHaveText(['', 'Duplicate']);
            expect(await gym.stored('runState')).toBe(null);
        });
    }
});

test.describe('Run is paused by', () => {
    const touches = {
        'a slow touch': async (gym) => {
            await gym.touch('touchStart', MIDDLE);
            await gym.wait(3000);
        },
        'a sliding touch': async (gym) => {
            await gym.touch('touchStart', MIDDLE);
            for (let d = 30; d <= 150; d += 30) await gym.touch('touchMove', near(MIDDLE, d, d));
        },
        'two fingers at once': (gym) => gym.touch('touchStart', MIDDLE, near(MIDDLE, 60)),
        'two fingers, one after the other': async (gym) => {
            await gym.touch('touchStart', MIDDLE);
            await gym.wait(600);
            await gym.touch('touchStart', MIDDLE, near(MIDDLE, 60));
            await gym.wait(600);
            await gym.touch('touchEnd', MIDDLE);
            await gym.wait(600);
        },
        'a touch on the header': (gym) => gym.touch('touchStart', { x: 330, y: 30 }),
        'a touch between the controls': (gym) => gym.touch('touchStart', { x: 210, y: 800 }),
    };
    for (const [name, comeDown] of Object.entries(touches)) {
        test(`${name}, and resumed by another`, async ({ gym }) => {
            await inRoundOne(gym);
            for (const [before, after] of [
                ['WORK', 'PAUSED'],
                ['PAUSED', 'WORK'],
            ]) {
                await comeDown(gym);
                await expect(gym.byId('run-phase')).toHaveText(before);
                await gym.lift();
                await expect(gym.byId('run-phase')).toHaveText(after);
                await gym.wait(400);
            }
        });
    }

    test('a double touch, once, and not by a touch that the system takes', async ({ gym }) => {
        await inRoundOne(gym);
        await gym.touch('touchStart', MIDDLE);
        await gym.touch('touchCancel');
        await gym.wait(1000);
        await touchAt(gym, MIDDLE);
        await gym.wait(300);
        await gym.hold('run-clock', 300);
        await gym.wait(5000);
        await gym.expectRun('PAUSED', '2:54');
    });

    test('Back, however often, and in a second session too', async ({ gym, page }) => {
        await inRoundOne(gym);
        await gym.end();
        await gym.tap('summary-done');
        await expect(page).toHaveURL(`${gym.origin}/`);
        await gym.start('boxing');
        await gym.wait(15_000);
        for (let press = 0; press < 3; press++) {
            await gym.back();
            await gym.expectRun('PAUSED', '2:55');
            await expect(page).toHaveURL(/\/run$/);
        }
        await gym.end();
        await expect(gym.byId('summary')).toBeVisible();
        await gym.back();
        await expect(gym.byId('preset-boxing')).toBeVisible();
        await gym.wait(500);
        await expect(page).toHaveURL(`${gym.origin}/`);
        expect(await gym.stored('sessions')).toHaveLength(2);
        await gym.start('tabata');
    });
});

test.describe('Skip', () => {
    test('touched twice skips once, and never pauses', async ({ gym }) => {
        await inRoundOne(gym);
        await gym.hold('run-skip', 700);
        await gym.wait(200);
        await gym.hold('run-skip', 800);
        await gym.expectRun('REST', '0:59', '1 / 12');
    });

    test('works through the dimming, and its gong waits for the resume', async ({ gym }) => {
        await inRoundOne(gym);
        await gym.tap('run-clock');
        await gym.wait(400);
        await gym.tap('run-skip');
        await gym.wait(400);
        await gym.expectRun('PAUSED', '1:00');
        expect(await gym.cueNames()).toEqual(['gong']);
        await gym.tap('run-clock');
        await gym.expectRun('REST', '1:00');
        expect(await gym.cueNames()).toEqual(['gong', 'gong']);
    });

    test('does nothing if the phase runs out under the finger', async ({ gym }) => {
        await gym.open();
        await gym.start('boxing');
        await gym.wait(9900);
        await gym.hold('run-skip', 200);
        await gym.expectRun('WORK', '3:00');
    });

    test('touched twice in the last round does not close the Summary', async ({ gym }) => {
        await gym.open({ stored: { presets: [aPreset({ rounds: 1 })] } });
        await gym.start('pads');
        await gym.wait(2000);
        const skip = await gym.centre('run-skip');
        await touchAt(gym, skip);
        await expect(gym.byId('summary')).toBeVisible();
        await gym.wait(200);
        await touchAt(gym, skip);
        await gym.wait(500);
        await expect(gym.text('Ended early')).toBeVisible();
    });
});

test.describe('End', () => {
    test('shows its hold filling, also under Reduce Motion, and an early release does nothing', async ({
        gym,
        page,
    }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await inRoundOne(gym);
        const button = await gym.byId('run-end').boundingBox();
        const filled = async () =>
            1 + ((await gym.byId('run-end-fill').boundingBox()).x - button.x) / button.width;

        await gym.touch('touchStart', await gym.centre('run-end'));
        await gym.wait(500);
        expect(await filled()).toBeCloseTo(0.5, 1);
        await gym.wait(499);
        await gym.lift();
        await gym.wait(2001);
        expect(await filled()).toBeCloseTo(0, 1);
        await gym.expectRun('WORK', '2:52');
    });

    for (const [width, height] of [
        [390, 844],
        [844, 390],
        [320, 568],
    ]) {
        test(`bears drift and a second finger, and its lift presses nothing (${width}×${height})`, async ({
            gym,
            page,
        }) => {
            await page.setViewportSize({ width, height });
            await inRoundOne(gym);
            const end = await gym.centre('run-end');
            await gym.touch('touchStart', end);
            await gym.touch('touchStart', end, near(end, 12));
            await gym.touch('touchMove', near(end, -20, -50), near(end, 12));
            await gym.wait(1000);
            await expect(gym.byId('summary')).toBeVisible();
            await gym.lift();
            await gym.wait(1000);
            await expect(gym.byId('summary')).toBeVisible();
            const underEnd = await page.evaluate(
                ({ x, y }) => document.elementFromPoint(x, y).closest('button')?.textContent,
                end,
            );
            expect(underEnd).not.toBe('Discard');
        });
    }

    test('held perfectly still over where Done appears does not press it', async ({ gym }) => {
        await inRoundOne(gym);
        await gym.touch('touchStart', await gym.centre('run-end'));
        await gym.wait(1000);
        await expect(gym.byId('summary')).toBeVisible();
        await gym.lift();
        await gym.wait(1000);
        await expect(gym.byId('summary')).toBeVisible();
    });
});

test('with only a keyboard: start, Space to pause, skip, and hold to end', async ({
    gym,
    page,
}) => {
    const tabTo = async (testId) => {
        for (let tabs = 0; tabs < 20; tabs++) {
            await page.keyboard.press('Tab');
            if (await gym.byId(testId).evaluate((element) => element === document.activeElement))
                return;
        }
        throw new Error(`Tab never reached ${testId}`);
    };
    const press = async (key, word) => {
        await gym.wait(1000);
        await page.keyboard.press(key);
        await expect(gym.byId('run-phase')).toHaveText(word);
    };

    await gym.open();
    await tabTo('preset-boxing');
    await press('Enter', 'GET READY');
    await press('Space', 'PAUSED');
    await tabTo('run-pause');
    await press('Space', 'GET READY');
    await tabTo('run-skip');
    await press('Enter', 'WORK');
    await press('Space', 'REST');
    await tabTo('run-end');
    await press('Enter', 'REST');
    // A held key repeats.
    for (let repeat = 0; repeat < 6; repeat++) {
        await page.keyboard.down('Enter');
        await gym.wait(200);
    }
    await page.keyboard.up('Enter');
    await tabTo('summary-done');
    await page.keyboard.press('Enter');
    await expect(gym.byId('preset-boxing')).toBeVisible();
});

test('after a click on Skip, Space still pauses', async ({ gym, page }) => {
    await inRoundOne(gym);
    await gym.byId('run-skip').click();
    await gym.wait(1000);
    await page.keyboard.press('Space');
    await gym.expectRun('PAUSED', '0:59');
});
