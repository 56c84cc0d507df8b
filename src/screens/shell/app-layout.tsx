import { useFonts } from 'expo-font';
import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type FC } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

// Loaded here so that, in a browser, it hears Back before the router does.
import '@/components/navigation/use-back-guard';
import { TouchRoot } from '@/components/touch/touch-root';
import { launch } from '@/services/lifecycle';
import { useRun } from '@/stores/run';
import { RUN_FONTS } from '@/theme/run-font';

import { ResumePrompt } from './components/resume-prompt';

const showEveryRun = (): (() => void) => {
    // Android can rebuild the screens while the process, and a run in it, lives on.
    if (useRun.getState().run) router.push('/run');
    return useRun.subscribe(({ run }, before) => {
        if (run && !before.run) router.push('/run');
    });
};

export const AppLayout: FC = () => {
    const { theme } = useUnistyles();
    // Nothing waits for the font: it is on the device, and ready long before the first tap.
    useFonts(RUN_FONTS);
    useEffect(launch, []);
    useEffect(showEveryRun, []);

    return (
        <TouchRoot>
            <StatusBar style="auto" />
            {/* It detects edge-to-edge itself. Few visits type, so launch does not preload a keyboard. */}
            <KeyboardProvider preload={false}>
                <Stack
                    screenOptions={{
                        headerShown: false,
                        contentStyle: { backgroundColor: theme.colors.background },
                    }}
                >
                    <Stack.Screen name="(tabs)" />
                    {/* From iOS 26 a swipe anywhere means Back, and on Run it has to mean a tap. */}
                    <Stack.Screen
                        name="run"
                        options={{ animation: 'none', fullScreenGestureEnabled: false }}
                    />
                    <Stack.Screen name="summary" options={{ animation: 'none' }} />
                    <Stack.Screen name="editor" options={{ animation: 'slide_from_bottom' }} />
                    <Stack.Screen
                        name="session/[id]"
                        options={{ animation: 'slide_from_bottom' }}
                    />
                </Stack>
            </KeyboardProvider>
            <ResumePrompt />
        </TouchRoot>
    );
};
