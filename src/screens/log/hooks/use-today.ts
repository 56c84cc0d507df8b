import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { usesTwentyFourHours } from '../time-of-day';

const MINUTE = 60_000;
const HALF_A_YEAR = 182 * 24 * 60 * MINUTE;

/** Two zones can agree today and differ in the other season, so both offsets count. */
const calendarAt = (now: number): string =>
    [
        new Date(now).toDateString(),
        new Date(now).getTimezoneOffset(),
        new Date(now - HALF_A_YEAR).getTimezoneOffset(),
        usesTwentyFourHours(),
    ].join();

/**
 * A moment of today, as a new object whenever the date, the zone or the clock's style changes.
 * Android announces none, so the screen looks as it comes into view, and then at each new minute.
 */
export const useToday = (): Date => {
    const [today, setToday] = useState(() => new Date());
    const shown = useRef(calendarAt(today.getTime()));

    useFocusEffect(
        useCallback(() => {
            let timer: ReturnType<typeof setTimeout> | undefined;
            const look = (): void => {
                const now = Date.now();
                const current = calendarAt(now);
                if (current !== shown.current) setToday(new Date(now));
                shown.current = current;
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
    return today;
};
