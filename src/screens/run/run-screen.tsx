import { router, useFocusEffect } from 'expo-router';
import type { FC } from 'react';

import { GoHome } from '@/components/navigation/go-home';
import { useBackGuard } from '@/components/navigation/use-back-guard';
import { pauseRun } from '@/services/run-driver';
import { useRun } from '@/stores/run';

const openSummary = (): void => router.replace('/summary');

// The router's Redirect fires at every render, and a second one would close the Summary.
const GoToSummary: FC = () => {
    useFocusEffect(openSummary);
    return null;
};

/** The route under `RunLayer`. It answers Back, and leads on when the run is over. */
export const RunScreen: FC = () => {
    const isLive = useRun(({ run }) => run !== null);
    const hasSummary = useRun(({ summaryId }) => summaryId !== null);
    useBackGuard(isLive, pauseRun);

    if (isLive) return null;
    return hasSummary ? <GoToSummary /> : <GoHome />;
};
