import { aPreset, aSession } from '../test/samples';
import { createPreset } from './support/editor';
import { contrast } from './support/picture';
import { expect, test } from './support/test';

const near = ({ x, y }, dx, dy = 0) => ({ x: x + dx, y: y + dy });

/** Every third name wraps, so the cards differ in height. */
const drills = (count) =>
    Array.from({ length: count }, (_, index) =>
        aPreset({ id: `d${index}`, name: `Drill ${index}${index % 3 ? '' : ' on the heavy bag'}` }),
    );

const expectNothingStarted = async (gym) => {
    await gym.wait(100);
    expect(await gym.stored('runState')).toBe(null);
    await expect(gym.byId('run')).toBeHidden();
};

const openOptions = async (gym, id) => {
    await gym.tap(`preset-menu-${id}`);
    await expect(async () => {
        await gym.wait(500);
        await expect(gym.byId('menu')).toBeInViewport({ ratio: 1, timeout: 100 });
    }).toPass();
    await gym.wait(1000);
};

const wheel = async (gym, distance) => {
    await gym.page.mouse.move(200, 200);
    await gym.page.mouse.wheel(0, distance);
    await expect(gym.byId('preset-boxing')).not.toBeInViewport();
};

test.describe('a card is started by', () => {
    const touches = {
        'a slow touch, and shows that it is pressed': async (gym, card) => {
            await gym.touch('touchStart', card);
            // The browser tells a tap from a long press by the real clock, and the app by its own.
            await Promise.all([gym.wait(900), gym.page.waitForTimeout(700)]);
            await expect(gym.byId('preset-mma')).toHaveCSS('opacity', '0.6');
        },
        'two fingers at once': (gym, card) => gym.touch('touchStart', card, near(card, -50)),
        'two fingers, one after the other': async (gym, card) => {
            await gym.touch('touchStart', card);
            await gym.touch('touchStart', card, near(card, -50));
            await gym.touch('touchEnd', card);
        },
        'a touch that slides 22 px': async (gym, card) => {
            await gym.touch('touchStart', card);
            for (const dx of [8, 16, 22]) await gym.touch('touchMove', near(card, dx));
        },
    };
    for (const [name, comeDown] of Object.entries(touches)) {
        test(name, async ({ gym }) => {
            await gym.open({ stored: { presets: drills(5) } });
            await comeDown(gym, await gym.centre('preset-mma'));
            expect(await gym.stored('runState')).toBe(null);
            await gym.lift();
            await expect(gym.byId('run-round')).toHaveText('Round 1 / 5');
        });
    }

    const presses = {
        Enter: (card) => card.press('Enter'),
        Space: (card) => card.press('Space'),
        "a screen reader's click": (card) => card.evaluate((element) => element.click()),
        'a mouse': (card) => card.click(),
    };
    for (const [name, press] of Object.entries(presses)) {
        test(name, async ({ gym }) => {
            await gym.open();
            await press(gym.byId('preset-mma'));
            await gym.wait(1000);
            await gym.expectRun('GET READY', '0:09', '1 / 5');
        });
    }

    test('a held Enter, which opens no menu over Run', async ({ gym, page }) => {
        await gym.open();
        await gym.byId('preset-mma').focus();
        await page.keyboard.down('Enter');
        await gym.wait(2000);
        await gym.expectRun('GET READY', '0:08');
        await expect(gym.byId('menu')).not.toBeAttached();
    });

    test('a double touch, once, and the second touch does not pause', async ({ gym, page }) => {
        await gym.open();
        const { x, y } = await gym.centre('preset-boxing');
        await page.touchscreen.tap(x, y);
        await expect(gym.byId('run')).toBeVisible();
        await gym.wait(399);
        await page.touchscreen.tap(x, y);
        await gym.wait(601);
        await gym.expectRun('GET READY', '0:09');
    });
});

