import { aPreset, aSession } from '../test/samples';
import { createPreset, fillEditor } from './support/editor';
import { expect, test } from './support/test';

const reading = (gym, field) =>
    Promise.all(
        ['minutes', 'seconds'].map((unit) => gym.byId(`editor-${field}-${unit}`).textContent()),
    ).then((parts) => parts.join(':'));

test('a new preset opens with the defaults, and the total follows each step', async ({
    gym,
    page,
}) => {
    await gym.open();
    await gym.tap('preset-add');
    await expect(gym.byId('editor-rounds')).toHaveText('3');
    await expect(page.getByRole('radio', { name: 'Sparring' })).toBeChecked();
    const fields = ['workSec', 'restSec', 'warningSec', 'prepSec'];
    expect(await Promise.all(fields.map((field) => reading(gym, field)))).toEqual([
        '3:00',
        '1:00',
        '0:10',
        '0:10',
    ]);
    await expect(gym.byId('editor-total')).toHaveText('11:10');

    await gym.tap('editor-workSec-seconds-minus');
    expect(await reading(gym, 'workSec')).toBe('2:59');
    await fillEditor(gym, { rounds: 16 });
    await expect(gym.byId('editor-total')).toHaveText('1:02:54');
});

test('a held stepper repeats, and seconds then move by 5', async ({ gym }) => {
    await gym.open({ path: '/editor' });
    await gym.tap('editor-restSec-seconds-plus');
    await gym.touch('touchStart', await gym.centre('editor-restSec-seconds-plus'));
    const seen = new Set();
    while (seen.size < 5) {
        seen.add(await reading(gym, 'restSec'));
        await gym.wait(60);
    }
    expect([...seen]).toEqual(['1:01', '1:05', '1:10', '1:15', '1:20']);
    await gym.lift();
    const atLift = await reading(gym, 'restSec');
    await gym.wait(1000);
    expect(await reading(gym, 'restSec')).toBe(atLift);
    expect(atLift).toMatch(/[05]$/);
});

for (const [edge, button, message] of [
    [{ rounds: 1 }, 'rounds-minus', 'Rounds must be from 1 to 99'],
    [{ rounds: 99 }, 'rounds-plus', 'Rounds must be from 1 to 99'],
    [{ workSec: 5 }, 'workSec-seconds-minus', 'Work must be from 0:05 to 60:00'],
    [{ workSec: 3600 }, 'workSec-seconds-plus', 'Work must be from 0:05 to 60:00'],
    [{ restSec: 1800 }, 'restSec-seconds-plus', 'Rest must be from 0:00 to 30:00'],
    [
        { workSec: 90, warningSec: 60 },
        'warningSec-seconds-plus',
        'Warning must be from 0:00 to 1:00',
    ],
    [{ warningSec: 9 }, 'workSec-seconds-minus', 'Warning must be shorter than work'],
    [{ prepSec: 60 }, 'prepSec-seconds-plus', 'Get ready must be from 0:00 to 1:00'],
]) {
    test(`one past ${JSON.stringify(edge)} is refused beside the field, and the edge is saved`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width: 375, height: 560 });
        const preset = aPreset(edge);
        await gym.open({ path: '/editor?edit=pads', stored: { presets: [preset] } });
        await gym.tap(`editor-${button}`);
        await expect(gym.text(message)).toBeAttached();
        await gym.byId('editor-name').fill('Edge');
        await gym.tap('editor-save');
        await expect(async () => {
            await gym.wait(50);
            await expect(gym.text(message)).toBeInViewport({ ratio: 1, timeout: 200 });
        }).toPass({ timeout: 5000 });
        expect(await gym.stored('presets')).toEqual([preset]);

        await gym.tap(
            `editor-${button.replace(/plus|minus/, (sign) => (sign === 'plus' ? 'minus' : 'plus'))}`,
        );
        await expect(gym.text(message)).toBeHidden();
        await gym.tap('editor-save');
        await expect.poll(() => gym.stored('presets')).toMatchObject([{ ...edge, name: 'Edge' }]);
    });
}

test('a name that is blank or too long is refused, and stays as typed', async ({ gym }) => {
    await gym.open({ path: '/editor' });
    for (const [name, message] of [
        ['   ', 'Enter a name'],
        ['🥊'.repeat(31), 'Name must be 30 characters or fewer'],
    ]) {
        await fillEditor(gym, { name });
        await gym.tap('editor-save');
        await expect(gym.text(message)).toBeVisible();
        await expect(gym.byId('editor-name')).toHaveValue(name);
    }
    expect(await gym.stored('presets')).toBe(null);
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
        '{{total}} $t(appName) &amp;',
        '👨‍👩‍👧‍👦'.repeat(30),
        'W'.repeat(30),
        'ملاكمة مع المدرب',
        'มวยไทย 拳击',
    ];
    for (const name of names) {
        await gym
            .byId('presets')
            .locator('div div')
            .first()
            .evaluate((list) => list.scrollTo(0, 0));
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
    await gym.tap('editor-close');
    await gym.tap('preset-add');
    await fillEditor(gym, { name: 'Unsaved' });

    await gym.back();
    await gym.tap(gym.button('Keep editing'));
    await expect(gym.byId('editor-name')).toHaveValue('Unsaved');
    await gym.tap('editor-close');
    await gym.tap(gym.button('Discard'));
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
    await gym.tap('editor-save');

    await gym.openMenu('preset-pads');
    await expect(gym.byId('menu').getByRole('button')).toHaveText([
        '',
        'Edit',
        'Duplicate',
        'Delete',
    ]);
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

for (const [path, field, button] of [
    ['/editor', 'editor-name', 'editor-save'],
    ['/session/session', 'session-note', 'session-done'],
]) {
    test(`when a keyboard takes most of the room, ${field} and ${button} stay in view`, async ({
        gym,
        page,
    }) => {
        await gym.open({ path, stored: { sessions: [aSession()] } });
        await gym.tap(field);
        await page.setViewportSize({ width: 844, height: 190 });
        await expect(async () => {
            await gym.wait(50);
            await expect(gym.byId(field)).toBeInViewport({ ratio: 1, timeout: 200 });
        }).toPass({ timeout: 5000 });
        await expect(gym.byId(button)).toBeInViewport({ ratio: 1 });
    });
}
