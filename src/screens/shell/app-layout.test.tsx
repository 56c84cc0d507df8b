// Runs twice: under Jest's iOS preset, and under its Android preset.
import { afterEach, expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { eraseAllData } from '@/stores/erase';
import { useSettings } from '@/stores/settings';

const mockPlayed = [];

jest.mock('expo-audio', () => {
    const names = ['gong', 'double-gong', 'beep', 'keep-alive'];
    return {
        setAudioModeAsync: async () => {},
        createAudioPlayer: () => {
            const name = names.shift();
            const nothing = async () => {};
            return {
                play: () => name !== 'keep-alive' && mockPlayed.push(name),
                ...{ pause: nothing, seekTo: nothing, remove: nothing, addListener: nothing },
                setActiveForLockScreen: nothing,
            };
        },
    };
});
jest.mock('@/storage/device-store', () => ({
    deviceStore: new (jest.requireActual('@/storage/memory-store').MemoryStore)(),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Nothing is laid out in Jest, and a list with no size would show no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const wait = async (ms) => {
    for (let left = ms; left > 0; left -= 1000) {
        await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
    }
};
const press = async (element) => {
    fireEvent.press(typeof element === 'string' ? screen.getByTestId(element) : element, {
        nativeEvent: {},
    });
    await wait(500);
};
const activate = async (testId, actionName = 'activate') => {
    fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
    await wait(500);
};
const open = async (initialUrl = '/') => {
    renderRouter('src/routes', { initialUrl });
    // Each render restarts the fake monotonic clock, while the app lives on from the last test.
    performance.now = () => Date.now();
    await wait(500);
};

afterEach(async () => {
    await act(async () => eraseAllData());
    mockPlayed.length = 0;
});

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
    expect(mockPlayed).toEqual(['gong', 'beep', 'gong']);

    // Android reads the header as a live region. iOS has none, and is told.
    expect(screen.getByTestId('run-header')).toHaveProp('aria-live', 'polite');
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
    expect(mockPlayed.at(-1)).toBe('double-gong');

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
    for (const id of ['run-phase', 'run-round']) {
        expect(screen.getByTestId(id)).toHaveProp('allowFontScaling', false);
    }

    await activate('run-pause');
    await activate('run-skip');
    await wait(2000);
    await activate('run-end');
    expect(screen.getByText('Ended early')).toBeTruthy();
    await act(async () => router.back());
    await wait(500);
    expect(screen).toHavePathname('/');
});

test(`${Platform.OS}: a screen reader reaches the menu, and a duplicate can be saved`, async () => {
    await open();
    await activate('preset-hiit', 'options');
    await press(screen.getByText('Duplicate'));
    fireEvent.changeText(screen.getByTestId('editor-name'), ' Sprints ');
    await press('editor-rounds-plus');
    await press('editor-save');
    expect(screen).toHavePathname('/');
    expect(screen.getByText('Sprints')).toBeTruthy();
    expect(screen.getByText('11 × 0:40 / 0:20')).toBeTruthy();
});

test(`${Platform.OS}: Settings switches and slides`, async () => {
    await open('/settings');
    fireEvent(screen.getByTestId('setting-keepAwake'), 'valueChange', false);
    fireEvent(screen.getByTestId('setting-gongVolume'), 'slidingComplete', 40);
    await wait(500);
    expect(useSettings.getState()).toMatchObject({ keepAwake: false, gongVolume: 0.4 });
    expect(screen.getByText('40%')).toBeTruthy();
    expect(mockPlayed).toEqual(['gong']);
});

test(`${Platform.OS}: a run goes on with no screen mounted, and is shown again`, async () => {
    await open();
    await press('preset-tabata');
    screen.unmount();
    await wait(12_000);
    expect(mockPlayed).toEqual(['gong']);

    await open();
    expect(screen).toHavePathname('/run');
    expect(screen.getByText('WORK')).toBeTruthy();
    await activate('run-end');
});
