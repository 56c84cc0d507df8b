import { expect, test } from '@jest/globals';

import { DEFAULT_SETTINGS } from './settings';

// Every other test takes its expectations from `DEFAULT_SETTINGS`.
test('a fresh install has every sound on at full volume, and keeps the screen awake', () => {
    expect(DEFAULT_SETTINGS).toMatchObject({
        keepAwake: true,
        backgroundAudio: true,
        duckOthers: true,
        gongVolume: 1,
        warningBeep: true,
        countdown: true,
    });
});
