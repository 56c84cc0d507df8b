import { useMemo, type FC } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LeaveRun } from '@/components/navigation/leave-run';
import { useBackGuard } from '@/components/navigation/use-back-guard';
import { View } from '@/components/primitives/plain';
import { pauseRun } from '@/services/run-driver';
import { useRun } from '@/stores/run';

import { RunFace } from './components/run-face';
import { useRunTouch } from './hooks/use-run-touch';
import { FILL } from './layout/rect';
import { layOutRun } from './layout/run-layout';

/** A right-to-left phone would mirror the clock and the controls, but not the touches. */
const SCREEN = { ...FILL, overflow: 'hidden', direction: 'ltr' } as const;

export const RunScreen: FC = () => {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const hasSets = useRun(({ run }) => run !== null && run.preset.sets > 1);
    const layout = useMemo(
        () => layOutRun({ width, height, insets, hasSets }),
        [width, height, insets, hasSets],
    );
    const gesture = useRunTouch(layout);
    const isLive = useRun(({ run }) => run !== null);
    useBackGuard(isLive, pauseRun);
    if (!isLive) return <LeaveRun />;

    return (
        <GestureDetector gesture={gesture}>
            <View role="main" testID="run" collapsable={false} style={SCREEN}>
                <RunFace layout={layout} isOnItsSide={width > height} />
            </View>
        </GestureDetector>
    );
};
