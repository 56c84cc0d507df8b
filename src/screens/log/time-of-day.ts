import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { t } from '@/locale/i18n';

/** A phone has a setting for it. In a browser the library gives null, and the language decides. */
export const usesTwentyFourHours = (): boolean =>
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

/** "Wed 6 Jan, 19:30" or "Wed 6 Jan, 7:30 PM", as the device tells the time. */
export const momentText = (moment: number | string, date: 'row' | 'session'): string =>
    t('log.moment', {
        date: dayjs(moment).format(t(`log.dateFormat.${date}`)),
        time: dayjs(moment).format(t(`log.timeFormat.${usesTwentyFourHours() ? 'h24' : 'h12'}`)),
    });
