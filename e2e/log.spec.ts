import { aHistory, aSession } from '../test/samples';
import { contrast } from './support/picture';
import { expect, test } from './support/test';

const EMPTY = 'No sessions yet. Finish a round to see it here.';

/** A list reuses its rows, so their order on screen is not their order in the page. */
const fromTheTop = (gym, testId) =>
    gym
        .byId(testId)
        .evaluateAll((elements) =>
            elements
                .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
                .map(({ innerText }) => innerText.replaceAll('\n', ' | ')),
        );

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
            'Newest | Sparring | 12/12 rounds · 47:00 | Wed 6 Jan, 07:05 · Completed',
            'Middle | Conditioning | 12/12 rounds · 1:51:48 | Tue 5 Jan, 18:00 · Completed',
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
    test(`week headers agree with the chart across ${when}, under each filter`, async ({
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
        const weeks = [
            ['1 sparring round', '3', '0'],
            ['12 sparring rounds', '36', '2.7'],
            ['0 sparring rounds', '0', '<0.1'],
        ];
        const headers = weeks.map(
            ([rounds, sparring, conditioning], index) =>
                `${dates[index]} | ${rounds} | Sparring ${sparring} min | Conditioning ${conditioning} min`,
        );
        await gym.open({ path: '/log', now: Date.parse(now), stored: { sessions } });

        for (const [filter, shown] of Object.entries({
            Sparring: headers.slice(0, 2),
            Conditioning: headers.slice(1),
            All: headers,
        })) {
            await choose(gym, filter);
            await expect.poll(() => fromTheTop(gym, 'log-week')).toEqual(shown);
            const spoken = await gym.byId('log-chart').getAttribute('aria-label');
            weeks.forEach(([, sparring, conditioning], index) =>
                expect(spoken).toContain(
                    `Week of ${mondays[index]}: ${sparring} min sparring, ${conditioning} min conditioning`,
                ),
            );
        }
    });
}

for (const colorScheme of ['light', 'dark']) {
    test(`a bar's two parts differ without colour, from each other and from the card (${colorScheme})`, async ({
        gym,
        page,
    }) => {
        await page.emulateMedia({ colorScheme });
        const sessions = [
            aSession(),
            aSession({ id: 'b', category: 'conditioning', workSecDone: 900 }),
        ];
        await gym.open({ path: '/log', stored: { sessions } });
        const lower = await gym.byId('log-bar-7-sparring').boundingBox();
        const picture = await gym.picture();
        const [sparring, gap, conditioning] = [6, -1, -8].map((dy) =>
            picture.at(lower.x + lower.width / 2, lower.y + dy),
        );
        expect(gap).toEqual(picture.at(20, lower.y));
        expect(contrast(sparring, conditioning)).toBeGreaterThanOrEqual(2.4);
        expect(contrast(sparring, gap)).toBeGreaterThanOrEqual(3);
        expect(contrast(conditioning, gap)).toBeGreaterThanOrEqual(3);
    });
}

test('on its side the phone shows the chart, the ratio and a session, with bars over their weeks', async ({
    gym,
    page,
}) => {
    await gym.open({ path: '/log', stored: { sessions: [aSession()] } });
    await page.setViewportSize({ width: 844, height: 390 });
    for (const id of ['log-chart', 'log-ratio', 'log-row']) {
        await expect(gym.byId(id)).toBeInViewport({ ratio: 1 });
    }
    const label = gym.byId('log-chart').getByText('4 Jan');
    expect((await gym.centre('log-bar-7-sparring')).x).toBeCloseTo((await gym.centre(label)).x, 0);
});

test('the Log moves on at Sunday midnight while it is open, and while the app is away', async ({
    gym,
    page,
}) => {
    const now = Date.parse('2027-01-10T23:59:50Z');
    await gym.open({ path: '/log', now, stored: { sessions: [aSession()] } });
    await expect(gym.byId('log-bar-7-sparring')).toBeVisible();
    await gym.wait(10_000);
    await expect(gym.byId('log-bar-6-sparring')).toBeVisible();

    await gym.setVisibility('hidden');
    await page.clock.setSystemTime('2027-03-01T00:00:00Z');
    await gym.setVisibility('visible');
    await expect(gym.text('Nothing logged in the last 8 weeks.')).toBeVisible();
    await expect(gym.byId('log-chart')).toBeHidden();
});

test.describe('with a zone that can change', () => {
    // Chromium takes the zone from one party only, and here that is the test.
    test.use({ timezoneId: '' });

    test('times and weeks follow a change of zone', async ({ gym }) => {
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
