import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RowGroup } from '@/components/layout/row-group';
import { AppText } from '@/components/primitives/app-text';

const styles = StyleSheet.create((theme) => ({
    title: { padding: theme.units(1), paddingBottom: theme.units(2), marginTop: theme.units(2) },
}));

/** A heading and its card of rows. */
export const SettingsGroup: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
    <>
        <AppText kind="strong" tone="muted" role="heading" aria-level={2} style={styles.title}>
            {title}
        </AppText>
        <RowGroup>{children}</RowGroup>
    </>
);
