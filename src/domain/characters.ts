import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as a reader does: a flag or a family emoji is one character. */
export const fitsInCharacters = (text: string, limit: number): boolean =>
    text.length <= limit || countGraphemes(text) <= limit;

/**
 * One character can carry any number of accents, and thousands of them take seconds to draw. So
 * new text also has a size limit, in UTF-16 units. The longest emoji takes 15.
 */
export const sizeLimit = (characters: number): number => characters * 20;

export type Excess = 'tooLong' | 'tooLarge';

/** Which limit new text breaks: the number of characters, or else the size. */
export const excessOf = (text: string, limit: number): Excess | undefined => {
    if (!fitsInCharacters(text, limit)) return 'tooLong';
    return text.length > sizeLimit(limit) ? 'tooLarge' : undefined;
};

/** Text that was stored oversized may still be shortened, so only growth counts. */
export const outgrowsSize = (before: string, after: string, limit: number): boolean =>
    after.length > Math.max(sizeLimit(limit), before.length);

/** Takes what is over the limit from just before the cursor, where the inserted text ends. */
const cutAtCursor = (before: string, after: string, cursor: number, limit: number): string => {
    const tail = after.slice(cursor);
    const room = Math.max(0, limit - countGraphemes(tail));
    const cut = collectGraphemes(after.slice(0, cursor)).slice(0, room).join('') + tail;
    // A keyboard can report the cursor before it has moved, and the wrong text would be cut.
    return before.endsWith(tail) && fitsInCharacters(cut, limit) ? cut : before;
};

/**
 * An edit, which left the cursor at `cursor`, held to both limits. Too many characters are cut from
 * what was inserted, and never from what was there. Too large a text is refused whole.
 */
export const limitEdit = (before: string, after: string, cursor: number, limit: number): string => {
    const kept = fitsInCharacters(after, limit) ? after : cutAtCursor(before, after, cursor, limit);
    return outgrowsSize(before, kept, limit) ? before : kept;
};

const SPACES_AND_CONTROLS = String.raw`\s\x00-\x1f\x7f-\x9f`;
/** Unicode's Default_Ignorable_Code_Point, written out so that every engine reads it alike. */
const IGNORABLE =
    String.raw`\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e` +
    String.raw`\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8` +
    String.raw`\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}`;
/** Such as the Braille cell with no dots. */
const DRAWN_EMPTY = String.raw`\u2800\ufff9-\ufffc\u{13441}\u{13442}\u{16fe4}\u{1d159}`;
const VISIBLE = new RegExp(`[^${SPACES_AND_CONTROLS}${IGNORABLE}${DRAWN_EMPTY}]`, 'u');

/** Whether the text shows as nothing. */
export const isBlank = (text: string): boolean => !VISIBLE.test(text);
