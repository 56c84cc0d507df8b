import type { FC, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Toast } from '../overlays/toast';
import { AppText } from '../primitives/app-text';

interface PageProps {
    testID: string;
    title: string;
    /** A round button beside the title. */
    action?: ReactNode;
}

/** With a title of one line. */
export const HEADER_HEIGHT = 68;

const styles = StyleSheet.create((theme) => ({
    page: { flex: 1, backgroundColor: theme.colors.background },
    header: {
        width: '100%',
        maxWidth: theme.widestPage,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.units(3),
        paddingHorizontal: theme.gutter,
        paddingTop: theme.units(3),
        paddingBottom: theme.units(2),
    },
    title: { flex: 1, minHeight: theme.touchTarget, justifyContent: 'center' },
}));

/**
 * A screen under its pinned title, clear of the notch. The bottom is left to a tab bar or a footer.
 * The toast lies over the title, where it hides no control and moves none.
 */
export const Page: FC<PropsWithChildren<PageProps>> = ({ testID, title, action, children }) => {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View
            role="main"
            testID={testID}
            style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            <View style={styles.header}>
                <View style={styles.title}>
                    <AppText kind="title" role="heading">
                        {title}
                    </AppText>
                    <Toast />
                </View>
                {action}
            </View>
            {children}
        </View>
    );
};
