import { aPreset } from '../test/samples';
import { contrast } from './support/picture';
import { expect, test } from './support/test';

/** The ink of the last digit, which is the bottom row in a stack and stands alone in its column. */
const lastDigit = async (gym, picture) =>
    picture.ink(await gym.byId('run-clock').locator('svg').last().boundingBox());

for (const [width, height, least, insets] of [
    [390, 844, 300],
    [844, 390, 290],
    [390, 844, 265, { top: 59, bottom: 34 }],
    [844, 390, 265, { left: 59, right: 59, bottom: 21 }],
]) {
    test(`"3:00" is ${least} px tall or more at ${width}×${height}${insets ? ' with a notch' : ''}`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width, height });
        await gym.open({ insets });
        await gym.start('boxing');
        await gym.wait(10_000);
        const picture = await gym.picture();
        const digits = (await lastDigit(gym, picture)).height;

        const header = await gym.byId('run-header').boundingBox();
        const right = header.x + header.width;
        const numerals = picture.ink({
            x: right - 40,
            y: header.y - 6,
            width: 40,
            height: header.height + 10,
        }).height;
        test.info().annotations.push({ type: 'pixels', description: `${digits}, ${numerals}` });
        expect(digits).toBeGreaterThanOrEqual(least);
        expect(numerals).toBeGreaterThanOrEqual(34);

        const { top = 0, left = 0, bottom = 0, right: rightInset = 0 } = insets ?? {};
        const all = picture.ink({ x: 0, y: 0, width, height });
        expect([all.top - top, all.left - left].every((room) => room >= 0)).toBe(true);
        expect(
            [height - bottom - all.bottom, width - rightInset - all.right].every(
                (room) => room >= 0,
            ),
        ).toBe(true);
    });
}

const SIZES = [
    [320, 568],
    [568, 320],
    [360, 640],
    [375, 667],
    [390, 844],
    [844, 390],
    [430, 932],
    [600, 600],
    [768, 1024],
    [1024, 768],
    [1280, 720],
    [1920, 1080],
];

const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

const expectNoClipping = async (gym, [width, height]) => {
    await gym.page.setViewportSize({ width, height });
    // Run has been laid out again once End is back in a corner.
    await expect
        .poll(async () => {
            const end = await gym.byId('run-end').boundingBox();
            const skip = await gym.byId('run-skip').boundingBox();
            return [width - skip.x - skip.width, height - end.y - end.height].every(
                (gap) => gap > 0 && gap < 30,
            );
        })
        .toBe(true);

    const box = (id) => gym.byId(id).boundingBox();
    const header = await box('run-header');
    const inkRows = { y: header.y, height: header.height };
    const parts = [
        { ...(await box('run-phase')), ...inkRows },
        { ...(await box('run-round')), ...inkRows },
        ...(await Promise.all(['run-strip', 'run-clock', 'run-end', 'run-skip'].map(box))),
    ];
    const where = `at ${width}×${height}`;
    parts.forEach((part, index) => {
        expect(
            parts.slice(index + 1).filter((other) => overlap(part, other)),
            where,
        ).toEqual([]);
    });

    // Each line of the header is one line, and no ink reaches an edge of the screen.
    for (const id of ['run-phase', 'run-round'])
        expect((await box(id)).height, where).toBeLessThan(header.height * 2);
    const ink = (await gym.picture()).ink({ x: 0, y: 0, width, height });
    expect(
        Math.min(ink.left, ink.top, width - ink.right, height - ink.bottom),
        where,
    ).toBeGreaterThan(4);
};

test('the widest times and "Round 99 / 99" neither clip nor overlap at any size', async ({
    gym,
    page,
}) => {
    await gym.open({
        stored: { presets: [aPreset({ rounds: 99, workSec: 3600, restSec: 0, prepSec: 60 })] },
    });
    await gym.start('pads');
    for (const [word, time, round, after] of [
        ['GET READY', '1:00', 1, 0],
        ['WORK', '60:00', 99, 60 + 98 * 3600],
        ['WORK', '44:44', 99, 916],
    ]) {
        await page.clock.fastForward(after * 1000);
        await gym.expectRun(word, time, `${round} / 99`);
        for (const size of SIZES) await expectNoClipping(gym, size);
    }
    await gym.tap('run-clock');
    await gym.expectRun('PAUSED', '44:44');
    for (const size of SIZES) await expectNoClipping(gym, size);
});

test('the digits keep their place and size from 10:00 to 0:01, and into the rest', async ({
    gym,
    page,
}) => {
    await gym.open({ stored: { presets: [aPreset({ workSec: 600, restSec: 5 })] } });
    await gym.start('pads');
    const cells = () =>
        gym
            .byId('run-clock')
            .locator('svg')
            .evaluateAll((all) => all.slice(-4).map((svg) => svg.getBoundingClientRect().toJSON()));
    const first = await cells();
    for (const [seconds, word, time] of [
        [1, 'WORK', '9:59'],
        [528, 'WORK', '1:11'],
        [70, 'WORK', '0:01'],
        [1, 'REST', '0:05'],
    ]) {
        await page.clock.fastForward(seconds * 1000);
        await gym.expectRun(word, time);
        expect(await cells()).toEqual(first);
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
    const top = async (id) => (await gym.byId(id).boundingBox()).y;
    await expect.poll(async () => (await top('preset-mma')) - (await top('preset-boxing'))).toBe(0);
});
