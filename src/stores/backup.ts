import { BACKED_UP, RESTORED, type Contents, type Part } from '@/storage/backup';
import type { Slot } from '@/storage/slots';

import { refreshStores, vault } from './saving';

const SLOTS: { [Name in Part]: Slot<Contents[Name]> } = BACKED_UP;
const PARTS = Object.keys(BACKED_UP) as Part[];

const readPart = <Name extends Part>(name: Name): Contents[Name] => vault.read(SLOTS[name]);

/**
 * What is stored at this moment, by any browser tab, with the waiting changes applied. Null if a
 * key cannot be read.
 */
export const readContents = (): Contents | null => {
    const contents = Object.fromEntries(PARTS.map((name) => [name, readPart(name)])) as Contents;
    return PARTS.some((name) => vault.healthOf(SLOTS[name]) === 'unreadable') ? null : contents;
};

export interface Restore {
    sessions: number;
    presets: number;
    settings: boolean;
    apply(): void;
}

/** What restoring would add to `stored`, or null if nothing. */
export const planRestore = (stored: Contents, offered: Contents): Restore | null => {
    const restored = <Name extends Part>(name: Name, value: Contents[Name]): Contents[Name] =>
        RESTORED[name](value, offered[name]);
    // Worked out again as it is written, since the store may have changed under the question.
    const queue = <Name extends Part>(name: Name): void =>
        vault.queue(SLOTS[name], (value) => restored(name, value));

    const after = Object.fromEntries(
        PARTS.map((name) => [name, restored(name, stored[name])]),
    ) as Contents;
    const growing = PARTS.filter((name) => after[name] !== stored[name]);
    if (growing.length === 0) return null;

    return {
        sessions: after.sessions.length - stored.sessions.length,
        presets: after.presets.length - stored.presets.length,
        settings: growing.includes('settings'),
        apply: () => {
            growing.forEach(queue);
            vault.flush();
            refreshStores();
        },
    };
};
