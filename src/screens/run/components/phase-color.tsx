import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';

import { isFlashDark } from '@/domain/clock-face';
import { useRun } from '@/stores/run';
import { RUN_COLORS, type Gradient } from '@/theme/run-colors';

import { FILL } from '../layout/rect';

/** The phase's colour, and the warning's flash. */
export const PhaseColor = memo<{ colors: Gradient }>(function PhaseColor({ colors }) {
    const isDark = useRun(({ run }) => run !== null && isFlashDark(run));
    return (
        <LinearGradient
            testID="run-backdrop"
            colors={isDark ? RUN_COLORS.flash : colors}
            style={FILL}
        />
    );
});
