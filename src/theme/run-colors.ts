import type { LivePhase } from '@/domain/schedule';

export interface RunLook {
    /** From the top of the screen to the bottom. */
    backdrop: readonly [string, string];
    ink: string;
    statusBar: 'light' | 'dark';
}

/** The same in both themes. Work and rest differ 4:1 in brightness, for the colour-blind. */
export const PHASE_LOOKS: Record<LivePhase, RunLook> = {
    prep: { backdrop: ['#404040', '#383838'], ink: '#ffffff', statusBar: 'light' },
    work: { backdrop: ['#c8102e', '#bc0f2b'], ink: '#ffffff', statusBar: 'light' },
    rest: { backdrop: ['#3df58a', '#39ec84'], ink: '#000000', statusBar: 'dark' },
};

export const RUN_COLORS = {
    flash: ['#000000', '#000000'],
    outlineCore: '#000000',
    dimming: ['rgba(0, 0, 0, 0.8)', 'rgba(0, 0, 0, 0.62)'],
    pausedInk: '#ffffff',
    onPlate: '#000000',
    pausedDigits: '#d4d4d4',
    control: 'rgba(0, 0, 0, 0.72)',
    controlEdge: 'rgba(255, 255, 255, 0.4)',
    controlFill: '#737373',
    controlInk: '#ffffff',
} as const;
