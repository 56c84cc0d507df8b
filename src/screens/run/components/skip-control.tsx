import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Position } from '@/domain/schedule';
import { t } from '@/locale/i18n';
import { skipPhase } from '@/services/run-driver';
import { useRun } from '@/stores/run';
import { RUN_COLORS } from '@/theme/run-colors';

import type { Rect } from '../clock-layout';
import type { TouchHandlers } from '@/components/touch/use-raw-touch';
import { RunControl } from './run-control';

const styles = StyleSheet.create({
    pressed: { position: 'absolute', inset: 0, backgroundColor: RUN_COLORS.controlFill },
});

const skip = (from: Position | null): void => {
    if (from) skipPhase(from);
};

// The phase is noted as the hand comes down: if it runs out before the lift, the next is spared.
const skipTouch = (setPressed: (pressed: boolean) => void): TouchHandlers => {
    let aimedAt: Position | null = null;
    return {
        onDown: () => {
            aimedAt = useRun.getState().run;
            setPressed(true);
        },
        onLift: () => skip(aimedAt),
        onOver: () => setPressed(false),
    };
};

export const SkipControl = memo<{ frame: Rect }>(function SkipControl({ frame }) {
    const [pressed, setPressed] = useState(false);
    const [touch] = useState(() => skipTouch(setPressed));

    return (
        <RunControl
            frame={frame}
            icon={SkipForward}
            label={t('run.skip')}
            testID="run-skip"
            touch={touch}
            onActivate={() => skip(useRun.getState().run)}
        >
            {pressed && <View style={styles.pressed} />}
        </RunControl>
    );
});
