import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/find-browser';

export default defineConfig({
    fullyParallel: true,
    forbidOnly: true,
    // A test often waits for a frame, so more of them than cores keep the cores busy.
    workers: '125%',
    timeout: 180_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        timezoneId: 'Europe/London',
        actionTimeout: 15_000,
        // With no graphics card, Chromium would emulate one.
        launchOptions: { executablePath: findBrowser(), args: ['--disable-gpu'] },
    },
    projects: [
        // A worker keeps one page, and with it the compiled app. See the `gym` fixture.
        { name: 'browser', testDir: 'e2e', testMatch: '*.spec.ts', use: { reuseContext: true } },
        { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
        { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_200_000 },
    ],
});
