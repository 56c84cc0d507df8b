import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../primitives/app-text';
import { useAnnouncement } from '../primitives/use-announcement';

export interface FieldProps {
    label: string;
    problem?: string;
}

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.units(2) },
    inset: { paddingHorizontal: theme.units(1) },
}));

/** A label, what it names, and what is wrong with it. */
export const Field: FC<PropsWithChildren<FieldProps>> = ({ label, problem, children }) => {
    useAnnouncement(problem);
    return (
        <View style={styles.field}>
            <AppText kind="strong" tone="muted" style={styles.inset}>
                {label}
            </AppText>
            {children}
            {problem !== undefined && (
                <AppText role="alert" aria-live="polite" tone="danger" style={styles.inset}>
                    {problem}
                </AppText>
            )}
        </View>
    );
};
