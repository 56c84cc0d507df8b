import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { Platform } from 'react-native';

import { IconRow } from '@/components/layout/icon-row';
import { Switch, View } from '@/components/primitives/plain';
import type { Settings } from '@/domain/settings';
import { t } from '@/locale/i18n';
import { changeSettings, useSettings } from '@/stores/settings';
import { useColors } from '@/theme/use-colors';

interface ToggleRowProps {
    setting: Exclude<keyof Settings, 'gongVolume'>;
    icon: LucideIcon;
}

/** On iOS a Switch aligns itself to the top of its row. */
const SWITCH = { alignSelf: 'center' } as const;
const COVER = { position: 'absolute', inset: 0 } as const;

export const ToggleRow: FC<ToggleRowProps> = ({ setting, icon }) => {
    const colors = useColors();
    const isOn = useSettings((settings) => settings[setting]);
    const label = t(`settings.${setting}`);
    const toggle = (): void => changeSettings({ [setting]: !isOn });

    // The row is the target for a finger. Keyboards and screen readers use the switch itself.
    return (
        <IconRow
            icon={icon}
            label={label}
            hint={t(`settings.${setting}Hint`)}
            role="none"
            accessible={false}
            tabIndex={-1}
            // TalkBack could not find the switch by touch inside a `box-only` view.
            pointerEvents="auto"
            onPress={toggle}
        >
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
                style={SWITCH}
            />
            {/* A native switch would take touches itself, including those that the app ignores. */}
            {Platform.OS !== 'web' && <View collapsable={false} style={COVER} />}
        </IconRow>
    );
};
