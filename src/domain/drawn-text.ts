/** In UTF-16 units. A name of 30 family emoji is 330, and a row has room for far less of a note. */
const LONGEST_DRAWN = 500;

/**
 * Stored text, cut to what is worth drawing. One character can carry any number of accents, and
 * laying out 50,000 of them takes seconds.
 */
export const drawnText = (text: string): string =>
    text.length <= LONGEST_DRAWN
        ? text
        : `${text.slice(0, LONGEST_DRAWN).replace(/[\ud800-\udbff]$/, '')}…`;
