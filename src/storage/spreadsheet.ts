import dayjs from 'dayjs';
import { unparse } from 'papaparse';

import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';

/** Without it, Excel reads UTF-8 as the system's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's own pattern misses a formula that has a second line or a space before it. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** Some spreadsheets split a line at these too. */
const OTHER_SEPARATORS = /[;\t]/;

const headings = (): string[] => Object.values(t('spreadsheet', { returnObjects: true }));

export const makeSpreadsheet = (sessions: Session[]): string => {
    // Looked up once: a translation for each row would take half of the time.
    const categories = t('category', { returnObjects: true });
    const statuses = t('session', { returnObjects: true });
    const rows = sessions
        .map((session) => ({ session, start: dayjs(session.startedAt) }))
        .sort((a, b) => a.start.valueOf() - b.start.valueOf())
        .map(({ session, start }) => [
            start.format('YYYY-MM-DD'),
            start.format('HH:mm'),
            session.presetName,
            categories[session.category],
            session.roundsCompleted,
            session.plannedRounds,
            session.workSecDone,
            session.restSecDone,
            statuses[session.status],
            session.note,
        ]);
    const quotes = (cell: unknown): boolean => OTHER_SEPARATORS.test(String(cell));
    return BYTE_ORDER_MARK + unparse([headings(), ...rows], { escapeFormulae: FORMULA, quotes });
};

/** Also once a spreadsheet has saved it again, with its own separators and quotes. */
export const isSpreadsheet = (text: string): boolean => {
    const [firstLine = ''] = text.split('\n', 1);
    return headings().every((heading) => firstLine.includes(heading));
};
