import { StatusBar } from 'expo-status-bar';
import { useMemo, type FC } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { Run } from '@/domain/run';
import { allPhases, type LivePhase } from '@/domain/schedule';
import { PHASE_LOOKS, RUN_COLORS } from '@/theme/run-colors';

import { layOutRun } from '../run-layout';
import { BigClock } from './big-clock';
import { EndControl } from './end-control';
import { PauseArea } from './pause-area';
import { PhaseColor } from './phase-color';
import { RoundStrip } from './round-strip';
import { RunHeader } from './run-header';
import { SkipControl } from './skip-control';

/** What changes only a few times a round. The clock and the flash follow the time themselves. */
export interface LiveRunProps {
    preset: Run['preset'];
    phase: LivePhase;
    round: number;
    paused: boolean;
    warning: boolean;
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
});

export const LiveRun: FC<LiveRunProps> = ({ preset, phase, round, paused, warning }) => {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const layout = useMemo(
        () =>
            layOutRun({
                width,
                height,
                insets,
                longestSec: Math.max(...allPhases(preset).map(({ seconds }) => seconds)),
            }),
        [width, height, insets, preset],
    );

    const look = PHASE_LOOKS[phase];
    const rounds = { round, rounds: preset.rounds, ink: paused ? RUN_COLORS.pausedInk : look.ink };

    return (
        <View role="main" testID="run" style={styles.screen}>
            {/* On its side, a phone's digits are limited by the height that the bar would take. */}
            <StatusBar style={paused ? 'light' : look.statusBar} hidden={width > height} />
            <PhaseColor phase={phase} paused={paused} />
            <PauseArea paused={paused}>
                <RunHeader
                    {...rounds}
                    frame={layout.header}
                    phase={phase}
                    paused={paused}
                    warning={warning}
                />
                <RoundStrip {...rounds} frame={layout.strip} />
                <BigClock
                    layout={layout.clock}
                    ink={paused ? RUN_COLORS.pausedDigits : look.ink}
                    outlined={warning}
                />
            </PauseArea>
            <SkipControl frame={layout.skip} />
            <EndControl frame={layout.end} />
        </View>
    );
};
