import { aPreset, aSession } from '../test/samples';
import { choose, fillEditor, shownSeconds, tapTimes } from './support/editor';
import { expect, test } from './support/test';

const WARNING_PROBLEM = 'Warning must be shorter than work';
const SIGNAL_PROBLEM = 'Signal must be shorter than work';
const ROUNDS_PROBLEM = 'A session can have at most 99 rounds';
const ACCENTED = 'a'.padEnd(50_001, '\u0301');

const openToEdit = (gym, fields) =>
    gym.open({ path: '/editor?edit=pads', stored: { presets: [aPreset(fields)] } });

/** Where every control of the Editor is. */
const places = (gym) =>
    gym
        .byId('editor')
        .locator('button, input, [role=radio]')
        .evaluateAll((controls) => controls.map((one) => one.getBoundingClientRect().toJSON()));

const boxOf = (locator) => locator.evaluate((one) => one.getBoundingClientRect().toJSON());
const overlap = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const expectInView = (locator) => expect(locator).toBeInViewport({ ratio: 1 });
const expectSeconds = (gym, field, seconds) =>
    expect.poll(() => shownSeconds(gym, field)).toBe(seconds);

/** The app hears of a scroll at the next frame, and of its end on its own clock. */
const scrollTo = async (gym, testId) => {
    await gym.byId(testId).evaluate((one) => one.scrollIntoView({ block: 'center' }));
    await gym.settle();
    await gym.wait(200);
};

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
    await expectSeconds(gym, 'workSec', 179);
    await expect(gym.byId('editor-workSec-180')).not.toBeChecked();
    await fillEditor(gym, { rounds: 16 });
    await expect(gym.byId('editor-total')).toHaveText('1:02:54');
    expect(await places(gym)).toEqual(before);

    await choose(gym, 'editor-workSec-30');
    await choose(gym, 'editor-workSec-minutes-minus');
    await choose(gym, 'editor-workSec-minutes-plus');
    await expectSeconds(gym, 'workSec', 90);
    await expect(gym.byId('editor').locator('[aria-live]', { hasText: '1 min' })).toHaveCount(2);
});

test('a held stepper repeats by 5 seconds until it is lifted, or is at its limit', async ({
    gym,
}) => {
    await openToEdit(gym, { workSec: 60, restSec: 61, prepSec: 52 });
    await gym.touch('touchStart', await gym.centre('editor-restSec-seconds-plus'));
    await gym.settle();
    const seen = new Set();
    while (seen.size < 5) {
        seen.add(await shownSeconds(gym, 'restSec'));
        await gym.wait(60);
        await gym.settle();
    }
    expect([...seen]).toEqual([61, 65, 70, 75, 80]);
    await gym.lift();
    const restSec = await shownSeconds(gym, 'restSec');
    await gym.wait(1000);

    await gym.touch('touchStart', await gym.centre('editor-prepSec-seconds-plus'));
    // In small parts, so that the screen is drawn between one repeat and the next.
    for (let part = 0; part < 5; part++) await gym.wait(200).then(() => gym.settle());
    await gym.lift();
    await choose(gym, 'editor-save');
    await expect.poll(() => gym.stored('presets')).toMatchObject([{ restSec, prepSec: 60 }]);
});

