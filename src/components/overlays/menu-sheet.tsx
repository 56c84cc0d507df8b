import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale/i18n';
import { RADIUS, units } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

import { RoundButton } from '../buttons/round-button';
import { IconRow, type IconRowProps } from '../layout/icon-row';
import { AppText } from '../primitives/app-text';
import { Flex } from '../primitives/flex';
import { Touchable } from '../primitives/touchable';

export interface MenuChoice extends IconRowProps {
    onPress: () => void;
}

interface MenuSheetProps {
    title: string;
    choices: MenuChoice[];
    onClose: () => void;
}

/** So that its lines stay readable on a wide screen. */
const WIDEST = 640;

const TITLE = { flex: 1, minWidth: 0, textAlign: 'left' } as const;

const styles = StyleSheet.create((theme) => ({
    scrim: { position: 'absolute', inset: 0, zIndex: -1, backgroundColor: theme.colors.scrim },
}));

/** Goes inside a TopLayer. */
export const MenuSheet: FC<MenuSheetProps> = ({ title, choices, onClose }) => {
    const colors = useColors();
    const { top, bottom, left, right } = useSafeAreaInsets();

    return (
        <>
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                enablePanDownToClose
                // Room for over-dragging is scrolled into view when a browser moves the focus here.
                enableOverDrag={false}
                overDragResistanceFactor={0}
                topInset={top}
                handleComponent={null}
                backgroundComponent={null}
                onClose={onClose}
                style={{
                    backgroundColor: colors.floating,
                    boxShadow: `0 0 0 1px ${colors.floatingEdge}`,
                    borderTopLeftRadius: RADIUS.card,
                    borderTopRightRadius: RADIUS.card,
                }}
            >
                <BottomSheetScrollView
                    contentContainerStyle={{
                        paddingBottom: bottom,
                        paddingLeft: left,
                        paddingRight: right,
                    }}
                >
                    <Flex
                        testID="menu"
                        width="100%"
                        maxWidth={WIDEST}
                        alignSelf="center"
                        padding={units(5)}
                        paddingBottom={units(3)}
                    >
                        <Flex row alignItems="center" gap={units(3)}>
                            <AppText kind="heading" role="heading" numberOfLines={2} style={TITLE}>
                                {title}
                            </AppText>
                            <RoundButton
                                quiet
                                icon={X}
                                label={t('actions.close')}
                                onPress={onClose}
                            />
                        </Flex>
                        {choices.map((choice) => (
                            <IconRow key={choice.label} {...choice} />
                        ))}
                    </Flex>
                </BottomSheetScrollView>
            </BottomSheet>
            {/*
             * The library's backdrop is a gesture, which the touch guard does not see. This one comes
             * last so that focus starts in the sheet, whose X does its job for keys and screen readers.
             */}
            <Touchable
                testID="menu-scrim"
                role="none"
                accessible={false}
                importantForAccessibility="no"
                focusable={false}
                tabIndex={-1}
                onPress={onClose}
                style={styles.scrim}
            />
        </>
    );
};
