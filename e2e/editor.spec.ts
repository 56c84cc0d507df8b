import { aPreset, aSession } from '../test/samples';
import { createPreset, fillEditor, shownSeconds } from './support/editor';
import { expect, test } from './support/test';

const WARNING_PROBLEM = 'Warning must be shorter than work';
const SIGNAL_PROBLEM = 'Signal must be shorter than work';
const ACCENTED = 'a'.padEnd(50_001, '\u0301');

const openToEdit = (gym, fields) =>
    gym.open({ path: '/editor?edit=pads', stored: { presets: [aPreset(fields)] } });

/** Where every control of the Editor is. */
const places = (gym) =>
    gym
        .byId('editor')
        .locator('button, input, [role=radio]')
        .evaluateAll((controls) => controls.map((one) => one.getBoundingClientRect().toJSON()));

/** A deliberate tap: one that the touch guard does not take for a bounce. */
const choose = async (gym, target) => {
    await gym.wait(400);
    await gym.tap(target);
};

const expectInView = (gym, locator) =>
    expect(async () => {
        await gym.wait(50);
        await expect(locator).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ timeout: 5000 });

test('a new preset opens with the defaults, and the total follows each step', async ({ gym }) => {
    await gym.open();
    await gym.tap('preset-add');
    await expect(gym.byId('editor-rounds')).toHaveText('3');
    await expect(gym.byId('editor').getByRole('radio', { checked: true })).toHaveText([
        'Sparring',
        '3:00',
        '1:00',
        'Off',
    ]);
    const fields = ['workSec', 'restSec', 'warningSec', 'prepSec'];
    const lengths = await Promise.all(fields.map((field) => shownSeconds(gym, field)));
    expect(lengths).toEqual([180, 60, 10, 10]);
    await expect(gym.byId('editor-total')).toHaveText('11:10');

    const before = await places(gym);
    await gym.tap('editor-workSec-seconds-minus');
    expect(await shownSeconds(gym, 'workSec')).toBe(179);
    await expect(gym.byId('editor-workSec-180')).not.toBeChecked();
    await fillEditor(gym, { rounds: 16 });
    await expect(gym.byId('editor-total')).toHaveText('1:02:54');
    expect(await places(gym)).toEqual(before);
});

test('a held stepper repeats, and seconds then move by 5', async ({ gym }) => {
    await gym.open({ path: '/editor' });
    await gym.tap('editor-restSec-seconds-plus');
    await gym.touch('touchStart', await gym.centre('editor-restSec-seconds-plus'));
    const seen = new Set();
    while (seen.size < 5) {
        seen.add(await shownSeconds(gym, 'restSec'));
        await gym.wait(60);
    }
    expect([...seen]).toEqual([61, 65, 70, 75, 80]);
    await gym.lift();
    const atLift = await shownSeconds(gym, 'restSec');
    await gym.wait(1000);
    expect(await shownSeconds(gym, 'restSec')).toBe(atLift);
    expect(atLift % 5).toBe(0);
});

for (const [sign, from, limits] of [
    [
        'plus',
        { rounds: 97, workSec: 3530, restSec: 1793, warningSec: 52, prepSec: 52 },
        { rounds: 99, workSec: 3600, restSec: 1800, warningSec: 60, prepSec: 60 },
    ],
    [
        'minus',
        { rounds: 3, workSec: 60, restSec: 8, warningSec: 8, prepSec: 8 },
        { rounds: 1, workSec: 5, restSec: 0, warningSec: 0, prepSec: 0 },
    ],
]) {
    test(`every held ${sign} stops at its field's limit, which is saved`, async ({ gym }) => {
        await openToEdit(gym, from);
        for (const stepper of [
            'rounds',
            'workSec-minutes',
            'workSec-seconds',
            'restSec-seconds',
            'restSec-minutes',
            'warningSec-seconds',
            'prepSec-seconds',
        ]) {
            await gym.wait(400);
            await gym.touch('touchStart', await gym.centre(`editor-${stepper}-${sign}`));
            // In small parts, so that the screen is drawn between one repeat and the next.
            for (let part = 0; part < 6; part++) await gym.wait(200);
            await gym.lift();
        }
        await choose(gym, 'editor-save');
        await expect.poll(() => gym.stored('presets')).toMatchObject([limits]);
    });
}

