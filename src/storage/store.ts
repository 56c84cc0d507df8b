/** Text under keys. Any call throws when it fails. */
export interface Store {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
    delete(key: string): void;
    getAllKeys(): string[];
}
