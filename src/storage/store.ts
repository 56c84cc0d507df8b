/** Text under keys. `set` and `delete` throw when the write fails. */
export interface Store {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
    delete(key: string): void;
    getAllKeys(): string[];
}
