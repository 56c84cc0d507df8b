import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../primitives/app-text';
import { Touchable, type TouchableProps } from '../primitives/touchable';

const LOOKS = {
    main: { fill: 'text', ink: 'onInverse' },
    plain: { fill: 'raised', ink: 'text' },
    danger: { fill: 'raised', ink: 'danger' },
} as const;

export type ButtonLook = keyof typeof LOOKS;

interface PillButtonProps extends Pick<TouchableProps, 'onPress' | 'testID'> {
    label: string;
    look?: ButtonLook;
    /** Takes an equal part of a row of buttons. */
    inRow?: boolean;
}

const LABEL = { textAlign: 'center' } as const;

const styles = StyleSheet.create((theme) => ({
    pill: (look: ButtonLook, inRow: boolean) => ({
        flex: inRow ? 1 : undefined,
        minHeight: theme.units(14),
        paddingHorizontal: theme.units(inRow ? 1 : 5),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[LOOKS[look].fill],
    }),
}));

export const PillButton: FC<PillButtonProps> = ({
    label,
    look = 'main',
    inRow = false,
    ...props
}) => (
    <Touchable {...props} style={styles.pill(look, inRow)}>
        <AppText
            kind="strong"
            tone={LOOKS[look].ink}
            maxFontSizeMultiplier={inRow ? 1.5 : 2}
            style={LABEL}
        >
            {label}
        </AppText>
    </Touchable>
);
