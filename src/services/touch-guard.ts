/** A wrapped hand lands twice: the second touch comes this soon after the first, and this near. */
export const BOUNCE = { ms: 400, reach: 48 };

export interface Touch {
    x: number;
    y: number;
    /** Whatever tells one control from another. */
    control: unknown;
}

let last = { x: 0, y: 0, control: null as unknown, until: -Infinity };
let ignoreAllUntil = -Infinity;

/** For a screen that opens by itself or under a held finger, and after each action on Run. */
export const ignoreTouchesBriefly = (): void => {
    ignoreAllUntil = performance.now() + BOUNCE.ms;
};

export const noteLift = (touch: Touch): void => {
    last = { ...touch, until: performance.now() + BOUNCE.ms };
};

/** Whether a touch that is coming down should do nothing. `TouchRoot` asks this of every touch. */
export const isStray = ({ x, y, control }: Touch): boolean =>
    performance.now() < ignoreAllUntil ||
    (performance.now() < last.until &&
        control !== last.control &&
        Math.hypot(x - last.x, y - last.y) <= BOUNCE.reach);
