import type { FC } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { notePress } from '@/services/tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: ViewProps['style'];
    /** Ignores the second half of a double touch on whatever was here a moment ago. */
    irreversible?: boolean;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

/** A button that shows when it is pressed. */
export const Touchable: FC<TouchableProps> = ({ style, irreversible, onPress, ...props }) => (
    <Pressable
        role="button"
        {...props}
        onPress={(event) => {
            // A browser's key press comes with no position, and not even a native event.
            const isRepeat = notePress(event.nativeEvent?.pageX, event.nativeEvent?.pageY);
            if (!(irreversible && isRepeat)) onPress?.(event);
        }}
        style={({ pressed }) => [style, pressed && styles.pressed]}
    />
);
