import glyphs from '@assets/glyphs.json';

export interface Rect {
    x: number;
    y: number;
    width: number;
    height: number;
}

export interface ClockLayout {
    frame: Rect;
    digitHeight: number;
    stacked: boolean;
    /** One for each character of the longest time, measured from the frame's corner. */
    cells: Rect[];
}

/** In the units of the glyphs. */
const ROW_GAP = 40;

export const cellWidth = (character: string): number =>
    character === ':' ? glyphs.colonWidth : glyphs.digitWidth;
const rowWidth = (row: string): number => [...row].reduce((sum, cell) => sum + cellWidth(cell), 0);

const fit = (rows: string[], room: Rect): ClockLayout => {
    const width = Math.max(...rows.map(rowWidth));
    const height = rows.length * (glyphs.height + ROW_GAP) - ROW_GAP;
    const scale = Math.max(0, Math.min(room.width / width, room.height / height));

    const cells = rows.flatMap((row, line) =>
        [...row].map((character, index) => ({
            x: ((width - rowWidth(row)) / 2 + rowWidth(row.slice(0, index))) * scale,
            y: line * (glyphs.height + ROW_GAP) * scale,
            width: cellWidth(character) * scale,
            height: glyphs.height * scale,
        })),
    );
    return {
        frame: {
            x: room.x + (room.width - width * scale) / 2,
            y: room.y + (room.height - height * scale) / 2,
            width: width * scale,
            height: height * scale,
        },
        digitHeight: glyphs.height * scale,
        stacked: rows.length > 1,
        cells,
    };
};

/** Fits m:ss to the room on one line, or the minutes over the seconds if that is taller. */
export const layOutClock = (longestTime: string, room: Rect): ClockLayout => {
    const line = fit([longestTime], room);
    const stack = fit([longestTime.slice(0, -2), longestTime.slice(-2)], room);
    return stack.digitHeight > line.digitHeight ? stack : line;
};
