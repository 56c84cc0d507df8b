import type { FC } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    column: {
        width: '100%',
        maxWidth: theme.readableWidth,
        alignSelf: 'center',
        gap: theme.units(4),
        paddingHorizontal: theme.gutter,
        paddingBottom: theme.units(3),
    },
}));

/** The gutters and the width that a page's content keeps to. */
export const Column: FC<ViewProps> = ({ style, ...props }) => (
    <View {...props} style={[styles.column, style]} />
);
