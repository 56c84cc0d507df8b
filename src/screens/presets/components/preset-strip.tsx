import type { FC } from 'react';

import { SegmentStrip } from '@/components/primitives/segment-strip';
import { allPhases, type Timing } from '@/domain/schedule';
import { PHASE_LOOKS } from '@/theme/run-colors';

/** The session from its first gong to its last, to scale and in Run's colours. */
export const PresetStrip: FC<{ timing: Timing; width: number }> = ({ timing, width }) => {
    const segments = allPhases(timing)
        .filter(({ phase }) => phase !== 'prep')
        .map(({ phase, seconds }) => ({ weight: seconds, color: PHASE_LOOKS[phase].backdrop[0] }));

    return <SegmentStrip segments={segments} width={width} height={8} />;
};
