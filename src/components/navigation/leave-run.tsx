import { router, useFocusEffect } from 'expo-router';
import type { FC } from 'react';

import { isWorthLogging, unsavedDraftOf } from '@/domain/run';
import { useRun } from '@/stores/run';

const openNextScreen = (): void => {
    const { finished } = useRun.getState();
    if (finished && isWorthLogging(finished)) router.replace('/summary');
    else if (finished && unsavedDraftOf(finished)) router.replace('/editor?after=run');
    else router.dismissTo('/');
};

/** Takes Run's place once the run is over, and opens whatever follows it. */
export const LeaveRun: FC = () => {
    // The router's Redirect fires at every render, and a second one would close the Summary.
    useFocusEffect(openNextScreen);
    return null;
};
