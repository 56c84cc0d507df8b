import { aPreset } from '../test/samples';
import { expect, test } from './support/test';

const MIDDLE = { x: 195, y: 400 };
const near = ({ x, y }, dx, dy = 0) => ({ x: x + dx, y: y + dy });

const gongs = async (gym) => (await gym.cueNames()).filter((name) => name.endsWith('gong'));

/** Boxing, five seconds into round 1. */
const inRoundOne = async (gym) => {
    await gym.open();
    await gym.start('boxing');
    await gym.page.clock.fastForward(15_000);
};

/** Two seconds into a session's only round. */
const inLastRound = async (gym) => {
    await gym.open({ stored: { presets: [aPreset({ rounds: 1, workSec: 60 })] } });
    await gym.start('pads');
    await gym.wait(2000);
};

/** Puts a finger on a control's middle, and slides it to `distance` above the control. */
const slideOff = async (gym, testId, distance) => {
    const { x, y, width, height } = await gym.byId(testId).boundingBox();
    await gym.touch('touchStart', { x: x + width / 2, y: y + height / 2 });
    await gym.touch('touchMove', { x: x + width / 2, y: y - distance });
};

const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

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
    test('any kind of touch, and resumed by another', async ({ gym }) => {
        await inRoundOne(gym);
        for (const [name, comeDown] of Object.entries(touches)) {
            for (const [before, after] of [
                ['WORK', 'PAUSED'],
                ['PAUSED', 'WORK'],
            ]) {
                await comeDown(gym);
                await expect(gym.byId('run-phase'), name).toHaveText(before);
                await gym.lift();
                await expect(gym.byId('run-phase'), name).toHaveText(after);
                await gym.wait(400);
            }
        }
    });

    test('a double touch, once, and not by a touch that the system takes', async ({ gym }) => {
        await inRoundOne(gym);
        await gym.touch('touchStart', MIDDLE);
        await gym.touch('touchCancel');
        await gym.wait(1000);
        await gym.touchAt(MIDDLE);
        await gym.wait(300);
        await gym.hold('run-clock', 300);
        await gym.wait(5000);
        await gym.expectRun('PAUSED', '2:54');
    });

    test('Back, from its first frame, however often, and in a second session too', async ({
        gym,
        page,
    }) => {
        await gym.open();
        await page.evaluate(() => {
            new MutationObserver((_, observer) => {
                if (!document.querySelector('[data-testid=run]')) return;
                observer.disconnect();
                history.back();
            }).observe(document.body, { subtree: true, childList: true });
        });
        await gym.start('boxing');
        await gym.expectRun('PAUSED', '0:10');
        await expect(page).toHaveURL(/\/run$/);
        await page.keyboard.press('Space');
        await gym.wait(15_000);
        await gym.end();
        await gym.wait(400);
        await gym.tap('summary-done');
        await expect(page).toHaveURL(`${gym.origin}/`);
        await gym.wait(400);
        await gym.start('boxing');
        await gym.wait(15_000);
        for (let press = 0; press < 3; press++) {
            await gym.back();
            await gym.expectRun('PAUSED', '2:55');
            await expect(page).toHaveURL(/\/run$/);
        }
        await gym.wait(400);
        await gym.end();
        await expect(gym.byId('summary')).toBeVisible();
        await gym.back();
        await expect(gym.byId('preset-boxing')).toBeVisible();
        await gym.wait(500);
        await expect(page).toHaveURL(`${gym.origin}/`);
        expect(await gym.stored('sessions')).toHaveLength(2);
        await gym.start('tabata');
    });

    test('Back after a start from an edited Editor, which does not pause by itself', async ({
        gym,
        page,
    }) => {
        await gym.open();
        for (const testId of ['preset-add', 'editor-rounds-plus', 'editor-start']) {
            await gym.tap(testId);
            await gym.wait(500);
        }
        await expect(page).toHaveURL(/\/run$/);
        // A draft with no name shows its format once.
        await expect(gym.byId('run-preset').locator('*')).toHaveText(['4 × 3:00 / 1:00']);
        await gym.wait(12_000);
        await expect(gym.byId('run-phase')).toHaveText('WORK');
        await gym.back();
        await expect(gym.byId('run-phase')).toHaveText('PAUSED');
        await gym.wait(400);
        await gym.end();
        await expect(gym.byId('summary')).toBeVisible();
        await gym.back();
        await expect(gym.byId('preset-boxing')).toBeVisible();
    });
});

