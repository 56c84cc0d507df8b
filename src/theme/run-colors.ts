import type { LivePhase } from '@/domain/schedule';

/** From the top of the screen to the bottom. */
export type Gradient = readonly [string, string];

interface Inks {
    ink: string;
    statusBar: 'light' | 'dark';
}

interface PhaseLook extends Inks {
    backdrop: Gradient;
    /** The backdrop while paused. */
    dimmed: Gradient;
}

const WHITE_INKS: Inks = { ink: '#ffffff', statusBar: 'light' };
const BLACK_INKS: Inks = { ink: '#000000', statusBar: 'dark' };

/** The same in both themes. Work and rest differ 4:1 in brightness, for the colour-blind. */
export const PHASE_LOOKS: Record<LivePhase, PhaseLook> = {
    prep: { ...WHITE_INKS, backdrop: ['#404040', '#383838'], dimmed: ['#0d0d0d', '#151515'] },
    work: { ...WHITE_INKS, backdrop: ['#c8102e', '#bc0f2b'], dimmed: ['#280309', '#470610'] },
    rest: { ...BLACK_INKS, backdrop: ['#3df58a', '#39ec84'], dimmed: ['#0c311c', '#165a32'] },
};

export const PAUSED_LOOK: Inks = WHITE_INKS;

export const RUN_COLORS = {
    flash: ['#000000', '#000000'],
    outlineCore: '#000000',
    pausedPlate: '#ffffff',
    lastRoundPlate: '#ffd60a',
    onPlate: '#000000',
    control: { fill: 'rgba(0, 0, 0, 0.72)', ink: '#ffffff' },
    /** Undo and Retry, which come and go. */
    offer: { fill: '#ffffff', ink: '#000000' },
    pressed: { fill: '#737373', ink: '#ffffff' },
    controlEdge: 'rgba(255, 255, 255, 0.4)',
    toast: { fill: '#262626', ink: '#ffffff' },
} as const;
