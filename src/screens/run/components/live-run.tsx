import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRunTouch } from '../hooks/use-run-touch';
import { useSpaceToPause } from '../hooks/use-space-to-pause';
import { layOutRun } from '../layout/run-layout';
import { View } from './plain';
import { RunFace } from './run-face';

const SCREEN = { flex: 1, overflow: 'hidden' } as const;

/** Lays Run out and follows its touches. It renders again only when the window changes. */
export const LiveRun = memo(function LiveRun() {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const layout = useMemo(() => layOutRun({ width, height, insets }), [width, height, insets]);
    useSpaceToPause();

    return (
        <GestureDetector gesture={useRunTouch(layout)}>
            <View role="main" testID="run" collapsable={false} style={SCREEN}>
                <RunFace layout={layout} isOnItsSide={width > height} />
            </View>
        </GestureDetector>
    );
});
