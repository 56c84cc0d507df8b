import { usePathname } from 'expo-router';
import { useEffect } from 'react';

let guard: { pathname: string; onBack: () => void } | null = null;

// The router answers a browser's Back by resetting its whole state, which a nested screen cannot
// prevent. So the step is hidden from the router and undone, by a listener that is added before the router's.
window.addEventListener('popstate', (event) => {
    if (!guard) return;
    event.stopImmediatePropagation();
    if (window.location.pathname === guard.pathname) return;
    window.history.forward();
    guard.onBack();
});

export const useBackGuard = (active: boolean, onBack: () => void): void => {
    const pathname = usePathname();
    useEffect(() => {
        if (!active) return;
        guard = { pathname, onBack };
        return () => {
            guard = null;
        };
    }, [active, pathname, onBack]);
};
