import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/find-browser';

export default defineConfig({
    fullyParallel: true,
    forbidOnly: true,
    workers: '100%',
    timeout: 180_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        timezoneId: 'Europe/London',
        actionTimeout: 15_000,
        launchOptions: { executablePath: findBrowser() },
    },
    projects: [
        { name: 'browser', testDir: 'e2e', testMatch: '*.spec.ts' },
        { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
        { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_200_000 },
    ],
});
