import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { deviceClockStyle, type ClockStyle } from '../time-of-day';

const MINUTE = 60_000;
const HALF_A_YEAR = 182 * 24 * 60 * MINUTE;

/** Two zones can agree today and differ in the other season, so both offsets count. */
const dayAndZone = (now: number): string =>
    [
        new Date(now).toDateString(),
        new Date(now).getTimezoneOffset(),
        new Date(now - HALF_A_YEAR).getTimezoneOffset(),
    ].join();

export interface Today {
    /** A moment of today, as a new object whenever the date or the zone changes. */
    today: Date;
    clock: ClockStyle;
}

/** Android announces no change to these, so the screen looks as it comes into view, and every minute. */
export const useToday = (): Today => {
    const [today, setToday] = useState(() => new Date());
    const [clock, setClock] = useState(deviceClockStyle);
    const shown = useRef(dayAndZone(today.getTime()));

    useFocusEffect(
        useCallback(() => {
            let timer: ReturnType<typeof setTimeout> | undefined;
            const look = (): void => {
                const now = Date.now();
                const current = dayAndZone(now);
                if (current !== shown.current) setToday(new Date(now));
                shown.current = current;
                setClock(deviceClockStyle());
                clearTimeout(timer);
                timer = setTimeout(look, MINUTE - (now % MINUTE));
            };
            look();
            const appState = AppState.addEventListener('change', look);
            return () => {
                clearTimeout(timer);
                appState.remove();
            };
        }, []),
    );
    return { today, clock };
};
