import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';

import { isFlashDark } from '@/domain/clock-face';
import type { LivePhase } from '@/domain/schedule';
import { useRun } from '@/stores/run';
import { PHASE_LOOKS, RUN_COLORS } from '@/theme/run-colors';

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

/** The phase's colour, the warning's flash and the dimming of a pause, all under the digits. */
export const PhaseColor = memo<{ phase: LivePhase; paused: boolean }>(function PhaseColor({
    phase,
    paused,
}) {
    const isDark = useRun(({ run }) => run !== null && isFlashDark(run));
    return (
        <>
            <LinearGradient
                testID="run-backdrop"
                colors={isDark ? RUN_COLORS.flash : PHASE_LOOKS[phase].backdrop}
                style={FILL}
            />
            {paused && <LinearGradient colors={RUN_COLORS.dimming} style={FILL} />}
        </>
    );
});
