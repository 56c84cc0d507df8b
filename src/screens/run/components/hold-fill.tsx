import { useEffect, type FC } from 'react';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { HOLD_MS } from '@/components/touch/use-raw-touch';
import { RUN_COLORS } from '@/theme/run-colors';

import { FILL } from '../layout/rect';

// The fill says how long to hold, so Reduce Motion does not take it away.
const TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const LOOK = { ...FILL, backgroundColor: RUN_COLORS.pressed.fill };

/** Fills its parent from the left, in the time that a hold takes. */
export const HoldFill: FC<{ width: number; testID: string }> = ({ width, testID }) => {
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
    const filling = useAnimatedStyle(() => ({
        transform: [{ translateX: (progress.get() - 1) * width }],
    }));
    return <Animated.View testID={testID} style={[LOOK, filling]} />;
};
