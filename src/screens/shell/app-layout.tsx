import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type FC } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

// Loaded here so that, in a browser, it hears Back before the router does.
import '@/components/navigation/use-back-guard';
import { launch } from '@/services/lifecycle';
import { useRun } from '@/stores/run';
import { RUN_FONTS } from '@/theme/run-font';

import { AppRoot } from './components/app-root';
import { ResumePrompt } from './components/resume-prompt';
import { RunOpener } from './components/run-opener';
import { useNavigationTheme } from './use-navigation-theme';

/** Back never leaves Run. iOS would start the swipe all the same, and show the tabs behind it. */
const RUN_OPTIONS = {
    animation: 'none',
    gestureEnabled: false,
    fullScreenGestureEnabled: false,
} as const;
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

const Screens: FC = () => {
    const navigationTheme = useNavigationTheme();
    const isLive = useRun(({ run }) => run !== null);
    return (
        <ThemeProvider value={navigationTheme}>
            <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="run" options={RUN_OPTIONS} />
                {/* A live run closes these, and none can open under it or over it. */}
                <Stack.Protected guard={!isLive}>
                    <Stack.Screen name="summary" options={{ animation: 'none' }} />
                    <Stack.Screen name="editor" options={SLIDE_UP} />
                    <Stack.Screen name="session/[id]" options={SLIDE_UP} />
                </Stack.Protected>
            </Stack>
        </ThemeProvider>
    );
};

export const AppLayout: FC = () => {
    // Nothing waits for the font: it is on the device, and ready long before the first tap.
    useFonts(RUN_FONTS);
    useEffect(launch, []);

    return (
        <AppRoot>
            <StatusBar style="auto" />
            {/* It detects edge-to-edge itself. Few visits type, so launch preloads no keyboard. */}
            <KeyboardProvider preload={false}>
                <Screens />
            </KeyboardProvider>
            <RunOpener />
            <ResumePrompt />
        </AppRoot>
    );
};
