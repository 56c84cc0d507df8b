// Regenerates the README's pictures from the exported build: npm run screenshots
import { test } from './support/test';
import { tour } from './support/scenes';

const PICTURED = ['presets', 'seconds', 'warning-black', 'break', 'log'];

test.use({ colorScheme: 'dark' });

test('the README pictures', async ({ gym, page }) => {
    await tour(gym, async (name) => {
        if (PICTURED.includes(name)) await page.screenshot({ path: `docs/images/${name}.png` });
    });
});
