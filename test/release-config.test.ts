import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

/** The app's config, with the manifest and the plist as the config plugins generate them. */
const introspect = (variant) => {
    const output = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        { maxBuffer: 2 ** 26, env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' } },
    );
    const { version, android, _internal } = JSON.parse(output);
    return { version, versionCode: android.versionCode, ..._internal.modResults };
};

const permissions = ({ android }, removed) =>
    android.manifest.manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();

const PLAYBACK = [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'MODIFY_AUDIO_SETTINGS',
];

describe('the release build', () => {
    const config = introspect('');

    test('has a build number that grows with the version', () => {
        const { version, versionCode } = config;
        const [major, minor, patch] = version.split('.').map(Number);
        expect(versionCode).toBe(major * 10_000 + minor * 100 + patch);
        expect(config.ios.infoPlist.CFBundleVersion).toBe(String(versionCode));
    });

    test('asks Android only for playback', () => {
        expect(permissions(config, false)).toEqual(PLAYBACK);
        // media3 merges in the last two. Playback needs the wake lock, and no network.
        expect(permissions(config, true)).toEqual(
            expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE']),
        );
        expect(permissions(config, true)).not.toContain('WAKE_LOCK');
    });

    test("removes every other permission that a library's manifest would merge in", () => {
        const packages = Object.keys(
            JSON.parse(readFileSync('package-lock.json', 'utf8')).packages,
        );
        const merged = packages
            .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
            .filter((path) => existsSync(path))
            .flatMap((path) => [
                ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?\.(\w+)"/g),
            ])
            .map(([, name]) => name);
        expect(merged).toContain('VIBRATE');
        expect([...PLAYBACK, ...permissions(config, true)]).toEqual(expect.arrayContaining(merged));
    });

    test('has the playback service, free rotation and no cloud backup on Android', () => {
        const [{ $, service, activity }] = config.android.manifest.manifest.application;
        expect($['android:allowBackup']).toBe('false');
        expect(service.map((entry) => entry.$['android:foregroundServiceType'])).toEqual([
            'mediaPlayback',
        ]);
        expect(activity[0].$['android:screenOrientation']).toBe('unspecified');
    });

    test('has the scene life cycle, without which iOS 27 stops it at launch', () => {
        const scenes = config.ios.infoPlist.UIApplicationSceneManifest?.UISceneConfigurations;
        expect(scenes?.UIWindowSceneSessionRoleApplication).toMatchObject([
            { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ]);
    });

    test('asks iOS only for background audio', () => {
        const { infoPlist, entitlements } = config.ios;
        expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
        expect(
            Object.keys(infoPlist).filter((key) =>
                /UsageDescription|Bonjour|FileSharing|InPlace/.test(key),
            ),
        ).toEqual([]);
        expect(entitlements).toEqual({});
        expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    });
});

test('the development build can reach its dev server', () => {
    expect(permissions(introspect('development'), false)).toContain('INTERNET');
});
