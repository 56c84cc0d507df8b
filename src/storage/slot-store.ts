import type { Slot } from './slots';
import type { Store } from './store';

export type SlotChange<Value> = (current: Value) => Value;

/** Turns a Store's text into values and back. A call throws when the Store does. */
export interface SlotStore {
    read<Value>(slot: Slot<Value>): Value;
    /** Changes what is stored at this moment, so that another browser tab's records survive. */
    update<Value>(slot: Slot<Value>, change: SlotChange<Value>): void;
    /** Whether the text that was last read or written could not be used, in part or at all. */
    isDamaged(slot: Slot<unknown>): boolean;
    /** Deletes every key, whether or not it is a slot's. */
    clear(): void;
}

interface Parsed<Value> {
    text: string | undefined;
    value: Value;
    /** Some or all of the text could not be used. */
    isDamaged?: boolean;
}

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
};

/** What the slot makes of this JSON, whether it comes from the store or from a backup. */
export const interpret = <Value>(slot: Slot<Value>, json: unknown): Omit<Parsed<Value>, 'text'> => {
    const result = slot.schema.safeParse(json);
    if (result.success) return { value: result.data };
    return { value: slot.salvage?.(json) ?? slot.empty, isDamaged: true };
};

const parse = <Value>(slot: Slot<Value>, text: string | undefined): Parsed<Value> =>
    text === undefined
        ? { text, value: slot.empty }
        : { text, ...interpret(slot, parseJson(text)) };

export const createSlotStore = (store: Store): SlotStore => {
    /** What was last read or written under each key. The same text is never parsed twice. */
    const lastSeen = new Map<string, Parsed<unknown>>();

    const load = <Value>(slot: Slot<Value>): Parsed<Value> => {
        const text = store.getString(slot.key);
        const seen = lastSeen.get(slot.key) as Parsed<Value> | undefined;
        const parsed = seen && seen.text === text ? seen : parse(slot, text);
        lastSeen.set(slot.key, parsed);
        return parsed;
    };

    const setAside = (key: string, text: string): void => {
        for (let copy = 1; ; copy++) {
            const copyKey = `${key}.unreadable.${copy}`;
            const kept = store.getString(copyKey);
            if (kept === text) return;
            if (kept === undefined) return store.set(copyKey, text);
        }
    };

    return {
        read: (slot) => load(slot).value,
        update: (slot, change) => {
            const before = load(slot);
            if (before.isDamaged) setAside(slot.key, before.text!);

            const value = change(before.value);
            const json = slot.toJson ? slot.toJson(value) : value;
            if (json === null) return store.delete(slot.key);
            const text = JSON.stringify(json);
            store.set(slot.key, text);
            lastSeen.set(slot.key, { text, value });
        },
        isDamaged: ({ key }) => lastSeen.get(key)?.isDamaged ?? false,
        clear: () => {
            lastSeen.clear();
            for (const key of store.getAllKeys()) store.delete(key);
        },
    };
};
