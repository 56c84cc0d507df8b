import type { ViewStyle } from 'react-native';

import { formatClock } from '@/domain/durations';

import { layOutClock, type ClockLayout, type Rect } from './clock-layout';

export interface Surroundings {
    width: number;
    height: number;
    insets: { top: number; right: number; bottom: number; left: number };
    /** The session's longest phase. It alone sizes the digits, so they never change while counting. */
    longestSec: number;
}

export interface RunLayout {
    /** As tall as the ink of the round's numerals, whose baseline is its bottom edge. */
    header: Rect;
    strip: Rect;
    clock: ClockLayout;
    end: Rect;
    skip: Rect;
}

const PHONE_SHORT_SIDE = 390;

interface Sizes {
    margin: number;
    gap: number;
    numerals: number;
    strip: number;
    control: number;
}

/** What surrounds the digits grows with the screen, at half its pace, and never below a phone's. */
const sizesFor = (shortSide: number): Sizes => {
    const scale = Math.max(1, (1 + shortSide / PHONE_SHORT_SIDE) / 2);
    return {
        margin: 14 * scale,
        gap: 8 * scale,
        numerals: 36 * scale,
        strip: 8 * scale,
        control: 72 * Math.min(scale, 1.4),
    };
};

const between = (left: number, top: number, right: number, bottom: number): Rect => ({
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
});

type Arrangement = (safe: Rect, sizes: Sizes, longestTime: string) => RunLayout;

const controlsBelow: Arrangement = (safe, sizes, longestTime) => {
    const { margin, gap, control } = sizes;
    const [left, right] = [safe.x + margin, safe.x + safe.width - margin];
    const header = between(left, safe.y + margin, right, safe.y + margin + sizes.numerals);
    const strip = { ...header, y: header.y + header.height + gap, height: sizes.strip };
    const y = safe.y + safe.height - margin - control;
    const skipWidth = Math.min(control * 1.8, header.width * 0.32);
    // A cell has a margin of its own inside it, so the clock may reach nearer to the sides.
    const room = between(left - gap, strip.y + strip.height + gap, right + gap, y - gap);
    return {
        header,
        strip,
        clock: layOutClock(longestTime, room),
        end: { x: left, y, width: Math.min(control * 2.25, header.width * 0.45), height: control },
        skip: { x: right - skipWidth, y, width: skipWidth, height: control },
    };
};

const controlsBeside: Arrangement = (safe, sizes, longestTime) => {
    const { margin, gap, control } = sizes;
    const column = safe.x + safe.width - margin - control;
    const [left, right] = [safe.x + margin, column - margin];
    const [top, bottom] = [safe.y + gap * 1.5, safe.y + safe.height - gap];
    const header = between(left, top, right, top + sizes.numerals);
    const strip = between(left, bottom - sizes.strip, right, bottom);
    const room = between(left, header.y + header.height + gap * 1.5, right, strip.y - gap);
    return {
        header,
        strip,
        clock: layOutClock(longestTime, room),
        end: { x: column, y: bottom - control, width: control, height: control },
        skip: { x: column, y: top, width: control, height: control },
    };
};

/** Places everything on Run inside the safe area, in whichever way leaves the tallest digits. */
export const layOutRun = ({ width, height, insets, longestSec }: Surroundings): RunLayout => {
    const safe = between(insets.left, insets.top, width - insets.right, height - insets.bottom);
    const sizes = sizesFor(Math.min(width, height));
    const longestTime = formatClock(longestSec);

    const below = controlsBelow(safe, sizes, longestTime);
    if (width <= height) return below;
    const beside = controlsBeside(safe, sizes, longestTime);
    return beside.clock.digitHeight > below.clock.digitHeight ? beside : below;
};

/** A rectangle as the style that puts a view there. */
export const placedAt = ({ x, y, width, height }: Rect): ViewStyle => ({
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
});
