import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { Platform, Switch, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconRow } from '@/components/layout/icon-row';
import { Touchable } from '@/components/primitives/touchable';
import type { Settings } from '@/domain/settings';
import { t } from '@/locale/i18n';
import { changeSettings, useSettings } from '@/stores/settings';
import { useColors } from '@/theme/use-colors';

interface ToggleRowProps {
    setting: Exclude<keyof Settings, 'gongVolume'>;
    icon: LucideIcon;
}

const styles = StyleSheet.create({
    // On iOS a Switch aligns itself to the top of its row.
    switch: { alignSelf: 'center' },
    cover: { position: 'absolute', inset: 0 },
});

export const ToggleRow: FC<ToggleRowProps> = ({ setting, icon }) => {
    const colors = useColors();
    const isOn = useSettings((settings) => settings[setting]);
    const label = t(`settings.${setting}`);
    const toggle = (): void => changeSettings({ [setting]: !isOn });

    // The row is the target for a finger. Keyboards and screen readers use the switch itself.
    return (
        <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            // TalkBack could not find the switch by touch inside a `box-only` view.
            pointerEvents="auto"
            onPress={toggle}
        >
            <IconRow icon={icon} label={label} hint={t(`settings.${setting}Hint`)}>
                <Switch
                    testID={`setting-${setting}`}
                    // A phone's Switch ignores `aria-label`.
                    accessibilityLabel={label}
                    value={isOn}
                    onValueChange={toggle}
                    trackColor={{ false: colors.trackOff, true: colors.trackOn }}
                    thumbColor={colors.switchThumb}
                    // react-native-web has a prop of its own for the thumb of a switch that is on.
                    {...{ activeThumbColor: colors.switchThumb }}
                    style={styles.switch}
                />
            </IconRow>
            {/* A native switch would take touches itself, including those that the app ignores. */}
            {Platform.OS !== 'web' && <View collapsable={false} style={styles.cover} />}
        </Touchable>
    );
};
