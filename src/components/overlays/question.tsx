import type { FC } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { drawnText } from '@/domain/drawn-text';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

import { PillButton, type ButtonLook } from '../buttons/pill-button';
import { AppText } from '../primitives/app-text';
import { TopLayer } from './top-layer';

interface Answer {
    label: string;
    onPress: () => void;
    look: ButtonLook;
    testID: string;
}

interface QuestionProps {
    title: string;
    /** What the question is about, in the user's own words. */
    subject?: string;
    message: string;
}

const MESSAGE = { marginBottom: units(2) };

const styles = StyleSheet.create((theme) => ({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: theme.gutter,
        backgroundColor: theme.colors.scrim,
    },
    card: {
        width: '100%',
        maxWidth: 400,
        maxHeight: '100%',
        borderRadius: theme.radius.card,
        borderWidth: 1,
        borderColor: theme.colors.floatingEdge,
        backgroundColor: theme.colors.floating,
        overflow: 'hidden',
    },
    content: { gap: theme.units(2), padding: theme.units(5) },
}));

/** Only an answer closes it: a stray touch outside does nothing. */
export const Question: FC<QuestionProps & { answers: Answer[] }> = ({
    title,
    subject,
    message,
    answers,
}) => (
    <View style={styles.scrim}>
        <View style={styles.card}>
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <AppText kind="heading" role="heading">
                    {title}
                </AppText>
                {subject !== undefined && <AppText kind="strong">{drawnText(subject)}</AppText>}
                <AppText tone="muted" style={MESSAGE}>
                    {message}
                </AppText>
                {answers.map((answer) => (
                    <PillButton key={answer.testID} {...answer} />
                ))}
            </ScrollView>
        </View>
    </View>
);

interface ConfirmationProps extends QuestionProps {
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    onCancel: () => void;
}

/** Asks before something is lost. The safe answer comes first, and so has the focus. */
export const Confirmation: FC<ConfirmationProps> = ({
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    onConfirm,
    onCancel,
    ...question
}) => (
    <Question
        {...question}
        answers={[
            { label: cancelLabel, onPress: onCancel, look: 'main', testID: 'confirm-no' },
            {
                label: confirmLabel,
                onPress: onConfirm,
                look: 'danger',
                testID: 'confirm-yes',
            },
        ]}
    />
);

export const ConfirmDialog: FC<ConfirmationProps> = (props) => (
    <TopLayer label={props.title} onRequestClose={props.onCancel}>
        <Confirmation {...props} />
    </TopLayer>
);
