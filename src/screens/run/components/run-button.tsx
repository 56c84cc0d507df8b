import type { FC } from 'react';

import { Text, View } from '@/components/primitives/plain';
import { useRun } from '@/stores/run';
import { RUN_COLORS } from '@/theme/run-colors';

import type { Control } from '../controls';
import { usePressed } from '../hooks/use-run-touch';
import { placedAt } from '../layout/rect';
import { assistiveButton } from './assistive-button';
import { HoldFill } from './hold-fill';

/** A pill, or a circle where it is square. Its touches are followed by `useRunTouch`. */
export const RunButton: FC<Control & { radius?: number }> = ({
    id,
    label,
    rect,
    isOffer,
    act,
    radius,
}) => {
    const press = usePressed((pressed) => (pressed?.id === id ? pressed : null));
    const idle = isOffer ? RUN_COLORS.offer : RUN_COLORS.control;
    const { fill, ink } = press && !press.isHold ? RUN_COLORS.pressed : idle;
    const shortSide = Math.min(rect.width, rect.height);
    const isLong = rect.width > 1.6 * rect.height;

    return (
        <View
            {...assistiveButton(label, () => act(useRun.getState()))}
            testID={id}
            style={{
                ...placedAt(rect),
                // On a phone the touch guard knows a control by the view that a touch lands on.
                pointerEvents: 'box-only',
                justifyContent: 'center',
                paddingHorizontal: (shortSide - 48) / 3,
                overflow: 'hidden',
                borderWidth: 1,
                borderRadius: radius ?? rect.height / 2,
                borderColor: RUN_COLORS.controlEdge,
                backgroundColor: fill,
            }}
        >
            {press?.isHold && <HoldFill width={rect.width} testID={`${id}-fill`} />}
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
};
