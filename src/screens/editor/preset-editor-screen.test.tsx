// Runs twice: under Jest's iOS preset, and under its Android preset.
import { open, press, store, wait } from '@test/screens/app';

import { expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions, Platform, processColor, ScrollView } from 'react-native';

import { endRun } from '@/services/run-driver';
import { logSession } from '@/stores/log';
import { themes } from '@/theme/themes';
import { aSession } from '@test/samples';

// The presets' stand-ins pass every prop through. The real two drop some, as on a phone.
jest.unmock('react-native/Libraries/Text/Text');
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const hosts = (testId, matches) =>
    screen
        .getByTestId(testId)
        .findAll(({ type, props }) => typeof type === 'string' && matches(props));
const liveRegions = (testId) =>
    hosts(testId, ({ accessibilityLiveRegion }) => accessibilityLiveRegion === 'polite');
/** A stepper's reading is a live region too. */
const problemLines = (testId) => liveRegions(testId).filter(({ props }) => props.children === null);
const wordsIn = (regions) => regions.map(({ children }) => children.join(''));
const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

let eventCount = 0;
/** Sends what a native input does after an edit: the change, and then the cursor's new place. */
const type = async (testId, text, cursor = text.length) => {
    const selection = { start: cursor, end: cursor };
    const send = (handler, nativeEvent) =>
        act(async () => screen.getByTestId(testId).props[handler]({ nativeEvent }));
    await send('onChange', { text, selection, eventCount: ++eventCount });
    await send('onSelectionChange', { selection });
};

test(`${Platform.OS}: a problem reaches a live region that was already there`, async () => {
    await open('/editor');
    const regions = problemLines('editor');
    expect(wordsIn(regions)).toEqual(['', '', '', '']);
    expect(regions.map(({ props }) => props.accessible)).toEqual([false, false, false, false]);

    await press('editor-signalSec-30');
    await press('editor-workSec-20');
    await press('editor-save');
    expect(wordsIn(regions)).toEqual(['Enter a name', '', '', 'Signal must be shorter than work']);
    // iOS has no live regions, and is told.
    expect(announced()).toEqual(
        Platform.OS === 'ios' ? ['Signal must be shorter than work', 'Enter a name'] : [],
    );
});

test(`${Platform.OS}: every control of the Editor has a role and a name of its own`, async () => {
    await open('/editor');
    const controls = hosts(
        'editor',
        ({ accessible, role }) => accessible && /button|radio/.test(role),
    );
    const names = controls.map(
        (control) => control.props.accessibilityLabel ?? within(control).getByText(/./).children[0],
    );
    // 16 steps, 17 chips, 2 categories, Cancel, Start once and Save.
    expect(new Set(names).size).toBe(38);
    const chosen = names.filter((_name, at) => controls[at].props.accessibilityState.checked);
    expect(chosen).toEqual(['Sparring', 'Work 3:00', 'Rest 1:00', 'Signal every Off']);

    expect(screen.getByTestId('editor-name')).toHaveProp('accessibilityLabel', 'Name');
    await press('editor-workSec-minutes-plus');
    expect(screen.getByTestId('editor-workSec-minutes-plus').props).toMatchObject({
        accessibilityLabel: 'Increase Work minutes',
        accessibilityValue: { text: '4' },
    });
    await press('editor-rounds-plus');
    expect(
        liveRegions('editor').some(
            (region) => region.findAllByProps({ testID: 'editor-rounds' }).length > 0,
        ),
    ).toBe(true);
    expect(announced()).toEqual(Platform.OS === 'ios' ? ['4 min', '4'] : []);
});

test(`${Platform.OS}: a colour drawn after a change of theme reaches the native view`, () => {
    const { diff } = jest.requireActual(
        'react-native/Libraries/ReactNative/ReactFabricPublicInstance/ReactNativeAttributePayload',
    );
    const attributes = jest.requireActual(
        'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
    ).default;
    // unistyles has recoloured the view, and React still holds the colour of the other theme.
    const isSent = (held, drawn) =>
        diff({ color: held }, { color: drawn }, attributes)?.color === processColor(drawn);

    const unsent = Object.entries(themes.light.colors).flatMap(([lightRole, light]) =>
        Object.entries(themes.dark.colors)
            .filter(([, dark]) => !isSent(light, dark) || !isSent(dark, light))
            .map(([darkRole]) => `${lightRole} / ${darkRole}`),
    );
    expect(unsent).toEqual([]);
});

test(`${Platform.OS}: with the keyboard up, a tap acts, and a field clears the footer`, async () => {
    await open('/editor');
    // The library's mock makes its scroll view a plain one.
    const { props } = within(screen.getByTestId('editor')).UNSAFE_getByType(ScrollView);
    expect(props.keyboardShouldPersistTaps).toBe('handled');
    const [footer] = hosts('editor', ({ style }) => style?.borderTopWidth === 1);
    expect(props.bottomOffset).toBeGreaterThan(footer.props.style.minHeight);
});

test(`${Platform.OS}: Start leaves no Editor under Run, and asks nothing`, async () => {
    await open();
    await press('preset-add');
    await press('editor-workSec-120');
    await press('editor-start');
    expect(screen).toHavePathname('/run');
    expect(screen.queryByTestId('editor', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByText('Discard changes?')).toBeNull();

    await wait(8 * 60_000 + 10_000);
    expect(screen).toHavePathname('/summary');
    expect(screen.getByText('3 × 2:00')).toBeTruthy();
    await act(async () => router.back());
    await wait(500);
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
    expect(store.getString('presets')).toBeUndefined();
});

test(`${Platform.OS}: a draft that logs nothing comes back, and Back then asks`, async () => {
    await open();
    await press('preset-add');
    await press('editor-workSec-20');
    await press('editor-start');
    await act(async () => endRun());
    await wait(500);
    expect(screen.getByTestId('editor-workSec-20')).toBeChecked();

    await act(async () => router.back());
    await press('confirm-yes');
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
});

test(`${Platform.OS}: with text at 200%, steppers take a line each`, async () => {
    const lineOf = (testId) => {
        let view = screen.getByTestId(testId);
        while (!view.findAllByProps({ testID: 'editor-workSec-seconds' }).length)
            view = view.parent;
        return view.props.style.flexDirection;
    };
    const usual = Dimensions.get('window');
    const show = (window) => act(async () => Dimensions.set({ window }));
    await open('/editor');
    await show({ ...usual, width: 375, fontScale: 1 });
    expect(lineOf('editor-workSec-minutes')).toBe('row');
    await show({ ...usual, width: 375, fontScale: 2 });
    expect(lineOf('editor-workSec-minutes')).toBe('column');
    await show(usual);
});

test(`${Platform.OS}: a letter refused in a full note puts the native cursor back`, async () => {
    const { Commands } = jest.requireActual(
        Platform.OS === 'ios'
            ? 'react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent'
            : 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent',
    );
    const sent = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation(() => {});
    const note = 'a'.repeat(200);
    logSession(aSession({ note }));
    await open('/session/session');

    await type('session-note', `${note}a`, 51);
    await type('session-note', `${note}a`, 51);
    expect(sent.mock.calls.map((call) => call.slice(2))).toEqual([
        [note, 50, 50],
        [note, 50, 50],
    ]);
    expect(wordsIn(liveRegions('session'))).toEqual(['A note holds up to 200 characters']);
});
