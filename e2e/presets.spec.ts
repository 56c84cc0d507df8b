import { aPreset, aSession } from '../test/samples';
import { createPreset } from './support/editor';
import {
    comesToRest,
    enlargeText,
    expectInPlace,
    linesOf,
    scrollBy,
    turnAndBack,
    wrongGaps,
} from './support/lists';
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

/** Ends the run in get-ready, which leads straight back to Presets. */
const expectStarted = async (gym, presetId) => {
    await expect(gym.byId('run')).toBeVisible();
    expect((await gym.stored('runState')).preset.id).toBe(presetId);
    await gym.wait(1000);
    await gym.expectRun('GET READY', '0:09');
    await expect(gym.byId('menu')).not.toBeAttached();
    await gym.end();
    await expect(gym.byId('presets')).toBeVisible();
};

const openOptions = async (gym, id) => {
    await gym.tap(`preset-menu-${id}`);
    await gym.menuOpens();
};

const closeMenu = async (gym) => {
    await gym.page.keyboard.press('Escape');
    await expect(gym.byId('menu')).not.toBeAttached();
    await gym.wait(400);
};

const CARDS = /^preset-(?!menu|add)/;

test('a card is started by a wrapped hand, a key, a mouse and a screen reader', async ({
    gym,
    page,
}) => {
    await gym.open({ stored: { presets: drills(5) } });
    const card = gym.byId('preset-mma');
    const spot = await gym.centre(card);
    const touch = (comeDown) => async () => {
        await comeDown();
        expect(await gym.stored('runState')).toBe(null);
        await gym.lift();
    };
    const ways = {
        'a slow touch, which shows as pressed': touch(async () => {
            await gym.touch('touchStart', spot);
            // The browser tells a tap from a long press by the real clock, and the app by its own.
            await Promise.all([gym.wait(900), page.waitForTimeout(700)]);
            await expect(card).toHaveCSS('opacity', '0.6');
        }),
        'two fingers at once': touch(() => gym.touch('touchStart', spot, near(spot, -50))),
        'two fingers, one after the other': touch(async () => {
            await gym.touch('touchStart', spot);
            await gym.touch('touchStart', spot, near(spot, -50));
            await gym.touch('touchEnd', spot);
        }),
        'a touch that slides 22 px': touch(async () => {
            await gym.touch('touchStart', spot);
            for (const dx of [8, 16, 22]) await gym.touch('touchMove', near(spot, dx));
        }),
        'a double touch, whose second does not pause': async () => {
            await gym.touchAt(spot);
            await expect(gym.byId('run')).toBeVisible();
            await gym.touchAt(spot);
        },
        Space: () => card.press('Space'),
        "a screen reader's click": () => card.evaluate((element) => element.click()),
        'a mouse': () => card.click(),
        'Enter, which opens no menu over Run when held': async () => {
            await card.focus();
            await page.keyboard.down('Enter');
        },
    };
    for (const [name, start] of Object.entries(ways)) {
        await test.step(name, () => start().then(() => expectStarted(gym, 'mma')));
    }
});

