import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';

import glyphs from '@assets/glyphs.json';

export const RUN_FONT = 'Oswald-SemiBold';
export const RUN_FONTS = { [RUN_FONT]: Oswald_600SemiBold };

const advances: Record<string, number> = glyphs.advances;

/** In ems, without kerning, which only narrows. A character with no known width counts as one. */
export const runTextWidth = (text: string): number =>
    [...text].reduce((width, character) => width + (advances[character] ?? 1), 0);
