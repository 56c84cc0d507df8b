import { aHistory, aSession, NOW } from '../test/samples';
import {
    comesToRest,
    enlargeText,
    expectInPlace,
    inView,
    linesOf,
    scrollBy,
    turnAndBack,
} from './support/lists';
import { contrast } from './support/picture';
import { expect, test } from './support/test';

const EMPTY = 'No sessions yet. Finish a round to see it here.';

const fromTheTop = async (gym, testId) => (await inView(gym, testId)).map(({ text }) => text);

const choose = async (gym, name) => {
    await gym.wait(400);
    await gym.tap(gym.page.getByRole('radio', { name }));
};

test('the list is newest first, and the filter narrows only the list', async ({ gym, page }) => {
    await page.setViewportSize({ width: 390, height: 1100 });
    const sessions = [
        aSession({ id: 'b', presetName: 'Middle', category: 'conditioning', workSecDone: 6048 }),
        aSession({ id: 'c', presetName: 'Newest', startedAt: '2027-01-06T07:05:00.000Z' }),
        aSession({
            id: 'a',
            presetName: 'Oldest',
            startedAt: '2026-12-14T00:00:00.000Z',
            status: 'ended_early',
            note: `\n Sharp\njab ${'and hook '.repeat(20)}`,
        }),
    ];
    await gym.open({ path: '/log', stored: { sessions } });
    await expect
        .poll(() => fromTheTop(gym, 'log-row'))
        .toEqual([
            'Newest | Sparring | 12/12 rounds · 47:00 work + rest | Wed 6 Jan, 7:05 AM · Completed',
            'Middle | Conditioning | 12/12 rounds · 1:51:48 work + rest | Tue 5 Jan, 6:00 PM · Completed',
            expect.stringMatching(/^Oldest.*Ended early \| Sharp jab and hook/),
        ]);
    expect((await page.getByText('Sharp jab').boundingBox()).height).toBe(20);

    const chart = await gym.byId('log-chart').innerHTML();
    await choose(gym, 'Conditioning');
    await expect(gym.byId('log-row')).toHaveText([/^Middle/]);
    await expect(gym.byId('log-ratio')).toHaveText('Conditioning : Sparring = 1.4 : 1');
    expect(await gym.byId('log-chart').innerHTML()).toBe(chart);
});

for (const [when, now, starts, dates, mondays] of [
    [
        'New Year',
        '2027-01-06T18:00Z',
        ['2027-01-04T00:00Z', '2027-01-03T23:59Z', '2026-12-28T00:00Z', '2026-12-27T23:59Z'],
        ['4 – 10 Jan', '28 Dec – 3 Jan', '21 – 27 Dec 2026'],
        ['4 January', '28 December', '21 December'],
    ],
    [
        'a clock change',
        '2027-03-31T18:00Z',
        ['2027-03-28T23:00Z', '2027-03-28T22:59Z', '2027-03-22T00:00Z', '2027-03-21T23:59Z'],
        ['29 Mar – 4 Apr', '22 – 28 Mar', '15 – 21 Mar'],
        ['29 March', '22 March', '15 March'],
    ],
]) {
    test(`week headers leave out zeros, and agree with the chart across ${when}, under each filter`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width: 390, height: 1300 });
        const sessions = [
            { roundsCompleted: 1, workSecDone: 180 },
            { roundsCompleted: 8, workSecDone: 160, category: 'conditioning' },
            { roundsCompleted: 12, workSecDone: 2160 },
            { roundsCompleted: 0, workSecDone: 2, category: 'conditioning' },
        ].map((fields, index) =>
            aSession({ ...fields, id: `s${index}`, startedAt: new Date(starts[index]).toJSON() }),
        );
        const minutes = [
            ['3', '0'],
            ['36', '2.7'],
            ['0', '<0.1'],
        ];
        const headers = [
            '1 sparring round | Sparring 3 min',
            '12 sparring rounds | Sparring 36 min | Conditioning 2.7 min',
            'Conditioning <0.1 min',
        ].map((figures, index) => `${dates[index]} | ${figures}`);
        await gym.open({ path: '/log', now: Date.parse(now), stored: { sessions } });

        for (const [filter, shown] of Object.entries({
            Sparring: headers.slice(0, 2),
            Conditioning: headers.slice(1),
            All: headers,
        })) {
            await choose(gym, filter);
            await expect.poll(() => fromTheTop(gym, 'log-week')).toEqual(shown);
            const spoken = await gym.byId('log-chart').getAttribute('aria-label');
            minutes.forEach(([sparring, conditioning], index) =>
                expect(spoken).toContain(
                    `Week of ${mondays[index]}: ${sparring} min sparring, ${conditioning} min conditioning`,
                ),
            );
        }
    });
}

