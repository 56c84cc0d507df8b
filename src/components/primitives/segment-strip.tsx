import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface Segment {
    weight: number;
    color: string;
}

export interface Bar {
    x: number;
    width: number;
    color: string;
}

interface SegmentStripProps {
    segments: Segment[];
    width: number;
    height: number;
}

const roundedBar = (x: number, width: number, height: number): string => {
    const r = Math.min(width, height) / 2;
    const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
    const [across, down] = [width - 2 * r, height - 2 * r];
    return (
        `M${x + r} 0h${across}${corner(r, r)}v${down}${corner(-r, r)}` +
        `h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}z`
    );
};

export const barsOf = ({ segments, width, height }: SegmentStripProps): Bar[] => {
    const share = width / segments.length;
    const gap = Math.min(height * 0.4, share * 0.22);
    // Five seconds of work beside half an hour of rest still has to show.
    const least = Math.min(height / 2, share * 0.35);
    const spare = width - gap * (segments.length - 1) - least * segments.length;
    const totalWeight = segments.reduce((sum, { weight }) => sum + weight, 0);

    let next = 0;
    return segments.map(({ weight, color }) => {
        const bar = { x: next, width: least + (spare * weight) / totalWeight, color };
        next += bar.width + gap;
        return bar;
    });
};

/** One path for each colour, so that 99 rounds cost no more views than one. */
const pathsByColor = (strip: SegmentStripProps): [string, string][] => {
    const paths = new Map<string, string>();
    for (const { x, width, color } of barsOf(strip)) {
        if (color === 'transparent') continue;
        paths.set(color, (paths.get(color) ?? '') + roundedBar(x, width, strip.height));
    }
    return [...paths];
};

/** A row of rounded bars, each as long as its weight. A 'transparent' segment is a gap. */
export const SegmentStrip = memo<SegmentStripProps>(function SegmentStrip(strip) {
    return (
        <Svg aria-hidden width={strip.width} height={strip.height}>
            {pathsByColor(strip).map(([color, path], index) => (
                <Path key={index} d={path} fill={color} />
            ))}
        </Svg>
    );
});
