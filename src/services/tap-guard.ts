const BOUNCE_MS = 400;

let lastTapAt = -Infinity;

/** A wrapped hand lands twice. True while a touch would be the bounce of the last one. */
export const isBounce = (): boolean => performance.now() - lastTapAt < BOUNCE_MS;

/** Takes the tap, unless it is a bounce. */
export const acceptTap = (): boolean => {
    if (isBounce()) return false;
    lastTapAt = performance.now();
    return true;
};

const SAME_SPOT = 24;

let lastPress = { pageX: NaN, pageY: NaN, at: -Infinity };

/** Tells whether a press came down on the same spot as the last one, only a moment later. */
export const notePress = (pageX: number = NaN, pageY: number = NaN): boolean => {
    const before = lastPress;
    lastPress = { pageX, pageY, at: performance.now() };
    const distance = Math.hypot(pageX - before.pageX, pageY - before.pageY);
    return lastPress.at - before.at < BOUNCE_MS && distance < SAME_SPOT;
};
