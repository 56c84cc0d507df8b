import { aPreset, seededRandom } from '../test/samples';
import { expect, test } from './support/test';

// For a longer hunt: MONKEY_SEEDS=40 MONKEY_STEPS=300 npm run test:browser -- monkey
const SEEDS = Number(process.env.MONKEY_SEEDS ?? 2);
const STEPS = Number(process.env.MONKEY_STEPS ?? 80);

/**
 * Notes every session that reached a second of work, every one that the user removed, and every
 * write that took work or a note from an entry. The monkey only ever adds to a note.
 */
const keepLedger = () => {
    const note = (list, id) => sessionStorage.setItem(`${list}:${id}`, '');
    const entriesIn = (text) => JSON.parse(text ?? '[]');
    const idsIn = (text) => entriesIn(text).map(({ id }) => id);
    const { setItem, removeItem, getItem } = Storage.prototype;
    let confirming = false;
    addEventListener(
        'click',
        ({ target }) => (confirming = !!target.closest('[data-testid=confirm-yes]')),
        true,
    );

    const noteRemovals = (key) => {
        if (confirming && key.endsWith('\\sessions')) {
            for (const id of idsIn(getItem.call(localStorage, key))) note('removable', id);
        }
    };
    const noteLosses = (key, text) => {
        for (const was of entriesIn(getItem.call(localStorage, key))) {
            const is = entriesIn(text).find(({ id }) => id === was.id) ?? was;
            if (is.workSecDone < was.workSecDone || (was.note && !is.note)) note('lost', was.id);
        }
    };
    Storage.prototype.setItem = function (key, text) {
        if (key.endsWith('\\sessions')) noteLosses(key, text);
        if (key.endsWith('\\runState') && JSON.parse(text).workMs >= 1000)
            note('worked', JSON.parse(text).sessionId);
        noteRemovals(key);
        setItem.call(this, key, text);
        // What is still there after a confirmed write was not what the user removed.
        if (key.endsWith('\\sessions'))
            for (const id of idsIn(text)) sessionStorage.removeItem(`removable:${id}`);
    };
    Storage.prototype.removeItem = function (key) {
        noteRemovals(key);
        removeItem.call(this, key);
    };
};

/** Lets a short run go to its end, and adds a round to it straight after writing a note. */
const addARound = async (gym) => {
    const run = await gym.stored('runState');
    if (run?.phaseEndsAt) await gym.page.clock.fastForward(600_000);
    await gym.wait(500);
    const more = gym.byId('summary-more');
    const isCovered = await gym.byId('confirm-yes').isVisible();
    if (isCovered || !(await more.isVisible()) || !(await more.isEnabled())) return;
    await gym.byId('summary-note').fill('Sharp');
    await gym.tap(more);
};

