import { expect, test } from '@jest/globals';
import { parse } from 'papaparse';

import { aSession } from '@test/samples';

import { makeSpreadsheet } from './spreadsheet';

const rowOf = (fields) => parse(makeSpreadsheet([aSession(fields)])).data[1];

test('it has a byte order mark and the ten columns, oldest first, in local time', () => {
    globalThis.setTimeZone('America/Los_Angeles');
    const sundayNight = aSession({
        startedAt: '2027-01-04T07:30:00.000Z',
        presetName: 'Skip, "fast"',
        category: 'conditioning',
        roundsCompleted: 2,
        status: 'ended_early',
        note: '拳 🥊\nsore',
    });
    // As text this sorts last, and as an instant first.
    const earliest = aSession({ startedAt: '2027-01-04T12:00:00+13:00' });
    expect(makeSpreadsheet([aSession(), sundayNight, earliest]).split('\r\n')).toEqual([
        '\ufeffDate,Start,Preset,Category,Rounds,Planned rounds,Work seconds,Rest seconds,Status,Note',
        '2027-01-03,15:00,Boxing,Sparring,12,12,2160,660,Completed,',
        '2027-01-03,23:30,"Skip, ""fast""",Conditioning,2,12,2160,660,Ended early,"拳 🥊\nsore"',
        '2027-01-05,10:00,Boxing,Sparring,12,12,2160,660,Completed,',
    ]);
});

test.each(['=1+1', '+1', '-2 kg', '@A1', '\tx', '\rx', '=1+1\nsecond line', ' =1', '\n=1', '＝1'])(
    'a name or a note of %j cannot act as a formula',
    (text) => {
        const row = rowOf({ presetName: text, note: text });
        expect([row[2], row[9]]).toEqual([`'${text}`, `'${text}`]);
    },
);

test('a note with a semicolon or a tab is quoted, and a sign inside it changes nothing', () => {
    const sheet = makeSpreadsheet(['a;=1', 'a\t=1', '1-2'].map((note) => aSession({ note })));
    expect(sheet.match(/(?<=Completed,).*/g)).toEqual(['"a;=1"', '"a\t=1"', '1-2']);
});
