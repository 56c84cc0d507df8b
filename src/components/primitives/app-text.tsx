import type { FC } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorRole, Theme } from '@/theme/themes';

type Kind = keyof Theme['type'];

/** A phone's `Text` ignores `aria-live`: use `accessibilityLiveRegion`. */
interface AppTextProps extends TextProps {
    'aria-live'?: never;
    kind?: Kind;
    tone?: ColorRole;
    /** Enlarges the kind's size, for what is read from afar. */
    zoom?: number;
}

const styles = StyleSheet.create((theme) => ({
    text: (kind: Kind, tone: ColorRole, zoom: number) => ({
        fontSize: theme.type[kind].fontSize * zoom,
        lineHeight: theme.type[kind].lineHeight * zoom,
        fontWeight: theme.type[kind].fontWeight,
        color: theme.colors[tone],
    }),
}));

export const AppText: FC<AppTextProps> = ({
    kind = 'body',
    tone = 'text',
    zoom = 1,
    style,
    ...props
}) => (
    <Text
        // Titles are large already. At twice the size, one word would not fit across a phone.
        maxFontSizeMultiplier={kind === 'title' || kind === 'name' ? 1.3 : 2}
        {...props}
        style={[styles.text(kind, tone, zoom), style]}
    />
);
