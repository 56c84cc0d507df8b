import { useState, type FC, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale/i18n';

import { AppText } from '../primitives/app-text';
import { FormScroll, SCROLL_MARGIN } from './form-scroll';
import { HEADER_HEIGHT, Page } from './page';
import { usePageWidth } from './use-page-width';

interface FormPageProps {
    testID: string;
    title: string;
    action?: ReactNode;
    /** A row that is pinned under the form. */
    footer: ReactNode;
    /** Draws the line over the footer even when the whole form is in view. */
    ruled?: boolean;
}

/** Tall enough to cover where Run's End was, so that Discard can never scroll under that finger. */
const FOOTER_HEIGHT = 88;
const WIDE_FOOTER_HEIGHT = 84;
const FOOTER_RISES_FROM = 500;

const useFooterHeight = (): number => (usePageWidth().isWide ? WIDE_FOOTER_HEIGHT : FOOTER_HEIGHT);

/** How tall a form can be without scrolling. */
export const useFormHeight = (): number => {
    const { top, bottom } = useSafeAreaInsets();
    const frame = top + HEADER_HEIGHT + SCROLL_MARGIN + useFooterHeight() + bottom;
    return useWindowDimensions().height - frame;
};

/** Under the footer's line, where it covers nothing of the form. */
const MORE_BELOW = {
    position: 'absolute',
    top: 1,
    alignSelf: 'center',
    pointerEvents: 'none',
} as const;

const styles = StyleSheet.create((theme) => ({
    footer: (sideMargin: number, height: number, bottom: number, ruled: boolean) => ({
        minHeight: height + bottom,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        gap: theme.units(2),
        paddingHorizontal: sideMargin,
        paddingTop: theme.units(1),
        paddingBottom: bottom,
        borderTopWidth: 1,
        borderColor: ruled ? theme.colors.line : theme.colors.background,
        backgroundColor: theme.colors.background,
    }),
}));

export const FormPage: FC<PropsWithChildren<FormPageProps>> = ({
    footer,
    ruled = false,
    children,
    ...page
}) => {
    const { bottom } = useSafeAreaInsets();
    const { sideMargin } = usePageWidth();
    const [hasMoreBelow, setHasMoreBelow] = useState(false);
    const footerHeight = useFooterHeight();
    // A phone on its side has room over the keyboard for the field or for the footer, not both.
    const footerRises = useWindowDimensions().height >= FOOTER_RISES_FROM;

    return (
        <Page {...page}>
            <FormScroll
                bottomOffset={(footerRises ? footerHeight : 0) + 2 * SCROLL_MARGIN}
                extraKeyboardSpace={-bottom}
                sideMargin={sideMargin}
                onMoreBelow={setHasMoreBelow}
            >
                {children}
            </FormScroll>
            <KeyboardStickyView enabled={footerRises} offset={{ opened: bottom }}>
                <View
                    style={styles.footer(sideMargin, footerHeight, bottom, ruled || hasMoreBelow)}
                >
                    {footer}
                </View>
                {hasMoreBelow && (
                    <AppText kind="tag" tone="muted" maxFontSizeMultiplier={1} style={MORE_BELOW}>
                        {t('form.moreBelow')}
                    </AppText>
                )}
            </KeyboardStickyView>
        </Page>
    );
};
