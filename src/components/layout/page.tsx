import type { FC, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { GUTTER, TOUCH_TARGET, units, WIDEST_PAGE } from '@/theme/themes';

import { Toast } from '../overlays/toast';
import { AppText } from '../primitives/app-text';
import { Flex } from '../primitives/flex';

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
            <Flex
                row
                width="100%"
                maxWidth={WIDEST_PAGE}
                alignSelf="center"
                alignItems="center"
                gap={units(3)}
                paddingHorizontal={GUTTER}
                paddingTop={units(3)}
                paddingBottom={units(2)}
            >
                <Flex flex={1} minHeight={TOUCH_TARGET} justifyContent="center">
                    <AppText kind="title" role="heading">
                        {title}
                    </AppText>
                    <Toast />
                </Flex>
                {action}
            </Flex>
            {children}
        </View>
    );
};
