import { z } from 'zod';

export const settingsSchema = z.object({
    keepAwake: z.boolean(),
    backgroundAudio: z.boolean(),
    duckOthers: z.boolean(),
    gongVolume: z.number().min(0).max(1),
    warningBeep: z.boolean(),
    countdown: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
    keepAwake: true,
    backgroundAudio: true,
    duckOthers: true,
    gongVolume: 1,
    warningBeep: true,
    countdown: true,
};
