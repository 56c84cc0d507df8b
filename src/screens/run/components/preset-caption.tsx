import type { FC, ReactElement } from 'react';

import { Text, View } from '@/components/primitives/plain';
import { drawnText } from '@/domain/drawn-text';
import type { Run } from '@/domain/run';
import { formatOf } from '@/locale/preset-format';
import { runTextWidth } from '@/theme/run-font';

import { placedAt, type Rect } from '../layout/rect';

interface PresetCaptionProps {
    rect: Rect;
    side: 'left' | 'right';
    preset: Run['preset'];
    ink: string;
}

/** The system's bold type is at most this much wider than Run's font, whose widths are known. */
const SYSTEM_FONT_WIDTH = 1.3;
const SMALLEST_FONT = 12;

/** Shown in get-ready, so that a wrong card is noticed in time. A long line shrinks to fit. */
export const PresetCaption: FC<PresetCaptionProps> = ({ rect, side, preset, ink }) => {
    const line = (text: string, share: number, writingDirection: 'auto' | 'ltr'): ReactElement => {
        const lineHeight = rect.height * share;
        const fitting = rect.width / (runTextWidth(text) * SYSTEM_FONT_WIDTH);
        const fontSize = Math.max(SMALLEST_FONT, Math.min(lineHeight * 0.8, fitting));
        return (
            <Text
                allowFontScaling={false}
                numberOfLines={1}
                style={{
                    color: ink,
                    textAlign: side,
                    writingDirection,
                    fontWeight: '700',
                    fontSize,
                    lineHeight,
                }}
            >
                {text}
            </Text>
        );
    };
    // A draft with no name is named after its format.
    const hasName = preset.name !== formatOf(preset, 'short');
    return (
        <View
            accessible
            testID="run-preset"
            style={{ ...placedAt(rect), justifyContent: 'center' }}
        >
            {hasName && line(drawnText(preset.name), 0.56, 'auto')}
            {line(formatOf(preset), hasName ? 0.44 : 0.56, 'ltr')}
        </View>
    );
};
