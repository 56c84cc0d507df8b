import { useEffect, useRef, useState, type FC } from 'react';
import {
    Platform,
    Pressable,
    TextInput,
    type TextInputChangeEvent,
    type TextInputProps,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { sizeLimit } from '@/domain/characters';
import { useColors } from '@/theme/use-colors';

interface TextBoxProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
    label: string;
    value: string;
    /** The most characters that the field takes. `onEdit` holds the text to it. */
    limit: number;
    /** Is offered the edited text and the cursor's place in it, and returns the text to keep. */
    onEdit: (text: string, cursor: number) => string;
}

/** Both phones send the selection with a change, though React Native's types leave it out. */
interface CursorReport {
    selection?: { end: number };
    target: { selectionEnd: number };
}

const cursorAfter = (event: TextInputChangeEvent): number => {
    const { selection, target } = event.nativeEvent as unknown as CursorReport;
    return selection?.end ?? target.selectionEnd;
};

const styles = StyleSheet.create((theme) => ({
    cover: { position: 'absolute', inset: 0 },
    box: {
        backgroundColor: theme.colors.surface,
        color: theme.colors.text,
        fontSize: theme.type.body.fontSize,
    },
}));

/** A text input whose cursor stays at the edit when that is cut or refused. */
export const TextBox: FC<TextBoxProps> = ({
    label,
    value,
    limit,
    onEdit,
    onBlur,
    style,
    ...props
}) => {
    const colors = useColors();
    const input = useRef<TextInput>(null);
    const [isFocused, setFocused] = useState(false);
    const [putBack, setPutBack] = useState<TextInputProps['selection']>();
    // The selection is set for one render only. After that, the cursor is the user's again.
    // This can run after the next key, so it leaves a newer selection alone.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    useEffect(() => setPutBack((now) => (now === putBack ? undefined : now)), [putBack]);

    const change = (event: TextInputChangeEvent): void => {
        const { text } = event.nativeEvent;
        const typedTo = cursorAfter(event);
        const kept = onEdit(text, typedTo);
        if (kept === text) return;
        const cursor = Math.max(0, typedTo - (text.length - kept.length));
        setPutBack({ start: cursor, end: cursor });
    };

    return (
        <>
            <TextInput
                ref={input}
                aria-label={label}
                {...props}
                value={value}
                // Cuts a huge paste before the system draws it, but leaves enough for it to be refused.
                maxLength={2 * Math.max(sizeLimit(limit), value.length)}
                selection={putBack}
                onChange={change}
                onFocus={() => setFocused(true)}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                // In landscape, Android would cover the whole form with its own text editor.
                disableFullscreenUI
                placeholderTextColor={colors.muted}
                style={[styles.box, style]}
            />
            {/* A native input would take the focus from any touch, even one that the app ignores. */}
            {Platform.OS !== 'web' && !isFocused && (
                <Pressable
                    testID={`${props.testID}-cover`}
                    accessible={false}
                    focusable={false}
                    importantForAccessibility="no"
                    onPress={() => input.current?.focus()}
                    style={styles.cover}
                />
            )}
        </>
    );
};