test('twenty taps on one spot are twenty steps, while a message goes', async ({ gym, page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await gym.open({ path: '/editor' });
    await tapTimes(gym, 'editor-workSec-minutes-minus', 3);
    await expect(gym.text(WARNING_PROBLEM)).toBeVisible();
    await scrollTo(gym, 'editor-signalSec-0');
    await tapTimes(gym, 'editor-workSec-seconds-plus', 20);
    await expectSeconds(gym, 'workSec', 25);
    await expect(gym.text(WARNING_PROBLEM)).toBeHidden();
});

test('the break comes and goes with the second set, and Sets stays under the finger', async ({
    gym,
}) => {
    await gym.open({ path: '/editor?copy=tabata' });
    const [sets, minutes] = [gym.byId('editor-sets-minus'), gym.byId('editor-breakSec-minutes')];
    const place = await boxOf(sets);
    expect((await boxOf(gym.byId('editor-rounds-minus'))).top).toBe(place.top);
    await expect(minutes).toBeHidden();
    await tapTimes(gym, 'editor-sets-plus', 2);
    await expect(gym.byId('editor-total')).toHaveText('13:40');
    expect(await boxOf(sets)).toEqual(place);
    expect((await boxOf(minutes)).top).toBeGreaterThan(
        (await boxOf(gym.byId('editor-restSec-0'))).bottom,
    );

    await scrollTo(gym, 'editor-signalSec-0');
    const scrolled = await boxOf(sets);
    expect(scrolled.top).toBeLessThan(place.top - 48);
    await tapTimes(gym, sets, 2);
    await expect(minutes).toBeHidden();
    expect(await boxOf(sets)).toEqual(scrolled);
    await scrollTo(gym, 'editor-name');
    await expect(gym.text('Scroll for more')).toBeHidden();
});

test('with Name focused, no message moves or covers a control, or is covered', async ({
    gym,
    page,
}) => {
    await openToEdit(gym, { rounds: 9, sets: 11, workSec: 75, warningSec: 20, signalSec: 30 });
    await gym.tap('editor-name');
    // A phone keeps Name focused through a tap on a stepper. A browser has to be told to.
    await page.evaluate(() => addEventListener('mousedown', (event) => event.preventDefault()));
    const alerts = gym.byId('editor').getByRole('alert');
    const step = async (...steppers) => {
        for (const stepper of steppers) await gym.byId(`editor-${stepper}`).dispatchEvent('click');
    };

    for (const size of [
        [320, 568],
        [375, 667],
        [844, 390],
    ]) {
        await gym.resize(...size);
        await scrollTo(gym, 'editor-workSec-minutes-minus');
        const before = await places(gym);
        await step('rounds-plus', 'workSec-minutes-minus');
        await expect(alerts).toHaveText([ROUNDS_PROBLEM, WARNING_PROBLEM, SIGNAL_PROBLEM]);
        await gym.wait(500);
        await expect(gym.byId('editor-name')).toBeFocused();
        expect(await places(gym)).toEqual(before);
        for (const alert of await alerts.all()) {
            const box = await boxOf(alert);
            // What scrolls passes under the first and the last two: Cancel, Start once and Save.
            expect(before.slice(1, -2).filter((control) => overlap(control, box))).toEqual([]);
        }

        await alerts.nth(1).evaluate((alert) => alert.scrollIntoView({ block: 'end' }));
        const hint = await boxOf(gym.text('Scroll for more'));
        expect(hint.top).toBeGreaterThanOrEqual((await boxOf(alerts.nth(1))).bottom);
        await step('rounds-minus', 'workSec-minutes-plus');
        await expect(alerts).toHaveCount(0);
    }
});

test('Save and Start once refuse what is wrong, and bring its message into view', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 560 });
    await openToEdit(gym, { rounds: 50, workSec: 60, warningSec: 25, signalSec: 30 });
    const stored = await gym.stored('presets');

    for (const [control, scrolledTo, button, problem] of [
        ['editor-workSec-30', 'editor-name', 'editor-save', SIGNAL_PROBLEM],
        ['editor-workSec-20', 'editor-name', 'editor-start', WARNING_PROBLEM],
        ['editor-sets-plus', 'editor-signalSec-0', 'editor-start', ROUNDS_PROBLEM],
    ]) {
        await scrollTo(gym, control);
        await choose(gym, control);
        await scrollTo(gym, scrolledTo);
        await expect(gym.text(problem)).not.toBeInViewport();
        await choose(gym, button);
        await gym.wait(50);
        await expectInView(gym.text(problem));
    }
    expect(await gym.stored('presets')).toEqual(stored);
    expect(await gym.stored('runState')).toBe(null);
});

test('the form fits a phone, says so where it does not, and keeps its order', async ({ gym }) => {
    await gym.open({ path: '/editor' });
    await expectInView(gym.byId('editor-signalSec-90'));
    await expect(gym.text('Scroll for more')).toBeHidden();
    const order = () =>
        gym
            .byId('editor')
            .locator('[data-testid]')
            .evaluateAll((all) => all.map((one) => one.dataset.testid));
    const upright = await order();

    await gym.resize(844, 390);
    expect(await order()).toEqual(upright);
    await expectInView(gym.text('Scroll for more'));
    for (const stepper of ['rounds', 'sets', 'workSec-seconds', 'restSec-seconds']) {
        await expectInView(gym.byId(`editor-${stepper}-plus`));
    }
    await scrollTo(gym, 'editor-signalSec-90');
    await expect(gym.text('Scroll for more')).toBeHidden();
    await expectInView(gym.byId('editor-close'));

    // A browser enlarges a page by making its window narrower: these are 150% and 200%.
    for (const width of [260, 195]) {
        await gym.resize(width, 560);
        const boxes = await places(gym);
        const isCut = ({ left, right, width: size }) => left < 0 || right > width || size < 48;
        expect(boxes.filter(isCut)).toEqual([]);
        const form = boxes.slice(1, -2);
        expect(form.filter((a) => form.some((b) => a !== b && overlap(a, b)))).toEqual([]);
        await expectInView(gym.byId('editor-save'));
    }
});

