import type { Store } from './store';

/** True for every key, or a list of keys. */
type Keys = boolean | string[];

const covers = (keys: Keys, key: string): boolean =>
    Array.isArray(keys) ? keys.includes(key) : keys;

/** The Store for tests. Writes to the `failing` keys throw, and so do reads of `failingReads`. */
export class MemoryStore implements Store {
    readonly entries = new Map<string, string>();
    failing: Keys = false;
    failingReads: Keys = false;

    getString(key: string): string | undefined {
        if (covers(this.failingReads, key)) throw new Error('The store is locked');
        return this.entries.get(key);
    }

    set(key: string, value: string): void {
        this.beforeWrite(key);
        this.entries.set(key, value);
    }

    delete(key: string): void {
        this.beforeWrite(key);
        this.entries.delete(key);
    }

    getAllKeys(): string[] {
        if (this.failingReads === true) throw new Error('The store is locked');
        return [...this.entries.keys()];
    }

    beforeWrite(key: string): void {
        if (covers(this.failing, key)) throw new Error('The store is full');
    }
}
