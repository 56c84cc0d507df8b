import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as a reader does: a flag or a family emoji is one character. */
export const fitsInCharacters = (text: string, limit: number): boolean =>
    text.length <= limit || countGraphemes(text) <= limit;

/**
 * An edit held to a limit. What is added at the end is cut between characters; an edit anywhere
 * else is refused whole, because cutting the end would drop text that was already there.
 */
export const limitEdit = (before: string, after: string, limit: number): string => {
    if (fitsInCharacters(after, limit)) return after;
    return after.startsWith(before) ? collectGraphemes(after).slice(0, limit).join('') : before;
};
