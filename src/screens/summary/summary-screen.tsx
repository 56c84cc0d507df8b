import { useEffect, type FC } from 'react';

import { PillButton } from '@/components/buttons/pill-button';
import { FormPage } from '@/components/layout/form-page';
import { GoHome } from '@/components/navigation/go-home';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { NoteField } from '@/components/session/note-field';
import { RemoveSessionButton } from '@/components/session/remove-session-button';
import { SessionFacts } from '@/components/session/session-facts';
import { t } from '@/locale/i18n';
import { useSession } from '@/stores/log';
import { closeSummary, useRun } from '@/stores/run';

export const SummaryScreen: FC = () => {
    const session = useSession(useRun(({ summaryId }) => summaryId));
    // Back means Done.
    useEffect(() => closeSummary, []);
    if (!session) return <GoHome />;

    return (
        <FormPage
            testID="summary"
            title={t(`summary.${session.status}`)}
            footer={
                <PillButton
                    testID="summary-done"
                    label={t('actions.done')}
                    onPress={closeSummary}
                />
            }
        >
            <SessionFacts
                session={session}
                more={[
                    [t('session.status'), session.status],
                    [
                        t('category.label'),
                        <CategoryBadge key="badge" category={session.category} />,
                    ],
                ]}
            />
            <NoteField session={session} testID="summary-note" />
            <RemoveSessionButton
                sessionId={session.id}
                testID="summary-discard"
                label={t('actions.discard')}
                question={t('summary.discardTitle')}
            />
        </FormPage>
    );
};
