import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    page: { flex: 1, backgroundColor: theme.colors.background },
}));

/** Keeps clear of the notch and the status bar. The bottom is left to a tab bar or a footer. */
export const SafePage: FC<PropsWithChildren<{ testID: string }>> = ({ testID, children }) => {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View
            role="main"
            testID={testID}
            style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            {children}
        </View>
    );
};