test('twenty taps on one spot are twenty steps, while a message comes and goes', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await gym.open({ path: '/editor' });
    for (let taps = 0; taps < 3; taps++) await gym.tap('editor-workSec-minutes-minus');
    await expect(gym.text(WARNING_PROBLEM)).toBeVisible();
    await gym.byId('editor-signalSec-0').scrollIntoViewIfNeeded();
    const { x, y } = await gym.centre('editor-workSec-seconds-plus');
    await gym.wait(400);
    for (let taps = 0; taps < 20; taps++) await page.touchscreen.tap(x, y);
    await expect.poll(() => shownSeconds(gym, 'workSec')).toBe(25);
    await expect(gym.text(WARNING_PROBLEM)).toBeHidden();
});

for (const [width, height] of [
    [320, 568],
    [375, 667],
    [844, 390],
]) {
    test(`with Name focused, no message moves or covers a control (${width}×${height})`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width, height });
        await openToEdit(gym, { workSec: 75, warningSec: 20, signalSec: 30 });
        await gym.tap('editor-name');
        await gym.byId('editor-signalSec-0').scrollIntoViewIfNeeded();
        const { x, y } = await gym.centre('editor-workSec-minutes-minus');
        const before = await places(gym);

        // A phone keeps Name focused through a tap on a stepper. A browser has to be told to.
        await page.evaluate(() => addEventListener('mousedown', (event) => event.preventDefault()));
        await gym.wait(400);
        await page.touchscreen.tap(x, y);
        await expect(gym.byId('editor').getByRole('alert')).toHaveText([
            WARNING_PROBLEM,
            SIGNAL_PROBLEM,
        ]);
        await gym.wait(500);
        await expect(gym.byId('editor-name')).toBeFocused();
        expect(await places(gym)).toEqual(before);

        for (const problem of [WARNING_PROBLEM, SIGNAL_PROBLEM]) {
            const box = await gym.text(problem).boundingBox();
            const covers = ({ left, right, top, bottom }) =>
                left < box.x + box.width &&
                box.x < right &&
                top < box.y + box.height &&
                box.y < bottom;
            // The last two are Start and Save, which what scrolls passes under.
            expect(before.slice(0, -2).filter(covers)).toEqual([]);
        }
    });
}

test('Save and Start refuse what is wrong, and bring its message into view', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 560 });
    await openToEdit(gym, { workSec: 60, warningSec: 25, signalSec: 30 });
    const stored = await gym.stored('presets');

    for (const [chip, button, problem] of [
        ['editor-workSec-30', 'editor-save', SIGNAL_PROBLEM],
        ['editor-workSec-20', 'editor-start', WARNING_PROBLEM],
    ]) {
        await choose(gym, chip);
        await gym.byId('editor-name').scrollIntoViewIfNeeded();
        await expect(gym.text(problem)).not.toBeInViewport();
        await choose(gym, button);
        await expectInView(gym, gym.text(problem));
    }
    expect(await gym.stored('presets')).toEqual(stored);
    expect(await gym.stored('runState')).toBe(null);
});

test('the form fits a phone, and says so where it does not', async ({ gym, page }) => {
    await gym.open({ path: '/editor' });
    await expectInView(gym, gym.byId('editor-signalSec-90'));
    await expect(gym.text('Scroll for more')).toBeHidden();

    await page.setViewportSize({ width: 844, height: 390 });
    await expectInView(gym, gym.text('Scroll for more'));
    for (const stepper of ['rounds', 'workSec-seconds', 'restSec-seconds', 'prepSec-seconds']) {
        await expectInView(gym, gym.byId(`editor-${stepper}-plus`));
    }
    await gym.byId('editor-signalSec-90').scrollIntoViewIfNeeded();
    await expect(async () => {
        await gym.wait(200);
        await expect(gym.text('Scroll for more')).toBeHidden({ timeout: 200 });
    }).toPass({ timeout: 5000 });
    await expectInView(gym, gym.byId('editor-close'));
});

