import { createSlotStore, type SlotChange } from './slot-store';
import type { Slot } from './slots';
import type { Store } from './store';

/** A damaged value was read, and breaks the rules. An unreadable one could not be read at all. */
export type Health = 'sound' | 'damaged' | 'unreadable';

/** Reads and changes slots, and never throws. What fails waits in memory for the next `flush`. */
export interface Vault {
    /**
     * What is stored now, with the waiting changes applied. Never writes. If the read fails, the
     * slot counts as empty for now, and `onReadable` is called once it can be read.
     */
    read<Value>(slot: Slot<Value>, onReadable?: () => void): Value;
    /** What the slot's last read or write found. */
    healthOf(slot: Slot<unknown>): Health;
    /** Adds a change to those that wait. `onStored` is called once it is safely stored. */
    queue<Value>(slot: Slot<Value>, change: SlotChange<Value>, onStored?: () => void): void;
    /** `queue`, then `flush`. */
    change<Value>(slot: Slot<Value>, change: SlotChange<Value>): void;
    /** Tries every write that waits, and every read that failed. */
    flush(): void;
    /** Deletes every key, and forgets every waiting change. */
    erase(): void;
}

export interface VaultListeners {
    onReadFailed(): void;
    onFlushed(outcome: { allStored: boolean; allRead: boolean }): void;
}

interface Write<Value = unknown> {
    change: SlotChange<Value>;
    onStored?: () => void;
}

const succeeds = (attempt: () => unknown): boolean => {
    try {
        attempt();
        return true;
    } catch {
        return false;
    }
};

export const createVault = (store: Store, { onReadFailed, onFlushed }: VaultListeners): Vault => {
    const slots = createSlotStore(store);
    const waiting = new Map<Slot<unknown>, Write[]>();
    /** The slots whose read failed, each with what to call once it can be read. */
    const unread = new Map<Slot<unknown>, (() => void) | undefined>();
    /** Until an erase has gone through, every slot reads as empty and every change waits. */
    let isErasing = false;

    const withWaiting = <Value>(slot: Slot<Value>, stored: Value): Value =>
        ((waiting.get(slot) ?? []) as Write<Value>[]).reduce(
            (value, { change }) => change(value),
            stored,
        );

    const flush = (): void => {
        const callbacks: ((() => void) | undefined)[] = [];
        if (isErasing && succeeds(slots.clear)) isErasing = false;

        // A key's changes are written together, and one key's failure does not hold up the next:
        // a later change may be the deletion that makes room for an earlier one.
        for (const [slot, writes] of isErasing ? [] : waiting) {
            if (succeeds(() => slots.update(slot, (stored) => withWaiting(slot, stored)))) {
                waiting.delete(slot);
                callbacks.push(...writes.map(({ onStored }) => onStored));
            }
        }
        for (const [slot, onReadable] of unread) {
            if (succeeds(() => slots.read(slot))) {
                unread.delete(slot);
                callbacks.push(onReadable);
            }
        }

        // These come last, because a callback may make a change and so flush again.
        onFlushed({ allStored: waiting.size === 0 && !isErasing, allRead: unread.size === 0 });
        for (const callback of callbacks) callback?.();
    };

    const queue: Vault['queue'] = (slot, change, onStored) => {
        waiting.set(slot, [...(waiting.get(slot) ?? []), { change, onStored } as Write]);
    };

    return {
        read: (slot, onReadable) => {
            let stored = slot.empty;
            if (!isErasing && !succeeds(() => (stored = slots.read(slot)))) {
                unread.set(slot, onReadable ?? unread.get(slot));
                onReadFailed();
            }
            return withWaiting(slot, stored);
        },
        healthOf: (slot) => {
            if (unread.has(slot)) return 'unreadable';
            return slots.isDamaged(slot) ? 'damaged' : 'sound';
        },
        queue,
        change: (slot, change) => {
            queue(slot, change);
            flush();
        },
        flush,
        erase: () => {
            waiting.clear();
            unread.clear();
            isErasing = true;
            flush();
        },
    };
};
