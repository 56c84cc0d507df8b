import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface TwoColumnsProps {
    /** Otherwise the second goes under the first. */
    sideBySide: boolean;
    first: ReactNode;
    second: ReactNode;
}

const styles = StyleSheet.create((theme) => ({
    both: (sideBySide: boolean) => ({
        flexDirection: sideBySide ? 'row' : 'column',
        gap: theme.units(sideBySide ? 4 : 2),
    }),
    column: (sideBySide: boolean) => ({ flex: sideBySide ? 1 : undefined, gap: theme.units(2) }),
}));

/** The views are the same either way, so turning the phone keeps typed text and the keyboard. */
export const TwoColumns: FC<TwoColumnsProps> = ({ sideBySide, first, second }) => (
    <View style={styles.both(sideBySide)}>
        <View style={styles.column(sideBySide)}>{first}</View>
        <View style={styles.column(sideBySide)}>{second}</View>
    </View>
);
