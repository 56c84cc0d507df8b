import { defineConfig, type LaunchOptions } from '@playwright/test';

import { findBrowser } from './scripts/find-browser';

const launchWith = (...args: string[]): LaunchOptions => ({
    executablePath: findBrowser(),
    // With no graphics card, Chromium would emulate one.
    args: ['--disable-gpu', ...args],
});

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
        launchOptions: launchWith(),
    },
    projects: [
        // A worker keeps one page, and with it the compiled app. See the `gym` fixture.
        {
            name: 'browser',
            testDir: 'e2e',
            testMatch: '*.spec.ts',
            // A page lives too briefly to gain from the optimising compilers.
            use: {
                reuseContext: true,
                launchOptions: launchWith('--js-flags=--no-opt --no-maglev'),
            },
        },
        { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
        { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_200_000 },
    ],
});
