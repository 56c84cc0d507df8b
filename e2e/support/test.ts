import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';

import { Gym } from './gym';

export { expect };

export const gymFor = async (page, origin) =>
    new Gym(page, await page.context().newCDPSession(page), origin);

/** Serves an exported build from a copy outside the checkout. */
export const serve = async (build) => {
    const folder = mkdtempSync(join(tmpdir(), 'round-timer-'));
    cpSync(build, folder, { recursive: true });
    const server = createServer(sirv(folder, { single: true, etag: true }));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const stop = () => {
        server.close();
        rmSync(folder, { recursive: true });
    };
    return { origin: `http://127.0.0.1:${server.address().port}`, stop };
};

export const test = base.extend({
    origin: [
        // Playwright reads a fixture's needs from this pattern, so it has to be there.
        // eslint-disable-next-line no-empty-pattern
        async ({}, provide) => {
            const { origin, stop } = await serve('dist/web');
            await provide(origin);
            stop();
        },
        { scope: 'worker' },
    ],

    // Every test also fails on a page error, or on a request to anywhere but the app's origin.
    gym: async ({ page, origin }, provide) => {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.stack));
        page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
        page.on('request', (request) => {
            const url = request.url();
            if (!url.startsWith(`${origin}/`) && !url.startsWith('data:')) faults.push(url);
        });
        // Playwright resets a reused page's storage, clock, scripts, size and media. That leaves its
        // history, and what a test set through the protocol, which ends with the session.
        const gym = await gymFor(page, origin);
        await gym.cdp.send('Page.resetNavigationHistory');
        await provide(gym);
        expect.soft(faults).toEqual([]);

        await gym.cdp.detach();
        // Playwright would resume the clock without waiting, and so at times in the next test.
        await page.clock.resume();
    },
});
