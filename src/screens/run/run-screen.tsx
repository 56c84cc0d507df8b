import type { FC } from 'react';

import { LeaveRun } from '@/components/navigation/leave-run';
import { useBackGuard } from '@/components/navigation/use-back-guard';
import { pauseRun } from '@/services/run-driver';
import { useRun } from '@/stores/run';

/** The route under `RunLayer`. It answers Back, and leads on when the run is over. */
export const RunScreen: FC = () => {
    const isLive = useRun(({ run }) => run !== null);
    useBackGuard(isLive, pauseRun);

    return isLive ? null : <LeaveRun />;
};
