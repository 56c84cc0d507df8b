import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../primitives/app-text';

const styles = StyleSheet.create((theme) => ({
    line: { padding: theme.gutter, textAlign: 'center' },
}));

/** Stands where a list has nothing to show. */
export const EmptyLine: FC<{ children: string }> = ({ children }) => (
    <AppText tone="muted" style={styles.line}>
        {children}
    </AppText>
);
