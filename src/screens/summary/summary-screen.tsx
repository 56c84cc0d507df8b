import { router } from 'expo-router';
import { memo, useCallback, useEffect, useRef, useState, type FC } from 'react';

import { PillButton } from '@/components/buttons/pill-button';
import { FormPage } from '@/components/layout/form-page';
import { TwoColumns } from '@/components/layout/two-columns';
import { GoHome } from '@/components/navigation/go-home';
import { Flex } from '@/components/primitives/flex';
import { RemoveSessionButton } from '@/components/session/remove-session-button';
import { SessionCard } from '@/components/session/session-card';
import { SessionFields } from '@/components/session/session-fields';
import { canAddRound } from '@/domain/added-round';
import { unsavedDraftOf, type Run } from '@/domain/run';
import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { useSession } from '@/stores/log';
import { closeSummary, useRun } from '@/stores/run';
import { units } from '@/theme/themes';

import { OneMoreRound } from './components/one-more-round';
import { useSummaryLayout } from './use-summary-layout';

interface SummaryProps {
    session: Session;
    finished: Run;
    onSave: () => void;
}

/**
 * Upright, Run's End and Skip are in the bottom corners. On its side, they are down the right edge.
 * Discard and "One more round" keep out of those places.
 */
const Summary = memo<SummaryProps>(function Summary({ session, finished, onSave }) {
    const { isWide, isOnItsSide, isTablet, zoom } = useSummaryLayout();
    const [opensWithMore] = useState(() => canAddRound(finished, Date.now()));
    const unsaved = unsavedDraftOf(finished);

    const more = opensWithMore && (
        <OneMoreRound finished={finished} zoom={isOnItsSide ? 1 : zoom} inRow={isOnItsSide} />
    );
    const save = unsaved && (
        <PillButton
            inRow
            look="plain"
            testID="summary-save"
            label={t(unsaved.editedId ? 'summary.saveChanges' : 'summary.saveAsPreset')}
            onPress={onSave}
        />
    );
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
                    {isWide || isOnItsSide ? (
                        // It ends a finger's width short of the next button.
                        <Flex
                            row
                            width="50%"
                            alignItems="center"
                            gap={units(2)}
                            paddingRight={units(10)}
                        >
                            {isOnItsSide && more}
                            {save}
                        </Flex>
                    ) : (
                        save
                    )}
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
                sideBySide={isWide && !isTablet}
                first={
                    <>
                        <SessionCard session={session} look="loud" zoom={zoom} />
                        {!isOnItsSide && more}
                    </>
                }
                second={
                    <SessionFields
                        session={session}
                        noteTestID="summary-note"
                        sideBySide={isTablet}
                    />
                }
            />
            {!isWide && <Flex marginTop={units(2)}>{discard}</Flex>}
        </FormPage>
    );
});

export const SummaryScreen: FC = () => {
    const finished = useRun((state) => state.finished);
    const session = useSession(finished?.sessionId);
    const isHandedOn = useRef(false);
    // Back means Done.
    useEffect(
        () => () => {
            if (!isHandedOn.current) closeSummary();
        },
        [],
    );
    // The Editor takes this screen's place. If a run had to close two screens, the router would step
    // back through a browser's history, and Run would take that for Back.
    const openEditor = useCallback(() => {
        isHandedOn.current = true;
        router.replace('/editor?after=summary');
    }, []);

    if (!finished || !session) return <GoHome />;
    return <Summary session={session} finished={finished} onSave={openEditor} />;
};
