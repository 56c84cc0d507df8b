import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Space on this view is a touch that pauses, so the focus rests here until Tab moves it. */
export const useHomeFocus = (view: RefObject<View | null>): void => {
    useEffect(() => {
        const takeFocus = (click?: MouseEvent): void => {
            click?.preventDefault();
            view.current?.focus();
        };
        takeFocus();
        document.addEventListener('mousedown', takeFocus);
        return () => document.removeEventListener('mousedown', takeFocus);
    }, [view]);
    // Undo and Retry take the focus with them when they go.
    useEffect(() => {
        if (document.activeElement === document.body) view.current?.focus();
    });
};
