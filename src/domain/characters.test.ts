import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { aSession } from '@test/samples';

import { isBlank, limitEdit } from './characters';
import { sessionSchema } from './session';

const FAMILY = '👨‍👩‍👧‍👦';
const KISS = '👩🏽‍❤️‍💋‍👨🏿';
const accented = (size) => 'a'.padEnd(size, '\u0301');

test('every character that Unicode calls ignorable, a space or a control is blank, and few others', () => {
    const unseen = /[\p{Default_Ignorable_Code_Point}\p{White_Space}\p{Cc}]/u;
    const differences = [];
    for (let code = 0; code <= 0xeffff; code++) {
        const character = String.fromCodePoint(code);
        if (isBlank(character) !== unseen.test(character)) differences.push(code.toString(16));
    }
    expect(differences.join(' ')).toBe('2800 fff9 fffa fffb fffc 13441 13442 16fe4 1d159');
    expect(isBlank('\u3164 a\ufe0f')).toBe(false);
});

/** Puts `inserted` in the place of `selected`, between `head` and `tail`. */
const paste = ([head, selected, tail], inserted, limit) =>
    limitEdit(head + selected + tail, head + inserted + tail, (head + inserted).length, limit);
const replace = (before, after) => paste(['', before, ''], after, 200);

test('an edit past a limit is cut between characters, and never drops what was there', () => {
    expect(paste(['ab', '', ''], FAMILY + FAMILY, 3)).toBe(`ab${FAMILY}`);
    expect(paste(['a', '', 'bc'], 'X', 3)).toBe('abc');
    expect(paste(['a', 'b', 'c'], 'XYZ', 4)).toBe('aXYc');
    expect(paste(['', 'ab.', ''], 'wxyz.', 3)).toBe('wxy');
    expect(replace('abc', ' a ')).toBe(' a ');
    // With a cursor that is not at the end of what was inserted, the edit is refused.
    expect(limitEdit('abc', 'abXYc', 2, 4)).toBe('abc');
});

test('whatever is selected, a paste keeps the text around it and as much of itself as fits', () => {
    const characters = fc.array(fc.constantFrom('a', 'b', '\n', FAMILY), { maxLength: 8 });
    fc.assert(
        fc.property(characters, characters, characters, characters, fc.nat(4), (...drawn) => {
            const [head, selected, tail, inserted, spare] = drawn;
            const limit = head.length + selected.length + tail.length + spare;
            const fitting = inserted.slice(0, selected.length + spare);
            const parts = [head, selected, tail].map((part) => part.join(''));
            expect(paste(parts, inserted.join(''), limit)).toBe(
                [...head, ...fitting, ...tail].join(''),
            );
        }),
        { seed: 21 },
    );
});

test('an edit may not outgrow the size limit, but text that is over it may shrink', () => {
    expect(replace('', accented(4000))).toHaveLength(4000);
    expect(replace('', accented(4001))).toBe('');
    expect(replace('Old', 'a'.repeat(50_000))).toHaveLength(200);
    expect(replace('', KISS.repeat(201))).toBe(KISS.repeat(200));
    expect(replace(accented(9000), accented(8000))).toHaveLength(8000);
    expect(replace(accented(9000), accented(9001))).toHaveLength(9000);
    expect(sessionSchema.safeParse(aSession({ note: accented(50_001) })).success).toBe(true);
});
