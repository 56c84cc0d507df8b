import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { IconRow } from '@/components/layout/icon-row';
import { Touchable } from '@/components/primitives/touchable';
import type { Settings } from '@/domain/settings';
import { t } from '@/locale/i18n';
import { changeSettings, useSettings } from '@/stores/settings';

interface ToggleRowProps {
    setting: Exclude<keyof Settings, 'gongVolume'>;
    icon: LucideIcon;
}

export const ToggleRow: FC<ToggleRowProps> = ({ setting, icon }) => {
    const { colors } = useUnistyles().theme;
    const isOn = useSettings((settings) => settings[setting]);
    const label = t(`settings.${setting}`);
    const toggle = (): void => changeSettings({ [setting]: !isOn });

    // The row is the target for a finger. Keyboards and screen readers use the switch itself.
    return (
        <Touchable role="none" accessible={false} tabIndex={-1} onPress={toggle}>
            <IconRow icon={icon} label={label} hint={t(`settings.${setting}Hint`)}>
                <Switch
                    testID={`setting-${setting}`}
                    aria-label={label}
                    value={isOn}
                    onValueChange={toggle}
                    trackColor={{ false: colors.trackOff, true: colors.trackOn }}
                    thumbColor={colors.switchThumb}
                    // react-native-web has a prop of its own for the thumb of a switch that is on.
                    {...{ activeThumbColor: colors.switchThumb }}
                />
            </IconRow>
        </Touchable>
    );
};
