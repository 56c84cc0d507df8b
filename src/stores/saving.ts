import { create } from 'zustand';

import { deviceStore } from '@/storage/device-store';
import type { Slot } from '@/storage/slots';
import { createVault } from '@/storage/vault';

import { hideNotice, showNotice } from './notice';

/** Shorter than a notice lasts, so "Could not read" stays up for as long as reads fail. */
const READ_AGAIN_MS = 2000;

/** True while a change that failed to be stored exists only in memory. */
export const useSaveFailed = create<boolean>(() => false);

let flushTimer: ReturnType<typeof setTimeout> | undefined;

/** Flushes after `ms`, in place of any flush that was planned before. */
const flushAfter = (ms: number): void => {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(() => vault.flush(), ms);
};

export const vault = createVault(deviceStore, {
    // A read can happen in the middle of a render, which is no time to show a notice.
    onReadFailed: () => flushAfter(0),
    onFlushed: ({ allStored, allRead }) => {
        useSaveFailed.setState(!allStored);
        if (allRead) return hideNotice('readFailed');
        showNotice('readFailed');
        flushAfter(READ_AGAIN_MS);
    },
});

const refreshers: (() => void)[] = [];

/** Gives `show` the slot's value now, once a failed read succeeds, and at each `refreshStores`. */
export const follow = <Value>(slot: Slot<Value>, show: (value: Value) => void): void => {
    const refresh = (): void => show(vault.read(slot, refresh));
    refreshers.push(refresh);
    refresh();
};

/** For a change that passes the stores by. Each one has named itself with `follow`. */
export const refreshStores = (): void => refreshers.forEach((refresh) => refresh());
