// Stand-ins for the native modules that the screens reach.
import { jest } from '@jest/globals';

const mockPlayed = [];
/** The cues that have been played in this test, by file name. */
export const played = mockPlayed;

jest.mock('expo-audio', () => ({
    setAudioModeAsync: async () => {},
    setIsAudioActiveAsync: async () => {},
    createAudioPlayer: (source) => ({
        play: () => source !== 'keep-alive' && mockPlayed.push(source),
        pause: () => {},
        seekTo: async () => {},
        replace: () => {},
        remove: () => {},
        addListener: () => ({ remove: () => {} }),
        setActiveForLockScreen: () => {},
        updateLockScreenMetadata: () => {},
    }),
}));
jest.mock('@/storage/device-store', () => ({
    deviceStore: new (jest.requireActual('@/storage/memory-store').MemoryStore)(),
}));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Nothing is laid out in Jest, and a list with no size would show no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