test('six taps run four sets of Tabata with a 1:00 break, and nothing leads back', async ({
    gym,
    page,
}) => {
    await gym.open();
    const cards = await gym.byId('presets').textContent();
    await gym.tap('preset-menu-tabata');
    await gym.menuOpens();
    await gym.tap(gym.button(/^Duplicate/));
    await tapTimes(gym, 'editor-sets-plus', 3);
    await expect(gym.byId('editor-total')).toHaveText('18:30');
    await choose(gym, gym.button('Start once'));
    await expect(gym.byId('run')).toBeVisible();
    await expect(gym.byId('editor')).not.toBeAttached();

    await page.clock.fastForward('04:00');
    await gym.expectRun('BREAK', '1:00');
    await page.clock.fastForward('14:30');
    await expect(gym.text('32/32')).toBeVisible();
    await gym.back();
    await expect(gym.byId('presets')).toHaveText(cards);
    await expect(page).toHaveURL(`${gym.origin}/`);
    expect(await gym.stored('presets')).toBe(null);
    expect(await gym.stored('sessions')).toMatchObject([
        { presetId: null, presetName: 'Tabata', workSecDone: 640, restSecDone: 460 },
    ]);
});

test('five taps run Boxing at 2:00 / 0:30, and Back then pauses', async ({ gym, page }) => {
    await gym.open();
    await gym.tap('preset-menu-boxing');
    await gym.menuOpens();
    await gym.tap(gym.button(/^Duplicate/));
    for (const id of ['workSec-120', 'restSec-30', 'start']) await choose(gym, `editor-${id}`);
    await expect(gym.byId('run')).toBeVisible();
    expect((await gym.stored('runState')).preset).toMatchObject({
        name: 'Boxing',
        rounds: 12,
        workSec: 120,
        restSec: 30,
    });
    await gym.back();
    await expect(gym.text('PAUSED')).toBeVisible();
});

test('a draft that logs nothing comes back, also after a kill, and asks before it goes', async ({
    gym,
    page,
}) => {
    const expectDraft = async () => {
        await expect(gym.byId('editor-workSec-20')).toBeChecked();
        await expect(gym.byId('editor-name')).toHaveValue('');
    };
    const start = async () => {
        await choose(gym, 'editor-start');
        await expect(gym.byId('run')).toBeVisible();
        await gym.wait(400);
    };
    await gym.open();
    await gym.tap('preset-add');
    await choose(gym, 'editor-workSec-20');
    await start();
    await gym.end();
    await expectDraft();
    await expect(gym.text('Nothing logged')).toBeVisible();

    await start();
    await gym.reload();
    await choose(gym, 'resume-yes');
    await gym.wait(400);
    await gym.end();
    await expectDraft();

    await start();
    await gym.reload();
    await choose(gym, 'resume-no');
    await expectDraft();

    await gym.back();
    await choose(gym, gym.button('Keep editing'));
    await choose(gym, 'editor-close');
    await choose(gym, gym.button('Discard'));
    await expect(page).toHaveURL(`${gym.origin}/`);
    expect(await gym.storedText()).toEqual({});
});

test('a draft with no name is logged under its format, and its Summary can save it', async ({
    gym,
    page,
}) => {
    await gym.open({ path: '/editor' });
    await fillEditor(gym, { name: '\u3164', rounds: 6, workSec: 120 });
    await gym.tap('editor-start');
    await expect(gym.byId('run')).toBeVisible();
    await page.clock.fastForward(15_000);
    await gym.reload();
    await choose(gym, 'resume-yes');
    await gym.wait(400);
    await gym.end();

    await choose(gym, gym.button('Save as preset'));
    await choose(gym, 'editor-close');
    await choose(gym, gym.button('Discard'));
    await choose(gym, 'summary-save');
    await fillEditor(gym, { name: 'Pads' });
    await gym.tap('editor-save');
    await expect(gym.text('6 × 2:00 / 1:00')).toBeVisible();
    await expect(gym.byId('summary')).not.toBeAttached();
    expect(await gym.stored('presets')).toMatchObject([{ name: 'Pads' }]);
    expect(await gym.stored('sessions')).toMatchObject([
        { presetId: null, presetName: '6 × 2:00' },
    ]);
});

