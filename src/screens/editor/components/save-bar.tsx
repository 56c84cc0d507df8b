import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { AppText } from '@/components/primitives/app-text';
import { formatTotal } from '@/domain/durations';
import { NEW_DRAFT, type Draft } from '@/domain/preset';
import { totalSec } from '@/domain/schedule';
import { t } from '@/locale/i18n';

const styles = StyleSheet.create((theme) => ({
    bar: { flexDirection: 'row', alignItems: 'center', gap: theme.units(4) },
    total: { minWidth: theme.units(22), paddingLeft: theme.units(1) },
    save: { flex: 1 },
}));

/** The live total stays beside Save, in view whichever field is being changed. */
export const SaveBar: FC<{ onSave: () => void }> = ({ onSave }) => {
    const draft = { ...NEW_DRAFT, ...useWatch<Draft>() };
    return (
        <View style={styles.bar}>
            <View accessible style={styles.total}>
                <AppText kind="detail" tone="muted">
                    {t('editor.total')}
                </AppText>
                <AppText kind="heading" testID="editor-total">
                    {formatTotal(totalSec(draft))}
                </AppText>
            </View>
            <View style={styles.save}>
                <PillButton testID="editor-save" label={t('actions.save')} onPress={onSave} />
            </View>
        </View>
    );
};
