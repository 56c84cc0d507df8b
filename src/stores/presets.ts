import { nanoid } from 'nanoid';
import { create } from 'zustand';

import { presetSchema, type Draft, type Preset } from '@/domain/preset';
import { readableRecords, reviseRecord, type Revision } from '@/storage/records';
import { presetsSlot } from '@/storage/slots';

import { vault } from './saving';

/** The user's own presets, oldest first. */
export const usePresets = create<{ presets: Preset[] }>(() => ({
    presets: readableRecords(vault.read(presetsSlot), presetSchema),
}));

const revise = (id: string, revision: Revision<Preset>): void => {
    usePresets.setState(({ presets }) => ({
        presets: reviseRecord(presets, presetSchema, id, revision),
    }));
    vault.change(presetsSlot, (stored) => reviseRecord(stored, presetSchema, id, revision));
};

/** Stores the draft over the preset with this id, or as a new preset. */
export const savePreset = (draft: Draft, id: string = nanoid()): void => {
    const now = new Date().toISOString();
    revise(id, (current) => ({
        id,
        ...draft,
        builtIn: false,
        createdAt: current?.createdAt ?? now,
        updatedAt: now,
    }));
};

export const deletePreset = (id: string): void => revise(id, () => undefined);
