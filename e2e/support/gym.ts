import { expect } from '@playwright/test';

import { NOW } from '../../test/samples';
import { colorName, Picture } from './picture';
import { installProbes } from './probes';

const KEY_PREFIX = 'mmkv.default\\';

/** The app as its user meets it: touches go in, and pixels, sounds and stored text come out. */
export class Gym {
    constructor(page, cdp, origin) {
        Object.assign(this, { page, cdp, origin });
    }

    /**
     * Opens the app over `stored`. Unless the clock is real, it stands still until `wait`. Opening
     * it again starts afresh.
     */
    async open({ path = '/', stored = {}, now = NOW, realClock = false, insets } = {}) {
        const isAgain = this.realClock !== undefined;
        this.realClock = realClock;
        if (!isAgain && !realClock) {
            await this.page.clock.install({ time: now - 60_000 });
            await this.page.clock.pauseAt(now);
        }
        if (!isAgain) await this.page.addInitScript(installProbes);
        if (insets) await this.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (isAgain || Object.keys(stored).length > 0) {
            await this.page.goto(`${this.origin}/metadata.json`);
            await this.page.evaluate(() => localStorage.clear());
            await this.store(stored);
        }
        if (isAgain && !realClock) await this.page.clock.setSystemTime(now);
        await this.page.goto(this.origin + path);
        await this.ready();
    }

    async reload() {
        await this.page.reload();
        await this.ready();
    }

    async ready() {
        await this.page.waitForFunction(() => window.probes.players.length > 0);
        await this.page.evaluate(async () => {
            await window.probes.settle();
            await Promise.all([...document.fonts].map((font) => font.load()));
        });
        await this.layOut();
    }

    wait(ms) {
        return this.realClock ? this.page.waitForTimeout(ms) : this.page.clock.runFor(ms);
    }

    /**
     * Lets the browser catch up while the app's clock stands still: it draws a frame, which is when
     * a new size or a scroll reaches the app, and ends any step through the history.
     */
    settle() {
        return this.page.evaluate(() => window.probes.settle());
    }

    /**
     * A view hears its size at a frame, and acts on it at a timer. What it then draws may measure
     * itself too, so this goes round twice, in 100 ms of the app's time.
     */
    async layOut() {
        for (let round = 0; round < 2; round++) {
            await this.settle();
            await this.wait(50);
        }
    }

    async resize(width, height) {
        await this.page.setViewportSize({ width, height });
        await this.layOut();
    }

    now() {
        return this.page.evaluate(() => Date.now());
    }

    byId(testId) {
        return this.page.getByTestId(testId);
    }

    button(name) {
        return this.page.getByRole('button', { name, exact: true });
    }

    text(text) {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    async centre(target) {
        const locator = typeof target === 'string' ? this.byId(target) : target;
        await locator.scrollIntoViewIfNeeded();
        await this.settle();
        const { x, y, width, height } = await locator.evaluate((element) =>
            element.getBoundingClientRect().toJSON(),
        );
        return { x: x + width / 2, y: y + height / 2 };
    }

    /** Puts fingers down at, or moves them to, these points. */
    touch(type, ...points) {
        const touchPoints = points.map((point, id) => ({ ...point, id }));
        return this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    /** The browser sends the click some time after the lift. */
    async lift() {
        await this.touch('touchEnd');
        await this.settle();
    }

    async tap(target) {
        await (typeof target === 'string' ? this.byId(target) : target).tap();
        await this.settle();
    }

    /** A touch of the screen itself, which lands on whatever is there. */
    async touchAt(point) {
        await this.touch('touchStart', point);
        await this.lift();
    }

    async hold(target, ms) {
        await this.touch('touchStart', await this.centre(target));
        await this.wait(ms);
        await this.lift();
    }

    async start(presetId) {
        await this.tap(`preset-${presetId}`);
        await expect(this.byId('run')).toBeVisible();
    }

    /** Also waits out the 400 ms in which the next screen ignores touches. */
    async end() {
        await this.hold('run-end', 1000);
        await this.wait(400);
    }

    async openMenu(target) {
        // A touch on a list that has just scrolled is for the list.
        await this.centre(target);
        await this.wait(500);
        await this.hold(target, 1000);
        await this.menuOpens();
    }

    async menuOpens() {
        await expect(this.byId('menu')).toBeAttached();
        // The sheet measures itself on the real clock, and then slides on the app's.
        await expect(async () => {
            await this.settle();
            await this.wait(500);
            await expect(this.byId('menu')).toBeInViewport({ ratio: 1, timeout: 100 });
        }).toPass({ timeout: 15_000, intervals: [0] });
        await this.wait(1000);
    }

    /** The browser's Back, and whatever the app does to the history in answer. */
    async back() {
        await this.page.evaluate(() => history.back());
        await this.settle();
    }

    async setVisibility(visibility) {
        await this.page.evaluate((state) => {
            window.probes.visibility = state;
            if (state === 'hidden') window.probes.wakeLocks.forEach((lock) => lock.release());
            document.dispatchEvent(new Event('visibilitychange'));
        }, visibility);
    }

    probe(name) {
        return this.page.evaluate((key) => window.probes[key], name);
    }

    setProbe(name, value) {
        return this.page.evaluate(([key, to]) => (window.probes[key] = to), [name, value]);
    }

    async cues() {
        return (await this.probe('plays')).filter(({ name }) => name !== 'keep-alive');
    }

    async cueNames() {
        return (await this.cues()).map(({ name }) => name);
    }

    async holdsScreen() {
        return (await this.probe('wakeLocks')).some(({ released }) => !released);
    }

    /** Strings are stored as they are, and anything else as JSON. */
    store(values) {
        return this.page.evaluate(
            ([prefix, entries]) => {
                for (const [key, value] of entries) {
                    localStorage.setItem(
                        prefix + key,
                        typeof value === 'string' ? value : JSON.stringify(value),
                    );
                }
            },
            [KEY_PREFIX, Object.entries(values)],
        );
    }

    async storedText() {
        const entries = await this.page.evaluate(() => Object.entries(localStorage));
        return Object.fromEntries(
            entries.map(([key, text]) => [key.replace(KEY_PREFIX, ''), text]),
        );
    }

    async stored(key) {
        return JSON.parse((await this.storedText())[key] ?? 'null');
    }

    async picture(clip) {
        await this.settle();
        return new Picture(await this.page.screenshot({ clip }));
    }

    /** The colour of the screen, from its pixels. */
    async color() {
        const clip = { x: 0, y: this.page.viewportSize().height / 2, width: 1, height: 1 };
        return colorName((await this.picture(clip)).at(0, 0));
    }

    async expectRun(word, time, round) {
        await expect(this.byId('run-phase')).toHaveText(word);
        await expect(this.byId('run-clock')).toHaveAttribute('aria-label', `${time} left`);
        if (round) await expect(this.byId('run-round')).toHaveText(`Round ${round}`);
    }
}
