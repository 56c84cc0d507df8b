import type { FC } from 'react';

import { GUTTER } from '@/theme/themes';

import { AppText } from '../primitives/app-text';

const LINE = { padding: GUTTER, textAlign: 'center' } as const;

/** Stands where a list has nothing to show. */
export const EmptyLine: FC<{ children: string }> = ({ children }) => (
    <AppText tone="muted" style={LINE}>
        {children}
    </AppText>
);
