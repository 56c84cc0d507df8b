import type { Face } from './face';
import { between, bottomOf, rightOf, type Rect } from './rect';

export interface Surroundings {
    width: number;
    height: number;
    insets: { top: number; right: number; bottom: number; left: number };
    /** The session has more than one set, and needs room to say which. */
    hasSets: boolean;
}

/** The window, and how much larger than on a phone things are drawn in it. */
export interface Stage {
    safe: Rect;
    /** For the round's card. It is less than 1 on a small phone. */
    scale: number;
    /** For everything else around the digits. It is never less than 1. */
    unit: number;
    control: number;
    hasSets: boolean;
}

/** How a window is shared out, upright or on its side. */
export interface Arrangement {
    /** Undo takes the place of the session's time left. */
    controls: Record<'end' | 'undo' | 'skip', Rect>;
    /** From 1:00 up, the header takes the top of this and the digits the rest. */
    content: Rect;
    /** Between that header's strip and the digits. */
    air: number;
    seconds: Face;
    lastDigit: Face;
}

/** The sizes in this folder are for a phone of this size. */
const PHONE = { short: 390, long: 844 };
const CONTROL = 72;
export const MARGIN = 12;
export const STRIP = 8;

export const stageOf = ({ width, height, insets, hasSets }: Surroundings): Stage => {
    const short = Math.min(width, height) / PHONE.short;
    const long = Math.max(width, height) / PHONE.long;
    // A squarer window than a phone's has room for more than its long side alone would give.
    const scale = Math.max((1 + short) / 2, Math.min(short, long));
    const unit = Math.max(1, scale);
    const safe = between(insets.left, insets.top, width - insets.right, height - insets.bottom);
    return { safe, scale, unit, control: CONTROL * Math.min(unit, 1.4), hasSets };
};

export const clamp = (value: number, least: number, most: number): number =>
    Math.max(least, Math.min(most, value));

/** A cell has a margin of its own inside it, so the digits may reach nearer to the sides. */
export const widened = (room: Rect, unit: number): Rect =>
    between(room.x - 6 * unit, room.y, rightOf(room) + 6 * unit, bottomOf(room));

/** "Could not save" as a bar, with Retry at its right end. */
export const toastBar = (toast: Rect, unit: number): Pick<Face, 'toast' | 'retry'> => ({
    toast,
    retry: between(rightOf(toast) - CONTROL * unit, toast.y, rightOf(toast), bottomOf(toast)),
});
