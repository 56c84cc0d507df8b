import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { View } from 'react-native';

import { IconRow } from '@/components/layout/icon-row';
import { RowGroup } from '@/components/layout/row-group';
import { t } from '@/locale/i18n';

/** Stands where the list would be, or above what is left of it. */
export const LogTrouble: FC<{ health: 'damaged' | 'unreadable' }> = ({ health }) => (
    <View testID="log-trouble">
        <RowGroup>
            <IconRow
                icon={TriangleAlert}
                tone="danger"
                label={t(`log.${health}.title`)}
                hint={t(`log.${health}.advice`)}
            />
        </RowGroup>
    </View>
);
