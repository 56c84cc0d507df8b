import { useState, type FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProblemLine } from '@/components/forms/problem-line';
import { TextBox } from '@/components/forms/text-box';
import { excessOf, outgrowsSize, type Excess } from '@/domain/characters';
import { NAME_LIMIT } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { describeProblem, type DraftField } from '../hooks/use-draft-field';

const styles = StyleSheet.create((theme) => ({
    box: (underProblem: boolean) => ({
        height: theme.units(14),
        paddingHorizontal: theme.units(5),
        paddingTop: theme.units(underProblem ? 4.5 : 0),
        paddingBottom: 0,
        borderRadius: theme.units(7),
    }),
    problem: { top: theme.units(2), left: theme.units(5), right: theme.units(3) },
}));

/** It has no label over it, so a problem shows inside the box, above the text. */
export const NameInput: FC<DraftField<'name'>> = ({ value, onChange, problem, anchor }) => {
    const [refusal, setRefusal] = useState<Excess>();
    const shownProblem = refusal ? describeProblem(refusal) : problem;

    // A name that is merely too long stays as typed, to be shortened. A huge one is never drawn.
    const edit = (text: string): string => {
        const isRefused = outgrowsSize(value, text, NAME_LIMIT);
        setRefusal(isRefused ? excessOf(text, NAME_LIMIT) : undefined);
        if (isRefused) return value;
        onChange(text);
        return text;
    };

    return (
        <View ref={anchor} collapsable={false}>
            <TextBox
                testID="editor-name"
                label={t('editor.name')}
                placeholder={t('editor.namePlaceholder')}
                returnKeyType="done"
                maxFontSizeMultiplier={1.5}
                value={value}
                limit={NAME_LIMIT}
                onEdit={edit}
                style={styles.box(shownProblem !== null)}
            />
            <ProblemLine
                problem={shownProblem}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.problem}
            />
        </View>
    );
};
