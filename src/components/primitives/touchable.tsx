import type { FC } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: ViewProps['style'];
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

/** A button that shows when it is pressed. */
export const Touchable: FC<TouchableProps> = ({ style, ...props }) => (
    <Pressable
        role="button"
        {...props}
        style={({ pressed }) => [style, pressed && styles.pressed]}
    />
);
