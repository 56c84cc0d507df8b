import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';

import { IconRow } from '@/components/layout/icon-row';
import { RowGroup } from '@/components/layout/row-group';
import { Flex } from '@/components/primitives/flex';
import { t } from '@/locale/i18n';

/** Stands where the list would be, or above what is left of it. */
export const LogTrouble: FC<{ health: 'damaged' | 'unreadable' }> = ({ health }) => (
    <Flex testID="log-trouble">
        <RowGroup>
            <IconRow
                icon={TriangleAlert}
                tone="danger"
                label={t(`log.${health}.title`)}
                hint={t(`log.${health}.advice`)}
            />
        </RowGroup>
    </Flex>
);
