// Runs twice: under Jest's iOS preset, and under its Android preset.
import { activate, open, played, press, store, wait } from '@test/screens/app';

import { expect, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { useSettings } from '@/stores/settings';

const SWITCHES = {
    keepAwake: 'Keep screen awake',
    backgroundAudio: 'Background audio',
    duckOthers: 'Duck other audio',
    warningBeep: 'Warning beep',
    countdown: 'Countdown to work',
};

const slider = () => screen.getByTestId('setting-gongVolume');
const pageScrolls = () =>
    screen.getByTestId('settings').find(({ type }) => type === 'RCTScrollView').props.scrollEnabled;

/** Calls the slider's handler as React Native does. Its track runs from x = 50 to x = 250. */
const send = (handler, pageX, pageY) =>
    act(async () => {
        slider().props.onLayout({ nativeEvent: { layout: { width: 228 } } });
        slider().props[handler]({ nativeEvent: { pageX, pageY, locationX: pageX - 36 } });
    });

test(`${Platform.OS}: each native switch is named and centred, and a reader can flip it`, async () => {
    await open('/settings');
    for (const [setting, name] of Object.entries(SWITCHES)) {
        const nativeSwitch = screen.getByTestId(`setting-${setting}`);
        expect(nativeSwitch).toHaveProp('accessibilityLabel', name);
        expect(nativeSwitch).toHaveProp('accessibilityRole', 'switch');
        expect(nativeSwitch).toHaveStyle({ alignSelf: 'center' });
        await act(async () => nativeSwitch.props.onChange({ nativeEvent: { value: false } }));
        expect(useSettings.getState()[setting]).toBe(false);
    }
    await press(screen.getByText('Warning beep'));
    expect(useSettings.getState().warningBeep).toBe(true);
});

test(`${Platform.OS}: a view lies over each native switch, so touches go to its row`, async () => {
    await open('/settings');
    const covers = screen
        .getByTestId('settings')
        .findAll(({ type, props }) => type === 'View' && props.style?.inset === 0);
    expect(covers.map(({ props }) => props.collapsable)).toEqual(Array(5).fill(false));
    let row = screen.getByTestId('setting-backgroundAudio');
    while (!row.props.onResponderGrant || row.type !== 'View') row = row.parent;
    expect(row).toHaveProp('pointerEvents', 'auto');
    await press(covers[0]);
    expect(useSettings.getState().backgroundAudio).toBe(false);
});

test(`${Platform.OS}: the slider is 48 pt high, and a screen reader can read and move it`, async () => {
    await open('/settings');
    expect(slider()).toHaveStyle({ height: 48 });
    expect(slider()).toHaveProp('pointerEvents', 'box-only');
    expect(slider()).toHaveProp('accessibilityRole', 'adjustable');
    expect(slider()).toHaveAccessibleName('Gong volume');

    for (const action of ['increment', 'decrement', 'decrement', 'increment']) {
        await activate('setting-gongVolume', action);
    }
    expect(slider()).toHaveAccessibilityValue({ text: '95%' });
    expect(useSettings.getState().gongVolume).toBe(0.95);
});

test(`${Platform.OS}: a slide holds the page still, and is stored and heard on release`, async () => {
    await open('/settings');
    await send('onResponderGrant', 240, 500);
    await send('onResponderMove', 220, 502);
    await send('onResponderMove', 130, 380);
    expect(screen.getByText('40%')).toBeTruthy();
    expect([pageScrolls(), slider().props.onResponderTerminationRequest()]).toEqual([false, false]);
    expect(store.getAllKeys()).toEqual([]);

    await send('onResponderRelease', 130, 380);
    await wait(100);
    expect(useSettings.getState().gongVolume).toBe(0.4);
    expect([pageScrolls(), played]).toEqual([true, ['gong']]);
});

test.each(['onResponderTerminate', 'onResponderRelease'])(
    `${Platform.OS}: an upward swipe on the slider stores nothing (%s)`,
    async (ending) => {
        await open('/settings');
        await send('onResponderGrant', 60, 500);
        await send('onResponderMove', 62, 480);
        await send('onResponderMove', 150, 470);
        expect([pageScrolls(), slider().props.onResponderTerminationRequest()]).toEqual([
            true,
            true,
        ]);
        await send(ending, 150, 470);
        await wait(100);
        expect(screen.getByText('100%')).toBeTruthy();
        expect([store.getAllKeys(), played]).toEqual([[], []]);
    },
);
