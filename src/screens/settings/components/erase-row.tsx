import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';

import { IconRow } from '@/components/layout/icon-row';
import { ConfirmDialog } from '@/components/overlays/question';
import { t } from '@/locale/i18n';
import { eraseAllData } from '@/stores/erase';

export const EraseRow: FC = () => {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <IconRow
                icon={Trash}
                tone="danger"
                label={t('settings.erase')}
                testID="setting-erase"
                onPress={() => setAsking(true)}
            />
            {asking && (
                <ConfirmDialog
                    title={t('settings.eraseTitle')}
                    message={t('settings.eraseMessage')}
                    confirmLabel={t('settings.eraseConfirm')}
                    onCancel={() => setAsking(false)}
                    onConfirm={() => {
                        eraseAllData();
                        setAsking(false);
                    }}
                />
            )}
        </>
    );
};
