import { PNG } from 'pngjs';

export const luminance = (color) => {
    const [r, g, b] = color.map((value) =>
        value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
};

export const contrast = (a, b) =>
    (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);

export const colorName = ([r, g, b]) => {
    if (Math.max(r, g, b) < 8) return 'black';
    if (Math.min(r, g, b) > 245) return 'white';
    if (r > 170 && g < 40 && b < 70) return 'red';
    if (g > 220 && r < 90) return 'green';
    if (r === g && g === b && r > 185 && r < 200) return 'grey';
    return Math.max(r, g, b) < 110 ? 'dimmed' : `rgb(${r}, ${g}, ${b})`;
};

const include = (box, x, y) => {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
};

/** A screenshot to measure. */
export class Picture {
    constructor(png) {
        Object.assign(this, PNG.sync.read(png));
    }

    at(x, y) {
        const offset = (Math.floor(y) * this.width + Math.floor(x)) * 4;
        return [...this.data.subarray(offset, offset + 3)];
    }

    /** Nothing is drawn in the first column of pixels, so it shows the backdrop at each height. */
    backdropAt(y) {
        return this.at(0, y);
    }

    /** The box around every pixel that differs from the same one in `other`. */
    changesFrom(other) {
        const box = { left: Infinity, right: -1, top: Infinity, bottom: -1 };
        for (let y = 0; y < this.height; y++) {
            for (let x = 0; x < this.width; x++) {
                const offset = (y * this.width + x) * 4;
                if (this.data.readUInt32LE(offset) !== other.data.readUInt32LE(offset))
                    include(box, x, y);
            }
        }
        return {
            x: box.left,
            y: box.top,
            width: box.right - box.left,
            height: box.bottom - box.top,
        };
    }

    /** The box around all in `area` that stands out from the backdrop or `plate`, and its colours. */
    ink(area, plate) {
        const box = { left: Infinity, right: -1, top: Infinity, bottom: -1 };
        const counts = new Map();
        for (
            let y = Math.max(0, Math.ceil(area.y));
            y < Math.min(this.height, area.y + area.height);
            y++
        ) {
            const backdrop = plate ?? this.backdropAt(y);
            for (
                let x = Math.max(0, Math.ceil(area.x));
                x < Math.min(this.width, area.x + area.width);
                x++
            ) {
                const color = this.at(x, y);
                if (color.every((value, channel) => Math.abs(value - backdrop[channel]) < 100))
                    continue;
                include(box, x, y);
                counts.set(color.join(), (counts.get(color.join()) ?? 0) + 1);
            }
        }
        const colors = [...counts]
            .sort((a, b) => b[1] - a[1])
            .map(([color, pixels]) => ({ color: color.split(',').map(Number), pixels }));
        return { ...box, width: box.right - box.left, height: box.bottom - box.top, colors };
    }
}
