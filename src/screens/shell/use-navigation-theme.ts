import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';
import { useUnistyles } from 'react-native-unistyles';

/** The navigators paint behind and between screens, in light grey unless they have a theme. */
export const useNavigationTheme = (): Theme => {
    const { background, surface, text, line } = useUnistyles().theme.colors;
    return useMemo(
        () => ({
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background, card: surface, text, border: line },
        }),
        [background, surface, text, line],
    );
};
