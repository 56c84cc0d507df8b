import type { FC, PropsWithChildren } from 'react';

import { TouchRoot } from '@/components/touch/touch-root';
import { ColorsProvider } from '@/theme/use-colors';

/** What every screen stands in, the crash screen too. */
export const AppRoot: FC<PropsWithChildren> = ({ children }) => (
    <ColorsProvider>
        <TouchRoot>{children}</TouchRoot>
    </ColorsProvider>
);
