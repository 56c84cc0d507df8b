import { expect, test } from '@jest/globals';

import { drawnText } from './drawn-text';

test('a name of thirty family emoji is drawn whole', () => {
    const name = '👨‍👩‍👧‍👦'.repeat(30);
    expect(drawnText(name)).toBe(name);
});

test('a pile of accents is cut, and an emoji is never cut between its halves', () => {
    expect(drawnText(`a${'\u0301'.repeat(50_000)}`)).toBe(`a${'\u0301'.repeat(599)}…`);
    expect(drawnText(`a${'🥊'.repeat(400)}`)).toBe(`a${'🥊'.repeat(299)}…`);
});
