import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorRole } from '@/theme/themes';

import { ThemedIcon } from '../primitives/themed-icon';
import { Touchable, type TouchableProps } from '../primitives/touchable';

interface RoundButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
    icon: LucideIcon;
    label: string;
    quiet?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    circle: (fill: ColorRole) => ({
        width: theme.touchTarget,
        height: theme.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[fill],
    }),
}));

export const RoundButton: FC<RoundButtonProps> = ({ icon, label, quiet, ...props }) => (
    <Touchable aria-label={label} {...props} style={styles.circle(quiet ? 'raised' : 'text')}>
        <ThemedIcon icon={icon} tone={quiet ? 'text' : 'onInverse'} size={24} />
    </Touchable>
);
