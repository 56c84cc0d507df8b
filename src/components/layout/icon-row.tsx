import type { LucideIcon } from 'lucide-react-native';
import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorRole } from '@/theme/themes';
import { units } from '@/theme/themes';

import { AppText } from '../primitives/app-text';
import { Flex } from '../primitives/flex';
import { ThemedIcon } from '../primitives/themed-icon';

export interface IconRowProps {
    icon: LucideIcon;
    label: string;
    hint?: string;
    tone?: ColorRole;
}

const styles = StyleSheet.create((theme) => ({
    tile: {
        padding: theme.units(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.raised,
    },
}));

/** A row of a menu or of Settings: an icon tile, a label, and a control at the end. */
export const IconRow: FC<PropsWithChildren<IconRowProps>> = ({
    icon,
    label,
    hint,
    tone,
    children,
}) => (
    <Flex row alignItems="center" gap={units(3)} minHeight={units(14)} paddingVertical={units(2.5)}>
        <View style={styles.tile}>
            <ThemedIcon icon={icon} tone={tone} size={20} />
        </View>
        <Flex flex={1} alignItems="flex-start">
            <AppText kind="strong" tone={tone}>
                {label}
            </AppText>
            {hint !== undefined && (
                <AppText kind="detail" tone="muted">
                    {hint}
                </AppText>
            )}
        </Flex>
        {children}
    </Flex>
);
