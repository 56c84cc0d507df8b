import { firstStep } from '../src/domain/step';
import { aHistory, aPreset, NOW } from '../test/samples';
import { expect, test } from './support/test';

const PADS = aPreset({ workSec: 60 });
const CUT_SHORT = { ...firstStep(PADS, 'cut-short', NOW).run, workMs: 5000 };

const tap = (testId) => (gym) => gym.tap(testId);
const named = (name) => (gym) => gym.button(name);
const RUNNING = [tap('preset-pads'), (gym) => gym.wait(2000)];
const IN_MENU = [tap('preset-menu-mma'), (gym) => gym.menuOpens()];

/** One control of each kind. Each leaves something under the finger that a touch would work. */
const KINDS = {
    'a card': { control: 'preset-pads' },
    'a button that opens a screen': { control: 'preset-add' },
    'a button that closes a screen': { steps: [tap('preset-add')], control: 'editor-close' },
    'a button that opens a sheet': { control: 'preset-menu-boxing' },
    "a sheet's backdrop": { steps: IN_MENU, control: 'preset-boxing' },
    "a sheet's choice": { steps: IN_MENU, control: named(/^Duplicate/) },
    "a dialog's answer": { stored: { runState: CUT_SHORT }, control: 'resume-no' },
    "a banner's button": { stored: { audioWarning: true }, control: named('Dismiss') },
    "Run's face": { steps: RUNNING, control: 'run-clock' },
    "Run's button": { steps: RUNNING, control: 'run-skip' },
    "a footer's button": { steps: [...RUNNING, (gym) => gym.end()], control: 'summary-done' },
};

const reach = async (gym, { stored, steps = [] }) => {
    await gym.open({ stored: { presets: [PADS], ...stored } });
    for (const step of steps) {
        await step(gym);
        await gym.wait(500);
    }
};

const outcomeOf = async (gym) => ({
    screen: await gym.page.locator('body').ariaSnapshot(),
    isTyping: await gym.page.evaluate(() =>
        document.activeElement.matches('textarea, [type=text]'),
    ),
    // New records get random ids.
    stored: JSON.stringify(Object.entries(await gym.storedText()).sort()).replace(
        /"[\w-]{21}\\"/g,
        'id',
    ),
});

/** Touches the control after a new launch, and perhaps again once a sheet has had time to arrive. */
const outcomeOfTouch = async (gym, { control, ...scene }, isRepeated) => {
    await reach(gym, scene);
    const spot = await gym.centre(typeof control === 'string' ? control : control(gym));
    await gym.touchAt(spot);
    await gym.wait(350);
    if (isRepeated) await gym.touchAt(spot);
    await gym.wait(1050);
    await gym.settle();
    return outcomeOf(gym);
};

for (const [kind, scene] of Object.entries(KINDS)) {
    test(`${kind} touched again acts as if touched once`, async ({ gym }) => {
        const once = await outcomeOfTouch(gym, scene, false);
        expect(await outcomeOfTouch(gym, scene, true)).toEqual(once);
    });
}

test('a Log row touched twice where the category appears changes nothing', async ({ gym }) => {
    const sessions = aHistory(8).map((session) => ({ ...session, category: 'sparring' }));
    await gym.open({ path: '/log', stored: { sessions } });
    await gym.tap(gym.byId('log-row').first());
    await gym.wait(1000);
    const spot = await gym.centre(gym.byId('session').getByRole('radio', { name: 'Conditioning' }));
    await gym.tap('session-done');
    await gym.wait(1000);
    // Scrolls a row under that spot.
    await gym
        .byId('log-row')
        .nth(3)
        .evaluate((row, y) => {
            let list = row;
            while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
            list.scrollTop += row.getBoundingClientRect().y + row.offsetHeight / 2 - y;
        }, spot.y);
    await gym.wait(500);

    await gym.touchAt(spot);
    await expect(gym.byId('session')).toBeVisible();
    await gym.wait(200);
    await gym.touchAt(spot);
    await gym.wait(1000);
    expect(await gym.stored('sessions')).toEqual(sessions);
});

test('a stepper and a switch pressed twice act twice', async ({ gym }) => {
    await gym.open({ path: '/editor' });
    const twice = async (target) => {
        const spot = await gym.centre(target);
        for (let touches = 0; touches < 2; touches++) {
            await gym.touchAt(spot);
            await gym.wait(60);
        }
    };
    await twice('editor-rounds-plus');
    await expect(gym.byId('editor-rounds')).toHaveText('5');

    await gym.page.goto(`${gym.origin}/settings`);
    await gym.ready();
    await twice('setting-keepAwake');
    expect(await gym.stored('settings')).toMatchObject({ keepAwake: true });
});

test('a second touch that slips from a stepper onto its neighbour does nothing', async ({
    gym,
}) => {
    await gym.open({ path: '/editor' });
    const plus = await gym.byId('editor-workSec-minutes-plus').boundingBox();
    const minus = await gym.byId('editor-workSec-seconds-minus').boundingBox();
    const y = plus.y + plus.height / 2;
    await gym.touchAt({ x: plus.x + plus.width - 6, y });
    await gym.wait(100);
    await gym.touchAt({ x: minus.x + 6, y });
    await expect(gym.byId('editor-workSec-minutes')).toHaveText('4');
    await expect(gym.byId('editor-workSec-seconds')).toHaveText('00');
});

test('a quick tap somewhere else, a key and a screen reader are not slowed', async ({
    gym,
    page,
}) => {
    await gym.open();
    await gym.tap('tab-log');
    await gym.tap('tab-timer');
    await gym.tap('preset-add');
    await gym.byId('editor-close').press('Enter');
    await expect(gym.byId('editor')).toBeHidden();
    await gym.byId('preset-add').evaluate((button) => button.click());
    await expect(page).toHaveURL(/editor/);
});

test.describe('the Summary stays open', () => {
    const expectSummaryToStay = async (gym, spot) => {
        await expect(gym.byId('summary')).toBeVisible();
        await gym.touchAt(spot);
        await gym.wait(1000);
        await expect(gym.byId('summary')).toBeVisible();
    };

    for (const heldMs of [1050, 2500]) {
        test(`when End is held for ${heldMs} ms and then touched again`, async ({ gym }) => {
            await reach(gym, { steps: RUNNING });
            const end = await gym.centre('run-end');
            await gym.hold('run-end', heldMs);
            await gym.wait(350);
            await expectSummaryToStay(gym, end);
        });
    }

    test('when Skip is touched just as the last round runs out', async ({ gym }) => {
        await gym.open({ stored: { presets: [aPreset({ rounds: 1 })] } });
        await gym.start('pads');
        const skip = await gym.centre('run-skip');
        await gym.wait(10_350);
        await expectSummaryToStay(gym, skip);
    });
});
