import { aPreset } from '../test/samples';
import { contrast } from './support/picture';
import { expect, test } from './support/test';

const WHITE = [255, 255, 255];
const YELLOW = [255, 214, 10];

const boxOf = (gym, testId) => gym.byId(testId).boundingBox();
const cellsOf = (gym) =>
    gym
        .byId('run-clock')
        .locator('svg')
        .evaluateAll((all) => all.map((svg) => svg.getBoundingClientRect().toJSON()));
const forward = (gym, seconds) => gym.page.clock.fastForward(seconds * 1000);

const lastDigit = async (gym, picture) => picture.ink((await cellsOf(gym)).at(-1));

/** The round's own number, without "Round" and the total. */
const roundNumber = async (gym, picture) => {
    const { x, width } = await gym.byId('run-round').getByText(/^\d+$/).boundingBox();
    const { y, height } = await boxOf(gym, 'run-round');
    // "Round" may stand above the number, so only the ink that joins the lowest row is taken.
    let top = Math.floor(picture.ink({ x, y, width, height }).bottom) - 1;
    const bottom = top + 1;
    while (picture.ink({ x, y: top - 1, width, height: 1 }).height > 0) top--;
    return bottom - top;
};

/** The black capitals on the white plate. */
const pausedWord = (picture, { x }) => {
    const isWhite = (y) => picture.at(x - 2, y).join() === WHITE.join();
    const rows = Array.from({ length: picture.height / 3 }, (_, y) => y).filter(isWhite);
    return picture.ink({ x, y: rows[0], width: 30, height: rows.length }, WHITE).height;
};

for (const { width, height, insets = {}, least } of [
    { width: 390, height: 844, least: { minutes: 310, seconds: 385, last: 560, round: 88 } },
    { width: 844, height: 390, least: { minutes: 298, seconds: 345, last: 345, round: 110 } },
    {
        width: 390,
        height: 844,
        insets: { top: 59, bottom: 34 },
        least: { minutes: 275, seconds: 385, last: 475, round: 88 },
    },
    {
        width: 844,
        height: 390,
        insets: { left: 59, right: 59, bottom: 21 },
        least: { minutes: 275, seconds: 340, last: 340, round: 110 },
    },
]) {
    const { top = 0, left = 0, bottom = 0, right = 0 } = insets;
    test(`the faces are tall enough at ${width}×${height}${bottom ? ' with a notch' : ''}`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width, height });
        await gym.open({ insets });
        await gym.start('boxing');

        const heights = {};
        const widths = {};
        for (const [face, after, word, time] of [
            ['minutes', 10 + 3 * 240, 'WORK', '3:00'],
            ['seconds', 142, 'WORK', '0:38'],
            ['last', 30, 'WORK', '0:08'],
        ]) {
            await forward(gym, after);
            await gym.expectRun(word, time, '4 / 12');
            const picture = await gym.picture();
            ({ height: heights[face], width: widths[face] } = await lastDigit(gym, picture));
            if (face === 'seconds') heights.round = await roundNumber(gym, picture);

            await page.keyboard.press('Space');
            await gym.expectRun('PAUSED', time);
            const paused = await gym.picture();
            heights.paused = pausedWord(paused, await boxOf(gym, 'run-phase'));
            expect(heights.paused).toBeGreaterThanOrEqual(60);
            expect((await lastDigit(gym, paused)).height).toBeCloseTo(heights[face], -0.5);
            await page.keyboard.press('Space');

            const all = paused.ink({ x: 0, y: 0, width, height });
            const clearances = [
                all.top - top,
                all.left - left,
                height - bottom - all.bottom,
                width - right - all.right,
            ];
            expect(Math.min(...clearances)).toBeGreaterThan(0);
        }
        test.info().annotations.push({ type: 'pixels', description: JSON.stringify(heights) });
        for (const [what, pixels] of Object.entries(least)) {
            expect(heights[what], what).toBeGreaterThanOrEqual(pixels);
        }
        expect(widths.last).toBeGreaterThan(1.25 * widths.seconds);
    });
}

