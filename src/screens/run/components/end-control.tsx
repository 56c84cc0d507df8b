import Square from 'lucide-react-native/icons/square';
import { memo, useEffect, useState } from 'react';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';

import { t } from '@/locale/i18n';
import { endRun } from '@/services/run-driver';
import { RUN_COLORS } from '@/theme/run-colors';

import type { Rect } from '../clock-layout';
import type { TouchHandlers } from '@/components/touch/use-raw-touch';
import { RunControl } from './run-control';

const HOLD_MS = 1000;

const FILL = { position: 'absolute', inset: 0, backgroundColor: RUN_COLORS.controlFill } as const;

const holdTouch = (progress: SharedValue<number>): TouchHandlers => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return {
        onDown: () => {
            timer = setTimeout(endRun, HOLD_MS);
            // The fill says how long to hold, so Reduce Motion does not take it away.
            const timing = {
                duration: HOLD_MS,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.Never,
            };
            progress.set(withTiming(1, timing));
        },
        onOver: () => {
            clearTimeout(timer);
            progress.set(0);
        },
    };
};

export const EndControl = memo<{ frame: Rect }>(function EndControl({ frame }) {
    const progress = useSharedValue(0);
    const [touch] = useState(() => holdTouch(progress));
    useEffect(() => touch.onOver, [touch]);

    const { width } = frame;
    const filling = useAnimatedStyle(() => ({
        transform: [{ translateX: (progress.get() - 1) * width }],
    }));

    return (
        <RunControl
            frame={frame}
            icon={Square}
            label={t('run.end')}
            testID="run-end"
            touch={touch}
            onActivate={endRun}
        >
            <Animated.View testID="run-end-fill" style={[FILL, filling]} />
        </RunControl>
    );
});