test('the chart reads without colour, fits a phone on its side, and moves on with the weeks', async ({
    gym,
    page,
}) => {
    const sessions = [
        aSession(),
        aSession({ id: 'b', category: 'conditioning', workSecDone: 900 }),
    ];
    await gym.open({ path: '/log', now: Date.parse('2027-01-10T23:59:50Z'), stored: { sessions } });
    const lower = await gym.byId('log-bar-7-sparring').boundingBox();
    for (const [colorScheme, fill] of [
        ['light', /^#cc7700/],
        ['dark', /^#fbbf24/],
    ]) {
        await page.emulateMedia({ colorScheme });
        await expect(gym.byId('log-bar-7-sparring')).toHaveAttribute('fill', fill);
        const picture = await gym.picture();
        const [sparring, gap, conditioning] = [6, -1, -8].map((dy) =>
            picture.at(lower.x + lower.width / 2, lower.y + dy),
        );
        expect(gap).toEqual(picture.at(20, lower.y));
        expect(contrast(sparring, conditioning)).toBeGreaterThanOrEqual(2.4);
        expect(contrast(sparring, gap)).toBeGreaterThanOrEqual(3);
        expect(contrast(conditioning, gap)).toBeGreaterThanOrEqual(3);
    }

    await gym.resize(844, 390);
    for (const id of ['log-chart', 'log-ratio', 'log-row']) {
        await expect(gym.byId(id).first()).toBeInViewport({ ratio: 1 });
    }
    const label = gym.byId('log-chart').getByText('4 Jan');
    expect((await gym.centre('log-bar-7-sparring')).x).toBeCloseTo((await gym.centre(label)).x, 0);

    // Sunday midnight passes while the Log is open, and seven weeks while the app is away.
    await gym.wait(10_000);
    await expect(gym.byId('log-bar-6-sparring')).toBeVisible();
    await gym.setVisibility('hidden');
    await page.clock.setSystemTime('2027-03-01T00:00:00Z');
    await gym.setVisibility('visible');
    await expect(gym.text('Nothing logged in the last 8 weeks.')).toBeVisible();
    await expect(gym.byId('log-chart')).toBeHidden();
});

test("with large text, the ratio's figures stay together and the chart's labels stay apart", async ({
    gym,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await gym.open({ path: '/log', stored: { sessions: aHistory(100) } });
    const card = gym.byId('log-chart').locator('..');
    for (let step = 0; step < 8; step++) {
        await enlargeText(card, 1.5 ** (1 / 8));
        expect.soft((await linesOf(gym.byId('log-ratio'))).at(-1)).toMatch(/\d\.\d : 1$/);
    }
    const labels = await gym.byId('log-chart').evaluate((chart) =>
        [...chart.querySelectorAll('[dir=auto]')].flatMap((label) => {
            const range = document.createRange();
            range.selectNodeContents(label);
            return [...range.getClientRects()]
                .filter(({ width }) => width > 0)
                .map((box) => box.toJSON());
        }),
    );
    const collide = (a, b) =>
        a.right + 2 > b.left && b.right + 2 > a.left && a.bottom > b.top && b.bottom > a.top;
    expect(labels.filter((a) => labels.some((b) => a !== b && collide(a, b))).length).toBe(0);
    await expect(gym.byId('log-chart')).toHaveText(/016\sNov23307\sDec1421284\sJan$/);
});

test('a scrolled Log keeps its place and order when turned, until its tab or a new session leads to the top', async ({
    gym,
    page,
}) => {
    // One week, so that only rows lie between rows. The oldest is stored last, as after a restore.
    const sessions = aHistory(40, NOW, 1)
        .map((one, index) => ({ ...one, presetName: `Drill ${index}.` }))
        .reverse();
    await gym.open({ path: '/log', stored: { sessions } });
    await scrollBy(gym, 'log-row', 2200);
    const named = ({ text }) => gym.byId('log-row').filter({ hasText: text.split('.')[0] + '.' });
    const row = named((await inView(gym, 'log-row'))[1]);
    await row.evaluate((element) => element.scrollIntoView());
    await expectInPlace(gym, 'log-row', row);
    await turnAndBack(gym, () => expectInPlace(gym, 'log-row', row));
    await gym.tap(row);
    await expect(gym.byId('session')).toBeVisible();
    await turnAndBack(gym);
    await gym.wait(400);
    await gym.tap('session-done');
    await expectInPlace(gym, 'log-row', row);

    await scrollBy(gym, 'log-row', -400);
    const [, first, ...rest] = await inView(gym, 'log-row');
    await named(first).focus();
    for (const next of rest) {
        await page.keyboard.press('Tab');
        await expect(named(next)).toBeFocused();
    }

    await gym.tap('tab-log');
    await comesToRest(gym, 'log-row');
    await expect(gym.byId('log-chart')).toBeInViewport({ ratio: 1 });

    // A deletion and another tab's tap keep the place, and a new session does not.
    await scrollBy(gym, 'log-row', 10_000);
    for (const target of [named({ text: 'Drill 0' }), 'session-delete', 'confirm-yes']) {
        await gym.wait(400);
        await gym.tap(target);
    }
    await expect(named({ text: 'Drill 0' })).toHaveCount(0);
    await expect(named({ text: 'Drill 1' })).toBeInViewport();
    await gym.wait(400);
    for (const tab of ['tab-timer', 'tab-log']) await gym.tap(tab);
    await comesToRest(gym, 'log-row');
    await expect(gym.byId('log-chart')).not.toBeInViewport();
    await gym.tap('tab-timer');
    await gym.start('tabata');
    await page.clock.fastForward('05:00');
    for (const target of ['summary-done', 'tab-log']) {
        await gym.wait(400);
        await gym.tap(target);
    }
    await expect(gym.byId('log-row').filter({ hasText: 'Tabata' })).toBeInViewport({ ratio: 1 });
});

test.describe('with a zone that can change', () => {
    // Chromium takes the zone from one party only, and here that is the test.
    test.use({ timezoneId: '', locale: 'en-GB' });

    test('a British browser has 24 hours, and times and weeks follow a change of zone', async ({
        gym,
    }) => {
        const moveTo = (timezoneId) =>
            gym.cdp.send('Emulation.setTimezoneOverride', { timezoneId });
        await moveTo('Europe/London');
        const sessions = [aSession({ startedAt: '2027-01-03T20:00:00.000Z' })];
        await gym.open({ path: '/log', stored: { sessions } });
        await expect(gym.byId('log-row')).toContainText('Sun 3 Jan, 20:00');
        await moveTo('Asia/Karachi');
        await gym.wait(60_000);
        await expect(gym.byId('log-row')).toContainText('Mon 4 Jan, 01:00');
        await expect(gym.byId('log-week')).toContainText('4 – 10 Jan');
        await expect(gym.byId('log-bar-7-sparring')).toBeVisible();
    });
});

test('a damaged log says so, above whatever is left of it', async ({ gym }) => {
    await gym.open({ path: '/log', stored: { sessions: '[{"id":"cut off' } });
    await expect(gym.byId('log')).toHaveText(/^LogThe log is damaged.*restore it in Settings\.$/);

    await gym.tap('tab-timer');
    await gym.store({ sessions: [aSession(), { id: 'bad' }] });
    await gym.reload();
    await gym.tap('tab-log');
    await expect(gym.byId('log-row')).toBeInViewport();
    await choose(gym, 'Conditioning');
    await expect(gym.byId('log-row')).toHaveCount(0);
    await expect(gym.text('The log is damaged')).toBeInViewport();
    await expect(gym.byId('log')).not.toContainText('sessions yet');
});

test('Erase leaves no chart and no filter behind', async ({ gym, page }) => {
    await gym.open({ path: '/log', stored: { sessions: [aSession()] } });
    await choose(gym, 'Conditioning');
    await expect(gym.text('No conditioning sessions yet.')).toBeVisible();
    const go = async (...targets) => {
        for (const target of targets) await gym.wait(400).then(() => gym.tap(target));
    };
    await go('tab-settings', 'setting-erase', 'confirm-yes', 'tab-log');
    await expect(gym.byId('log')).toHaveText(`Log${EMPTY}`);

    await go('tab-timer', 'preset-mma');
    await page.clock.fastForward('30:00');
    await go('summary-done', 'tab-log');
    await expect(gym.byId('log-row')).toContainText('MMA');
});

test('a long log is read only when it is opened, and only what is in view is drawn', async ({
    gym,
}) => {
    await gym.open({ stored: { sessions: aHistory(5000) } });
    await gym.start('boxing');
    await gym.wait(500);
    await gym.end();
    await gym.wait(400);
    expect(await gym.probe('reads')).not.toContain('sessions');
    await gym.tap('tab-log');
    await expect(gym.byId('log-row').first()).toBeVisible();
    await gym.tap(gym.byId('log-row').first());
    await gym.byId('session-note').fill('Drawn under another screen too');
    await gym.wait(1000);
    await gym.tap('session-done');
    await expect(gym.byId('log-row').first()).toContainText('Drawn under another screen too');
    expect(await gym.byId('log-row').count()).toBeLessThan(8);
});
