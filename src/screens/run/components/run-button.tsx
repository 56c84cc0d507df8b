import { memo } from 'react';

import { RUN_COLORS, type ButtonColors } from '@/theme/run-colors';

import type { Press } from '../hooks/use-run-touch';
import { placedAt, type Rect } from '../layout/rect';
import { assistiveButton } from './assistive-button';
import { HoldFill } from './hold-fill';
import { Text, View } from './plain';

interface RunButtonProps {
    frame: Rect;
    label: string;
    testID: string;
    colors?: ButtonColors;
    radius?: number;
    /** The touch that is on it now, if any. */
    press: Press | null;
    /** For screen readers and keys. Touches are followed by `useRunTouch`. */
    onActivate: () => void;
}

/** A pill, or a circle where its frame is square. */
export const RunButton = memo<RunButtonProps>(function RunButton({
    frame,
    label,
    testID,
    colors = RUN_COLORS.control,
    radius = frame.height / 2,
    press,
    onActivate,
}) {
    const { fill, ink } = press && !press.isHold ? RUN_COLORS.pressed : colors;
    const shortSide = Math.min(frame.width, frame.height);
    const isLong = frame.width > 1.6 * frame.height;

    return (
        <View
            {...assistiveButton(label, onActivate)}
            testID={testID}
            style={{
                ...placedAt(frame),
                // On a phone the touch guard knows a control by the view that a touch lands on.
                pointerEvents: 'box-only',
                justifyContent: 'center',
                paddingHorizontal: (shortSide - 48) / 3,
                overflow: 'hidden',
                borderWidth: 1,
                borderRadius: radius,
                borderColor: RUN_COLORS.controlEdge,
                backgroundColor: fill,
            }}
        >
            {press?.isHold && <HoldFill width={frame.width} testID={`${testID}-fill`} />}
            <Text
                allowFontScaling={false}
                style={{
                    color: ink,
                    fontSize: Math.max(14, shortSide * (isLong ? 0.22 : 0.19)),
                    fontWeight: '700',
                    textAlign: 'center',
                }}
            >
                {label}
            </Text>
        </View>
    );
});
