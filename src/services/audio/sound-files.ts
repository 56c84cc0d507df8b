import type { Cue } from '@/domain/cues';

export type SoundName = Cue | 'keep-alive';

// Metro bundles every file in the folder. Jest has no `require.context`, and swaps this module
// for `test/phone/sound-files.js`.
const files = require.context('../../../assets/sounds', false, /\.wav$/);

export const soundFile = (name: SoundName): number => files<number>(`./${name}.wav`);
