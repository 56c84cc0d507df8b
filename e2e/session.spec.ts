import { aPreset, aSession } from '../test/samples';
import { expect, test } from './support/test';

const FULL = 'A note holds up to 200 characters';

const atSummary = async (gym) => {
    await gym.open({ stored: { presets: [aPreset()] } });
    await gym.start('pads');
    await gym.page.clock.fastForward(30_000);
    await expect(gym.byId('summary')).toBeVisible();
    await gym.wait(400);
};
const atDetail = (gym, fields) =>
    gym.open({ path: '/session/session', stored: { sessions: [aSession(fields)] } });
const storedNote = async (gym) => (await gym.stored('sessions'))[0].note;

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

test('Discard is never where End was, at any size of window', async ({ gym, page }) => {
    const windows = [
        [320, 568],
        [360, 700],
        [375, 720],
        [390, 844],
        [568, 320],
        [667, 375],
        [844, 390],
        [820, 1180],
        [1180, 820],
    ];
    await gym.open();
    await gym.start('boxing');
    await page.clock.fastForward(15_000);
    const ends = [];
    for (const size of windows) {
        await gym.resize(...size);
        ends.push(await gym.byId('run-end').boundingBox());
    }
    await gym.end();
    await expect(gym.byId('session-card')).toContainText('Ended earlyStatus');

    for (const [index, size] of windows.entries()) {
        await gym.resize(...size);
        const underEnd = await page.evaluate(
            (end) =>
                [0.01, 0.25, 0.5, 0.75, 0.99].flatMap((across, _index, parts) =>
                    parts.map((down) => {
                        const [x, y] = [end.x + across * end.width, end.y + down * end.height];
                        return document.elementFromPoint(x, y).closest('button')?.dataset.testid;
                    }),
                ),
            ends[index],
        );
        expect(underEnd, size.join('×')).not.toContain('summary-discard');
    }
});

test('on its side, the Summary shows everything, and turning keeps a note', async ({
    gym,
    page,
}) => {
    await atSummary(gym);
    await gym.byId('summary-note').fill('Half typed');
    await page.setViewportSize({ width: 844, height: 390 });
    for (const part of ['session-card', 'summary-note', 'summary-discard', 'summary-done']) {
        await expect(gym.byId(part)).toBeInViewport({ ratio: 1 });
    }
    await expect(gym.byId('summary-note')).toHaveValue('Half typed');
    await expect(gym.byId('summary-note')).toBeFocused();
});

const NOTE = '  <b>Sharp</b> jab 🥊\nслева {{limit}} ';
for (const [way, leave] of Object.entries({
    Done: (gym) => gym.tap('summary-done'),
    Back: (gym) => gym.back(),
    'a reload': (gym) => gym.reload(),
    'the background': (gym) => gym.setVisibility('hidden'),
    'a pause in the typing': (gym) => gym.wait(500),
})) {
    test(`a note is kept as typed after ${way}`, async ({ gym }) => {
        await atSummary(gym);
        await gym.byId('summary-note').fill(NOTE);
        await leave(gym);
        await expect.poll(() => storedNote(gym)).toBe(NOTE);
    });
}

test('a note takes 200 characters, and says so at the 201st', async ({ gym, page }) => {
    await atSummary(gym);
    const full = '🇹🇭'.repeat(200);
    await gym.byId('summary-note').fill(full);
    await expect(gym.text(FULL)).toBeHidden();
    await page.keyboard.type('x');
    await expect(gym.text(FULL)).toBeVisible();
    await gym.tap('summary-done');
    await expect.poll(() => storedNote(gym)).toBe(full);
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
    await page.setViewportSize({ width: 390, height: 1080 });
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
    const choose = async (target) => {
        await gym.wait(400);
        await gym.tap(target);
    };
    await gym.open({ path: '/log', stored: { sessions: [aSession()] } });
    await gym.tap('log-row');
    await expect(gym.byId('session-card')).toHaveText(
        'BoxingTue 5 Jan 2027, 18:0012/12Rounds36:00Work time47:00DurationCompletedStatus',
    );
    await gym.byId('session-note').fill('Shadow only');
    await choose(gym.byId('session').getByRole('radio', { name: 'Conditioning' }));
    await choose('session-done');
    await expect(gym.byId('log-row')).toContainText('Conditioning');
    await expect(gym.byId('log-ratio')).toHaveText('No sparring logged');
    expect(await gym.stored('sessions')).toEqual([
        aSession({ note: 'Shadow only', category: 'conditioning' }),
    ]);

    await choose('log-row');
    await choose('session-delete');
    await choose('confirm-yes');
    await expect(gym.text('No sessions yet. Finish a round to see it here.')).toBeVisible();
    await expect(page).toHaveURL(/\/log$/);
});
