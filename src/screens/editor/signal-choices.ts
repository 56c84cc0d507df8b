import { SHORTEST_SIGNAL_SEC } from '@/domain/preset';

export const USUAL_SIGNALS = [0, 15, 30, 60];

/** In whole seconds. Work that is too short to be halved by a signal has none. */
export const halfwaySignal = (workSec: number): number | undefined => {
    const half = Math.floor(workSec / 2);
    return half >= SHORTEST_SIGNAL_SEC ? half : undefined;
};

/** Each signal once: the usual ones and `other` in order, and then half of the work. */
export const signalChoices = (workSec: number, other: number): number[] => {
    const half = halfwaySignal(workSec);
    const fixed = [...new Set([...USUAL_SIGNALS, other])].sort((a, b) => a - b);
    return half ? [...fixed.filter((seconds) => seconds !== half), half] : fixed;
};
