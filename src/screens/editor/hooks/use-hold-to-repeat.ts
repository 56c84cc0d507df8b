import { useEffect, useRef, useState } from 'react';

import type { TouchableProps } from '@/components/primitives/touchable';

import type { Direction } from '../dials';

const HOLD_MS = 400;
const REPEAT_MS = 120;

/** Gives the props for a button that steps once on a tap, and again and again while it is held. */
export const useHoldToRepeat = (
    step: (direction: Direction, held: boolean) => void,
): ((direction: Direction) => TouchableProps) => {
    const [held, setHeld] = useState<Direction | null>(null);
    const latestStep = useRef(step);

    useEffect(() => {
        latestStep.current = step;
    });
    useEffect(() => {
        if (held === null) return;
        const timer = setInterval(() => latestStep.current(held, true), REPEAT_MS);
        return () => clearInterval(timer);
    }, [held]);

    return (direction) => ({
        delayLongPress: HOLD_MS,
        onPress: () => step(direction, false),
        onLongPress: () => {
            step(direction, true);
            setHeld(direction);
        },
        onPressOut: () => setHeld(null),
    });
};
