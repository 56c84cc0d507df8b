import { memo, type ReactElement } from 'react';

import { drawnText } from '@/domain/drawn-text';
import type { Run } from '@/domain/run';
import { formatOf } from '@/locale/preset-format';

import { placedAt, type Rect } from '../layout/rect';
import { Text, View } from './plain';

interface PresetCaptionProps {
    rect: Rect;
    side: 'left' | 'right';
    preset: Run['preset'];
    ink: string;
}

/** Shown in get-ready, so that a wrong card is noticed in time. */
export const PresetCaption = memo<PresetCaptionProps>(function PresetCaption({
    rect,
    side,
    preset,
    ink,
}) {
    const line = (text: string, share: number): ReactElement => (
        <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
                color: ink,
                textAlign: side,
                writingDirection: 'ltr',
                fontWeight: '700',
                fontSize: rect.height * share * 0.8,
                lineHeight: rect.height * share,
            }}
        >
            {text}
        </Text>
    );
    return (
        <View accessible testID="run-preset" style={placedAt(rect)}>
            {line(drawnText(preset.name), 0.56)}
            {line(formatOf(preset), 0.44)}
        </View>
    );
});