const movesOf = (gym, random) => {
    const { page } = gym;
    const pick = (list) => list[Math.floor(random() * list.length)];
    const anywhere = () => {
        const { width, height } = page.viewportSize();
        return { x: random() * width, y: random() * height };
    };
    const onAControl = async () =>
        pick(
            await page.locator('button, [role=tab], [role=radio]').evaluateAll((controls) =>
                controls.flatMap((control) => {
                    const { x, y, width, height } = control.getBoundingClientRect();
                    const point = { x: x + width / 2, y: y + height / 2 };
                    return control.contains(document.elementFromPoint(point.x, point.y))
                        ? [point]
                        : [];
                }),
            ),
        ) ?? anywhere();
    const touch = async (point, ms) => {
        await gym.touch('touchStart', point);
        await gym.wait(ms);
        await gym.lift();
    };

    const tap = async () => touch(await onAControl(), 30);
    const hold = async () => touch(await onAControl(), 700 + Math.floor(random() * 700));
    const moves = {
        tap,
        tapAgain: tap,
        tapOnceMore: tap,
        hold,
        holdAgain: hold,
        doubleTouch: async () => {
            const point = await onAControl();
            await touch(point, 30);
            await gym.wait(60 + Math.floor(random() * 290));
            await touch(point, 30);
        },
        slide: async () => {
            const [from, to] = [await onAControl(), anywhere()];
            await gym.touch('touchStart', from);
            for (const share of [0.02, 0.1, random()]) {
                await gym.wait(30);
                await gym.touch('touchMove', {
                    x: from.x + (to.x - from.x) * share,
                    y: from.y + (to.y - from.y) * share,
                });
            }
            await gym.lift();
        },
        skipAndUndo: async () => {
            for (const control of [gym.byId('run-skip'), gym.byId('run-undo')]) {
                if (!(await control.isVisible())) return;
                await touch(await gym.centre(control), 30);
                await gym.wait(Math.floor(random() * 3000));
            }
        },
        oneMoreRound: () => addARound(gym),
        brush: () => touch(anywhere(), 30),
        wait: () => gym.wait(Math.floor(random() * 15_000)),
        // Back from the first entry leaves the site, which is a reload by another name.
        back: () =>
            page.evaluate(
                () =>
                    location.pathname !== '/' &&
                    navigation.canGoBack &&
                    navigation.entries()[navigation.currentEntry.index - 1].sameDocument &&
                    history.back(),
            ),
        forward: () =>
            page.evaluate(
                () =>
                    navigation.entries()[navigation.currentEntry.index + 1]?.sameDocument &&
                    history.forward(),
            ),
        rotate: () => gym.resize(page.viewportSize().height, page.viewportSize().width),
        hide: async () => {
            await gym.setVisibility('hidden');
            await page.clock.fastForward(Math.floor(random() * 400_000));
            await gym.setVisibility('visible');
        },
        jump: async () =>
            page.clock.setSystemTime((await gym.now()) + Math.floor((random() - 0.5) * 7_200_000)),
        reload: () => random() < 0.4 && gym.reload(),
    };
    return () => pick(Object.values(moves))();
};

/** Takes the ordinary way out of whatever is showing. Fails if there is none. */
const findTheWayHome = (gym) =>
    expect(async () => {
        await gym.wait(1000);
        const exits = [
            'resume-no',
            'confirm-yes',
            'summary-done',
            'session-done',
            'editor-close',
            'tab-timer',
        ];
        if (await gym.byId('menu').isVisible()) await gym.page.keyboard.press('Escape');
        else if (await gym.byId('run').isVisible()) await gym.end();
        for (const exit of exits) {
            if (!(await gym.byId(exit).isVisible())) continue;
            await gym.byId(exit).tap({ timeout: 1000 });
            if (exit === 'tab-timer') return;
            break;
        }
        throw new Error('Not at Presets yet');
    }).toPass({ timeout: 20_000, intervals: [50] });

for (let seed = 1; seed <= SEEDS; seed++) {
    test(`monkey ${seed} breaks nothing, and loses and doubles no session`, async ({
        gym,
        page,
    }) => {
        await page.addInitScript(keepLedger);
        await gym.open({ stored: { presets: [aPreset({ sets: 2, breakSec: 15 })] } });
        await gym.start('pads');
        await addARound(gym);
        await gym.expectRun('GET READY', '0:10', '3 / 3');

        const random = seededRandom(seed);
        const move = movesOf(gym, random);
        for (let step = 0; step < STEPS; step++) {
            await move();
            await gym.wait(random() < 0.3 ? 20 : 500);
            await expect(
                page.getByRole('main', { includeHidden: true }).filter({ visible: true }).first(),
            ).toBeVisible();
        }

        await findTheWayHome(gym);
        expect(await gym.stored('runState')).toBe(null);
        const ledger = await page.evaluate(() => Object.keys(sessionStorage));
        const kept = ledger
            .filter((key) => key.startsWith('worked:'))
            .map((key) => key.slice('worked:'.length))
            .filter((id) => !ledger.includes(`removable:${id}`));
        const logged = ((await gym.stored('sessions')) ?? []).map(({ id }) => id);
        expect(logged.sort()).toEqual(kept.sort());
        expect(ledger.filter((key) => key.startsWith('lost:'))).toEqual([]);

        await gym.wait(500);
        await gym.tap(page.getByTestId(/^preset-(?!add|menu)/).first());
        await expect(gym.byId('run')).toBeVisible();
    });
}
