import { useRef, type FC } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useFormScroll } from '../layout/form-scroll';
import { Field, type FieldProps } from './field';

const styles = StyleSheet.create((theme) => ({
    input: (multiline: boolean) => ({
        minHeight: theme.units(multiline ? 22 : 14),
        paddingHorizontal: theme.units(4),
        paddingVertical: theme.units(3),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.surface,
        color: theme.colors.text,
        fontSize: theme.type.body.fontSize,
    }),
}));

export const TextField: FC<FieldProps & TextInputProps> = ({
    label,
    problem,
    multiline = false,
    onBlur,
    ...props
}) => {
    const { theme } = useUnistyles();
    const frame = useRef<View>(null);
    const { keepInView } = useFormScroll();

    return (
        <View ref={frame} collapsable={false}>
            <Field label={label} problem={problem}>
                <TextInput
                    aria-label={label}
                    {...props}
                    multiline={multiline}
                    textAlignVertical={multiline ? 'top' : 'center'}
                    // In landscape, Android would cover the whole form with its own text editor.
                    disableFullscreenUI
                    maxFontSizeMultiplier={2}
                    placeholderTextColor={theme.colors.muted}
                    onFocus={() => keepInView(frame.current)}
                    onBlur={(event) => {
                        keepInView(null);
                        onBlur?.(event);
                    }}
                    style={styles.input(multiline)}
                />
            </Field>
        </View>
    );
};
