import { memo, useMemo, type FC } from 'react';

import { View } from '@/components/primitives/plain';
import { barsOf, SegmentStrip, type Bar } from '@/components/primitives/segment-strip';
import { secondsShown } from '@/domain/clock-face';
import type { Run } from '@/domain/run';
import { useRun } from '@/stores/run';

import { placedAt, type Rect } from '../layout/rect';

interface RoundStripProps {
    rect: Rect;
    ink: string;
    round: number;
    rounds: number;
    hidden: boolean;
}

/** An alpha for a six-digit colour. */
const TO_COME = '4d';

/** It moves with the digits, so the two are drawn together. A rest shows its round as full. */
const shareOfRoundDone = (run: Run | null): number => {
    if (run?.phase === 'work') return 1 - secondsShown(run) / run.preset.workSec;
    return run?.phase === 'rest' ? 1 : 0;
};

/** A view over the current round's bar, so that the drawing under it need not be repainted. */
const Progress: FC<{ bar: Bar; height: number; ink: string }> = ({ bar, height, ink }) => {
    const width = useRun(({ run }) =>
        Math.min(bar.width, Math.ceil(bar.width * shareOfRoundDone(run))),
    );
    return (
        <View
            testID="run-progress"
            style={{
                ...placedAt({ x: bar.x, y: 0, width, height }),
                borderRadius: height / 2,
                backgroundColor: ink,
            }}
        />
    );
};

export const RoundStrip = memo<RoundStripProps>(function RoundStrip({
    rect,
    ink,
    round,
    rounds,
    hidden,
}) {
    const strip = useMemo(
        () => ({
            width: Math.floor(rect.width),
            height: Math.floor(rect.height),
            segments: Array.from({ length: rounds }, (_, index) => ({
                weight: 1,
                color: index + 1 < round ? ink : ink + TO_COME,
            })),
        }),
        [rect, ink, round, rounds],
    );
    return (
        <View testID="run-strip" style={{ ...placedAt(rect), opacity: hidden ? 0 : 1 }}>
            <SegmentStrip {...strip} />
            <Progress bar={barsOf(strip)[round - 1]!} height={strip.height} ink={ink} />
        </View>
    );
});
