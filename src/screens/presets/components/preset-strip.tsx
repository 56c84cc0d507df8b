import type { FC } from 'react';

import { SegmentStrip, type Segment } from '@/components/primitives/segment-strip';
import type { Timing } from '@/domain/preset';
import { PHASE_LOOKS } from '@/theme/run-colors';

/** The session from its first gong to its last, to scale and in Run's colours. */
export const PresetStrip: FC<{ timing: Timing; width: number }> = ({ timing, width }) => {
    const work: Segment = { weight: timing.workSec, color: PHASE_LOOKS.work.backdrop[0] };
    const rest: Segment = { weight: timing.restSec, color: PHASE_LOOKS.rest.backdrop[0] };
    const segments = Array.from({ length: timing.rounds }, (_, index) =>
        index > 0 && timing.restSec > 0 ? [rest, work] : [work],
    ).flat();

    return <SegmentStrip segments={segments} width={width} height={8} />;
};
