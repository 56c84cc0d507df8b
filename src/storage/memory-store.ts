import type { Store } from './store';

/** The Store for tests. While `failing` is set, every write throws. */
export class MemoryStore implements Store {
    readonly entries = new Map<string, string>();
    failing = false;

    getString(key: string): string | undefined {
        return this.entries.get(key);
    }

    set(key: string, value: string): void {
        this.beforeWrite();
        this.entries.set(key, value);
    }

    delete(key: string): void {
        this.beforeWrite();
        this.entries.delete(key);
    }

    getAllKeys(): string[] {
        return [...this.entries.keys()];
    }

    beforeWrite(): void {
        if (this.failing) throw new Error('The store is full');
    }
}
