import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { Store } from './store';

let opened: MMKV | undefined;

/** Opened at its first use, so that a failure to open is a failed read and can be tried again. */
const mmkv = (): MMKV =>
    // The default instance. Left to itself, MMKV discards a file whose checksum is wrong.
    (opened ??= createMMKV({ id: 'mmkv.default', recoveryStrategy: 'recover-on-error' }));

export const deviceStore: Store = {
    getString: (key) => mmkv().getString(key),
    set: (key, value) => mmkv().set(key, value),
    delete: (key) => {
        // `remove` does not throw. It returns false, as it does for a key that was never there.
        if (!mmkv().remove(key) && mmkv().contains(key)) throw new Error(`Could not delete ${key}`);
    },
    getAllKeys: () => mmkv().getAllKeys(),
};
