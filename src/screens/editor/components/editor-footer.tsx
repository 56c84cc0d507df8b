import type { FC } from 'react';
import { useWatch } from 'react-hook-form';

import { PillButton } from '@/components/buttons/pill-button';
import { AppText } from '@/components/primitives/app-text';
import { Flex } from '@/components/primitives/flex';
import { formatTotal } from '@/domain/durations';
import { totalSec } from '@/domain/schedule';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

import type { DraftControl } from '../hooks/use-draft-field';

interface EditorFooterProps {
    control: DraftControl;
    onStart: () => void;
    onSave: () => void;
}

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
        {/* Wide enough for the longest total, so that the buttons never move. */}
        <Flex accessible width={units(24)}>
            <AppText kind="detail" tone="muted" maxFontSizeMultiplier={1.3}>
                {t('editor.total')}
            </AppText>
            <Total control={control} />
        </Flex>
        {/* With less room than the basis, the buttons go under the total. */}
        <Flex row flexGrow={1} flexBasis={units(40)} marginVertical={units(2)} gap={units(2)}>
            <PillButton
                inRow
                look="plain"
                testID="editor-start"
                label={t('editor.start')}
                onPress={onStart}
            />
            <PillButton inRow testID="editor-save" label={t('actions.save')} onPress={onSave} />
        </Flex>
    </>
);
