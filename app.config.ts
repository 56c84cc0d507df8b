import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? 'app.roundtimer.dev' : 'app.roundtimer';
/** 1.2.3 is build 10203, so each version is a later build for both stores. */
const build = version.split('.').reduce((sum, part) => sum * 100 + Number(part), 0);
const ICON_RED = '#c8102e';

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];
/** A development build loads its code from the dev server and draws a menu over the app. */
const DEV_CLIENT_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'SYSTEM_ALERT_WINDOW'];

const config: ExpoConfig = {
    name: isDevelopment ? 'Round Timer Dev' : 'Round Timer',
    slug: 'round-timer',
    scheme: 'roundtimer',
    version,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    experiments: { typedRoutes: true },
    updates: { enabled: false },
    ios: {
        bundleIdentifier: appId,
        buildNumber: String(build),
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: appId,
        versionCode: build,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/mark.png',
            monochromeImage: './assets/images/mark.png',
            backgroundColor: ICON_RED,
        },
        blockedPermissions: [
            ...UNUSED_PERMISSIONS,
            ...(isDevelopment ? [] : DEV_CLIENT_PERMISSIONS),
        ].map((name) => `android.permission.${name}`),
    },
    // MMKV throws when it is rendered ahead of time, so the web build is a single page.
    web: { output: 'single', favicon: './assets/images/icon.png' },
    plugins: [
        ['expo-router', { root: './src/routes', sitemap: false }],
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                enableBackgroundPlayback: true,
            },
        ],
        [
            'expo-splash-screen',
            { image: './assets/images/mark.png', imageWidth: 240, backgroundColor: ICON_RED },
        ],
        // Built with Xcode 27, an app with no scene life cycle is stopped at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ],
};

/** The dev client adds these to every build. Applied first, this plugin runs after all others. */
const withoutLocalNetwork = (base: ExpoConfig): ExpoConfig =>
    withInfoPlist(base, (plist) => {
        delete plist.modResults.NSBonjourServices;
        delete plist.modResults.NSLocalNetworkUsageDescription;
        return plist;
    });

export default isDevelopment ? config : withoutLocalNetwork(config);