test.describe('a card is not started by', () => {
    test('a slide of 30 px, even one that comes back', async ({ gym, page }) => {
        await gym.open();
        const card = await gym.centre('preset-mma');
        await gym.touch('touchStart', card);
        for (const dx of [16, 30, 0]) await gym.touch('touchMove', near(card, dx));
        await gym.lift();
        // A mouse clicks however far it has moved.
        await page.mouse.move(card.x, card.y);
        await page.mouse.down();
        await page.mouse.move(card.x + 30, card.y);
        await page.mouse.up();
        await expectNothingStarted(gym);
    });

    test('scrolling', async ({ gym }) => {
        await gym.open({ stored: { presets: drills(5) } });
        const card = await gym.centre('preset-hiit');
        await gym.touch('touchStart', card);
        for (let dy = 20; dy <= 140; dy += 20) await gym.touch('touchMove', near(card, 0, -dy));
        await gym.wait(1500);
        await gym.lift();
        await expect
            .poll(async () => (await gym.byId('preset-hiit').boundingBox()).y)
            .toBeLessThan(card.y - 100);
        await expect(gym.byId('menu')).toBeHidden();
        await expectNothingStarted(gym);
    });

    test('a touch that stops a fling, though the next touch starts it', async ({ gym, page }) => {
        await gym.open({ stored: { presets: drills(200) } });
        // The events carry their own times, so the fling is as fast on a busy machine.
        const began = Date.now() / 1000;
        for (let step = 0; step <= 7; step++) {
            await gym.cdp.send('Input.dispatchTouchEvent', {
                type: { 0: 'touchStart', 7: 'touchEnd' }[step] ?? 'touchMove',
                touchPoints: step === 7 ? [] : [{ x: 100, y: 700 - step * 50 }],
                timestamp: began + step * 0.008,
            });
        }
        // The drag alone leaves HIIT in view.
        await expect(gym.byId('preset-hiit')).not.toBeInViewport();
        for (const y of [100, 160]) await page.touchscreen.tap(100, y);
        await expectNothingStarted(gym);

        await page.waitForTimeout(300);
        await gym.wait(500);
        // Wherever the list has stopped, one of these two points is on a card and not in a gap.
        const y = await page.evaluate(() =>
            [400, 430].find((down) => document.elementFromPoint(100, down).closest('button')),
        );
        await gym.touchAt({ x: 100, y });
        await expect(gym.byId('run')).toBeVisible();
    });

    for (const device of ['finger', 'mouse']) {
        test(`a long press of a ${device}, whose lift presses nothing`, async ({ gym, page }) => {
            await gym.open({ realClock: true });
            const { x, y } = await gym.centre('preset-hiit');
            if (device === 'finger') await gym.touch('touchStart', { x, y });
            else await page.mouse.move(x, y).then(() => page.mouse.down());
            await expect(gym.byId('menu')).toBeInViewport({ ratio: 1 });
            await (device === 'finger' ? gym.lift() : page.mouse.up());
            await gym.wait(500);
            await expect(gym.byId('menu').getByRole('button')).toHaveText(['', 'Duplicate']);
            await expectNothingStarted(gym);
        });
    }
});

test('a menu that a hold has just opened ignores a touch, and then its backdrop closes it', async ({
    gym,
    page,
}) => {
    await gym.open();
    await gym.hold('preset-boxing', 1000);
    await expect(gym.byId('menu')).toBeAttached();
    const { x, y } = await gym.centre('preset-tabata');
    await page.touchscreen.tap(x, y);
    await gym.wait(400);
    await expect(gym.byId('menu')).toBeAttached();

    await page.touchscreen.tap(x, y);
    await expect(gym.byId('menu')).not.toBeAttached();
    await gym.wait(200);
    await page.touchscreen.tap(x, y);
    await expectNothingStarted(gym);
});

test('a card shows its signal, and a "…" of 48 pt that is clear of the play sign', async ({
    gym,
}) => {
    await gym.open({ stored: { presets: [aPreset({ workSec: 180, signalSec: 30 })] } });
    await expect(gym.text('Your presets')).toBeInViewport();
    await expect(gym.byId('preset-pads')).toBeInViewport({ ratio: 1 });
    await expect(gym.byId('preset-pads')).toContainText('Signal every 0:30');
    await expect(gym.byId('preset-boxing')).not.toContainText('Signal');

    const play = await gym.byId('preset-boxing').getByTestId('play-sign').boundingBox();
    const options = await gym.byId('preset-menu-boxing').boundingBox();
    expect(Math.min(options.width, options.height)).toBeGreaterThanOrEqual(48);
    expect(options.y).toBeGreaterThanOrEqual(play.y + play.height + 4);
});

test('"…", Duplicate, 2:00, 0:30, Start runs Boxing so, and leaves Presets as it was', async ({
    gym,
}) => {
    await gym.open();
    await openOptions(gym, 'boxing');
    for (const target of [
        gym.button('Duplicate'),
        'editor-workSec-120',
        'editor-restSec-30',
        'editor-start',
    ]) {
        await gym.wait(400);
        await gym.tap(target);
    }
    await gym.wait(10_000);
    await gym.expectRun('WORK', '2:00', '1 / 12');
    await gym.page.clock.fastForward(120_000);
    await gym.expectRun('REST', '0:30');
    await gym.end();
    await gym.wait(400);
    await gym.tap('summary-done');
    await expect(gym.text('Your presets appear here')).toBeVisible();
    await expect(gym.byId('preset-boxing')).toContainText('12 × 3:00 / 1:00');
    expect(await gym.stored('presets')).toBe(null);
});