test.describe('Skip', () => {
    test('skips once and never pauses, touched twice or by a hand that covers the screen beside it', async ({
        gym,
    }) => {
        await inRoundOne(gym);
        await gym.hold('run-skip', 700);
        await gym.wait(200);
        await gym.hold('run-skip', 800);
        await gym.expectRun('REST', '0:59', '1 / 12');

        await gym.wait(400);
        const skip = await gym.centre('run-skip');
        await gym.touch('touchStart', skip, near(skip, 0, -60));
        await gym.lift();
        await gym.expectRun('WORK', '3:00', '2 / 12');
    });

    test('works through the dimming, and its gong waits for the resume', async ({ gym }) => {
        await inRoundOne(gym);
        await gym.tap('run-clock');
        await gym.wait(400);
        await gym.tap('run-skip');
        await gym.wait(400);
        await gym.expectRun('PAUSED', '1:00');
        expect(await gongs(gym)).toEqual(['gong']);
        await gym.tap('run-clock');
        await gym.expectRun('REST', '1:00');
        expect(await gongs(gym)).toEqual(['gong', 'rest-gong']);
    });

    test('bears a drift of 48 pt, and after a longer slide neither skips nor pauses', async ({
        gym,
    }) => {
        await inRoundOne(gym);
        for (const distance of [50, 450]) {
            await slideOff(gym, 'run-skip', distance);
            await gym.lift();
            await gym.expectRun('WORK', '2:55');
        }
        await slideOff(gym, 'run-skip', 450);
        await gym.touch('touchMove', await gym.centre('run-skip'));
        await gym.lift();
        await gym.expectRun('WORK', '2:55');

        await slideOff(gym, 'run-skip', 46);
        await gym.lift();
        await gym.expectRun('REST', '1:00');
    });

    test('needs the hold in the last round, and the Summary then stays', async ({ gym }) => {
        await inLastRound(gym);
        await expect(gym.byId('run-skip')).toHaveText('Hold to skip');
        await gym.hold('run-skip', 30);
        await gym.hold('run-skip', 999);
        await slideOff(gym, 'run-skip', 450);
        await gym.wait(1971);
        await gym.lift();
        await gym.expectRun('WORK', '0:55');

        const skip = await gym.centre('run-skip');
        await gym.touch('touchStart', skip);
        await expect(gym.byId('run-skip-fill')).toBeAttached();
        await gym.wait(1000);
        await expect(gym.byId('summary')).toBeVisible();
        await gym.lift();
        await gym.wait(200);
        await gym.touchAt(skip);
        await gym.wait(500);
        await expect(gym.page.getByRole('heading', { name: 'Ended early' })).toBeVisible();
    });

    test('does nothing if the phase runs out under the finger, even into the last round', async ({
        gym,
    }) => {
        await gym.open({ stored: { presets: [aPreset({ restSec: 3, prepSec: 3 })] } });
        await gym.start('pads');
        await gym.wait(2900);
        await gym.hold('run-skip', 200);
        await gym.expectRun('WORK', '0:10', '1 / 2');

        await gym.wait(12_800);
        await expect(gym.byId('run-skip')).toHaveText('Skip');
        await gym.touch('touchStart', await gym.centre('run-skip'));
        await gym.wait(2100);
        await expect(gym.byId('run-skip')).toHaveText('Hold to skip');
        await gym.lift();
        await gym.expectRun('WORK', '0:08', '2 / 2');
    });
});

