import { create } from 'zustand';

import type { Settings } from '@/domain/settings';
import { settingsSlot } from '@/storage/slots';

import { vault } from './saving';

export const useSettings = create<Settings>(() => vault.read(settingsSlot));

export const changeSettings = (change: Partial<Settings>): void => {
    useSettings.setState(change);
    vault.change(settingsSlot, (stored) => ({ ...stored, ...change }));
};
