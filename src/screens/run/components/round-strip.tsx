import { memo } from 'react';
import { View } from 'react-native';

import { SegmentStrip } from '@/components/primitives/segment-strip';

import type { Rect } from '../clock-layout';
import { placedAt } from '../run-layout';

interface RoundStripProps {
    frame: Rect;
    ink: string;
    round: number;
    rounds: number;
}

/** An alpha for a six-digit colour. */
const TO_COME = '4d';

export const RoundStrip = memo<RoundStripProps>(function RoundStrip({ frame, ink, round, rounds }) {
    return (
        <View testID="run-strip" style={placedAt(frame)}>
            <SegmentStrip
                width={frame.width}
                height={frame.height}
                segments={Array.from({ length: rounds }, (_, index) => ({
                    weight: 1,
                    color: index < round ? ink : ink + TO_COME,
                }))}
            />
        </View>
    );
});
