import type { LivePhase } from '@/domain/schedule';

/** From the top of the screen to the bottom. */
export type Gradient = readonly [string, string];

interface Plate {
    fill: string;
    ink: string;
}

export interface Look {
    backdrop: Gradient;
    ink: string;
    statusBar: 'light' | 'dark';
    /** Behind the round, under a minute. */
    card: Plate;
    /** Behind the session's last round. */
    lastCard: Plate;
}

const [WHITE, BLACK] = ['#ffffff', '#000000'];
const WHITE_PLATE = { fill: WHITE, ink: BLACK };
const lastCard = { fill: '#ffd60a', ink: BLACK };

const ON_DARK = { ink: WHITE, statusBar: 'light', card: WHITE_PLATE, lastCard } as const;
const ON_LIGHT = {
    ink: BLACK,
    statusBar: 'dark',
    card: { fill: BLACK, ink: WHITE },
    lastCard,
} as const;
/** The cards are dimmed too, so that PAUSED has the only bright plate. */
const DIMMED = {
    ...ON_DARK,
    card: { fill: '#ffffff38', ink: WHITE },
    lastCard: { fill: '#5c4c00', ink: WHITE },
};

/** The same in both themes. Work differs from the others 3:1 in brightness, for the colour-blind. */
export const PHASE_LOOKS: Record<LivePhase, Look> = {
    prep: { ...ON_LIGHT, backdrop: ['#c4c4c4', '#bfbfbf'] },
    work: { ...ON_DARK, backdrop: ['#c8102e', '#bc0f2b'] },
    rest: { ...ON_LIGHT, backdrop: ['#3df58a', '#39ec84'] },
};

export const PAUSED_LOOKS: Record<LivePhase, Look> = {
    prep: { ...DIMMED, backdrop: ['#272727', '#3d3d3d'] },
    work: { ...DIMMED, backdrop: ['#280309', '#470610'] },
    rest: { ...DIMMED, backdrop: ['#0c311c', '#165a32'] },
};

export const RUN_COLORS = {
    flash: [BLACK, BLACK],
    outlineCore: BLACK,
    pausedPlate: WHITE_PLATE,
    control: { fill: 'rgba(0, 0, 0, 0.72)', ink: WHITE },
    /** Undo and Retry, which come and go. */
    offer: WHITE_PLATE,
    pressed: { fill: '#737373', ink: WHITE },
    controlEdge: 'rgba(255, 255, 255, 0.4)',
    toast: { fill: '#262626', ink: WHITE },
} as const;
