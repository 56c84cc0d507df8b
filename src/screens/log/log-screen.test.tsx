// Runs twice: under Jest's iOS preset, and under its Android preset.
import { open, store } from '@test/screens/app';

import { expect, jest, test } from '@jest/globals';
import { getCalendars } from 'expo-localization';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';

import { editSession, logSession, useLog } from '@/stores/log';
import { vault } from '@/stores/saving';
import { aSession } from '@test/samples';

jest.mock('expo-localization', () => ({
    getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

const openWithSession = async () => {
    await open('/log');
    await act(async () => logSession(aSession({ startedAt: new Date().toISOString() })));
};

const turnTo = (width, height) =>
    act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

test(`${Platform.OS}: the native bars get points, and new ones when the phone is turned`, async () => {
    await openWithSession();
    // The page's gutters, the card's padding and the scale leave this much for eight bars.
    for (const [width, height, plotWidth] of [
        [390, 844, 286],
        [844, 390, 326],
    ]) {
        await turnTo(width, height);
        const bar = screen.getByTestId('log-bar-7-sparring').props;
        expect(bar.x + bar.width / 2).toBeCloseTo((plotWidth * 7.5) / 8);
    }
});

test(`${Platform.OS}: the chart is one named image, weeks are headings and rows are buttons`, async () => {
    await openWithSession();
    expect(screen.getByTestId('log-chart').props).toMatchObject({
        accessible: true,
        role: 'img',
        'aria-label': expect.stringMatching(/36 min sparring, 0 min conditioning$/),
    });
    expect(screen.getByRole('heading', { name: /\d.* – \d/ })).toBeTruthy();
    expect(screen.getByRole('button', { name: /^Boxing/ })).toHaveProp('testID', 'log-row');
});

test(`${Platform.OS}: a note redraws only its row, and a category also the week and the chart`, async () => {
    await openWithSession();
    const now = new Date().toISOString();
    await act(async () => logSession(aSession({ id: 'edited', startedAt: now })));
    const drawn = () =>
        ['log-chart', 'log-week', 'log-row'].flatMap((testId) =>
            screen.getAllByTestId(testId).map(({ props }) => props),
        );
    const redrawnBy = async (edit) => {
        const before = drawn();
        await act(async () => editSession('edited', edit));
        return drawn().flatMap((props) => (before.includes(props) ? [] : props.testID));
    };

    expect(await redrawnBy({ note: 'Southpaw' })).toEqual(['log-row']);
    expect(screen.getByText('Southpaw')).toBeTruthy();
    expect(await redrawnBy({ category: 'conditioning' })).toEqual([
        'log-chart',
        'log-week',
        'log-row',
    ]);
    expect(screen.getByTestId('log-chart').props['aria-label']).toMatch(
        /36 min sparring, 36 min conditioning$/,
    );
});

test(`${Platform.OS}: times follow the phone's 12 or 24 hours, also when that setting changes`, async () => {
    await open('/log');
    await act(async () =>
        logSession(aSession({ startedAt: new Date(2027, 0, 5, 19, 30).toJSON() })),
    );
    expect(screen.getByTestId('log-row')).toHaveTextContent(/Tue 5 Jan, 19:30 ·/);
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByTestId('log-row')).toHaveTextContent(/Tue 5 Jan, 7:30 PM ·/);
});

test(`${Platform.OS}: a log that cannot be read says so, until it can be`, async () => {
    store.set('sessions', JSON.stringify([aSession()]));
    store.failingReads = true;
    useLog.setState({ sessions: null });
    await open('/log');
    expect(screen.getByText('The log cannot be read')).toBeTruthy();
    expect(screen.queryByText(/No sessions yet/)).toBe(null);

    store.failingReads = false;
    await act(async () => vault.flush());
    expect(screen.queryByTestId('log-trouble')).toBe(null);
    expect(screen.getByTestId('log-row')).toHaveTextContent(/^Boxing/);
});
