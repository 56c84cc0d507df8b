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
    if (r === g && g === b && r > 48 && r < 80) return 'grey';
    return Math.max(r, g, b) < 110 ? 'dimmed' : `rgb(${r}, ${g}, ${b})`;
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

    /** The box around all that stands out from the backdrop within `area`, and its main colours. */
    ink(area) {
        const box = { left: Infinity, right: -1, top: Infinity, bottom: -1 };
        const counts = new Map();
        for (
            let y = Math.max(0, Math.ceil(area.y));
            y < Math.min(this.height, area.y + area.height);
            y++
        ) {
            const backdrop = this.backdropAt(y);
            for (
                let x = Math.max(0, Math.ceil(area.x));
                x < Math.min(this.width, area.x + area.width);
                x++
            ) {
                const color = this.at(x, y);
                if (color.every((value, channel) => Math.abs(value - backdrop[channel]) < 100))
                    continue;
                box.left = Math.min(box.left, x);
                box.right = Math.max(box.right, x + 1);
                box.top = Math.min(box.top, y);
                box.bottom = Math.max(box.bottom, y + 1);
                counts.set(color.join(), (counts.get(color.join()) ?? 0) + 1);
            }
        }
        const colors = [...counts]
            .sort((a, b) => b[1] - a[1])
            .map(([color, pixels]) => ({ color: color.split(',').map(Number), pixels }));
        return { ...box, height: box.bottom - box.top, colors };
    }
}
