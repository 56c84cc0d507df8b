import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../primitives/app-text';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.units(3),
        minHeight: theme.touchTarget,
        marginTop: theme.units(3),
    },
    title: { flex: 1 },
}));

export const PageTitle: FC<{ title: string; action?: ReactNode }> = ({ title, action }) => (
    <View style={styles.row}>
        <AppText kind="title" role="heading" style={styles.title}>
            {title}
        </AppText>
        {action}
    </View>
);
