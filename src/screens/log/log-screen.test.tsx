// Runs twice: under Jest's iOS preset, and under its Android preset.
import { open } from '@test/screens/app';

import { expect, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';

import { logSession } from '@/stores/log';
import { aSession } from '@test/samples';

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
