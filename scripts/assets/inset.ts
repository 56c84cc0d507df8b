// Finds what is left of a shape when a border of even thickness is taken off it.

export type Point = [x: number, y: number];

/** The shape is sampled on a grid this fine, and the result may stray this far from the samples. */
const GRID = 3;
const TOLERANCE = 0.4;

const distanceToLine = ([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): number => {
    const [dx, dy] = [bx - ax, by - ay];
    const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
    const nearest = Math.max(0, Math.min(1, along));
    return Math.hypot(x - ax - nearest * dx, y - ay - nearest * dy);
};

/** The distance to the shape's edge, which is negative outside the shape. */
const depthOf = (point: Point, edges: [Point, Point][]): number => {
    const [x, y] = point;
    const crossings = edges.filter(
        ([[ax, ay], [bx, by]]) => ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay),
    );
    const distance = Math.min(...edges.map(([a, b]) => distanceToLine(point, a, b)));
    return crossings.length % 2 === 1 ? distance : -distance;
};

/** Douglas and Peucker's method: keeps only the points that the line needs. */
const simplified = (line: Point[]): Point[] => {
    const [first, last] = [line[0]!, line.at(-1)!];
    const distances = line.map((point) => distanceToLine(point, first, last));
    const furthest = distances.indexOf(Math.max(...distances));
    if (distances[furthest]! <= TOLERANCE) return [first, last];
    return [
        ...simplified(line.slice(0, furthest + 1)),
        ...simplified(line.slice(furthest)).slice(1),
    ];
};

/** Marching squares: the closed lines, within this size, along which `valueAt` is zero. */
const zeroLines = (valueAt: (point: Point) => number, width: number, height: number): Point[][] => {
    const values = new Map<string, number>();
    const sample = (point: Point): number => {
        if (!values.has(`${point}`)) values.set(`${point}`, valueAt(point));
        return values.get(`${point}`)!;
    };

    // For each side of a square where a line comes in: the place, and the side where it leaves.
    const links = new Map<string, { at: Point; next: string }>();
    for (let y = 0; y < height; y += GRID) {
        for (let x = 0; x < width; x += GRID) {
            const corners: Point[] = [
                [x, y],
                [x + GRID, y],
                [x + GRID, y + GRID],
                [x, y + GRID],
            ];
            const crossings = corners.flatMap((from, index) => {
                const to = corners[(index + 1) % 4]!;
                if (sample(from) > 0 === sample(to) > 0) return [];
                const share = sample(from) / (sample(from) - sample(to));
                const at: Point = [
                    from[0] + share * (to[0] - from[0]),
                    from[1] + share * (to[1] - from[1]),
                ];
                return [{ at, side: [from, to].sort().join(), comesIn: sample(to) > 0 }];
            });
            crossings.forEach(({ at, side, comesIn }, index) => {
                const next = crossings[(index + 1) % crossings.length]!.side;
                if (comesIn) links.set(side, { at, next });
            });
        }
    }

    const lines: Point[][] = [];
    for (const [start] of links) {
        const line: Point[] = [];
        for (let side = start; links.has(side);) {
            const { at, next } = links.get(side)!;
            links.delete(side);
            line.push(at);
            side = next;
        }
        lines.push(line);
    }
    return lines;
};

/** Both `shape` and the result are closed lines, with positive coordinates. */
export const inset = (shape: Point[][], border: number): Point[][] => {
    const edges = shape.flatMap((line) =>
        line.map((point, index): [Point, Point] => [point, line[(index + 1) % line.length]!]),
    );
    const furthest = (axis: 0 | 1): number => Math.max(...shape.flat().map((point) => point[axis]));
    return zeroLines((point) => depthOf(point, edges) - border, furthest(0), furthest(1))
        .map(simplified)
        .filter((line) => line.length > 3);
};
