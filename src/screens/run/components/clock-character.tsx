import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import glyphs from '@assets/glyphs.json';

import { RUN_COLORS } from '@/theme/run-colors';

import { placedAt, type Point, type Rect } from '../layout/rect';

interface ClockCharacterProps {
    character: string;
    cell: Rect;
    parent: Point;
    ink: string;
    outlined: boolean;
}

const outlines: Record<string, string> = glyphs.outlines;
const cores: Record<string, string> = glyphs.cores;

/**
 * A path has the same ink on every platform, and no font setting can scale it. Each character is
 * a drawing of its own, because a phone repaints the whole of a drawing when any of it changes.
 */
export const ClockCharacter = memo<ClockCharacterProps>(function ClockCharacter({
    character,
    cell,
    parent,
    ink,
    outlined,
}) {
    const core = outlined ? cores[character] : undefined;
    const naturalWidth = character === ':' ? glyphs.colonWidth : glyphs.digitWidth;
    return (
        <Svg
            width={cell.width}
            height={cell.height}
            viewBox={`0 0 ${naturalWidth} ${glyphs.height}`}
            preserveAspectRatio="none"
            style={placedAt(cell, parent)}
        >
            <Path d={outlines[character]} fill={ink} />
            {core && <Path d={core} fill={RUN_COLORS.outlineCore} />}
        </Svg>
    );
});