test('five taps run Boxing at 2:00 / 0:30, and nothing leads back to the Editor', async ({
    gym,
    page,
}) => {
    await gym.open();
    const cards = await gym.byId('presets').textContent();
    await gym.tap('preset-menu-boxing');
    await expectInView(gym, gym.button('Duplicate'));
    for (const target of [gym.button('Duplicate'), 'editor-workSec-120', 'editor-restSec-30']) {
        await choose(gym, target);
    }
    await choose(gym, 'editor-start');
    await expect(gym.byId('run')).toBeVisible();
    await expect(gym.byId('editor')).not.toBeAttached();
    expect((await gym.stored('runState')).preset).toMatchObject({
        name: 'Boxing',
        rounds: 12,
        workSec: 120,
        restSec: 30,
    });

    await page.clock.fastForward(15_000);
    await gym.back();
    await expect(gym.text('PAUSED')).toBeVisible();
    await gym.wait(400);
    await gym.end();
    await expect(gym.byId('summary')).toBeVisible();
    await gym.back();
    await expect(gym.byId('presets')).toBeVisible();
    await expect(page).toHaveURL(`${gym.origin}/`);
    expect(await gym.byId('presets').textContent()).toBe(cards);
    expect(await gym.stored('presets')).toBe(null);
    expect(await gym.stored('sessions')).toMatchObject([{ presetId: null, presetName: 'Boxing' }]);
});

test('a draft with no name runs under its format, and recovers after a kill', async ({
    gym,
    page,
}) => {
    await gym.open();
    await gym.tap('preset-add');
    await fillEditor(gym, { name: '\u3164', rounds: 6, workSec: 120 });
    await gym.tap('editor-start');
    await expect(gym.byId('run')).toBeVisible();
    await page.clock.fastForward(15_000);
    await gym.reload();
    await choose(gym, 'resume-yes');
    await gym.wait(400);
    await gym.end();
    await choose(gym, 'summary-done');
    await expect(gym.byId('presets')).toBeVisible();
    expect(await gym.stored('sessions')).toMatchObject([
        { presetId: null, presetName: '6 × 2:00' },
    ]);
});

for (const [format, taps] of Object.entries({
    '3 × 3:00 / 1:00': {},
    '10 × 2:00 / 1:00': { 'rounds-plus': 7, 'workSec-120': 1 },
    '5 × 3:00 / 2:00': { 'rounds-plus': 2, 'restSec-minutes-plus': 1 },
    '20 × 0:30 / 0:30': { 'rounds-plus': 17, 'workSec-30': 1, 'restSec-30': 1 },
})) {
    const count = Object.values(taps).reduce((sum, times) => sum + times, 0);
    test(`${format} is set in ${count} taps`, async ({ gym }) => {
        await gym.open({ path: '/editor' });
        for (const [control, times] of Object.entries(taps)) {
            await gym.wait(400);
            const { x, y } = await gym.centre(`editor-${control}`);
            for (let left = times; left > 0; left--) await gym.page.touchscreen.tap(x, y);
        }
        await fillEditor(gym, { name: 'Today' });
        await gym.tap('editor-save');
        await expect(gym.text(format)).toBeVisible();
    });
}

test('a stored signal that is not a usual one is shown, and survives an edit', async ({ gym }) => {
    await openToEdit(gym, { workSec: 120, signalSec: 45 });
    const chips = gym.page.getByRole('radiogroup', { name: 'Signal every' }).getByRole('radio');
    await expect(gym.byId('editor-signalSec-45')).toBeChecked();
    await choose(gym, 'editor-signalSec-90');
    await expect(chips).toHaveText(['Off', '0:15', '0:30', '0:45', '1:00', '1:30']);
    await fillEditor(gym, { signalSec: 45, rounds: 3 });
    await gym.tap('editor-save');
    await expect.poll(() => gym.stored('presets')).toMatchObject([{ signalSec: 45, rounds: 3 }]);
});

test('a name that is blank or too long is refused, stays as typed, and moves nothing', async ({
    gym,
}) => {
    await gym.open({ path: '/editor' });
    const before = await places(gym);
    for (const [name, message] of [
        ['   ', 'Enter a name'],
        ['🥊'.repeat(31), 'Name must be 30 characters or fewer'],
        ['\u2800\u00ad', 'Enter a name'],
    ]) {
        await fillEditor(gym, { name });
        await gym.tap('editor-save');
        await expect(gym.text(message)).toBeVisible();
        await expect(gym.byId('editor-name')).toHaveValue(name);
        expect(await places(gym)).toEqual(before);
    }
    expect(await gym.stored('presets')).toBe(null);
});

test('a huge name is refused as it is entered', async ({ gym, page }) => {
    await openToEdit(gym);
    await gym.byId('editor-name').focus();
    await page.evaluate(() =>
        addEventListener('input', ({ target }) => (window.drawn = target.value.length), true),
    );
    await page.keyboard.insertText(ACCENTED);
    expect(await page.evaluate(() => window.drawn)).toBeLessThanOrEqual(1200);
    await expect(gym.text('Name is over 600 letters and accents')).toBeVisible();
    await expect(gym.byId('editor-name')).toHaveValue('Pads');
});

