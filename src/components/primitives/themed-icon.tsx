import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';

import type { ColorRole } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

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
    const color = useColors()[tone];
    return <Icon aria-hidden color={color} fill={filled ? color : 'none'} size={size} />;
};
