import type { Week } from '@/domain/weekly-totals';

const LOWEST_TOP = 10;

/** The minutes at the top of the chart: a round number just over the fullest week, with a whole half. */
export const scaleTop = (weeks: readonly Week[]): number => {
    const most = Math.max(
        LOWEST_TOP,
        ...weeks.map(({ sparring, conditioning }) => (sparring + conditioning) / 60),
    );
    const magnitude = 10 ** Math.floor(Math.log10(most));
    const step = most <= 4 * magnitude ? magnitude / 5 : magnitude;
    return Math.ceil(most / step) * step;
};
