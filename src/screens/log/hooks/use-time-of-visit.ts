import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** When this screen last came into view. A tab stays mounted while the week turns over. */
export const useTimeOfVisit = (): number => {
    const [now, setNow] = useState(Date.now);
    useFocusEffect(
        useCallback(() => {
            const refresh = (): void => setNow(Date.now());
            refresh();
            const appState = AppState.addEventListener('change', refresh);
            return () => appState.remove();
        }, []),
    );
    return now;
};
