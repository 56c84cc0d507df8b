import axe from 'axe-core';

import { aSession } from '../test/samples';
import { expect, test } from './support/test';
import { tour } from './support/scenes';

for (const [colorScheme, width, height] of [
    ['light', 320, 568],
    ['dark', 844, 390],
]) {
    test(`every screen passes axe and has large targets (${colorScheme}, ${width}×${height})`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        // axe needs timers that run, and the app's clock is stopped.
        await page.addInitScript(`{
            const setTimeout = (act) => Promise.resolve().then(act);
            ${axe.source}
        }`);

        const findings = [];
        await tour(gym, async (screen) => {
            const { violations } = await page.evaluate(() => window.axe.run({ preload: false }));
            for (const { id, impact, nodes } of violations) {
                if (['serious', 'critical'].includes(impact))
                    findings.push(`${screen}: ${id}: ${nodes[0].html}`);
            }

            const small = await page
                .locator('button, [role=tab], [role=radio], [role=slider]')
                .evaluateAll((targets) =>
                    targets
                        .filter(
                            ({ offsetWidth, offsetHeight }) =>
                                offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48,
                        )
                        .map(({ outerHTML }) => outerHTML.slice(0, 120)),
                );
            findings.push(...small.map((target) => `${screen}: under 48 pt: ${target}`));
        });
        expect(findings).toEqual([]);
    });
}

test('text follows a change of theme, also on a screen that is out of sight', async ({
    gym,
    page,
}) => {
    await gym.open({ path: '/log', stored: { sessions: [aSession({ presetName: 'Pads' })] } });
    const name = gym.byId('log-row').getByText('Pads');
    await expect(name).toHaveCSS('color', 'rgb(10, 10, 10)');
    await gym.tap('tab-settings');
    await expect(gym.text('Gong volume')).toHaveCSS('color', 'rgb(10, 10, 10)');

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(gym.text('Gong volume')).toHaveCSS('color', 'rgb(255, 255, 255)');
    await gym.tap('tab-log');
    await expect(name).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('Enter works the tabs and the filter', async ({ gym, page }) => {
    await gym.open({ stored: { sessions: [aSession()] } });
    await gym.byId('tab-log').press('Enter');
    await page.getByRole('radio', { name: 'Sparring' }).press('Enter');
    await expect(page.getByRole('radio', { name: 'Sparring' })).toBeChecked();
});
