import { StyleSheet } from 'react-native-unistyles';

import { themes, type Theme } from './themes';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: Theme;
        dark: Theme;
    }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
