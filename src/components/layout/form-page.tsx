import X from 'lucide-react-native/icons/x';
import type { FC, PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '../buttons/round-button';
import { Column } from './column';
import { FormScroll } from './form-scroll';
import { Page } from './page';

interface FormPageProps {
    testID: string;
    title: string;
    close?: { label: string; onPress: () => void };
    /** Pinned under the form, and above the keyboard. */
    footer: ReactNode;
}

const styles = StyleSheet.create((theme) => ({
    footer: { paddingTop: theme.units(2) },
}));

export const FormPage: FC<PropsWithChildren<FormPageProps>> = ({
    testID,
    title,
    close,
    footer,
    children,
}) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <Page
            testID={testID}
            title={title}
            action={close && <RoundButton icon={X} testID={`${testID}-close`} {...close} />}
        >
            {/* Android draws edge to edge, so there too the keyboard does not resize the window. */}
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-bottom}
                style={{ flex: 1 }}
            >
                <FormScroll>
                    <Column>{children}</Column>
                </FormScroll>
                <View style={{ paddingBottom: bottom }}>
                    <Column style={styles.footer}>{footer}</Column>
                </View>
            </KeyboardAvoidingView>
        </Page>
    );
};
