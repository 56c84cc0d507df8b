import { router, usePathname } from 'expo-router';
import { useEffect, type FC } from 'react';

import { useRun } from '@/stores/run';

/** Keeps Run on top while a run is live, whatever started it. */
export const RunOpener: FC = () => {
    const isShown = usePathname() === '/run';
    const isHidden = useRun(({ run }) => run !== null) && !isShown;
    const sessionId = useRun(({ run, finished }) => (run ?? finished)?.sessionId);
    useEffect(() => {
        if (isHidden) router.navigate('/run');
    }, [isHidden]);
    // A run can end unseen, as when Android has dropped the screens. Run leads on to its Summary.
    useEffect(() => {
        if (useRun.getState().finished) router.navigate('/run');
    }, [sessionId]);
    return null;
};
