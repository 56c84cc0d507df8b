// Runs twice: under Jest's iOS preset, and under its Android preset.
import { activate, open, played, press, store, wait } from '@test/screens/app';

import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { aPreset, aSession, BUILT_INS } from '@test/samples';

import { advance, firstStep } from '@/domain/step';
import { recoverSavedRun } from '@/services/recovery';
import { endRun, startDraft, startRun } from '@/services/run-driver';
import { useLog } from '@/stores/log';
import { themes } from '@/theme/themes';

let mockCrashesAt = null;
// Every screen has a toast, so this is a way to make any of them throw.
jest.mock('@/components/overlays/toast', () => {
    const actual = jest.requireActual('@/components/overlays/toast');
    const { usePathname } = jest.requireActual('expo-router');
    const Toast = (props) => {
        if (usePathname() === mockCrashesAt) throw new Error('A fault in a screen');
        return <actual.Toast {...props} />;
    };
    return { ...actual, Toast };
});

const hostViews = (type) => screen.root.findAll((node) => node.type === type);

test(`${Platform.OS}: Tabata runs from the tap to the Summary, and into the Log`, async () => {
    await open();
    await press('preset-tabata');
    expect(screen).toHavePathname('/run');
    expect(screen.getByText('GET READY')).toBeTruthy();

    await wait(9500);
    expect(screen.getByText('WORK')).toBeTruthy();
    expect(screen.getByTestId('run-clock')).toHaveAccessibleName('0:20 left');
    await wait(20_000);
    expect(screen.getByText('REST')).toBeTruthy();
    expect(played).toEqual(expect.arrayContaining(['gong', 'beep']));

    // Android reads the header as a live region. iOS has none, and is told.
    expect(screen.getByTestId('run-status')).toHaveProp('aria-live', 'polite');
    const spoken = [
        'GET READY, round 1 of 8',
        'WORK, round 1 of 8',
        'Final seconds',
        'REST, round 1 of 8',
    ];
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
        Platform.OS === 'ios' ? spoken : [],
    );

    await wait(210_500);
    expect(screen).toHavePathname('/summary');
    expect(screen.getByText('Session complete')).toBeTruthy();
    expect(screen.getByText('8/8')).toBeTruthy();
    expect(played.at(-1)).toBe('double-gong');

    await press('summary-done');
    await press('tab-log');
    expect(screen.getByTestId('log-row')).toHaveTextContent(/Tabata.*8\/8 rounds · 3:50/);
});

test(`${Platform.OS}: Back pauses Run, and a screen reader can work every control`, async () => {
    await open();
    await press('preset-mma');
    await act(async () => router.back());
    expect(screen).toHavePathname('/run');
    expect(screen.getByText('PAUSED')).toBeTruthy();
    const round = within(screen.getByTestId('run-round')).getAllByText(/./);
    for (const text of [screen.getByTestId('run-phase'), ...round]) {
        expect(text).toHaveProp('allowFontScaling', false);
    }

    await activate('run-pause');
    await activate('run-skip');
    await wait(2000);
    await activate('run-end');
    expect(screen.getByRole('heading', { name: 'Ended early' })).toBeTruthy();
    await act(async () => router.back());
    await wait(500);
    expect(screen).toHavePathname('/');
});

test(`${Platform.OS}: a screen reader reaches the menu, and a duplicate can be saved`, async () => {
    await open();
    await activate('preset-hiit', 'options');
    await press(screen.getByText('Duplicate'));
    const nativeEvent = { text: ' Sprints ', selection: { start: 9, end: 9 }, eventCount: 1 };
    fireEvent(screen.getByTestId('editor-name'), 'change', { nativeEvent });
    await press('editor-rounds-plus');
    await press('editor-save');
    expect(screen).toHavePathname('/');
    expect(screen.getByText('Sprints')).toBeTruthy();
    expect(screen.getByText('11 × 0:40 / 0:20')).toBeTruthy();
});

test(`${Platform.OS}: a run closes an edited Editor, nothing opens beside it, and its Summary follows`, async () => {
    await open('/editor');
    await press('editor-rounds-plus');
    await act(async () => startDraft(aPreset()));
    const openScreens = () =>
        screen.getRouterState().routes[0].state.routes.map(({ name }) => name);
    expect(openScreens()).toEqual(['(tabs)', 'run']);

    // Another finger was still on "+", and one on a tab. The router reports the refusal.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await act(async () => router.push('/editor'));
    logError.mockRestore();
    expect(openScreens()).toEqual(['(tabs)', 'run']);
    await press(screen.getByTestId('tab-log', { includeHiddenElements: true }));
    expect(openScreens()).toEqual(['(tabs)', 'run']);

    await wait(2000);
    await act(async () => endRun());
    expect(openScreens()).toEqual(['(tabs)', 'summary']);

    // The draft's Editor takes the Summary's place, and gives it back.
    await press('summary-save');
    expect(openScreens()).toEqual(['(tabs)', 'editor']);
    await act(async () => router.back());
    await press('confirm-yes');
    expect(openScreens()).toEqual(['(tabs)', 'summary']);
});

test(`${Platform.OS}: a run that ends before Run has opened gets its Summary`, async () => {
    await open();
    await act(async () => {
        startRun(aPreset());
        jest.setSystemTime(Date.now() + 2000);
        endRun();
    });
    expect(screen).toHavePathname('/summary');
});

