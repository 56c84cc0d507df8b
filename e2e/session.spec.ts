import { aPreset, aSession } from '../test/samples';
import { choose } from './support/editor';
import { expect, test } from './support/test';

const FULL = 'A note holds up to 200 characters';

const finishPads = async (gym) => {
    await gym.start('pads');
    await gym.page.clock.fastForward(30_000);
    await expect(gym.byId('summary')).toBeVisible();
    await gym.wait(400);
};
const atSummary = async (gym) => {
    await gym.open({ stored: { presets: [aPreset()] } });
    await finishPads(gym);
};
const atDetail = (gym, fields) =>
    gym.open({ path: '/session/session', stored: { sessions: [aSession(fields)] } });

test('the Summary leads with the rounds in lime, and changes the category', async ({ gym }) => {
    await atSummary(gym);
    const card = gym.byId('session-card');
    await expect(card).toHaveText('Pads2/2Rounds0:20Work timeCompletedStatus');
    await expect(card).toHaveCSS('background-color', 'rgb(163, 230, 53)');
    await expect(gym.text('2/2')).toHaveCSS('font-size', '104px');

    await gym.tap(gym.byId('summary').getByRole('radio', { name: 'Conditioning' }));
    await gym.tap('summary-done');
    expect(await gym.stored('sessions')).toMatchObject([{ category: 'conditioning' }]);
    expect(await gym.stored('presets')).toMatchObject([{ category: 'sparring' }]);
});

const WINDOWS = [
    [320, 568],
    [360, 700],
    [375, 720],
    [390, 844],
    [568, 320],
    [667, 375],
    [844, 390],
    [700, 720],
    [820, 1180],
    [1180, 820],
];

/** The test ids of the buttons that a finger in this box can land on. */
const buttonsIn = (page, box) =>
    page.evaluate(
        ({ x, y, width, height }) =>
            [0.01, 0.25, 0.5, 0.75, 0.99].flatMap((across, _index, parts) =>
                parts.map(
                    (down) =>
                        document
                            .elementFromPoint(x + across * width, y + down * height)
                            .closest('button')?.dataset.testid,
                ),
            ),
        box,
    );

const distance = (a, b) =>
    Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

test('in any window, Discard is clear of End, and One more round of End, Skip and Done', async ({
    gym,
    page,
}) => {
    await gym.open({ path: '/editor?copy=tabata' });
    await gym.tap('editor-start');
    const controls = [];
    for (const size of WINDOWS) {
        await gym.resize(...size);
        controls.push([
            await gym.byId('run-end').boundingBox(),
            await gym.byId('run-skip').boundingBox(),
        ]);
    }
    await page.clock.fastForward('04:00');
    await expect(gym.byId('summary-save')).toBeVisible();

    for (const [index, size] of WINDOWS.entries()) {
        await gym.resize(...size);
        const where = size.join('×');
        const [end, skip] = await Promise.all(controls[index].map((box) => buttonsIn(page, box)));
        expect(end, where).not.toContain('summary-discard');
        expect([...end, ...skip], where).not.toContain('summary-more');
        await expect(gym.byId('summary-more'), where).toBeInViewport({ ratio: 1 });
        const more = await gym.byId('summary-more').boundingBox();
        expect(more.height, where).toBeGreaterThanOrEqual(72);
        expect(
            distance(more, await gym.byId('summary-done').boundingBox()),
            where,
        ).toBeGreaterThanOrEqual(40);
    }
});

test('One more round goes on with the same entry, and keeps a note that is being typed', async ({
    gym,
    page,
}) => {
    await gym.open({ stored: { presets: [aPreset()] } });
    await gym.start('pads');
    await page.clock.fastForward(30_000);
    // A touch meant for Run lands on the Summary as it opens.
    await gym.touchAt(await gym.centre('summary-more'));
    await expect(gym.byId('summary-save')).toBeHidden();
    await gym.wait(400);

    // As on a phone, the tap leaves the note focused, and comes before the note's own timer.
    await page.evaluate(() => addEventListener('mousedown', (event) => event.preventDefault()));
    await gym.byId('summary-note').fill('Half typed');
    await gym.tap('summary-more');
    await gym.expectRun('GET READY', '0:10', '3 / 3');
    await gym.wait(400);
    await gym.end();
    await expect(gym.text('2/2')).toBeVisible();

    await gym.tap('summary-more');
    await page.clock.fastForward(20_000);
    await expect(gym.text('3/3')).toBeVisible();
    await expect(gym.byId('summary-note')).toHaveValue('Half typed');
    expect(await gym.stored('sessions')).toMatchObject([
        { roundsCompleted: 3, note: 'Half typed' },
    ]);

    await choose(gym, 'summary-more');
    await page.clock.fastForward(12_000);
    await gym.end();
    await expect(gym.byId('session-card')).toHaveText(
        'Pads3/4Rounds0:33Work timeEnded earlyStatus',
    );
    await expect(gym.byId('summary-more')).toBeHidden();
    await choose(gym, 'summary-done');
    await expect(page).toHaveURL(`${gym.origin}/`);
});

