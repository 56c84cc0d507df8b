import type { FC } from 'react';
import type { TextProps } from 'react-native';

import { TYPE, type ColorRole } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

import { Text } from './plain';

/** A phone's `Text` ignores `aria-live`: use `accessibilityLiveRegion`. */
interface AppTextProps extends TextProps {
    'aria-live'?: never;
    kind?: keyof typeof TYPE;
    tone?: ColorRole;
    /** Enlarges the kind's size, for what is read from afar. */
    zoom?: number;
}

export const AppText: FC<AppTextProps> = ({
    kind = 'body',
    tone = 'text',
    zoom = 1,
    style,
    ...props
}) => {
    const color = useColors()[tone];
    const { fontSize, lineHeight, fontWeight } = TYPE[kind];
    return (
        <Text
            // Titles are large already. At twice the size, one word would not fit across a phone.
            maxFontSizeMultiplier={kind === 'title' || kind === 'name' ? 1.3 : 2}
            {...props}
            style={[
                { color, fontWeight, fontSize: fontSize * zoom, lineHeight: lineHeight * zoom },
                style,
            ]}
        />
    );
};
