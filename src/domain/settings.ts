import { z } from 'zod';

export const settingsSchema = z.object({
    keepAwake: z.boolean().default(true),
    backgroundAudio: z.boolean().default(true),
    duckOthers: z.boolean().default(true),
    gongVolume: z.number().min(0).max(1).default(1),
    warningBeep: z.boolean().default(true),
    countdown: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
