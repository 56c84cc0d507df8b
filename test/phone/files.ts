/** The share sheet, the picker and the cache, as the three Expo modules show them to the app. */
export class PhoneFiles {
    cache = new Map();
    /** Every file that has been put on the share sheet, as `{ name, mimeType, bytes }`. */
    shared = [];
    /** What the user picks: bytes, an Error for a file that cannot be copied, or null to cancel. */
    picked = null;
    reads = 0;
    isFull = false;
    #isOpen = false;

    /** Both sheets stay up for a moment, and refuse a second one meanwhile. */
    async #sheet(outcome) {
        if (this.#isOpen) throw new Error('Another sheet is open');
        this.#isOpen = true;
        await Promise.resolve();
        this.#isOpen = false;
        return outcome();
    }

    get modules() {
        const files = this;
        class File {
            constructor(...parts) {
                this.uri = parts.join('/');
            }
            get size() {
                return files.cache.get(this.uri).length;
            }
            write(bytes) {
                if (files.isFull) throw new Error('No space left on device');
                files.cache.set(this.uri, bytes);
            }
            async arrayBuffer() {
                files.reads++;
                return Uint8Array.from(files.cache.get(this.uri)).buffer;
            }
            delete() {
                if (!files.cache.delete(this.uri)) throw new Error('No such file');
            }
        }
        return {
            'expo-file-system': { File, Paths: { cache: 'file:///cache' } },
            'expo-sharing': {
                shareAsync: (uri, { mimeType }) =>
                    this.#sheet(() => {
                        const bytes = Buffer.from(this.cache.get(uri));
                        this.shared.push({ name: uri.split('/').pop(), mimeType, bytes });
                    }),
            },
            'expo-document-picker': {
                getDocumentAsync: () =>
                    this.#sheet(() => {
                        if (this.picked instanceof Error) throw this.picked;
                        if (!this.picked) return { canceled: true, assets: null };
                        const uri = 'file:///cache/DocumentPicker/copy';
                        this.cache.set(uri, this.picked);
                        // Android's providers need not give a size.
                        return { canceled: false, assets: [{ uri, size: null }] };
                    }),
            },
        };
    }
}
