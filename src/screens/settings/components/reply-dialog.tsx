import type { FC } from 'react';

import { Question } from '@/components/overlays/question';
import { TopLayer } from '@/components/overlays/top-layer';
import { t } from '@/locale/i18n';
import type { Reply } from '@/services/backup';

export const ReplyDialog: FC<{ reply: Reply; onClose: () => void }> = ({ reply, onClose }) => {
    const { title, message, onAccept } = reply;
    const accept = (): void => {
        onAccept?.();
        onClose();
    };
    const close = {
        label: t('actions.close'),
        onPress: onClose,
        look: 'main',
        testID: 'confirm-no',
    } as const;
    const add = {
        label: t('backup.add'),
        onPress: accept,
        look: 'main',
        testID: 'confirm-yes',
    } as const;
    const cancel = { ...close, label: t('actions.cancel'), look: 'plain' } as const;

    return (
        <TopLayer label={title} onRequestClose={onClose}>
            <Question
                title={title}
                message={message}
                answers={onAccept ? [add, cancel] : [close]}
            />
        </TopLayer>
    );
};
