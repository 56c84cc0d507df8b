import { useEffect, type FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { FormPage } from '@/components/layout/form-page';
import { TwoColumns } from '@/components/layout/two-columns';
import { usePageWidth } from '@/components/layout/use-page-width';
import { GoHome } from '@/components/navigation/go-home';
import { RemoveSessionButton } from '@/components/session/remove-session-button';
import { SessionCard } from '@/components/session/session-card';
import { SessionFields } from '@/components/session/session-fields';
import { t } from '@/locale/i18n';
import { useSession } from '@/stores/log';
import { closeSummary, useRun } from '@/stores/run';

const styles = StyleSheet.create((theme) => ({
    underNote: { marginTop: theme.units(2) },
    firstColumn: { width: '50%' },
}));

export const SummaryScreen: FC = () => {
    const session = useSession(useRun(({ finished }) => finished?.sessionId));
    const { isWide } = usePageWidth();
    // Back means Done.
    useEffect(() => closeSummary, []);
    if (!session) return <GoHome />;

    // Run's End is in one of the bottom corners, and Discard keeps out of both: it follows the note,
    // or on a wide window it starts at the middle of the footer.
    const discard = (
        <RemoveSessionButton
            sessionId={session.id}
            testID="summary-discard"
            label={t('actions.discard')}
            question={t('summary.discardTitle')}
            inRow={isWide}
        />
    );

    return (
        <FormPage
            testID="summary"
            title={t(`summary.${session.status}`)}
            footer={
                <>
                    {isWide && <View style={styles.firstColumn} />}
                    {isWide && discard}
                    <PillButton
                        inRow
                        testID="summary-done"
                        label={t('actions.done')}
                        onPress={closeSummary}
                    />
                </>
            }
        >
            <TwoColumns
                sideBySide={isWide}
                first={<SessionCard session={session} look="loud" />}
                second={<SessionFields session={session} noteTestID="summary-note" />}
            />
            {!isWide && <View style={styles.underNote}>{discard}</View>}
        </FormPage>
    );
};
