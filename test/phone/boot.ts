import { jest } from '@jest/globals';

import { MemoryStore } from '@/storage/memory-store';

import { AndroidPhone } from './android-phone';
import { IPhone } from './iphone';

export const PHONES = { ios: IPhone, android: AndroidPhone };

/** These keep no state of the app's, and are slow to load again. */
const SHARED = Object.fromEntries(
    ['zod', 'zustand', 'dayjs', 'papaparse', 'i18next', 'unicode-segmenter/grapheme'].map(
        (name) => [name, jest.requireActual(name)],
    ),
);

export const storeWith = (values = {}) => {
    const store = new MemoryStore();
    for (const [key, value] of Object.entries(values)) {
        store.entries.set(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
    return store;
};

/** Launches all of the app but its screens in a new process on `phone`, over `store`. */
export const boot = ({ phone = new IPhone(), store = storeWith(), replacing = {} } = {}) => {
    const { setTimeout, clearTimeout, modules } = phone.platform;
    Object.assign(globalThis, { setTimeout, clearTimeout });
    Date.now = () => phone.now + phone.clockOffset;
    performance.now = () => phone.now;

    jest.resetModules();
    jest.dontMock('@/services/audio/keep-alive');
    const mocks = {
        ...SHARED,
        ...modules,
        '@/storage/device-store': { deviceStore: store },
        ...replacing,
    };
    for (const [name, module] of Object.entries(mocks)) jest.doMock(name, () => module);

    const app = Object.assign(
        { phone, store, stored: (key) => JSON.parse(store.entries.get(key) ?? 'null') },
        ...[
            'services/lifecycle',
            'services/run-driver',
            'services/recovery',
            'services/touch-guard',
            'services/audio/run-audio',
            ...[
                'run',
                'log',
                'presets',
                'settings',
                'saving',
                'erase',
                'notice',
                'audio-warning',
            ].map((name) => `stores/${name}`),
        ].map((path) => jest.requireActual(`@/${path}`)),
    );
    app.run = () => app.useRun.getState().run;
    app.launch();
    return app;
};
