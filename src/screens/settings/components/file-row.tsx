import { useState, type FC } from 'react';

import { IconRow, type IconRowProps } from '@/components/layout/icon-row';
import { t } from '@/locale/i18n';
import type { Errand, Reply } from '@/services/backup';

import { ReplyDialog } from './reply-dialog';

interface FileRowProps extends Pick<IconRowProps, 'icon'> {
    name: 'backup' | 'restore' | 'export';
    errand: Errand;
}

/** A row that sends a file out or takes one in, and shows what there is to say about it. */
export const FileRow: FC<FileRowProps> = ({ name, icon, errand }) => {
    const [reply, setReply] = useState<Reply | null>(null);
    return (
        <>
            <IconRow
                icon={icon}
                label={t(`settings.${name}`)}
                hint={t(`settings.${name}Hint`)}
                testID={`setting-${name}`}
                onPress={() => void errand().then(setReply)}
            />
            {reply && <ReplyDialog reply={reply} onClose={() => setReply(null)} />}
        </>
    );
};
