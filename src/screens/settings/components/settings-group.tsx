import type { FC, PropsWithChildren } from 'react';

import { RowGroup } from '@/components/layout/row-group';
import { AppText } from '@/components/primitives/app-text';
import { units } from '@/theme/themes';

const TITLE = { padding: units(1), paddingBottom: units(2), marginTop: units(2) };

/** A heading and its card of rows. */
export const SettingsGroup: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
    <>
        <AppText kind="strong" tone="muted" role="heading" aria-level={2} style={TITLE}>
            {title}
        </AppText>
        <RowGroup>{children}</RowGroup>
    </>
);