test('One more round is withdrawn after 30 minutes, and nothing moves', async ({ gym, page }) => {
    await atSummary(gym);
    const place = await gym.byId('summary-discard').boundingBox();
    await page.clock.fastForward('29:00');
    await expect(gym.byId('summary-more')).toBeVisible();
    await page.clock.fastForward('01:00');
    await expect(gym.byId('summary-more')).toBeHidden();
    expect(await gym.byId('summary-discard').boundingBox()).toEqual(place);
});

test('on its side and on a tablet the Summary shows everything, and turning keeps a note', async ({
    gym,
    page,
}) => {
    const presets = [aPreset({ name: 'Heavy bag with the whole class' })];
    await gym.open({ stored: { presets }, insets: { bottom: 21 } });
    await gym.start('pads');
    await page.clock.fastForward(30_000);
    await gym.byId('summary-note').fill('Half typed');
    for (const [width, height, leastBlock] of [
        [844, 390, 190],
        [820, 1180, 560],
        [1180, 820, 460],
    ]) {
        await gym.resize(width, height);
        for (const part of ['note', 'more', 'discard', 'done']) {
            await expect(gym.byId(`summary-${part}`)).toBeInViewport({ ratio: 1 });
        }
        await expect(gym.byId('session-card')).toBeInViewport({ ratio: 1 });
        expect((await gym.byId('session-card').boundingBox()).height).toBeGreaterThan(leastBlock);
        await expect(gym.text('Scroll for more')).toBeHidden();
    }
    await expect(gym.byId('summary-note')).toHaveValue('Half typed');
    await expect(gym.byId('summary-note')).toBeFocused();
});

test('a note is kept as typed, however the screen is left', async ({ gym }) => {
    await gym.open({ stored: { presets: [aPreset()] } });
    for (const [way, leave] of Object.entries({
        'a pause in the typing': () => gym.wait(500),
        'the background': () =>
            gym.setVisibility('hidden').then(() => gym.setVisibility('visible')),
        Done: () => gym.tap('summary-done'),
        Back: () => gym.back(),
        'a reload': () => gym.reload(),
    })) {
        if (await gym.byId('summary').isHidden()) await finishPads(gym);
        const note = `  <b>Sharp</b> jab 🥊\nслева {{limit}} ${way} `;
        await gym.byId('summary-note').fill(note);
        await leave();
        await expect
            .poll(async () => (await gym.stored('sessions')).map((one) => one.note))
            .toContain(note);
        await gym.wait(400);
    }
});

test('a note takes 200 characters, and a paste is cut to fit wherever it goes', async ({
    gym,
    page,
}) => {
    await atDetail(gym, { note: 'Good jab.' });
    const box = gym.byId('session-note');
    await box.selectText();
    await page.keyboard.insertText('b'.repeat(209) + '.');
    await expect(box).toHaveValue('b'.repeat(200));
    await expect(gym.text(FULL)).toBeVisible();

    await box.evaluate((note) => note.setSelectionRange(10, 13));
    await page.keyboard.insertText('vwxyz');
    await expect(box).toHaveValue(`${'b'.repeat(10)}vwx${'b'.repeat(187)}`);
    await expect(box).toHaveJSProperty('selectionStart', 13);

    const full = '🇹🇭'.repeat(200);
    await box.fill(full);
    await expect(gym.text(FULL)).toBeHidden();
    await page.keyboard.type('x');
    await expect(gym.text(FULL)).toBeVisible();
    await gym.tap('session-done');
    await expect.poll(() => gym.stored('sessions')).toMatchObject([{ note: full }]);
});

