import { t } from '@/locale/i18n';

const SLOT = '<time>';

/** Translates a string once, for a time that changes every second. */
export const timeTemplate = (
    key: 'run.spokenTime' | 'run.spokenSessionTime',
): ((time: string) => string) => {
    const template = t(key, { time: SLOT });
    return (time) => template.replace(SLOT, time);
};