test('an edit that was only started is saved over its preset from the Summary', async ({
    gym,
    page,
}) => {
    await openToEdit(gym);
    await fillEditor(gym, { name: 'Mitts' });
    await gym.tap('editor-start');
    await expect(gym.byId('run')).toBeVisible();
    await page.clock.fastForward('01:00');
    await expect(gym.byId('summary')).toBeVisible();
    expect(await gym.stored('presets')).toEqual([aPreset()]);
    await choose(gym, gym.button('Save changes'));
    await expect(gym.text('Edit preset')).toBeVisible();

    // Started once more from there, it runs: nothing takes the closing screens for a Back.
    await choose(gym, 'editor-start');
    await gym.wait(400);
    await expect(page).toHaveURL(/\/run$/);
    await page.clock.fastForward('01:00');
    await choose(gym, gym.button('Save changes'));
    await choose(gym, 'editor-save');
    await expect(gym.byId('preset-pads')).toContainText('Mitts');
    expect(await gym.stored('presets')).toHaveLength(1);
});

test('common formats are set in a few taps', async ({ gym }) => {
    await gym.open();
    for (const [format, taps] of Object.entries({
        '3 × 3:00 / 1:00': {},
        '10 × 2:00 / 1:00': { 'rounds-plus': 7, 'workSec-120': 1 },
        '5 × 3:00 / 2:00': { 'rounds-plus': 2, 'restSec-minutes-plus': 1 },
        '20 × 0:30 / 0:30': { 'rounds-plus': 17, 'workSec-30': 1, 'restSec-30': 1 },
    })) {
        await choose(gym, 'preset-add');
        for (const [id, times] of Object.entries(taps)) await tapTimes(gym, `editor-${id}`, times);
        await fillEditor(gym, { name: '  Today  ' });
        await gym.tap('editor-save');
        // The list measures the new card in a real frame, and then scrolls on the app's clock.
        await expect(async () => {
            await gym.wait(200);
            await expect(gym.text(format)).toBeInViewport({ timeout: 100 });
        }).toPass({ timeout: 10_000, intervals: [0] });
    }
    expect((await gym.stored('presets')).map(({ name }) => name)).toEqual(Array(4).fill('Today'));
});

test('the last signal is half of the work, and a signal with no usual chip keeps one', async ({
    gym,
}) => {
    await openToEdit(gym, { workSec: 180, signalSec: 45 });
    const chips = gym.page.getByRole('radiogroup', { name: 'Signal every' }).getByRole('radio');
    await expect(gym.byId('editor-signalSec-45')).toBeChecked();
    await choose(gym, 'editor-signalSec-90');
    await expect(chips).toHaveText(['Off', '0:15', '0:30', '0:45', '1:00', 'Half1:30']);

    await choose(gym, 'editor-workSec-300');
    await expect(chips).toHaveText(['Off', '0:15', '0:30', '1:00', '1:30', 'Half2:30']);
    await expect(gym.byId('editor-signalSec-90')).toBeChecked();
    await choose(gym, 'editor-save');
    await expect.poll(() => gym.stored('presets')).toMatchObject([{ signalSec: 90, workSec: 300 }]);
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

test('a huge name is refused as it is entered, and leaves no error on the name that stays', async ({
    gym,
    page,
}) => {
    await openToEdit(gym);
    await gym.byId('editor-name').focus();
    await page.evaluate(() =>
        addEventListener('input', ({ target }) => (window.drawn = target.value.length), true),
    );
    await page.keyboard.insertText(ACCENTED);
    expect(await page.evaluate(() => window.drawn)).toBeLessThanOrEqual(1200);
    await expect(gym.byId('editor').getByRole('alert')).toHaveText(['Too long for a name']);
    await expect(gym.byId('editor-name')).toHaveValue('Pads');
    await gym.wait(4000);
    await expect(gym.byId('editor').getByRole('alert')).toHaveCount(0);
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

test('names in any script, with emoji or markup, stay text and fit their card', async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const names = [
        '<img src=x onerror=alert(1)>',
        '{{total}} $t(tabs.log) &amp;',
        '👨‍👩‍👧‍👦'.repeat(30),
        'W'.repeat(30),
        'ملاكمة مع المدرب',
        'มวยไทย 拳击',
    ];
    const presets = names.map((name, at) => aPreset({ id: `named-${at}`, name }));
    await gym.open({ path: '/editor?edit=named-0', stored: { presets } });
    await expect(gym.byId('editor-name')).toHaveValue(names[0]);
    await gym.tap('editor-save');
    for (const { id, name } of presets) {
        const card = gym.byId(`preset-${id}`);
        await scrollTo(gym, `preset-${id}`);
        await expect(card.getByText(name, { exact: true })).toBeVisible();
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
    await gym.tap(gym.button(/^Duplicate/));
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
        await expect(gym.button(/^Duplicate/)).toBeFocused({ timeout: 100 });
    }).toPass({ timeout: 5000 });
    await page.keyboard.press('Enter');
    await expect(gym.byId('editor-name')).toHaveValue('Boxing');
});
