import { create } from 'zustand';

import { deviceStore } from '@/storage/device-store';
import { createVault } from '@/storage/vault';

/** True while any change exists only in memory. */
export const useSaveFailed = create<boolean>(() => false);

export const vault = createVault(deviceStore, (allStored) => useSaveFailed.setState(!allStored));
