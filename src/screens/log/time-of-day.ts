import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { t } from '@/locale/i18n';

export type ClockStyle = 'h12' | 'h24';

/** A phone has a setting for it. In a browser the library gives null, and the language decides. */
export const deviceClockStyle = (): ClockStyle =>
    (getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12)
        ? 'h24'
        : 'h12';

/** "Wed 6 Jan, 19:30" or "Wed 6 Jan, 7:30 PM". */
export const momentText = (
    moment: number | string,
    date: 'row' | 'session',
    clock: ClockStyle,
): string => dayjs(moment).format(t(`log.dateFormat.${date}.${clock}`));
