import type { FC } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface Segment {
    weight: number;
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

/** One path for each colour, so that 99 rounds cost no more views than one. */
const pathsByColor = ({ segments, width, height }: SegmentStripProps): Map<string, string> => {
    const share = width / segments.length;
    const gap = Math.min(height * 0.4, share * 0.22);
    // Five seconds of work beside half an hour of rest still has to show.
    const least = Math.min(height / 2, share * 0.35);
    const spare = width - gap * (segments.length - 1) - least * segments.length;
    const totalWeight = segments.reduce((sum, { weight }) => sum + weight, 0);

    const paths = new Map<string, string>();
    let x = 0;
    for (const { weight, color } of segments) {
        const barWidth = least + (spare * weight) / totalWeight;
        paths.set(color, (paths.get(color) ?? '') + roundedBar(x, barWidth, height));
        x += barWidth + gap;
    }
    return paths;
};

/** A row of rounded bars, each as long as its weight. */
export const SegmentStrip: FC<SegmentStripProps> = (props) => (
    <Svg aria-hidden width={props.width} height={props.height}>
        {[...pathsByColor(props)].map(([color, path]) => (
            <Path key={color} d={path} fill={color} />
        ))}
    </Svg>
);