test.describe('Undo', () => {
    test('stands between End and Skip for 10 s, in place of the time left', async ({ gym }) => {
        await inRoundOne(gym);
        await expect(gym.byId('run-undo')).toBeHidden();
        const boxes = (...ids) => Promise.all(ids.map((id) => gym.byId(id).boundingBox()));
        const [end, skip] = await boxes('run-end', 'run-skip');
        await gym.tap('run-skip');
        await gym.wait(9999);
        const [undo, ...others] = await boxes('run-undo', 'run-end', 'run-skip');
        expect(others).toEqual([end, skip]);
        expect(undo).toEqual({
            x: (end.x + end.width + skip.x) / 2 - 36,
            y: end.y,
            width: 72,
            height: 72,
        });
        await expect(gym.byId('run-session-time')).toBeHidden();
        await gym.wait(1);
        await expect(gym.byId('run-undo')).toBeHidden();
        await expect(gym.byId('run-session-time')).toHaveText('43:50left');

        // For a second, a touch on its place is too late for Undo and is not meant to pause.
        const place = { x: undo.x + 36, y: undo.y + 36 };
        await gym.wait(999);
        await gym.touchAt(place);
        await gym.wait(1);
        await gym.expectRun('REST', '0:49');
        await gym.touchAt(place);
        await gym.expectRun('PAUSED', '0:49');
    });

    test('acts if it lapses under the finger, and a second touch 600 ms later does nothing', async ({
        gym,
    }) => {
        await inRoundOne(gym);
        await gym.tap('run-skip');
        await gym.wait(9900);
        const undo = await gym.centre('run-undo');
        await gym.touch('touchStart', undo);
        await gym.wait(1100);
        await expect(gym.byId('run-undo')).toBeVisible();
        await gym.lift();
        await gym.expectRun('WORK', '2:44', '1 / 12');
        await gym.wait(600);
        await gym.touchAt(undo);
        await gym.wait(400);
        await gym.expectRun('WORK', '2:43', '1 / 12');
    });

    test('brings the round back as if never skipped, also touched twice or after a pause', async ({
        gym,
    }) => {
        await inRoundOne(gym);
        await gym.tap('run-skip');
        await gym.wait(3000);
        const undo = await gym.centre('run-undo');
        await gym.touchAt(undo);
        await gym.wait(200);
        await gym.touchAt(undo);
        await gym.wait(800);
        await gym.expectRun('WORK', '2:51', '1 / 12');

        await gym.tap('run-skip');
        await gym.wait(1000);
        await gym.tap('run-clock');
        await gym.wait(5000);
        await slideOff(gym, 'run-undo', 450);
        await gym.lift();
        await gym.expectRun('PAUSED', '0:59');
        await gym.touchAt(undo);
        await gym.expectRun('PAUSED', '2:50');
    });
});

