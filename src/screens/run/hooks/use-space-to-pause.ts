import { useEffect } from 'react';
import { Platform } from 'react-native';

import { togglePause } from '@/services/run-driver';

const onKeyDown = ({ key, repeat, target }: KeyboardEvent): void => {
    if (key === ' ' && !repeat && !(target instanceof HTMLButtonElement)) togglePause();
};

// Otherwise a click on Skip would leave the focus there, and Space would skip again.
const keepFocus = (event: MouseEvent): void => event.preventDefault();

/** In a browser, Space pauses unless Tab has put the focus on a control. */
export const useSpaceToPause = (): void => {
    useEffect(() => {
        if (Platform.OS !== 'web') return;
        // The card that started the run would otherwise get the next key.
        (document.activeElement as HTMLElement | null)?.blur();
        document.addEventListener('keydown', onKeyDown);
        document.addEventListener('mousedown', keepFocus);
        return () => {
            document.removeEventListener('keydown', onKeyDown);
            document.removeEventListener('mousedown', keepFocus);
        };
    }, []);
};
