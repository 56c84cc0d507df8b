import { nanoid } from 'nanoid';
import { create } from 'zustand';

import type { Draft, Preset } from '@/domain/preset';
import { readableRecords, reviseRecord, withRecordFirst, type Revision } from '@/storage/records';
import { presetsSlot, readPreset } from '@/storage/slots';

import { follow, vault } from './saving';

/** The user's own presets, in their order on screen. A new one comes last. */
export const usePresets = create<{ presets: Preset[] }>(() => ({ presets: [] }));
follow(presetsSlot, (list) => usePresets.setState({ presets: readableRecords(list, readPreset) }));

const revise = (id: string, revision: Revision<Preset>): void => {
    usePresets.setState(({ presets }) => ({
        presets: reviseRecord(presets, readPreset, id, revision),
    }));
    vault.change(presetsSlot, (stored) => reviseRecord(stored, readPreset, id, revision));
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

/** Puts the preset first among the user's own. The stored order is the order on screen. */
export const movePresetToTop = (id: string): void => {
    usePresets.setState(({ presets }) => ({ presets: withRecordFirst(presets, id) }));
    vault.change(presetsSlot, (stored) => withRecordFirst(stored, id));
};
