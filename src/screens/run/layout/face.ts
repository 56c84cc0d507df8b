import type { HeaderAreas } from './header-layout';
import type { Rect } from './rect';

/** Named for the first digit that counts: 10:00 and up, 9:59, 0:59 and 0:09. */
export type FaceName = 'tenMinutes' | 'minutes' | 'seconds' | 'lastDigit';

export const faceAt = (seconds: number): FaceName => {
    if (seconds >= 60) return seconds >= 600 ? 'tenMinutes' : 'minutes';
    return seconds >= 10 ? 'seconds' : 'lastDigit';
};

export interface Face {
    /** For the start of m:ss: its leading zeros, or all of it where they have no room. */
    smallCells: Rect[];
    /** For the end of m:ss, from the first digit that counts. */
    largeCells: Rect[];
    header: HeaderAreas;
    pausedHeader: HeaderAreas;
    strip: Rect;
    /** From 1:00 up, PAUSED needs the strip's room. */
    keepsStripWhilePaused: boolean;
    /** The preset's name and format. The faces from 1:00 up have no room for them. */
    caption: Rect | null;
    captionHidesSet?: boolean;
    /** "Could not save" covers neither the round nor any digit. `retry` is inside it. */
    toast: Rect;
    retry: Rect;
}
