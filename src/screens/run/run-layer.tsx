import { router } from 'expo-router';
import { memo, useDeferredValue, useEffect, useMemo, type FC } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRun } from '@/stores/run';

import { FILL, View } from './components/plain';
import { RunFace } from './components/run-face';
import { useRunTouch } from './hooks/use-run-touch';
import { useSpaceToPause } from './hooks/use-space-to-pause';
import { layOutRun, type RunLayout } from './layout/run-layout';

const SCREEN = { ...FILL, overflow: 'hidden' } as const;

const LiveRun = memo<{ layout: RunLayout; isOnItsSide: boolean }>(function LiveRun(props) {
    useSpaceToPause();
    return (
        <GestureDetector gesture={useRunTouch(props.layout)}>
            <View role="main" testID="run" collapsable={false} style={SCREEN}>
                <RunFace {...props} />
            </View>
        </GestureDetector>
    );
});

/** The run may be over by now: it goes on behind a crash, or when Android drops the screens. */
const openRoute = (): void => {
    const { run, finished } = useRun.getState();
    if (run || finished) router.navigate('/run');
};

/**
 * Draws a live run over the whole app. To answer a tap soon, it keeps its layout ready, and opens
 * Run's route underneath only after the first frame.
 */
export const RunLayer: FC = () => {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const layout = useMemo(() => layOutRun({ width, height, insets }), [width, height, insets]);

    const isLive = useRun(({ run }) => run !== null);
    const sessionId = useRun(({ run, finished }) => (run ?? finished)?.sessionId);
    const drawnSessionId = useDeferredValue(sessionId);
    useEffect(openRoute, [drawnSessionId]);

    return isLive && <LiveRun layout={layout} isOnItsSide={width > height} />;
};
