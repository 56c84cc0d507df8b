// Runs under Jest's iOS and Android presets, and reads the props that reach the native views.
import { activate, open, store, wait } from '@test/screens/app';

import { expect, jest, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { startRun } from '@/services/run-driver';
import { aPreset } from '@test/samples';

// The presets' View and Text pass every prop on as it is. The real ones translate some for the
// phone and drop others.
jest.mock('@/components/primitives/plain', () => ({
    View: jest.requireActual('react-native/Libraries/Components/View/View').default,
    Text: jest.requireActual('react-native/Libraries/Text/Text').default,
}));

const PRESET = aPreset({ rounds: 2, prepSec: 3, workSec: 62, restSec: 5, warningSec: 10 });

const begin = async () => {
    await open();
    await act(async () => startRun(PRESET));
};

const hostsIn = (testId, isWanted) =>
    screen.getByTestId(testId).findAll((node) => typeof node.type === 'string' && isWanted(node));
const propsOf = (testId) => screen.getByTestId(testId).props;

/** Each stop that a screen reader makes, with its role and its name. */
const stops = () =>
    hostsIn('run', ({ props }) => props.accessible && props.role && props.role !== 'main').map(
        ({ props }) => `${props.role}: ${props.accessibilityLabel}`,
    );

test(`${Platform.OS}: every control and clock has a role and a name`, async () => {
    await begin();
    expect(stops()).toEqual([
        'button: Pause',
        'status: GET READY, round 1 of 2',
        'timer: 0:03 left',
        'button: Skip',
        'button: Hold to end',
    ]);

    await wait(65_000);
    expect(stops()).toContain('timer: 1:07 left in the session');
    await activate('run-pause');
    store.failing = true;
    await activate('run-skip');
    expect(stops()).toEqual([
        'button: Resume',
        'status: PAUSED, WORK, round 2 of 2',
        'timer: 1:02 left',
        'button: Hold to skip',
        'button: Undo',
        'button: Hold to end',
        'alert: Could not save',
        'button: Retry',
    ]);
    expect(propsOf('toast').accessibilityLiveRegion).toBe('assertive');
});

test(`${Platform.OS}: Run is left to right, and takes a screen reader's focus once it has appeared`, async () => {
    await begin();
    expect(StyleSheet.flatten(propsOf('run').style).direction).toBe('ltr');
    for (const { props } of hostsIn('run-round', ({ type }) => /Text$/.test(type))) {
        expect(StyleSheet.flatten(props.style).writingDirection).toBe('ltr');
    }

    const { calls } = AccessibilityInfo.sendAccessibilityEvent.mock;
    expect(calls).toEqual([]);
    await act(async () => screen.root.findAllByType('RNSScreen').at(-1).props.onAppear());
    expect(calls.map(([view, event]) => [view.props.testID, event])).toEqual([
        ['run-status', 'focus'],
    ]);
});

test(`${Platform.OS}: each phase and warning is announced once, from a view that never moves`, async () => {
    await begin();
    const seen = [];
    for (let second = 0; second <= 65; second++) {
        const regions = hostsIn('run', ({ props }) => props.accessibilityLiveRegion);
        expect(regions.map(({ props }) => props.accessibilityLiveRegion)).toEqual(['polite']);
        seen.push(regions[0].props);
        await wait(1000);
    }
    const spoken = [
        'GET READY, round 1 of 2',
        'WORK, round 1 of 2',
        'Final seconds',
        'REST, round 1 of 2',
    ];
    expect([...new Set(seen.map(({ accessibilityLabel }) => accessibilityLabel))]).toEqual(spoken);
    expect(new Set(seen.map(({ style }) => JSON.stringify(style))).size).toBe(1);
    // iOS has no live regions, so it is told.
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
        Platform.OS === 'ios' ? spoken : [],
    );
});

test(`${Platform.OS}: VoiceOver's tap and a keyboard's click work a control, and a finger's click does not`, async () => {
    await begin();
    const word = () => screen.getByTestId('run-phase').children.join('');
    await act(async () => propsOf('run-skip').onAccessibilityTap());
    expect(word()).toBe('WORK');
    await act(async () => propsOf('run-undo').onClick({ nativeEvent: { pointerType: 'touch' } }));
    expect(word()).toBe('WORK');
    await act(async () => propsOf('run-undo').onClick({ nativeEvent: {} }));
    expect(word()).toBe('GET READY');
    // Android sends that click only to a focusable view.
    expect(propsOf('run-skip').focusable).toBe(true);
});

test(`${Platform.OS}: no text follows the system's size, and digits are stretched without a clip or a stroke`, async () => {
    await begin();
    const texts = hostsIn('run', ({ type, children }) => /Text$/.test(type) && children.length);
    const scaling = texts.filter(({ props }) => props.allowFontScaling !== false);
    expect(scaling.map(({ children }) => children[0])).toEqual(['GET READY, round 1 of 2']);

    await wait(57_000);
    const drawings = hostsIn('run-clock', ({ type }) => type.startsWith('RNSVGSvgView'));
    // Both phones stretch a drawing only with this pair: 'none' as `meetOrSlice` (2) would not.
    expect(drawings.map(({ props }) => [props.align, props.meetOrSlice])).toEqual(
        Array(5).fill(['none', 0]),
    );
    // "0:08": four small characters, then the last digit and its core.
    const paths = hostsIn('run-clock', ({ type }) => type === 'RNSVGPath');
    expect(paths.map(({ props }) => props.propList)).toEqual(Array(6).fill(['fill']));
});
