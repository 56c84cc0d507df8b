import { router, useFocusEffect } from 'expo-router';
import type { FC } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { GoHome } from '@/components/navigation/go-home';
import { useBackGuard } from '@/components/navigation/use-back-guard';
import { inWarning, type Run } from '@/domain/run';
import { pauseRun } from '@/services/run-driver';
import { useRun } from '@/stores/run';

import { LiveRun, type LiveRunProps } from './components/live-run';

const slowFacts = (run: Run | null): LiveRunProps | null => {
    if (!run || run.phase === 'done') return null;
    const { preset, phase, round, paused } = run;
    return { preset, phase, round, paused, warning: inWarning(run) };
};

const openSummary = (): void => router.replace('/summary');

// The router's Redirect fires at every render, and a second one would close the Summary.
const GoToSummary: FC = () => {
    useFocusEffect(openSummary);
    return null;
};

export const RunScreen: FC = () => {
    const facts = useRun(useShallow(({ run }) => slowFacts(run)));
    const hasSummary = useRun(({ summaryId }) => summaryId !== null);
    useBackGuard(facts !== null, pauseRun);

    if (facts) return <LiveRun {...facts} />;
    return hasSummary ? <GoToSummary /> : <GoHome />;
};
