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
