import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { useSettings } from '@/stores/settings';

import { createCallQueue } from './call-queue';

const TAG = 'run';

// A browser may refuse the lock, and throws on releasing one that it never gave. The run goes on.
const enqueue = createCallQueue(() => {});

export const letScreenSleep = (): void => enqueue(() => deactivateKeepAwake(TAG));

/** Call again on each return to the app: a hidden page and a rebuilt activity lose the lock. */
export const keepScreenOn = (): void => {
    if (!useSettings.getState().keepAwake) return;
    letScreenSleep();
    enqueue(() => activateKeepAwakeAsync(TAG));
};
