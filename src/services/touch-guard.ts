/** A wrapped hand lands twice: the second touch comes this soon after the first, and this near. */
const BOUNCE = { ms: 400, reach: 48 };

/** `at` is on the clock of `performance.now()`. */
type Touch = { x: number; y: number; control: unknown; at?: number };

let last = { x: 0, y: 0, control: null as unknown, at: -Infinity };
let ignoreAllUntil = -Infinity;
let pressed: unknown;

/** For a screen that opens by itself or under a held finger, and after each action on Run. */
export const ignoreTouchesBriefly = (): void => {
    ignoreAllUntil = performance.now() + BOUNCE.ms;
};

export const isStray = ({ x, y, control, at = performance.now() }: Touch): boolean =>
    at < ignoreAllUntil ||
    (at - last.at < BOUNCE.ms &&
        control !== last.control &&
        Math.hypot(x - last.x, y - last.y) <= BOUNCE.reach);

/** The control that the latest touch came down on, or null if that touch is stray. */
export const pressedControl = (): unknown => pressed;

export const noteDown = (touch: Touch): void => {
    pressed = isStray(touch) ? null : touch.control;
};

export const noteLift = ({ x, y, at = performance.now() }: Omit<Touch, 'control'>): void => {
    if (pressed) last = { x, y, at, control: pressed };
};
