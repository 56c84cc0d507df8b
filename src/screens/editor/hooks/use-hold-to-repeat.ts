import { useEffect, useRef, useState } from 'react';

import type { TouchableProps } from '@/components/primitives/touchable';

const HOLD_MS = 400;
const REPEAT_MS = 120;

/** Props for a button that acts once on a tap, and again and again while it is held. */
export const useHoldToRepeat = (act: (held: boolean) => void): TouchableProps => {
    const [held, setHeld] = useState(false);
    const latestAct = useRef(act);

    useEffect(() => {
        latestAct.current = act;
    });
    useEffect(() => {
        if (!held) return;
        const timer = setInterval(() => latestAct.current(true), REPEAT_MS);
        return () => clearInterval(timer);
    }, [held]);

    return {
        delayLongPress: HOLD_MS,
        onPress: () => act(false),
        onLongPress: () => {
            act(true);
            setHeld(true);
        },
        onPressOut: () => setHeld(false),
    };
};
