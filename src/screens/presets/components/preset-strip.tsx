import type { FC } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { SegmentStrip } from '@/components/primitives/segment-strip';
import type { PlannedPhase } from '@/domain/schedule';

const STRIP_HEIGHT = 6;

/** The session from its first gong to its last, to scale: work is a bar, and rest a gap. */
export const PresetStrip: FC<{ phases: PlannedPhase[]; width: number }> = ({ phases, width }) => {
    const { strip } = useUnistyles().theme.colors;
    const segments = phases
        .filter(({ phase }) => phase !== 'prep')
        .map(({ phase, seconds }) => ({
            weight: seconds,
            color: phase === 'work' ? strip : 'transparent',
        }));

    return <SegmentStrip segments={segments} width={width} height={STRIP_HEIGHT} />;
};