test('Discard asks first, and then takes the session and its note away', async ({ gym }) => {
    await atSummary(gym);
    await gym.byId('summary-note').fill('Never mind');
    await gym.tap('summary-discard');
    await gym.wait(400);
    await gym.tap('confirm-no');
    await gym.wait(400);
    expect(await gym.stored('sessions')).toHaveLength(1);
    await gym.tap('summary-discard');
    await gym.wait(500);
    await gym.tap('confirm-yes');
    await gym.wait(400);
    await gym.tap('tab-log');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    expect(await gym.stored('sessions')).toEqual([]);
});

test('a double touch on Discard does not answer its own question', async ({ gym, page }) => {
    await page.setViewportSize({ width: 390, height: 1240 });
    await atSummary(gym);
    const spot = await gym.centre('summary-discard');
    await page.touchscreen.tap(spot.x, spot.y);
    const { y, height } = await gym.byId('confirm-yes').boundingBox();
    expect(spot.y > y && spot.y < y + height).toBe(true);
    await gym.wait(200);
    await page.touchscreen.tap(spot.x, spot.y);
    await gym.wait(500);
    expect(await gym.stored('sessions')).toHaveLength(1);
});

test('a letter refused in a full note leaves the cursor and the controls in place', async ({
    gym,
    page,
}) => {
    const note = 'a'.repeat(200);
    await atDetail(gym, { note });
    const box = gym.byId('session-note');
    const cursor = () => box.evaluate(({ selectionStart }) => selectionStart);
    const place = await box.boundingBox();
    await gym.tap(box);
    const tappedAt = await cursor();
    expect(tappedAt > 20 && tappedAt < 180).toBe(true);

    await page.keyboard.type('xaa');
    await expect(gym.text(FULL)).toBeVisible();
    await expect(box).toHaveValue(note);
    expect(await cursor()).toBe(tappedAt);
    expect(await box.boundingBox()).toEqual(place);

    await page.keyboard.press('Backspace');
    await page.keyboard.type('x');
    await expect(box).toHaveValue(note.slice(0, tappedAt - 1) + 'x' + note.slice(tappedAt));
    await expect(gym.text(FULL)).toBeHidden();
});

test('the box grows to show the whole note, and a huge note is refused', async ({ gym, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await atDetail(gym);
    const box = gym.byId('session-note');
    const note = 'Keep the left hand up\n'.repeat(9);
    await box.fill(note);
    const hidden = await box.evaluate(
        ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight,
    );
    expect(hidden).toBe(0);

    await page.keyboard.insertText('a'.padEnd(50_001, '\u0301'));
    await expect(gym.text('A note holds up to 4000 letters and accents')).toBeVisible();
    await expect(box).toHaveValue(note);
});

test("a session's Delete is in sight when it opens", async ({ gym, page }) => {
    await atDetail(gym, { presetName: 'W'.repeat(30), note: 'Long\n'.repeat(40) });
    for (const [width, height] of [
        [320, 568],
        [844, 390],
    ]) {
        await page.setViewportSize({ width, height });
        await expect(gym.byId('session-delete')).toBeInViewport({ ratio: 1 });
    }
});

test('the detail edits the note and the category, or deletes, and the Log follows', async ({
    gym,
    page,
}) => {
    await gym.open({ path: '/log', stored: { sessions: [aSession()] } });
    await gym.tap('log-row');
    await expect(gym.byId('session-card')).toHaveText(
        'BoxingTue 5 Jan 2027, 6:00 PM12/12Rounds36:00Work time47:00Work + restCompletedStatus',
    );
    await gym.byId('session-note').fill('Shadow only');
    await choose(gym, gym.byId('session').getByRole('radio', { name: 'Conditioning' }));
    await choose(gym, 'session-done');
    await expect(gym.byId('log-row')).toContainText('Conditioning');
    await expect(gym.byId('log-ratio')).toHaveText('No sparring logged');
    expect(await gym.stored('sessions')).toEqual([
        aSession({ note: 'Shadow only', category: 'conditioning' }),
    ]);

    await choose(gym, 'log-row');
    await choose(gym, 'session-delete');
    await choose(gym, 'confirm-yes');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    await expect(page).toHaveURL(/\/log$/);
});
