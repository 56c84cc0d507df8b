import { expect, test } from '@jest/globals';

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

test('an edit past a limit is cut between characters, and never drops what was there', () => {
    expect(limitEdit('ab', `ab${FAMILY}${FAMILY}`, 3)).toBe(`ab${FAMILY}`);
    expect(limitEdit('abc', 'aXbc', 3)).toBe('abc');
    expect(limitEdit('abc', 'wxyz', 3)).toBe('abc');
    expect(limitEdit('abc', ' a ', 3)).toBe(' a ');
});

test('an edit may not outgrow the size limit, but text that is over it may shrink', () => {
    expect(limitEdit('', accented(4000), 200)).toHaveLength(4000);
    expect(limitEdit('', accented(4001), 200)).toBe('');
    expect(limitEdit('', 'a'.repeat(50_000), 200)).toHaveLength(200);
    expect(limitEdit('', KISS.repeat(201), 200)).toBe(KISS.repeat(200));
    expect(limitEdit(accented(9000), accented(8000), 200)).toHaveLength(8000);
    expect(limitEdit(accented(9000), accented(9001), 200)).toHaveLength(9000);
    expect(sessionSchema.safeParse(aSession({ note: accented(50_001) })).success).toBe(true);
});
