import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { AppText } from '@/components/primitives/app-text';
import { formatTotal } from '@/domain/durations';
import { totalSec } from '@/domain/schedule';
import { t } from '@/locale/i18n';

import type { DraftControl } from '../hooks/use-draft-field';

interface EditorFooterProps {
    control: DraftControl;
    onStart: () => void;
    onSave: () => void;
}

const styles = StyleSheet.create((theme) => ({
    // Wide enough for the longest total, so that the buttons never move.
    total: { width: theme.units(24) },
    // With less room than this, the buttons go under the total.
    buttons: {
        flexGrow: 1,
        flexBasis: theme.units(40),
        flexDirection: 'row',
        marginVertical: theme.units(2),
        gap: theme.units(2),
    },
}));

const Total: FC<{ control: DraftControl }> = ({ control }) => (
    <AppText
        kind="heading"
        testID="editor-total"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
    >
        {formatTotal(useWatch({ control, compute: totalSec }))}
    </AppText>
);

/** The live total stays beside the buttons, in view whichever field is being changed. */
export const EditorFooter: FC<EditorFooterProps> = ({ control, onStart, onSave }) => (
    <>
        <View accessible style={styles.total}>
            <AppText kind="detail" tone="muted" maxFontSizeMultiplier={1.3}>
                {t('editor.total')}
            </AppText>
            <Total control={control} />
        </View>
        <View style={styles.buttons}>
            <PillButton
                inRow
                look="plain"
                testID="editor-start"
                label={t('editor.start')}
                onPress={onStart}
            />
            <PillButton inRow testID="editor-save" label={t('actions.save')} onPress={onSave} />
        </View>
    </>
);
