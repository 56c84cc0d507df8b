import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { useColors } from '@/theme/use-colors';

/** The navigators paint behind and between screens, in light grey unless they have a theme. */
export const useNavigationTheme = (): Theme => {
    const { background, surface, text, line } = useColors();
    return useMemo(
        () => ({
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background, card: surface, text, border: line },
        }),
        [background, surface, text, line],
    );
};
