import { createContext, use, type FC, type PropsWithChildren } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { Theme } from './themes';

const ColorsContext = createContext<Theme['colors'] | null>(null);

/** Hears the theme change for everything under it. Each `useUnistyles` adds a native listener. */
export const ColorsProvider: FC<PropsWithChildren> = ({ children }) => (
    <ColorsContext value={useUnistyles().theme.colors}>{children}</ColorsContext>
);

/** The colours of the theme that is on, for what no sheet styles. */
export const useColors = (): Theme['colors'] => use(ColorsContext)!;
