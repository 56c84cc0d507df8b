// Runs twice: under Jest's iOS preset, and under its Android preset.
import { activate, open, press, wait } from '@test/screens/app';

import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { endRun } from '@/services/run-driver';
import { noteDown } from '@/services/touch-guard';
import { setAudioWarning } from '@/stores/audio-warning';
import { savePreset } from '@/stores/presets';
import { useRun } from '@/stores/run';
import { aPreset } from '@test/samples';

const finger = { changedTouches: [{ id: 0, x: 0, y: 0, absoluteX: 0, absoluteY: 0 }] };

test(`${Platform.OS}: a card and its "…" are named buttons, and a screen reader starts the card`, async () => {
    await open();
    const card = screen.getByRole('button', { name: /^Boxing/ });
    expect(card).toHaveTextContent('BoxingSparring12 × 3:00 / 1:0047:10 total');
    expect(card.props).toMatchObject({ accessible: true, accessibilityHint: 'Starts the timer' });
    expect(screen.getByTestId('preset-menu-boxing').props).toMatchObject({
        accessible: true,
        role: 'button',
        accessibilityLabel: 'Options for Boxing',
    });

    // A finger's press belongs to the card's gesture, which knows whether it slid or scrolled.
    fireEvent.press(card, { nativeEvent: { changedTouches: [{}] } });
    await wait(500);
    expect(screen).toHavePathname('/');
    await press(card);
    expect(screen).toHavePathname('/run');
});

test(`${Platform.OS}: of two cards under one hand, only the one that the hand was offered to starts`, async () => {
    await open();
    const [boxing, mma] = screen
        .UNSAFE_getAllByType(GestureDetector)
        .map(({ props }) => props.gesture.handlers);
    noteDown({ x: 0, y: 0, control: 'boxing' });
    const { props } = screen.getByTestId('preset-boxing');
    expect(props.onStartShouldSetResponderCapture()).toBe(false);
    for (const card of [boxing, mma]) card.onTouchesDown(finger);
    for (const card of [mma, boxing]) await act(async () => card.onTouchesUp(finger));
    expect(useRun.getState().run.preset.id).toBe('boxing');

    // An offer that comes long after a lift is a new touch, and waits for its own.
    await act(async () => endRun());
    await wait(500);
    const offerMma = screen.getByTestId('preset-mma').props.onStartShouldSetResponderCapture;
    await act(async () => offerMma());
    expect(useRun.getState().run).toBe(null);
});

test(`${Platform.OS}: a card starts on a touch that is over before its offer arrives`, async () => {
    await open();
    const { handlers } = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
    noteDown({ x: 0, y: 0, control: 'an earlier touch' });
    handlers.onTouchesDown(finger);
    handlers.onTouchesUp(finger);
    await wait(17);
    const { props } = screen.getByTestId('preset-boxing');
    await act(async () => props.onStartShouldSetResponderCapture());
    expect(screen).toHavePathname('/run');
});

test(`${Platform.OS}: the menu's backdrop is guarded and unspoken, and a question takes the first tap`, async () => {
    await open();
    await act(async () => savePreset(aPreset(), 'pads'));
    expect(screen.getByRole('heading', { name: 'Your presets' })).toBeTruthy();
    await activate('preset-pads', 'options');
    const menu = within(screen.getByTestId('menu'));
    for (const name of ['Close', 'Edit', 'Duplicate', 'Move to top', 'Delete']) {
        expect(menu.getByRole('button', { name })).toBeTruthy();
    }
    const scrim = screen.getByTestId('menu-scrim', { includeHiddenElements: true }).props;
    expect(scrim).toMatchObject({ accessible: false, importantForAccessibility: 'no' });
    expect(scrim.onStartShouldSetResponder()).toBe(true);

    await press(menu.getByText('Delete'));
    let scroller = screen.getByTestId('confirm-yes');
    while (scroller.type !== 'RCTScrollView') scroller = scroller.parent;
    expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');
});

test(`${Platform.OS}: the audio banner is announced`, async () => {
    await open();
    await act(async () => setAudioWarning(true));
    // On a View, unlike on a Text, this becomes Android's live region. iOS has none, and is told.
    expect(screen.getByTestId('audio-banner')).toHaveProp('aria-live', 'polite');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
        Platform.OS === 'ios' ? ['Audio may not play when locked'] : [],
    );
});