test('a card is not started by a slide, a scroll or a touch that stops a fling', async ({
    gym,
    page,
}) => {
    await gym.open({ stored: { presets: drills(200) } });
    const card = await gym.centre('preset-hiit');

    await test.step('a slide of 30 px, even one that comes back', async () => {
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

    await test.step('a slow scroll', async () => {
        await gym.touch('touchStart', card);
        for (let dy = 20; dy <= 140; dy += 20) await gym.touch('touchMove', near(card, 0, -dy));
        await expect
            .poll(async () => (await gym.byId('preset-hiit').boundingBox()).y)
            .toBeLessThan(card.y - 100);
        await gym.wait(1500);
        await gym.lift();
        await expect(gym.byId('menu')).toBeHidden();
        await expectNothingStarted(gym);
    });

    await test.step('a touch that stops a fling, though the next touch starts it', async () => {
        // The events carry their own times, so the fling is as fast on a busy machine.
        const began = Date.now() / 1000;
        for (let step = 0; step <= 7; step++) {
            await gym.cdp.send('Input.dispatchTouchEvent', {
                type: { 0: 'touchStart', 7: 'touchEnd' }[step] ?? 'touchMove',
                touchPoints: step === 7 ? [] : [{ x: 100, y: 700 - step * 50 }],
                timestamp: began + step * 0.008,
            });
        }
        // The drags alone leave this one in view.
        await expect(gym.byId('preset-d0')).not.toBeInViewport();
        for (const y of [100, 160]) await page.touchscreen.tap(100, y);
        await expectNothingStarted(gym);

        await comesToRest(gym, CARDS);
        // Wherever the list has stopped, one of these two points is on a card and not in a gap.
        const y = await page.evaluate(() =>
            [400, 430].find((down) => document.elementFromPoint(100, down).closest('button')),
        );
        await gym.touchAt({ x: 100, y });
        await expect(gym.byId('run')).toBeVisible();
    });
});

test('one hand does one thing: only what its first finger touched can act', async ({ gym }) => {
    await gym.open();
    const { x, y, height } = await gym.byId('preset-boxing').boundingBox();
    const boxing = { x: x + 100, y: y + height - 4 };
    const mma = near(boxing, 0, 16);
    const others = [];
    for (const id of ['preset-menu-mma', 'preset-add', 'tab-log']) {
        others.push(await gym.centre(id));
    }
    const land = async (first, second) => {
        await gym.touch('touchStart', first);
        await gym.wait(300);
        await gym.touch('touchStart', first, second);
    };

    await land(boxing, mma);
    await gym.wait(800);
    await gym.lift();
    await expect(gym.byId('menu').getByRole('heading')).toHaveText('Boxing');
    await expectNothingStarted(gym);
    await closeMenu(gym);

    await land(boxing, mma);
    await gym.wait(1500);
    await gym.lift();
    await expect(gym.byId('menu').getByRole('heading')).toHaveText('Boxing');
    await closeMenu(gym);

    for (const second of [mma, ...others]) {
        await land(boxing, second);
        await gym.lift();
        await expectStarted(gym, 'boxing');
    }
    for (const first of others) {
        await land(first, boxing);
        await gym.lift();
        await expectNothingStarted(gym);
    }
});

test('a long press opens the menu, and its lift presses nothing', async ({ gym, page }) => {
    await gym.open({ realClock: true });
    const { x, y } = await gym.centre('preset-hiit');
    for (const [press, lift] of [
        [() => gym.touch('touchStart', { x, y }), () => gym.lift()],
        [() => page.mouse.move(x, y).then(() => page.mouse.down()), () => page.mouse.up()],
    ]) {
        await press();
        await expect(gym.byId('menu')).toBeInViewport({ ratio: 1 });
        await lift();
        await expectNothingStarted(gym);
        await expect(gym.byId('menu').getByRole('button')).toHaveText([
            '',
            'DuplicateMake a copy that you can adjust',
        ]);
        await closeMenu(gym);
    }
});

test('a card shows its signal and its "…", and its menu ignores a touch as it opens', async ({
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

    const backdrop = await gym.centre('preset-tabata');
    await gym.hold('preset-boxing', 1000);
    await expect(gym.byId('menu')).toBeAttached();
    await gym.touchAt(backdrop);
    await gym.wait(400);
    await expect(gym.byId('menu')).toBeAttached();

    await gym.touchAt(backdrop);
    await expect(gym.byId('menu')).not.toBeAttached();
    await gym.wait(200);
    await gym.touchAt(backdrop);
    await expectNothingStarted(gym);
});

test('at 320 px, a card shows its sets as groups, and its format and break fit large text', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 1600 });
    const presets = [
        { sets: 4, rounds: 8, workSec: 20, restSec: 10, breakSec: 60 },
        { sets: 20, rounds: 4, workSec: 30, restSec: 15, breakSec: 15 },
        { sets: 2, rounds: 49, workSec: 20, restSec: 60, breakSec: 5 },
        { sets: 3, rounds: 10, workSec: 60, restSec: 0, breakSec: 5 },
    ].map((fields) => aPreset({ ...fields, id: `sets-${fields.sets}` }));
    await gym.open({ stored: { presets } });
    for (const { id, sets, rounds } of presets) {
        const path = await gym.byId(`preset-${id}`).locator('path').first().getAttribute('d');
        const starts = [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));
        const steps = starts.slice(1).map((x, index) => x - starts[index]);
        const roundsBeforeBreaks = steps.flatMap((step, index) =>
            step > steps[0] + 2.5 ? index + 1 : [],
        );
        expect(roundsBeforeBreaks, id).toEqual(
            Array.from({ length: sets - 1 }, (_, index) => (index + 1) * rounds),
        );
    }

    const card = gym.byId('preset-sets-4');
    const format = card.getByText('4 × (8 × 0:20 / 0:10)');
    await expect(card).toContainText('1:00 break18:20 total');
    await expect(gym.byId('preset-tabata')).not.toContainText('break');
    await enlargeText(card, 1.3);
    expect(await linesOf(format)).toEqual(['4 × (8 ×', '0:20 / 0:10)']);
});

