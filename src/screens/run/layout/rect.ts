import type { ViewStyle } from 'react-native';

export interface Point {
    x: number;
    y: number;
}

export interface Rect extends Point {
    width: number;
    height: number;
}

export const between = (left: number, top: number, right: number, bottom: number): Rect => ({
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
});

export const rightOf = ({ x, width }: Rect): number => x + width;
export const bottomOf = ({ y, height }: Rect): number => y + height;

/** Larger by `margin` on every side. */
export const grown = (rect: Rect, margin: number): Rect =>
    between(rect.x - margin, rect.y - margin, rightOf(rect) + margin, bottomOf(rect) + margin);

export const around = (rects: Rect[]): Rect =>
    between(
        Math.min(...rects.map(({ x }) => x)),
        Math.min(...rects.map(({ y }) => y)),
        Math.max(...rects.map(rightOf)),
        Math.max(...rects.map(bottomOf)),
    );

/** Zero for a point inside. */
export const distanceTo = (rect: Rect, { x, y }: Point): number =>
    Math.hypot(
        Math.max(rect.x - x, 0, x - rightOf(rect)),
        Math.max(rect.y - y, 0, y - bottomOf(rect)),
    );

/** The style that puts a view on `rect`, inside a parent whose corner is at `parent`. */
export const placedAt = (rect: Rect, parent: Point = { x: 0, y: 0 }): ViewStyle => ({
    position: 'absolute',
    left: rect.x - parent.x,
    top: rect.y - parent.y,
    width: rect.width,
    height: rect.height,
});

export const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