test('among 200, a new preset comes into view, and Move to top takes it to the head', async ({
    gym,
    page,
}) => {
    await gym.open({ stored: { presets: drills(200) } });
    await createPreset(gym, { name: 'Long rounds on the double-end' });
    const { id } = (await gym.stored('presets')).at(-1);
    await expect(gym.byId(`preset-${id}`)).toBeInViewport({ ratio: 1 });
    await expect(gym.byId('preset-add')).toBeInViewport({ ratio: 1 });
    expect(await page.getByTestId(/^preset-menu-/).count()).toBeLessThan(15);

    await gym.wait(400);
    await openOptions(gym, id);
    await gym.tap(gym.button('Move to top'));
    await expect(gym.text('Your presets')).toBeInViewport();
    await expect(gym.byId(`preset-${id}`)).toBeInViewport({ ratio: 1 });
    expect((await gym.stored('presets')).slice(0, 2)).toMatchObject([{ id }, { id: 'd0' }]);
});

test('turning the phone keeps the place in a long list', async ({ gym, page }) => {
    await gym.open({ stored: { presets: drills(60) } });
    await wheel(gym, 4000);
    const topCard = () =>
        page.evaluate(() =>
            [85, 100]
                .map((y) => document.elementFromPoint(100, y).closest('button')?.dataset.testid)
                .find(Boolean),
        );
    await expect.poll(topCard).toMatch(/^preset-d\d\d/);
    const card = gym.byId(await topCard());
    for (const [width, height] of [
        [844, 390],
        [390, 844],
        [844, 390],
    ]) {
        await page.setViewportSize({ width, height });
        await expect(card).toHaveCSS('width', width > height ? '402px' : '358px');
        await gym.wait(500);
        await expect(card).toBeInViewport({ ratio: 0.9 });
    }

    // The phone is also turned while Run covers the list.
    await gym.tap(card);
    await page.setViewportSize({ width: 390, height: 844 });
    await expect(card).toHaveCSS('width', '358px');
    await gym.wait(500);
    await gym.end();
    await gym.wait(500);
    await gym.tap('summary-done');
    await expect(card).toBeInViewport({ ratio: 0.9 });
});

test('at 320 px, a name with no spaces leaves room for its badge and for the X', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const name = 'W'.repeat(30);
    await gym.open({ stored: { presets: [aPreset({ name })] } });
    await wheel(gym, 1000);
    const title = await gym.text(name).boundingBox();
    const badge = await gym.byId('preset-pads').getByText('Sparring').locator('..').boundingBox();
    expect(badge.y).toBeGreaterThanOrEqual(title.y + title.height + 4);
    await openOptions(gym, 'pads');
    await expect(gym.button('Close')).toBeInViewport({ ratio: 1 });
});

test('a stored name of 50,000 accents is cut wherever it is drawn, and stays stored', async ({
    gym,
    page,
}) => {
    const name = `a${'\u0301'.repeat(50_000)}`;
    const stored = {
        presets: [aPreset({ name })],
        sessions: [aSession({ presetName: name, note: name })],
    };
    const expectCut = async () => {
        const piles = (await page.content()).match(/\u0301+/g);
        expect(Math.max(...piles.map(({ length }) => length))).toBe(599);
    };
    await gym.open({ stored });
    await openOptions(gym, 'pads');
    await expectCut();
    await gym.tap(gym.button('Delete'));
    await gym.wait(400);
    await expectCut();
    await gym.tap('confirm-no');
    await gym.wait(400);
    await gym.tap('tab-log');
    await expect(gym.byId('log-row')).toBeVisible();
    await expectCut();
    expect(await gym.stored('presets')).toEqual(stored.presets);
});

test('in the dark, a dialog has an edge that stands out from the cards behind it', async ({
    gym,
    page,
}) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await gym.open({ stored: { presets: [aPreset()] } });
    await openOptions(gym, 'pads');
    await gym.tap(gym.button('Delete'));
    const { y } = await gym.centre('confirm-no');
    const picture = await gym.picture();
    const [behind, edge, inside] = [8, 16, 24].map((x) => picture.at(x, y));
    expect(contrast(edge, behind)).toBeGreaterThanOrEqual(3);
    expect(contrast(inside, behind)).toBeGreaterThanOrEqual(1.25);
});
