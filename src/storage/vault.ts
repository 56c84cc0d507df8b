import type { Slot } from './slots';
import type { Store } from './store';

export type Change<Value> = (current: Value) => Value;

/** Reads and changes slots. A change that cannot be stored waits in memory, in its order. */
export interface Vault {
    /** What is stored now, with the waiting changes applied. Never writes. */
    read<Value>(slot: Slot<Value>): Value;
    change<Value>(slot: Slot<Value>, change: Change<Value>): void;
    /** Tries again to store all that is waiting. */
    flush(): void;
    /** Deletes every key, and forgets every waiting change. */
    erase(): void;
}

interface Write<Value = unknown> {
    slot: Slot<Value>;
    changes: Change<Value>[];
}

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
};

const fails = (attempt: () => void): boolean => {
    try {
        attempt();
        return false;
    } catch {
        return true;
    }
};

const applyAll = <Value>(value: Value, changes: Change<Value>[]): Value =>
    changes.reduce((current, change) => change(current), value);

export const createVault = (store: Store, onFlush: (allStored: boolean) => void): Vault => {
    let waiting: Write[] = [];
    let keysToErase: string[] = [];

    const load = <Value>(slot: Slot<Value>): { value: Value; unreadable?: string } => {
        const text = keysToErase.includes(slot.key) ? undefined : store.getString(slot.key);
        if (text === undefined) return { value: slot.empty };
        const json = parseJson(text);
        const parsed = slot.schema.safeParse(json);
        return parsed.success
            ? { value: parsed.data }
            : { value: slot.salvage?.(json) ?? slot.empty, unreadable: text };
    };

    const setAside = (key: string, text: string): void => {
        for (let copy = 1; ; copy++) {
            const copyKey = `${key}.unreadable.${copy}`;
            const kept = store.getString(copyKey);
            if (kept === text) return;
            if (kept === undefined) return store.set(copyKey, text);
        }
    };

    // Changes apply to what is stored at this moment, so another tab's records survive.
    const write = ({ slot, changes }: Write): void => {
        const { value, unreadable } = load(slot);
        if (unreadable !== undefined) setAside(slot.key, unreadable);
        const next = applyAll(value, changes);
        if (next === null) store.delete(slot.key);
        else store.set(slot.key, JSON.stringify(next));
    };

    // One failure does not hold up the rest: a later write may be the deletion that makes room.
    const flush = (): void => {
        keysToErase = keysToErase.filter((key) => fails(() => store.delete(key)));
        const unwritten: Write[] = [];
        for (const entry of waiting) {
            const mustWait =
                keysToErase.includes(entry.slot.key) ||
                (entry.slot.waitsItsTurn && unwritten.length > 0);
            if (mustWait || fails(() => write(entry))) unwritten.push(entry);
        }
        waiting = unwritten;
        onFlush(waiting.length + keysToErase.length === 0);
    };

    const writesTo = <Value>(slot: Slot<Value>, among: Write[]): Write<Value>[] =>
        among.filter((entry) => entry.slot === slot) as Write<Value>[];

    return {
        read: (slot) =>
            applyAll(
                load(slot).value,
                writesTo(slot, waiting).flatMap(({ changes }) => changes),
            ),
        change: (slot, change) => {
            // Changes to one key are written together, so that a deletion offsets an addition.
            const [joined] = writesTo(slot, slot.waitsItsTurn ? waiting.slice(-1) : waiting);
            if (joined) joined.changes.push(change);
            else waiting.push({ slot, changes: [change] } as Write);
            flush();
        },
        flush,
        erase: () => {
            waiting = [];
            keysToErase = store.getAllKeys();
            flush();
        },
    };
};
