import { create } from 'zustand';

import { settingsSchema, type Settings } from '@/domain/settings';
import { settingsSlot } from '@/storage/slots';

import { vault } from './saving';

const readSettings = (): Settings =>
    settingsSchema.parse(vault.read(settingsSlot, () => useSettings.setState(readSettings())));

export const useSettings = create<Settings>(readSettings);

export const changeSettings = (change: Partial<Settings>): void => {
    useSettings.setState(change);
    vault.change(settingsSlot, (stored) => ({ ...stored, ...change }));
};