test(`${Platform.OS}: a run goes on with no screen mounted, and is shown again`, async () => {
    await open();
    await press('preset-tabata');
    screen.unmount();
    await wait(12_000);
    expect(played.at(-1)).toBe('gong');

    await open();
    expect(screen).toHavePathname('/run');
    expect(screen.getByText('WORK')).toBeTruthy();
});

test(`${Platform.OS}: a run that ends with no screen mounted gets its Summary`, async () => {
    await open();
    await press('preset-tabata');
    screen.unmount();
    await wait(241_000);

    await open();
    expect(screen).toHavePathname('/summary');
    expect(screen.getByText('Session complete')).toBeTruthy();
    await press('summary-done');
    expect(screen).toHavePathname('/');
});

test(`${Platform.OS}: a link to an old session loads the log`, async () => {
    store.set('sessions', JSON.stringify([aSession({ id: 'old' })]));
    useLog.setState({ sessions: null });
    await open('/session/old');
    expect(screen.getByText('12/12')).toBeTruthy();
});

test(`${Platform.OS}: the native stack has the app's background, and Run no swipe back`, async () => {
    await open();
    await press('preset-tabata');
    const { background } = themes.light.colors;
    const contents = hostViews('RNSScreenContentWrapper').map(({ props }) => props.style);
    expect(contents.map((style) => StyleSheet.flatten(style).backgroundColor)).toEqual([
        background,
        background,
    ]);
    expect(hostViews('RNSScreenStack').at(-1)).toHaveProp(
        'nativeContainerBackgroundColor',
        background,
    );
    expect(hostViews('RNSScreen').at(-1)).toHaveProp('gestureEnabled', false);
});

test(`${Platform.OS}: each tab has a role that the phone knows, a name and its state`, async () => {
    await open('/log');
    const role = Platform.OS === 'ios' ? 'button' : 'tab';
    expect(screen.getByRole(role, { name: 'Log', selected: true })).toBeTruthy();
    expect(screen.getByRole(role, { name: 'Settings', selected: false })).toBeTruthy();
});

test.each([
    [3000, false, 'Get ready for round 1 of 12, 0:07 left'],
    [621_000, false, 'Work in round 3 of 12, 0:49 left'],
    [681_000, false, 'Rest after round 3 of 12, 0:49 left'],
    [681_000, true, 'Rest after round 3 of 12, 0:49 left (paused)'],
    [365_000, false, 'Work in round 3 of 8, set 2 of 4, 0:15 left'],
    [541_000, false, 'Break before set 3 of 4, 0:49 left'],
])(`${Platform.OS}: the prompt names the phase (%i ms, paused: %s)`, async (ms, paused, words) => {
    await open();
    const preset = words.includes('set') ? { ...BUILT_INS.tabata, sets: 4 } : BUILT_INS.boxing;
    const { run } = firstStep(aPreset(preset), 'killed', Date.now() - ms);
    const saved = advance(run, { type: paused ? 'pause' : 'tick' }, Date.now());
    store.set('runState', JSON.stringify(saved));
    await act(async () => recoverSavedRun());
    expect(screen.getByText(words)).toBeTruthy();

    jest.setSystemTime(Date.now() + 6 * 86_400_000);
    await press('resume-yes');
    expect(screen).toHavePathname('/');
    expect(screen.getByTestId('toast')).toHaveTextContent(
        ms > 10_000 ? 'Session logged as ended early' : 'Nothing logged',
    );
});

describe(`${Platform.OS}: when a screen throws`, () => {
    let logError;
    beforeEach(() => {
        logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    });
    afterEach(() => {
        mockCrashesAt = null;
        logError.mockRestore();
    });

    test('the run goes on sounding, and Try again shows it', async () => {
        await open();
        mockCrashesAt = '/run';
        await press('preset-tabata');
        expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeTruthy();
        expect(screen.getByText('Your session is still running.')).toBeTruthy();
        await wait(12_000);
        expect(played.at(-1)).toBe('gong');

        mockCrashesAt = null;
        await press(screen.getByRole('button', { name: 'Try again' }));
        expect(screen.getByText('WORK')).toBeTruthy();
        await act(async () => endRun());
        await wait(500);
        await press('summary-done');
        expect(screen).toHavePathname('/');
        expect(router.canGoBack()).toBe(false);
    });

    test('the run can be ended there, and Try again shows its Summary', async () => {
        await open();
        mockCrashesAt = '/run';
        await press('preset-tabata');
        await wait(12_000);
        await press(screen.getByRole('button', { name: 'End session' }));
        expect(played.at(-1)).toBe('double-gong');
        expect(screen.getByText('Your session has ended.')).toBeTruthy();
        expect(screen.queryByTestId('crash-end')).toBe(null);

        mockCrashesAt = null;
        await press('crash-retry');
        expect(screen.getByRole('heading', { name: 'Ended early' })).toBeTruthy();
    });

    test('a Summary that cannot be shown is no trap, and its session is in the Log', async () => {
        await open();
        mockCrashesAt = '/summary';
        await press('preset-tabata');
        await wait(12_000);
        await act(async () => endRun());
        await wait(500);
        await press('crash-retry');
        await press('tab-log');
        expect(screen.getByTestId('log-row')).toHaveTextContent(/Tabata/);
    });
});
