import { aPreset } from '../test/samples';
import { colorName, contrast } from './support/picture';
import { expect, test } from './support/test';

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];
const YELLOW = [255, 214, 10];

const boxOf = (gym, testId) => gym.byId(testId).boundingBox();
const cellsOf = (gym) =>
    gym
        .byId('run-clock')
        .locator('svg')
        .evaluateAll((all) => all.map((svg) => svg.getBoundingClientRect().toJSON()));
const forward = (gym, seconds) => gym.page.clock.fastForward(seconds * 1000);

const lastDigit = async (gym, picture) => picture.ink((await cellsOf(gym)).at(-1));

/** The round's own number on its card, without "Round" and the total. */
const roundNumber = async (gym, picture) => {
    const { x, width } = await gym.byId('run-round').getByText(/^\d+$/).boundingBox();
    const { y, height } = await boxOf(gym, 'run-round');
    return picture.ink({ x, y: y + 2, width, height: height - 4 }, WHITE).height;
};

/** The black capitals on the white plate. */
const pausedWord = (picture, { x }) => {
    const isWhite = (y) => picture.at(x - 2, y).join() === WHITE.join();
    const rows = Array.from({ length: picture.height / 3 }, (_, y) => y).filter(isWhite);
    return picture.ink({ x, y: rows[0], width: 30, height: rows.length }, WHITE).height;
};

const expectAirAroundDigits = async (gym, picture) => {
    const digits = picture.ink(await boxOf(gym, 'run-clock'));
    const strip = await boxOf(gym, 'run-strip');
    expect(digits.top - strip.y - strip.height).toBeGreaterThanOrEqual(16);
    expect(picture.height - digits.bottom).toBeGreaterThanOrEqual(10);
};

for (const { width, height, insets = {}, least } of [
    { width: 390, height: 844, least: { minutes: 310, seconds: 385, last: 560, round: 78 } },
    { width: 844, height: 390, least: { minutes: 298, seconds: 345, last: 345, round: 98 } },
    {
        width: 390,
        height: 844,
        insets: { top: 59, bottom: 34 },
        least: { minutes: 275, seconds: 385, last: 475, round: 78 },
    },
    {
        width: 844,
        height: 390,
        insets: { left: 59, right: 59, bottom: 21 },
        least: { minutes: 275, seconds: 340, last: 340, round: 98 },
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
            if (face === 'minutes') await expectAirAroundDigits(gym, picture);
            if (face === 'seconds') {
                heights.round = await roundNumber(gym, picture);
                heights.zero = picture.ink((await cellsOf(gym))[0]).height;
                expect(heights.zero / heights.seconds).toBeGreaterThan(bottom ? 0.3 : 0.37);
            }

            await page.keyboard.press('Space');
            await gym.expectRun('PAUSED', time);
            const paused = await gym.picture();
            heights.paused = pausedWord(paused, await boxOf(gym, 'run-phase'));
            expect(heights.paused).toBeGreaterThanOrEqual(60);
            // No other plate is bright.
            const card = await boxOf(gym, 'run-round');
            expect(
                contrast(paused.at(card.x + 2, card.y + card.height / 2), WHITE),
            ).toBeGreaterThan(4.5);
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
            await gym.resize(width, height);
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

test('get-ready names the preset in full and says how to pause, and then the session counts down', async ({
    gym,
    page,
}) => {
    const name = 'Saturday pad work, main ring';
    await gym.open({ stored: { presets: [aPreset({ name, prepSec: 9 })] } });
    await gym.start('pads');
    const lines = gym.byId('run-preset').locator('*');
    await expect(lines).toHaveText([name, '2 × 0:10 / 0:10']);
    for (const [width, height] of [
        [768, 1024],
        [1024, 768],
        [844, 390],
    ]) {
        await gym.resize(width, height);
        expect(await lines.first().evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
    }
    await expect(gym.byId('run-hint')).toHaveText('Tap screen to pause');
    await page.keyboard.press('Space');
    await expect(gym.byId('run-hint')).toHaveText('Tap screen to resume');
    await page.keyboard.press('Space');
    await forward(gym, 10);
    await expect(gym.byId('run-preset').or(gym.byId('run-hint'))).toHaveCount(0);
    await expect(gym.byId('run-session-time')).toHaveText('0:29left');
});

test("the strip and the round are the set's, and only the session's last round is yellow", async ({
    gym,
}) => {
    const preset = aPreset({ rounds: 2, sets: 2, workSec: 100, breakSec: 70, prepSec: 5 });
    await gym.open({ stored: { presets: [preset] } });
    await gym.start('pads');
    for (const [after, word, time, round, set, filled, plate, spoken] of [
        [0, 'GET READY', '0:05', 1, '1 / 2', 0, BLACK, 'round 1 of 2, set 1 of 2'],
        [55, 'WORK', '0:50', 1, '1 / 2', 0.25, WHITE],
        [50, 'REST', '0:10', 1, '1 / 2', 0.5, BLACK],
        [90, 'WORK', '0:20', 2, '1 / 2', 0.9, WHITE],
        [40, 'BREAK', '0:50', 2, '2 next', 1, BLACK, 'set 2 of 2 next'],
        [50, 'WORK', '1:40', 1, '2 / 2', 0, null, 'round 1 of 2, set 2 of 2'],
        [110, 'WORK', '1:40', 2, '2 / 2', 0.5, YELLOW],
        [80, 'WORK', '0:20', 2, '2 / 2', 0.9, YELLOW],
    ]) {
        await forward(gym, after);
        await gym.expectRun(word, time, `${round} / 2`);
        await expect(gym.byId('run-set')).toHaveText(`Set ${set}`);
        if (spoken) await expect(gym.byId('run-status')).toHaveText(`${word}, ${spoken}`);
        const picture = await gym.picture();
        const strip = await boxOf(gym, 'run-strip');
        const ink = (word === 'WORK' ? WHITE : BLACK).join();
        const row = Array.from({ length: strip.width }, (_, x) =>
            picture.at(strip.x + x, strip.y + 4),
        );
        expect(row.filter((color) => color.join() === ink).length / row.length, time).toBeCloseTo(
            filled,
            1,
        );
        const card = await boxOf(gym, 'run-round');
        const behind = picture.at(card.x + 2, card.y + card.height / 2);
        if (plate) expect(behind, time).toEqual(plate);
        else expect(colorName(behind)).toBe('red');
    }
});

test('digits contrast 4.5:1 in every phase, paused or not, and work differs 3:1 from the others', async ({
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
        for (const other of [...backdrops.prep, ...backdrops.rest]) {
            expect(contrast(work, other)).toBeGreaterThanOrEqual(3);
        }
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
    await gym.resize(1024, 768);
    const top = async (id) => (await boxOf(gym, id))?.y;
    await expect.poll(async () => (await top('preset-mma')) - (await top('preset-boxing'))).toBe(0);
});
