// Runs twice: under Jest's iOS preset, and under its Android preset.
import { activate, open, played, press, store, wait } from '@test/screens/app';

import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PhoneFiles } from '@test/phone/files';
import { aSession } from '@test/samples';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { t } from '@/locale/i18n';
import { ignoreTouchesBriefly, noteDown } from '@/services/touch-guard';
import { logSession } from '@/stores/log';
import { useSettings } from '@/stores/settings';

const files = new PhoneFiles();
for (const [name, module] of Object.entries(files.modules)) jest.doMock(name, () => module);

const SWITCHES = Object.entries(DEFAULT_SETTINGS).filter(([, on]) => typeof on === 'boolean');

const slider = () => screen.getByTestId('setting-gongVolume');

/** A slide that ends at `x`, on a track that runs from x = 14 to x = 214. */
const slideTo = async (x, state = State.END) => {
    fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: 228 } } });
    noteDown({ x: 200, y: 0, control: 'slider' });
    await act(async () =>
        fireGestureHandler(getByGestureTestId('volume-slide'), [
            { state: State.BEGAN, x: 200 },
            { state: State.ACTIVE, x: 190 },
            { state: State.ACTIVE, x },
            { state, x },
        ]),
    );
    await wait(500);
};

test(`${Platform.OS}: each native switch is named and centred, and a reader can flip it`, async () => {
    await open('/settings');
    for (const [setting, isOn] of SWITCHES) {
        const nativeSwitch = screen.getByTestId(`setting-${setting}`);
        expect(nativeSwitch).toHaveProp('accessibilityLabel', t(`settings.${setting}`));
        expect(nativeSwitch).toHaveProp('accessibilityRole', 'switch');
        expect(nativeSwitch).toHaveStyle({ alignSelf: 'center' });
        await act(async () => nativeSwitch.props.onChange({ nativeEvent: { value: !isOn } }));
        expect(useSettings.getState()[setting]).toBe(!isOn);
    }
    await press(screen.getByText('Warning beep'));
    expect(useSettings.getState().warningBeep).toBe(true);
});

test(`${Platform.OS}: a view lies over each native switch, so touches go to its row`, async () => {
    await open('/settings');
    const covers = screen
        .getByTestId('settings')
        .findAll(({ type, props }) => type === 'View' && props.style?.inset === 0);
    expect(covers.map(({ props }) => props.collapsable)).toEqual(SWITCHES.map(() => false));
    let row = screen.getByTestId('setting-backgroundAudio');
    while (!row.props.onResponderGrant || row.type !== 'View') row = row.parent;
    expect(row).toHaveProp('pointerEvents', 'auto');
    await press(row.findAll((view) => covers.includes(view))[0]);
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

test(`${Platform.OS}: a slide is stored and heard, unless it is stray or is taken away`, async () => {
    await open('/settings');
    await slideTo(94, State.CANCELLED);
    ignoreTouchesBriefly();
    await slideTo(94);
    expect(screen.getByText('100%')).toBeTruthy();
    expect([store.getAllKeys(), played]).toEqual([[], []]);

    await slideTo(94);
    expect([useSettings.getState().gongVolume, played]).toEqual([0.4, ['gong']]);
});

test(`${Platform.OS}: a backup goes to the share sheet, and comes back from the picker`, async () => {
    await open('/settings');
    await act(async () => logSession(aSession()));
    await press('setting-backup');
    files.picked = files.shared[0].bytes;
    await press('setting-erase');
    await press('confirm-yes');

    await press('setting-restore');
    expect(screen.getByText('Add 1 session?')).toBeTruthy();
    await press('confirm-yes');
    expect(JSON.parse(store.getString('sessions'))).toEqual([aSession()]);
});
