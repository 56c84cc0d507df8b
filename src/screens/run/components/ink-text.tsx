import type { FC } from 'react';

import glyphs from '@assets/glyphs.json';

import { Text } from '@/components/primitives/plain';
import { RUN_FONT } from '@/theme/run-font';

import { naturalWidth } from '../layout/header-layout';
import { bottomOf, type Point, type Rect } from '../layout/rect';

interface InkTextProps {
    children: string;
    /** Where the capitals' ink goes. The text is squeezed if this is narrower than it. */
    ink: Rect;
    parent?: Point;
    color: string;
    testID?: string;
}

/** So that rounding never wraps the line. */
const SPARE_WIDTH = 4;

/** A line of Run's font, placed by its ink and not by its line box. */
export const InkText: FC<InkTextProps> = ({ children, ink, parent, color, testID }) => {
    const fontSize = ink.height / glyphs.capHeight;
    const width = naturalWidth(children, ink.height);
    return (
        <Text
            testID={testID}
            allowFontScaling={false}
            style={{
                position: 'absolute',
                left: ink.x - (parent?.x ?? 0),
                // With the font's own line height, the baseline is one ascent down everywhere.
                top: bottomOf(ink) - glyphs.ascent * fontSize - (parent?.y ?? 0),
                width: width + SPARE_WIDTH,
                transformOrigin: 'left',
                transform: [{ scaleX: ink.width / width }],
                writingDirection: 'ltr',
                includeFontPadding: false,
                fontFamily: RUN_FONT,
                fontSize,
                color,
            }}
        >
            {children}
        </Text>
    );
};
