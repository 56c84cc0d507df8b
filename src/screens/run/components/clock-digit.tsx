import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';

import glyphs from '@assets/glyphs.json';

import { RUN_COLORS } from '@/theme/run-colors';

import type { Rect } from '../clock-layout';
import { placedAt } from '../run-layout';

interface ClockDigitProps {
    character: string;
    cell: Rect;
    ink: string;
    outlined: boolean;
}

const OUTLINE = glyphs.height * 0.05;
const outlines: Record<string, string> = glyphs.outlines;

/** A path, not text: it has the same ink on every platform, and no font setting can scale it. */
export const ClockDigit = memo<ClockDigitProps>(function ClockDigit({
    character,
    cell,
    ink,
    outlined,
}) {
    const clipId = `digit${useId().replace(/\W/g, '')}`;
    const path = outlines[character];
    if (!path) return null;

    return (
        <View style={placedAt(cell)}>
            <Svg
                width={cell.width}
                height={cell.height}
                viewBox={`0 0 ${character === ':' ? glyphs.colonWidth : glyphs.digitWidth} ${glyphs.height}`}
            >
                {outlined && (
                    // Keyed, because the native side caches a clip path by its element.
                    <Defs key={character}>
                        <ClipPath id={clipId}>
                            <Path d={path} />
                        </ClipPath>
                    </Defs>
                )}
                {outlined ? (
                    // The clip keeps the inner half of the stroke, so neighbours never merge.
                    <Path
                        key={`outline${character}`}
                        d={path}
                        fill={RUN_COLORS.outlineCore}
                        stroke={ink}
                        strokeWidth={OUTLINE * 2}
                        strokeLinejoin="round"
                        clipPath={`url(#${clipId})`}
                    />
                ) : (
                    <Path d={path} fill={ink} />
                )}
            </Svg>
        </View>
    );
});
