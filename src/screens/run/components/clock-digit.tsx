import { memo, useId, type FC } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';

import glyphs from '@assets/glyphs.json';

import { RUN_COLORS } from '@/theme/run-colors';

import { cellWidth, type Rect } from '../clock-layout';
import { placedAt } from '../run-layout';

interface ClockDigitProps {
    character: string;
    cell: Rect;
    ink: string;
    outlined: boolean;
}

const OUTLINE = glyphs.height * 0.05;
const outlines: Record<string, string> = glyphs.outlines;

/** The clip keeps the inner half of the stroke, so that neighbours never merge. */
const Outline: FC<{ path: string; ink: string }> = ({ path, ink }) => {
    const clipId = `digit${useId().replace(/\W/g, '')}`;
    return (
        <>
            <Defs>
                <ClipPath id={clipId}>
                    <Path d={path} />
                </ClipPath>
            </Defs>
            <Path
                d={path}
                fill={RUN_COLORS.outlineCore}
                stroke={ink}
                strokeWidth={OUTLINE * 2}
                strokeLinejoin="round"
                clipPath={`url(#${clipId})`}
            />
        </>
    );
};

/** A path, not text: it has the same ink on every platform, and no font setting can scale it. */
export const ClockDigit = memo<ClockDigitProps>(function ClockDigit({
    character,
    cell,
    ink,
    outlined,
}) {
    const path = outlines[character];
    if (!path) return null;

    return (
        <View style={placedAt(cell)}>
            <Svg
                // A new drawing for each outline, so that no clip is left over from the last digit.
                key={outlined ? character : 'solid'}
                width={cell.width}
                height={cell.height}
                viewBox={`0 0 ${cellWidth(character)} ${glyphs.height}`}
            >
                {outlined ? <Outline path={path} ink={ink} /> : <Path d={path} fill={ink} />}
            </Svg>
        </View>
    );
});