test.describe('End', () => {
    test('shows its hold filling, also under Reduce Motion, and an early release or a slide away does nothing', async ({
        gym,
        page,
    }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await inRoundOne(gym);
        const button = await gym.byId('run-end').boundingBox();
        const filled = async () =>
            1 + ((await gym.byId('run-end-fill').boundingBox()).x - button.x) / button.width;

        await gym.touch('touchStart', await gym.centre('run-end'));
        await expect(gym.byId('run-end-fill')).toBeAttached();
        await gym.wait(500);
        expect(await filled()).toBeCloseTo(0.5, 1);
        await gym.wait(499);
        await gym.lift();
        await gym.wait(2001);
        await expect(gym.byId('run-end-fill')).toBeHidden();
        await gym.expectRun('WORK', '2:52');

        await slideOff(gym, 'run-end', 450);
        await gym.wait(2000);
        await expect(gym.byId('run-end-fill')).toBeHidden();
        await gym.lift();
        await gym.expectRun('WORK', '2:50');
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
            const endBox = await gym.byId('run-end').boundingBox();
            const end = await gym.centre('run-end');
            await gym.touch('touchStart', end);
            await gym.touch('touchStart', end, near(end, 12));
            await gym.touch('touchMove', near(end, -20, -50), near(end, 12));
            await gym.wait(1000);
            await expect(gym.byId('summary')).toBeVisible();
            await gym.lift();
            await gym.wait(1000);
            await expect(gym.byId('summary')).toBeVisible();
            const discard = await gym.byId('summary-discard').boundingBox();
            expect(overlap(discard, endBox)).toBe(false);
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

test('with only a keyboard: start, Space to pause, skip, undo, and hold to end', async ({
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
        await page.keyboard.press(key);
        await expect(gym.byId('run-phase')).toHaveText(word);
    };

    await gym.open();
    await tabTo('preset-boxing');
    await press('Enter', 'GET READY');
    await expect(gym.byId('run-status')).toBeFocused();
    await press('Space', 'PAUSED');
    await tabTo('run-pause');
    await press('Space', 'GET READY');
    await tabTo('run-skip');
    await press('Enter', 'WORK');
    await gym.wait(2000);
    await press('Space', 'REST');
    await expect(gym.byId('run-round')).toHaveText('Round 1 / 12');
    await tabTo('run-undo');
    await press('Enter', 'WORK');
    await expect(gym.byId('run-status')).toBeFocused();

    // After a click on Skip, Space still pauses.
    await gym.wait(400);
    await gym.byId('run-skip').click();
    await press('Space', 'PAUSED');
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

test('a screen reader, which only clicks, works every control with no wait', async ({ gym }) => {
    await inRoundOne(gym);
    const click = (name) => gym.button(name).evaluate((button) => button.click());
    await gym.setProbe('failWrites', true);
    for (const [name, word, time] of [
        ['Pause', 'PAUSED', '2:55'],
        ['Resume', 'WORK', '2:55'],
        ['Skip', 'REST', '1:00'],
        ['Undo', 'WORK', '2:55'],
    ]) {
        await click(name);
        await gym.expectRun(word, time);
    }
    await gym.setProbe('failWrites', false);
    await click('Retry');
    await expect(gym.byId('toast')).toBeHidden();
    await click('Hold to end');
    await expect(gym.page.getByRole('heading', { name: 'Ended early' })).toBeVisible();
});

test.describe('"Could not save"', () => {
    test('pauses when its text is touched, and Retry stores the run without pausing', async ({
        gym,
    }) => {
        await inRoundOne(gym);
        await gym.setProbe('failWrites', true);
        await gym.wait(5000);
        await gym.tap(gym.text('Could not save'));
        await gym.expectRun('PAUSED', '2:50');

        await gym.wait(400);
        await gym.tap('toast-retry');
        await expect(gym.byId('toast')).toBeVisible();
        await gym.setProbe('failWrites', false);
        await gym.tap('toast-retry');
        await expect(gym.byId('toast')).toBeHidden();
        await gym.expectRun('PAUSED', '2:50');
        expect(await gym.stored('runState')).toMatchObject({ remainingMsWhenPaused: 170_000 });
    });

    for (const [width, height] of [
        [320, 568],
        [844, 390],
    ]) {
        test(`moves nothing, and hides no digit (${width}×${height})`, async ({ gym, page }) => {
            await page.setViewportSize({ width, height });
            await gym.open({ stored: { presets: [aPreset({ workSec: 660, restSec: 660 })] } });
            await gym.start('pads');
            await gym.wait(400);
            const wanted = page
                .locator(
                    '[data-testid=run-round], [role=main] button:not([data-testid=run-pause], [data-testid=toast-retry])',
                )
                .filter({ visible: true });
            const boxesOf = (locator) =>
                locator.evaluateAll((all) =>
                    all.map((one) => one.getBoundingClientRect().toJSON()),
                );

            await gym.tap('run-skip');
            for (const [after, time] of [
                [1, '10:59'],
                [599, '0:59'],
                [49, '0:09'],
            ]) {
                await page.clock.fastForward(after * 1000);
                await gym.expectRun('REST', time);
                await gym.setProbe('failWrites', true);
                await page.keyboard.press('Space');
                await page.keyboard.press('Space');
                const toast = await gym.byId('toast').boundingBox();
                const cells = await boxesOf(gym.byId('run-clock').locator('svg'));
                const digits = cells.filter((_, index) => time[index] !== ':');
                const boxes = [...(await boxesOf(wanted)), ...digits];
                expect(boxes.filter((box) => overlap(box, toast))).toEqual([]);

                const withToast = await gym.picture();
                await gym.setProbe('failWrites', false);
                await gym.wait(400);
                await gym.tap('toast-retry');
                await expect(gym.byId('toast')).toBeHidden();
                // Nothing outside the toast has moved or been covered.
                const changed = withToast.changesFrom(await gym.picture());
                for (const side of ['x', 'y', 'width', 'height']) {
                    expect(Math.abs(changed[side] - toast[side]), side).toBeLessThan(2);
                }
                await gym.wait(600);
            }
        });
    }
});
