// Follows the scrolling that a hand causes, as opposed to the app or the keyboard's focus.

/** A list that moved this recently is still gliding. */
const GLIDE_MS = 150;

let isDragged = false;
let movedAt = -Infinity;

export const noteDrag = (): void => {
    isDragged = true;
};

export const noteScroll = (): void => {
    if (isDragged) movedAt = performance.now();
};

/** Call it as a touch lands. The result says whether that touch has stopped or moved the list. */
export const watchTouch = (): (() => boolean) => {
    const since = performance.now() - GLIDE_MS;
    if (movedAt < since) isDragged = false;
    return () => movedAt >= since;
};
