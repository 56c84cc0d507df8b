import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorRole } from '@/theme/themes';

interface ThemedIconProps {
    icon: LucideIcon;
    tone?: ColorRole;
    size?: number;
    filled?: boolean;
}

export const ThemedIcon: FC<ThemedIconProps> = ({
    icon: Icon,
    tone = 'text',
    size = 22,
    filled,
}) => {
    const color = useUnistyles().theme.colors[tone];
    return <Icon aria-hidden color={color} fill={filled ? color : 'none'} size={size} />;
};
