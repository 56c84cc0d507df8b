// Drives the whole app under Jest's phone presets. Import this before anything from `@/`, so that
// the mocks are in place when the app's modules load.
import { played } from './native-mocks';

import { afterEach, jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { endRun, tick } from '@/services/run-driver';
import { deviceStore } from '@/storage/device-store';
import { eraseAllData } from '@/stores/erase';
import { useNotice } from '@/stores/notice';

export { played };

/** A `MemoryStore`, in place of MMKV. */
export const store = deviceStore;

export const wait = async (ms) => {
    for (let left = ms; left > 0; left -= 1000) {
        await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
    }
};

/** Presses an element, or the one with this test id, and waits out the touch guard. */
export const press = async (element) => {
    fireEvent.press(typeof element === 'string' ? screen.getByTestId(element) : element, {
        nativeEvent: {},
    });
    await wait(500);
};

/** Works a control as a screen reader does. */
export const activate = async (testId, actionName = 'activate') => {
    fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
    await wait(500);
};

/** Mounts the screens. The stores and services live on between calls, as they do on Android. */
export const open = async (initialUrl = '/') => {
    renderRouter('src/routes', { initialUrl });
    // Each render installs new fake timers, which restart the monotonic clock and drop the run's.
    performance.now = () => Date.now();
    await act(async () => tick());
    await wait(500);
};

// Every test starts with no run, no data and no recorded calls, in whatever order they run.
afterEach(async () => {
    Object.assign(store, { failing: false, failingReads: false });
    await act(async () => {
        endRun();
        eraseAllData();
        useNotice.setState(null);
    });
    await wait(500);
    played.length = 0;
    jest.clearAllMocks();
});
