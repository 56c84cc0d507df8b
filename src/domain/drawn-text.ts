import { sizeLimit } from './characters';
import { NAME_LIMIT } from './preset';

/** Any name that the Editor accepts is drawn whole. A row has room for far less of a note. */
const LONGEST_DRAWN = sizeLimit(NAME_LIMIT);

/**
 * Stored text, cut to what is worth drawing. One character can carry any number of accents, and
 * laying out 50,000 of them takes seconds.
 */
export const drawnText = (text: string): string =>
    text.length <= LONGEST_DRAWN
        ? text
        : `${text.slice(0, LONGEST_DRAWN).replace(/[\ud800-\udbff]$/, '')}…`;
