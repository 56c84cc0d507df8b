import { expect, jest, test } from '@jest/globals';

/** Loads the device's Store over an MMKV that holds the key "kept" and fails to remove it. */
const storeOver = (open = () => {}) => {
    const createMMKV = jest.fn(() => {
        open();
        return { getString: () => 'text', remove: () => false, contains: (key) => key === 'kept' };
    });
    jest.resetModules();
    jest.doMock('react-native-mmkv', () => ({ createMMKV }));
    return { createMMKV, store: jest.requireActual('./device-store').deviceStore };
};

test('a file that cannot be opened fails the read, not the launch, and is tried again', () => {
    const { store, createMMKV } = storeOver(
        jest.fn().mockImplementationOnce(() => {
            throw new Error('Locked');
        }),
    );
    expect(() => store.getString('kept')).toThrow('Locked');
    expect([store.getString('kept'), store.getString('kept')]).toEqual(['text', 'text']);
    expect(createMMKV).toHaveBeenCalledTimes(2);
    expect(createMMKV).toHaveBeenLastCalledWith({
        id: 'mmkv.default',
        recoveryStrategy: 'recover-on-error',
    });
});

test('a deletion that leaves the key throws, and one of a missing key does not', () => {
    const { store } = storeOver();
    expect(() => store.delete('kept')).toThrow('Could not delete kept');
    expect(() => store.delete('missing')).not.toThrow();
});
