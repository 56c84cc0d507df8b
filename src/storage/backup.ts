import { z } from 'zod';

import { lackingFrom, type RecordReader } from './records';
import { interpret } from './slot-store';
import { presetsSlot, readPreset, readSession, sessionsSlot, settingsSlot } from './slots';
import { isSpreadsheet } from './spreadsheet';

const APP = 'round-timer';
/** The stored format that this version writes, and the newest that it restores. */
export const FORMAT = 3;

/** What a backup holds, by its name in the file. Saving and restoring both walk this table. */
export const BACKED_UP = { presets: presetsSlot, sessions: sessionsSlot, settings: settingsSlot };
export type Part = keyof typeof BACKED_UP;
export type Contents = { [Name in Part]: (typeof BACKED_UP)[Name]['empty'] };

export interface Backup {
    /** The records are as the file has them, unknown fields included. */
    contents: Contents;
    /** How many records break the rules, or repeat an id. */
    leftOut: number;
}

export type Refusal = 'cutOff' | 'notBackup' | 'spreadsheet' | 'newer';

export const makeBackup = (contents: Contents, now: number): string =>
    JSON.stringify({ app: APP, format: FORMAT, exportedAt: new Date(now), ...contents });

/** All that every later format must keep, so that this version can tell what it is looking at. */
const headSchema = z.object({ app: z.literal(APP), format: z.int().positive() });
const bodySchema = z.object({
    presets: presetsSlot.schema,
    sessions: sessionsSlot.schema,
    settings: z.unknown().optional(),
});

/** Nothing, or the start of a JSON object. */
const BEGINS_AS_BACKUP = /^\s*(\{\s*("|$)|$)/;

const jsonIn = (bytes: Uint8Array): { json: unknown } | Refusal => {
    let text: string | undefined;
    try {
        // Other encodings throw, and so garble no name. A character that is cut in half does not.
        text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
        return { json: JSON.parse(text) };
    } catch {
        if (text === undefined) return 'notBackup';
        if (isSpreadsheet(text)) return 'spreadsheet';
        return BEGINS_AS_BACKUP.test(text) ? 'cutOff' : 'notBackup';
    }
};

export const readBackup = (bytes: Uint8Array, builtInIds: string[]): Backup | Refusal => {
    const file = jsonIn(bytes);
    if (typeof file === 'string') return file;
    const head = headSchema.safeParse(file.json).data;
    if (head && head.format > FORMAT) return 'newer';
    const body = head && bodySchema.safeParse(file.json).data;
    if (!body) return 'notBackup';

    const readOwnPreset: typeof readPreset = (entry) => {
        const preset = readPreset(entry);
        return preset && !preset.builtIn && !builtInIds.includes(preset.id) ? preset : undefined;
    };
    const presets = lackingFrom([], readOwnPreset, body.presets);
    const sessions = lackingFrom([], readSession, body.sessions);
    return {
        contents: { presets, sessions, settings: interpret(settingsSlot, body.settings).value },
        leftOut: body.presets.length - presets.length + body.sessions.length - sessions.length,
    };
};

const addingRecords =
    (read: RecordReader<{ id: string }>) =>
    (stored: unknown[], offered: unknown[]): unknown[] => {
        const added = lackingFrom(stored, read, offered);
        return added.length > 0 ? stored.concat(added) : stored;
    };

/** What each stored value becomes in a restore: the very same value, if nothing is added to it. */
export const RESTORED: {
    [Name in Part]: (stored: Contents[Name], offered: Contents[Name]) => Contents[Name];
} = {
    presets: addingRecords(readPreset),
    sessions: addingRecords(readSession),
    // A missing key reads as `empty` itself. Defaults are nothing new to a device that has none.
    settings: (stored, offered) =>
        stored === settingsSlot.empty && JSON.stringify(offered) !== JSON.stringify(stored)
            ? offered
            : stored,
};
