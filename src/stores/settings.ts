import { create } from 'zustand';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { settingsSlot } from '@/storage/slots';

import { follow, vault } from './saving';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
follow(settingsSlot, (stored) => useSettings.setState(settingsSchema.parse(stored)));

export const changeSettings = (change: Partial<Settings>): void => {
    useSettings.setState(change);
    vault.change(settingsSlot, (stored) => ({ ...stored, ...change }));
};
