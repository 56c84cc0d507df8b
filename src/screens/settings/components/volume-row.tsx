import Slider from '@react-native-community/slider';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { FC } from 'react';
import { Platform, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { IconRow } from '@/components/layout/icon-row';
import { AppText } from '@/components/primitives/app-text';
import { t } from '@/locale/i18n';
import { playCue } from '@/services/audio/run-audio';
import { changeSettings, useSettings } from '@/stores/settings';

const STEP = 5;
const ARROW_STEPS: Record<string, number> = {
    ArrowLeft: -STEP,
    ArrowDown: -STEP,
    ArrowRight: STEP,
    ArrowUp: STEP,
};

const setPercent = (percent: number): void =>
    changeSettings({ gongVolume: Math.min(100, Math.max(0, Math.round(percent))) / 100 });

const tryOut = (percent: number): void => {
    setPercent(percent);
    playCue('gong');
};

export const VolumeRow: FC = () => {
    const { theme } = useUnistyles();
    const percent = Math.round(useSettings(({ gongVolume }) => gongVolume) * 100);
    const label = t('settings.gongVolume');

    // The library's slider has neither a value nor keys in a browser.
    const forBrowsers = {
        'aria-valuenow': percent,
        tabIndex: 0 as const,
        onKeyDown: ({ key }: { key: string }): void => {
            const by = ARROW_STEPS[key];
            if (by) tryOut(percent + by);
        },
    };

    return (
        <View>
            <IconRow icon={Volume2} label={label}>
                <AppText kind="strong" tone="muted">
                    {t('settings.percent', { percent })}
                </AppText>
            </IconRow>
            <Slider
                {...(Platform.OS === 'web' && forBrowsers)}
                testID="setting-gongVolume"
                accessibilityLabel={label}
                tapToSeek
                minimumValue={0}
                maximumValue={100}
                step={STEP}
                value={percent}
                onValueChange={setPercent}
                onSlidingComplete={tryOut}
                minimumTrackTintColor={theme.colors.trackOn}
                maximumTrackTintColor={theme.colors.trackOff}
                thumbTintColor={theme.colors.text}
                style={{ height: theme.touchTarget }}
            />
        </View>
    );
};
