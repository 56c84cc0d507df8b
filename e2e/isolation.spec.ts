import { aPreset, NOW } from '../test/samples';
import { expect, test } from './support/test';

const stateOf = (page) =>
    page.evaluate(() => {
        document.body.style.paddingTop = 'env(safe-area-inset-top)';
        return {
            stored: localStorage.length + sessionStorage.length,
            now: Date.now(),
            width: innerWidth,
            inset: getComputedStyle(document.body).paddingTop,
            isDark: matchMedia('(prefers-color-scheme: dark)').matches,
            isMarked: 'isMarked' in window,
            canGoBack: navigation.canGoBack,
        };
    });

// One after the other, so that both get the same page.
test.describe.configure({ mode: 'default' });

for (const turn of ['first', 'second']) {
    test(`the ${turn} test on a page finds nothing that another left`, async ({ gym, page }) => {
        await gym.open();
        expect(await stateOf(page)).toEqual({
            stored: 0,
            now: NOW + 100,
            width: 390,
            inset: '0px',
            isDark: false,
            isMarked: false,
            canGoBack: false,
        });

        await page.addInitScript(() => sessionStorage.setItem('mark', (window.isMarked = true)));
        await page.emulateMedia({ colorScheme: 'dark' });
        await gym.resize(844, 390);
        await gym.open({ stored: { presets: [aPreset()] }, insets: { top: 59 } });
        await gym.start('boxing');
        await gym.wait(1000);
        await page.route('**', (route) => route.abort());
        await gym.touch('touchStart', { x: 1, y: 1 });
    });
}