test('"…", Duplicate, 2:00, 0:30, Start runs Boxing so, and leaves Presets as it was', async ({
    gym,
}) => {
    await gym.open();
    await openOptions(gym, 'boxing');
    for (const target of [
        gym.button(/^Duplicate/),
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
    expect(await page.getByTestId(CARDS).count()).toBeLessThan(15);

    await gym.wait(400);
    await openOptions(gym, id);
    await gym.tap(gym.button('Move to top'));
    await expect(gym.text('Your presets')).toBeInViewport();
    await expect(gym.byId(`preset-${id}`)).toBeInViewport({ ratio: 1 });
    expect((await gym.stored('presets')).slice(0, 2)).toMatchObject([{ id }, { id: 'd0' }]);

    await gym.byId('preset-menu-hiit').focus();
    for (const next of [id, ...drills(8).map((drill) => drill.id)]) {
        for (const control of [`preset-${next}`, `preset-menu-${next}`]) {
            await page.keyboard.press('Tab');
            await expect(gym.byId(control)).toBeFocused();
        }
        await comesToRest(gym, CARDS);
    }
});

test('turning the phone keeps the place and leaves no hole, and the tab leads to the top', async ({
    gym,
}) => {
    const names = ['Drill', 'W'.repeat(30), 'Long drills on the heavy bag', 'Jab', 'Hook'];
    const presets = drills(30).map((drill, index) => ({
        ...drill,
        name: names[index % 5],
        signalSec: index % 4 ? 0 : 5,
    }));
    await gym.open({ stored: { presets } });
    const card = gym.byId('preset-d18');
    while ((await card.count()) === 0) await scrollBy(gym, CARDS, 700);
    await card.evaluate((element) => element.scrollIntoView());
    await comesToRest(gym, CARDS);
    await turnAndBack(gym, () => expectInPlace(gym, CARDS, card));

    await gym.tap(card);
    await expect(gym.byId('run')).toBeVisible();
    await turnAndBack(gym);
    await gym.wait(1000);
    await gym.end();
    await gym.tap('summary-done');
    await expectInPlace(gym, CARDS, card);
    for (const distance of [-700, 1400]) {
        await scrollBy(gym, CARDS, distance);
        expect(await wrongGaps(gym, CARDS)).toEqual([]);
    }

    await gym.tap('tab-timer');
    await comesToRest(gym, CARDS);
    await expect(gym.byId('preset-boxing')).toBeInViewport({ ratio: 1 });
});

test('at 320 px in the dark, a long name leaves room for its badge and the X, and a dialog has an edge', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ colorScheme: 'dark' });
    const name = 'W'.repeat(30);
    await gym.open({ stored: { presets: [aPreset({ name })] } });
    await scrollBy(gym, CARDS, 1000);
    const title = await gym.text(name).boundingBox();
    const badge = await gym.byId('preset-pads').getByText('Sparring').locator('..').boundingBox();
    expect(badge.y).toBeGreaterThanOrEqual(title.y + title.height + 4);
    await openOptions(gym, 'pads');
    await expect(gym.button('Close')).toBeInViewport({ ratio: 1 });

    await gym.tap(gym.button('Delete'));
    const { y } = await gym.centre('confirm-no');
    const picture = await gym.picture();
    const [behind, edge, inside] = [8, 16, 24].map((x) => picture.at(x, y));
    expect(contrast(edge, behind)).toBeGreaterThanOrEqual(3);
    expect(contrast(inside, behind)).toBeGreaterThanOrEqual(1.25);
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
    await expect(gym.byId('confirm-no')).toBeVisible();
    await gym.wait(400);
    await expectCut();
    await gym.tap('confirm-no');
    await gym.wait(400);
    await gym.tap('tab-log');
    await expect(gym.byId('log-row')).toBeVisible();
    await expectCut();
    expect(await gym.stored('presets')).toEqual(stored.presets);
});
