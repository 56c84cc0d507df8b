// Runs twice: under Jest's iOS preset, and under its Android preset.
import { activate, open, played, press, wait } from '@test/screens/app';

import { expect, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { useSettings } from '@/stores/settings';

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
    expect(played).toEqual(['gong']);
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
