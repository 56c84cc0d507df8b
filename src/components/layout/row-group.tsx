import { Children, Fragment, type FC, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    group: {
        paddingHorizontal: theme.units(5),
        paddingVertical: theme.units(2),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    rule: { height: 1, backgroundColor: theme.colors.line },
}));

/** A flat card with a rule between its rows. */
export const RowGroup: FC<PropsWithChildren> = ({ children }) => (
    <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={index}>
                {index > 0 && <View style={styles.rule} />}
                {row}
            </Fragment>
        ))}
    </View>
);
