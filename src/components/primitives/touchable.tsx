import type { FC } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: ViewProps['style'];
}

/** On a phone the touch guard knows a control by the touch's target, so its content is never one. */
const POINTER_EVENTS = Platform.OS === 'web' ? undefined : 'box-only';

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

/** A button that shows when it is pressed. */
export const Touchable: FC<TouchableProps> = ({ style, ...props }) => (
    <Pressable
        role="button"
        pointerEvents={POINTER_EVENTS}
        {...props}
        style={({ pressed }) => [style, pressed && styles.pressed]}
    />
);
