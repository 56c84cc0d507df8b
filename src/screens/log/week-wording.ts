import dayjs from 'dayjs';

import type { Category } from '@/domain/preset';
import { workMinutes, type Figure, type Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

export const minutesText = (week: Week, category: Category): string => {
    const minutes = workMinutes(week, category);
    return minutes === 'tiny' ? t('log.tiny') : String(minutes);
};

export const ratioText = (ratio: Figure | null): string =>
    ratio === null
        ? t('log.noSparring')
        : t('log.ratio', { ratio: ratio === 'tiny' ? t('log.tiny') : ratio.toFixed(1) });

/** "4 – 10 Jan", with the first month if it differs, and the year unless it is this year. */
export const datesText = ({ startsAt }: Week, thisYear: number): string => {
    const monday = dayjs(startsAt);
    const sunday = monday.add(6, 'day');
    const first = monday.month() === sunday.month() ? 'day' : 'dayMonth';
    const last = sunday.year() === thisYear ? 'dayMonth' : 'dayMonthYear';
    return t('log.dates', {
        first: monday.format(t(`log.dateFormat.${first}`)),
        last: sunday.format(t(`log.dateFormat.${last}`)),
    });
};
