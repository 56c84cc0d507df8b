import { createMMKV } from 'react-native-mmkv';

import type { Store } from './store';

// The default instance. Left to itself, MMKV discards a file whose checksum is wrong.
const mmkv = createMMKV({ id: 'mmkv.default', recoveryStrategy: 'recover-on-error' });

export const deviceStore: Store = {
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    delete: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
};
