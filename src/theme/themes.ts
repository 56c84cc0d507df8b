const UNIT = 4;
export const units = (count: number): number => count * UNIT;
export const GUTTER = 16;
/** The smallest side of anything that can be pressed. */
export const TOUCH_TARGET = 48;
/** A page stops growing here, gutters included. */
export const WIDEST_PAGE = 1132;

export const RADIUS = { tile: 10, field: 20, bar: 16, card: 32, pill: 999 } as const;

export const TYPE = {
    title: { fontSize: 34, lineHeight: 41, fontWeight: '800' },
    name: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
    heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
    strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
    detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
    tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

const shared = { units, gutter: GUTTER, touchTarget: TOUCH_TARGET, radius: RADIUS, type: TYPE };

const fixedColors = {
    accent: '#a3e635',
    /** Text on the accent. */
    onBright: '#0a0a0a',
    switchThumb: '#ffffff',
};

const light = {
    ...shared,
    colors: {
        ...fixedColors,
        background: '#ffffff',
        surface: '#f5f5f5',
        raised: '#e5e5e5',
        badge: '#ffffff',
        /** A dialog or a sheet, its edge, and what dims the screen behind it. */
        floating: '#ffffff',
        floatingEdge: '#ffffff',
        scrim: 'rgba(0, 0, 0, 0.6)',
        /** A preset's rounds, drawn on its card. */
        strip: '#bdbdbd',
        sparring: '#cc7700',
        conditioning: '#0b4a8f',
        line: '#d4d4d4',
        trackOff: '#8a8a8a',
        trackOn: '#4d7c0f',
        text: '#0a0a0a',
        muted: '#525252',
        onInverse: '#ffffff',
        danger: '#b91c1c',
    },
};

export type Theme = typeof light;
export type ColorRole = keyof Theme['colors'];

const dark: Theme = {
    ...shared,
    colors: {
        ...fixedColors,
        background: '#0a0a0a',
        surface: '#171717',
        raised: '#323232',
        badge: '#262626',
        floating: '#222222',
        floatingEdge: '#5c5c5c',
        scrim: 'rgba(0, 0, 0, 0.75)',
        strip: '#525252',
        sparring: '#fbbf24',
        conditioning: '#0284c7',
        line: '#333333',
        trackOff: '#6b6b6b',
        trackOn: '#65a30d',
        text: '#ffffff',
        muted: '#a3a3a3',
        onInverse: '#0a0a0a',
        danger: '#f87171',
    },
};

/**
 * unistyles recolours a phone's views without a render. React still holds the other theme's colour,
 * and sends no new one that is spelled the same, such as light's `text` and dark's `onInverse`.
 * So the dark colours go out with their alpha written too.
 */
const withAlpha = Object.entries(dark.colors).map(([role, color]) => [role, color.padEnd(9, 'f')]);

export const themes = { light, dark: { ...dark, colors: Object.fromEntries(withAlpha) } as Theme };