test('in landscape the digits have air around them', async ({ gym, page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await gym.open();
    await gym.start('boxing');
    await forward(gym, 10);
    await gym.expectRun('WORK', '3:00');
    const digit = await lastDigit(gym, await gym.picture());
    const strip = await boxOf(gym, 'run-strip');
    expect(digit.top - strip.y - strip.height).toBeGreaterThanOrEqual(16);
    expect(390 - digit.bottom).toBeGreaterThanOrEqual(10);
});

test('the widest words and times stay on one line and clear of the edges', async ({
    gym,
    page,
}) => {
    const preset = aPreset({
        name: 'W'.repeat(30),
        rounds: 99,
        workSec: 3600,
        restSec: 1800,
        prepSec: 30,
    });
    await gym.open({ stored: { presets: [preset] } });
    await gym.start('pads');
    for (const [after, word, time, round] of [
        [0, 'GET READY', '0:30', 1],
        [30 + 97 * 5400, 'WORK', '60:00', 98],
        [5400 + 3556, 'WORK', '0:44', 99],
    ]) {
        await forward(gym, after);
        await gym.expectRun(word, time, `${round} / 99`);
        for (const [width, height] of [
            [320, 568],
            [568, 320],
            [1024, 768],
        ]) {
            await page.setViewportSize({ width, height });
            // Run has been laid out again once End is back in a corner.
            await expect
                .poll(async () => Math.abs(height - 100 - (await boxOf(gym, 'run-end')).y))
                .toBeLessThan(30);
            const wrapped = await page
                .locator(
                    '[data-testid=run-phase], [data-testid=run-round] *, [data-testid=run-session-time] *',
                )
                .evaluateAll((texts) =>
                    texts
                        .filter(
                            (text) =>
                                text.offsetHeight >
                                    2 * parseFloat(getComputedStyle(text).fontSize) ||
                                text.scrollWidth > text.offsetWidth,
                        )
                        .map((text) => text.textContent),
                );
            expect(wrapped, `at ${width}×${height}`).toEqual([]);
            const ink = (await gym.picture()).ink({ x: 0, y: 0, width, height });
            expect(
                Math.min(ink.left, ink.top, width - ink.right, height - ink.bottom),
            ).toBeGreaterThanOrEqual(4);
        }
    }
});

test('from 9:59 a long round looks as a short one does, and only 0:59 and 0:09 move a digit', async ({
    gym,
}) => {
    await gym.open({ stored: { presets: [aPreset({ workSec: 600, restSec: 60 })] } });
    await gym.start('pads');
    const seen = [];
    for (const [seconds, word, time] of [
        [0, 'WORK', '10:00'],
        [1, 'WORK', '9:59'],
        [539, 'WORK', '1:00'],
        [1, 'WORK', '0:59'],
        [49, 'WORK', '0:10'],
        [1, 'WORK', '0:09'],
        [8, 'WORK', '0:01'],
        [1, 'REST', '1:00'],
    ]) {
        await forward(gym, seconds);
        await gym.expectRun(word, time);
        seen.push(JSON.stringify(await cellsOf(gym)));
    }
    expect(seen.map((cells) => seen.indexOf(cells))).toEqual([0, 1, 1, 3, 3, 5, 5, 1]);
    const [, , tens, units] = JSON.parse(seen[1]);
    expect(tens.left + units.right).toBe(390);
});

test('get-ready names the preset, and the session counts down between the controls', async ({
    gym,
}) => {
    await gym.open();
    await gym.start('boxing');
    await expect(gym.byId('run-preset').locator('*')).toHaveText(['Boxing', '12 × 3:00 / 1:00']);
    await expect(gym.byId('run-session-time')).toHaveText('47:10left');
    await gym.wait(11_000);
    await expect(gym.byId('run-preset')).toBeHidden();
    await expect(gym.byId('run-session-time')).toHaveText('46:59left');
});

test('the strip fills as a round passes, and only the last round is on a yellow plate', async ({
    gym,
}) => {
    await gym.open({
        stored: { presets: [aPreset({ rounds: 2, workSec: 100, restSec: 10, prepSec: 5 })] },
    });
    await gym.start('pads');
    for (const [after, word, time, filled, isMarked] of [
        [0, 'GET READY', '0:05', 0, false],
        [5, 'WORK', '1:40', 0, false],
        [50, 'WORK', '0:50', 0.25, false],
        [50, 'REST', '0:10', 0.5, false],
        [10, 'WORK', '1:40', 0.5, true],
        [80, 'WORK', '0:20', 0.9, true],
    ]) {
        await forward(gym, after);
        await gym.expectRun(word, time);
        const picture = await gym.picture();
        const strip = await boxOf(gym, 'run-strip');
        const ink = word === 'REST' ? '0,0,0' : WHITE.join();
        const row = Array.from({ length: strip.width }, (_, x) =>
            picture.at(strip.x + x, strip.y + 4),
        );
        expect(row.filter((color) => color.join() === ink).length / row.length, time).toBeCloseTo(
            filled,
            1,
        );
        const { colors } = picture.ink(await boxOf(gym, 'run-round'));
        expect(colors[0].color.join() === YELLOW.join(), time).toBe(isMarked);
    }
});

test('digits contrast 4.5:1 in every phase, paused or not, and work differs 3:1 from rest', async ({
    gym,
}) => {
    await gym.open({ stored: { presets: [aPreset({ prepSec: 5 })] } });
    await gym.start('pads');
    const backdrops = {};
    for (const [state, after] of [
        ['prep', 500],
        ['work', 5000],
        ['warning', 6500],
        ['flash', 500],
        ['rest', 3000],
    ]) {
        await gym.wait(after);
        for (const paused of [false, true]) {
            const picture = await gym.picture();
            const [top, bottom] = [picture.backdropAt(0), picture.backdropAt(picture.height - 1)];
            const { colors } = await lastDigit(gym, picture);
            // An outlined digit has two inks, and it is the outline that has to stand out.
            const best = (backdrop) =>
                Math.max(...colors.slice(0, 2).map(({ color }) => contrast(color, backdrop)));
            expect(
                Math.min(best(top), best(bottom)),
                `${state}, paused: ${paused}`,
            ).toBeGreaterThanOrEqual(4.5);
            if (!paused) backdrops[state] = [top, bottom];
            await gym.tap('run-clock');
            await gym.wait(paused ? 0 : 400);
        }
    }
    for (const work of backdrops.work) {
        for (const rest of backdrops.rest) expect(contrast(work, rest)).toBeGreaterThanOrEqual(3);
    }
});

test('all four built-ins show without scrolling at 375×667, and a wide screen has columns', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await gym.open({ insets: { top: 20 } });
    for (const id of ['boxing', 'mma', 'tabata', 'hiit']) {
        await expect(gym.byId(`preset-${id}`)).toBeInViewport({ ratio: 1 });
    }
    await page.setViewportSize({ width: 1024, height: 768 });
    const top = async (id) => (await boxOf(gym, id))?.y;
    await expect.poll(async () => (await top('preset-mma')) - (await top('preset-boxing'))).toBe(0);
});
