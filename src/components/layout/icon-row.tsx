import type { LucideIcon } from 'lucide-react-native';
import type { FC, PropsWithChildren } from 'react';

import { RADIUS, units, type ColorRole } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

import { AppText } from '../primitives/app-text';
import { Flex } from '../primitives/flex';
import { View } from '../primitives/plain';
import { ThemedIcon } from '../primitives/themed-icon';
import { Touchable, type TouchableProps } from '../primitives/touchable';

export interface IconRowProps extends Omit<TouchableProps, 'style' | 'children'> {
    icon: LucideIcon;
    label: string;
    hint?: string;
    tone?: ColorRole;
}

const ROW = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: units(3),
    minHeight: units(14),
    paddingVertical: units(2.5),
} as const;

const TILE = { padding: units(2), borderRadius: RADIUS.tile };

/** A row of a menu or of Settings: an icon tile, a label, and a control at the end. */
export const IconRow: FC<PropsWithChildren<IconRowProps>> = ({
    icon,
    label,
    hint,
    tone,
    children,
    ...props
}) => {
    const { raised } = useColors();
    const Row = props.onPress ? Touchable : View;
    return (
        <Row {...props} style={ROW}>
            <View style={{ ...TILE, backgroundColor: raised }}>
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
        </Row>
    );
};
