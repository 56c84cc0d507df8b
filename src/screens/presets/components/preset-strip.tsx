import type { FC } from 'react';

import { SegmentStrip } from '@/components/primitives/segment-strip';
import { sumSec, type PlannedPhase } from '@/domain/schedule';
import { useColors } from '@/theme/use-colors';

const STRIP_HEIGHT = 6;
/** However short a break is, it is drawn as this many rests, and as this share of the rounds. */
const LEAST_BREAK = { rests: 2.5, share: 0.15 };

/** The session from its first gong to its last: work is a bar, rest a gap, and a set a group. */
export const PresetStrip: FC<{ phases: PlannedPhase[]; width: number }> = ({ phases, width }) => {
    const { strip } = useColors();
    const drawn = phases.filter(({ phase }) => phase !== 'prep');
    const inSets = drawn.filter(({ isBreak }) => !isBreak);
    const restSec = inSets.find(({ phase }) => phase === 'rest')?.seconds ?? 0;
    const leastBreak = Math.max(LEAST_BREAK.rests * restSec, LEAST_BREAK.share * sumSec(inSets));
    const segments = drawn.map(({ phase, seconds, isBreak }) => ({
        weight: isBreak ? Math.max(seconds, leastBreak) : seconds,
        color: phase === 'work' ? strip : 'transparent',
    }));

    return <SegmentStrip segments={segments} width={width} height={STRIP_HEIGHT} />;
};
