import type { LucideIcon } from 'lucide-react-native';
import { useCallback, type FC, type PropsWithChildren } from 'react';
import { Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { RUN_COLORS } from '@/theme/run-colors';

import type { Rect } from '../clock-layout';
import { useRawTouch, type TouchHandlers } from '@/components/touch/use-raw-touch';
import { placedAt } from '../run-layout';
import { assistiveButton } from './assistive-button';

interface RunControlProps {
    frame: Rect;
    icon: LucideIcon;
    label: string;
    testID: string;
    touch: TouchHandlers;
    onActivate: () => void;
}

const styles = StyleSheet.create((theme) => ({
    control: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: theme.radius.pill,
        borderColor: RUN_COLORS.controlEdge,
        backgroundColor: RUN_COLORS.control,
    },
    face: { alignItems: 'center', pointerEvents: 'none' },
    label: { color: RUN_COLORS.controlInk, fontWeight: '700', textAlign: 'center' },
}));

/** A pill, or a circle where its frame is square. Children are drawn behind the label. */
export const RunControl: FC<PropsWithChildren<RunControlProps>> = ({
    frame,
    icon: Icon,
    label,
    testID,
    touch,
    onActivate,
    children,
}) => {
    const isPill = frame.width > frame.height;
    const unit = frame.height / 72;

    return (
        <GestureDetector gesture={useRawTouch(useCallback(() => touch, [touch]))}>
            <View
                {...assistiveButton(label, onActivate)}
                testID={testID}
                collapsable={false}
                style={[styles.control, placedAt(frame)]}
            >
                {children}
                <View
                    style={[
                        styles.face,
                        isPill
                            ? { flexDirection: 'row', gap: 7 * unit }
                            : { width: 46 * unit, gap: 2 * unit },
                    ]}
                >
                    <Icon aria-hidden color={RUN_COLORS.controlInk} size={20 * unit} />
                    <Text
                        allowFontScaling={false}
                        style={[styles.label, { fontSize: (isPill ? 15 : 12) * unit }]}
                    >
                        {label}
                    </Text>
                </View>
            </View>
        </GestureDetector>
    );
};