test('a stored name that would now be refused opens, and can be replaced', async ({ gym }) => {
    const presets = [
        aPreset({ name: ACCENTED.slice(0, 2000) }),
        aPreset({ id: 'b', name: '\u3164' }),
    ];
    await gym.open({ stored: { presets } });
    for (const { id, name } of presets) {
        await gym.page.goto(`${gym.origin}/editor?edit=${id}`);
        await gym.ready();
        await expect(gym.byId('editor-name')).toHaveValue(name);
        await fillEditor(gym, { name: id });
        await gym.tap('editor-save');
        await expect(gym.byId('editor')).not.toBeAttached();
    }
    expect(await gym.stored('presets')).toMatchObject([{ name: 'pads' }, { name: 'b' }]);
});

test('names in any script, with emoji, markup or stray spaces, stay text and fit their card', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await gym.open();
    const names = [
        '  Pads  ',
        '<img src=x onerror=alert(1)>',
        '{{total}} $t(tabs.log) &amp;',
        '👨‍👩‍👧‍👦'.repeat(30),
        'W'.repeat(30),
        'ملاكمة مع المدرب',
        'มวยไทย 拳击',
    ];
    for (const name of names) {
        await createPreset(gym, { name });
        const saved = (await gym.stored('presets')).at(-1);
        expect(saved.name).toBe(name.trim());

        const card = gym.byId(`preset-${saved.id}`);
        await expect(card).toBeInViewport();
        await expect(card.getByText(saved.name, { exact: true })).toBeVisible();
        const sticksOut = await card.evaluate((element) => {
            const { left, right } = element.getBoundingClientRect();
            const boxes = [...element.querySelectorAll('div')].map((part) =>
                part.getBoundingClientRect(),
            );
            return right > innerWidth || boxes.some((box) => box.left < left || box.right > right);
        });
        expect(sticksOut).toBe(false);
    }
});

test('Cancel and Back ask first only if something was edited', async ({ gym }) => {
    await gym.open();
    await gym.tap('preset-add');
    await choose(gym, 'editor-close');
    await choose(gym, 'preset-add');
    await fillEditor(gym, { name: 'Unsaved' });

    await gym.back();
    await gym.tap(gym.button('Keep editing'));
    await expect(gym.byId('editor-name')).toHaveValue('Unsaved');
    await choose(gym, 'editor-close');
    await choose(gym, gym.button('Discard'));
    await expect(gym.byId('editor')).toBeHidden();
    await expect(gym.byId('preset-add')).toBeVisible();
    expect(await gym.stored('presets')).toBe(null);
});

test('Duplicate opens an unsaved draft, and Edit changes no past session', async ({ gym }) => {
    const sessions = [aSession({ presetId: 'pads', presetName: 'Pads' })];
    await gym.open({ stored: { presets: [aPreset()], sessions } });
    await gym.openMenu('preset-tabata');
    await gym.tap(gym.button('Duplicate'));
    await expect(gym.byId('editor-name')).toHaveValue('Tabata');
    expect(await gym.stored('presets')).toHaveLength(1);
    await choose(gym, 'editor-save');
    await gym.wait(400);

    await gym.openMenu('preset-pads');
    await gym.tap(gym.button('Edit'));
    await fillEditor(gym, { name: 'Mitts' });
    await gym.tap('editor-save');
    await expect(gym.byId('preset-pads')).toContainText('Mitts');
    expect(await gym.stored('presets')).toMatchObject([
        { id: 'pads', name: 'Mitts' },
        { name: 'Tabata', rounds: 8, builtIn: false },
    ]);
    expect(await gym.stored('sessions')).toEqual(sessions);
});

test('a keyboard reaches the menu, and Escape closes it', async ({ gym, page }) => {
    await gym.open();
    await gym.byId('preset-boxing').focus();
    await page.keyboard.press('Tab');
    await expect(gym.button('Options for Boxing')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(gym.byId('menu')).toBeAttached();
    await page.keyboard.press('Escape');
    await expect(gym.byId('menu')).toBeHidden();

    await page.keyboard.press('Enter');
    await expect(async () => {
        await gym.wait(500);
        await page.keyboard.press('Tab');
        await expect(gym.button('Duplicate')).toBeFocused({ timeout: 100 });
    }).toPass({ timeout: 5000 });
    await page.keyboard.press('Enter');
    await expect(gym.byId('editor-name')).toHaveValue('Boxing');
});
