import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { ProblemLine } from '@/components/forms/problem-line';
import { TextBox } from '@/components/forms/text-box';
import { Flex } from '@/components/primitives/flex';
import { outgrowsSize } from '@/domain/characters';
import { NAME_LIMIT } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { showNotice } from '@/stores/notice';
import { units } from '@/theme/themes';

import type { DraftField } from '../hooks/use-draft-field';

const PROBLEM = { top: units(2), left: units(5), right: units(3) };

const styles = StyleSheet.create((theme) => ({
    box: (underProblem: boolean) => ({
        height: theme.units(14),
        paddingHorizontal: theme.units(5),
        paddingTop: theme.units(underProblem ? 4.5 : 0),
        paddingBottom: 0,
        borderRadius: theme.units(7),
    }),
}));

/** It has no label over it, so a problem shows inside the box, above the text. */
export const NameInput: FC<DraftField<'name'>> = ({ value, onChange, problem, anchor }) => {
    // A name that is merely too long stays as typed, to be shortened. A huge one is never drawn,
    // and since the name that stays is not at fault, a passing notice says so.
    const edit = (text: string): string => {
        if (outgrowsSize(value, text, NAME_LIMIT)) {
            showNotice('nameRefused');
            return value;
        }
        onChange(text);
        return text;
    };

    return (
        <Flex ref={anchor}>
            <TextBox
                testID="editor-name"
                label={t('editor.name')}
                placeholder={t('editor.namePlaceholder')}
                returnKeyType="done"
                maxFontSizeMultiplier={1.5}
                value={value}
                limit={NAME_LIMIT}
                onEdit={edit}
                style={styles.box(problem !== null)}
            />
            <ProblemLine problem={problem} numberOfLines={1} adjustsFontSizeToFit style={PROBLEM} />
        </Flex>
    );
};
