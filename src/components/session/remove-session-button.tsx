import { useState, type FC } from 'react';

import { t } from '@/locale/i18n';
import { deleteSession } from '@/stores/log';

import { PillButton } from '../buttons/pill-button';
import { ConfirmDialog } from '../overlays/question';

interface RemoveSessionButtonProps {
    sessionId: string;
    label: string;
    question: string;
    testID: string;
    inRow: boolean;
}

export const RemoveSessionButton: FC<RemoveSessionButtonProps> = ({
    sessionId,
    question,
    ...button
}) => {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <PillButton {...button} look="danger" onPress={() => setAsking(true)} />
            {asking && (
                <ConfirmDialog
                    title={question}
                    message={t('session.deleteMessage')}
                    confirmLabel={button.label}
                    onConfirm={() => deleteSession(sessionId)}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};
