import { aPreset, settingsWith } from '../test/samples';
import { colorName } from './support/picture';
import { expect, test } from './support/test';

const PRESET = aPreset({ prepSec: 4, workSec: 15, warningSec: 10, restSec: 4 });
const WARNING_STARTS_MS = 9000;

const begin = async (gym, stored = {}) => {
    await gym.open({ stored: { presets: [PRESET], ...stored } });
    await gym.start('pads');
};

/** The runs of colour along a line through the left stroke of the leading zero. */
const acrossTheZero = async (gym) => {
    const picture = await gym.picture();
    const { x, y, width, height } = await gym
        .byId('run-clock')
        .locator('svg')
        .first()
        .boundingBox();
    const runs = [];
    for (let step = 0; step < width / 2; step++) {
        const color = picture.at(x + step, y + height / 2);
        const name = Math.min(...color) > 200 ? 'light' : colorName(color);
        if (runs.at(-1)?.name === name) runs.at(-1).share += 1 / height;
        else runs.push({ name, share: 1 / height });
    }
    return runs.filter(({ share }) => share > 0.01);
};
const looks = async (gym) => (await acrossTheZero(gym)).map(({ name }) => name).join(' ');

test('the flash, the outline and the beep begin on the same tick', async ({ gym }) => {
    await begin(gym);
    await gym.wait(WARNING_STARTS_MS - 1);
    expect([await looks(gym), await gym.cueNames()]).toEqual(['red light red', ['gong']]);
    await gym.wait(1);
    expect([await looks(gym), await gym.cueNames()]).toEqual([
        'black light black light black',
        ['gong', 'beep'],
    ]);
    await gym.wait(499);
    expect(await gym.color()).toBe('black');
    await gym.wait(1);
    expect(await looks(gym)).toBe('red light black light red');
    expect((await acrossTheZero(gym))[1].share).toBeCloseTo(0.05, 2);
});

test('get-ready and rest never flash', async ({ gym }) => {
    await begin(gym);
    for (const color of ['grey', 'green']) {
        for (let half = 0; half < 8; half++) {
            expect(await gym.color()).toBe(color);
            await gym.wait(500);
        }
        await gym.wait(15_000);
    }
});

test('a pause keeps the outline and stops the flash, and resuming does not beep again', async ({
    gym,
}) => {
    await begin(gym);
    await gym.wait(WARNING_STARTS_MS + 1200);
    await gym.tap('run-clock');
    for (let half = 0; half < 3; half++) {
        expect(await looks(gym)).toBe('dimmed light black light dimmed');
        await gym.wait(500);
    }
    await gym.tap('run-clock');
    await gym.wait(299);
    expect(await gym.color()).toBe('black');
    await gym.wait(1);
    expect([await gym.color(), await gym.cueNames()]).toEqual(['red', ['gong', 'beep']]);
});

test('a skip out of the warning leaves none of it behind', async ({ gym }) => {
    await begin(gym);
    await gym.wait(WARNING_STARTS_MS);
    await gym.tap('run-skip');
    expect(await looks(gym)).toBe('green black green');
    await gym.wait(400);
    await gym.tap('run-skip');
    expect(await looks(gym)).toBe('red light red');
});

test('rotating changes nothing in the run', async ({ gym, page }) => {
    await begin(gym);
    await gym.wait(WARNING_STARTS_MS + 2000);
    const saved = await gym.stored('runState');
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(() => looks(gym)).toBe('black light black light black');
    await gym.expectRun('WORK', '0:08', '1 / 2');
    await gym.wait(500);
    expect([await gym.color(), await gym.cueNames()]).toEqual(['red', ['gong', 'beep']]);
    expect(await gym.stored('runState')).toEqual(saved);
});

test('a gap into the warning beeps once, and the flash is in step', async ({ gym, page }) => {
    await begin(gym);
    await gym.wait(5000);
    await page.clock.fastForward(8600);
    await gym.expectRun('WORK', '0:06');
    expect([await looks(gym), await gym.cueNames()]).toEqual([
        'red light black light red',
        ['gong', 'beep'],
    ]);
    await gym.wait(400);
    expect(await gym.color()).toBe('black');
});

test('it flashes under Reduce Motion, and with the beep turned off', async ({ gym, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await begin(gym, { settings: settingsWith({ warningBeep: false }) });
    await gym.wait(WARNING_STARTS_MS);
    expect(await gym.color()).toBe('black');
    await gym.wait(500);
    expect([await gym.color(), await gym.cueNames()]).toEqual(['red', ['gong']]);
});

test('a screen reader is told each phase and the warning once, and never the seconds', async ({
    gym,
    page,
}) => {
    await begin(gym);
    await page.evaluate(() => {
        window.told = [];
        for (const region of document.querySelectorAll('[aria-live]')) {
            new MutationObserver(() => window.told.push(region.getAttribute('aria-label'))).observe(
                region,
                {
                    subtree: true,
                    childList: true,
                    characterData: true,
                },
            );
        }
    });
    await gym.wait(24_000);
    expect(await page.evaluate(() => window.told)).toEqual([
        'WORK, round 1 of 2',
        'Final seconds',
        'REST, round 1 of 2',
        'WORK, round 2 of 2',
    ]);
});
