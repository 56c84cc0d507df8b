import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { t } from '@/locale/i18n';

import { RoundButton } from '../buttons/round-button';
import { IconRow, type IconRowProps } from '../layout/icon-row';
import { AppText } from '../primitives/app-text';
import { Touchable } from '../primitives/touchable';

export interface MenuChoice extends IconRowProps {
    onPress: () => void;
}

interface MenuSheetProps {
    title: string;
    choices: MenuChoice[];
    onClose: () => void;
}

const styles = StyleSheet.create((theme) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.units(3) },
    title: { flex: 1, minWidth: 0, textAlign: 'left' },
    scrim: { position: 'absolute', inset: 0, zIndex: -1, backgroundColor: theme.colors.scrim },
    content: {
        width: '100%',
        maxWidth: theme.readableWidth,
        alignSelf: 'center',
        padding: theme.units(5),
        paddingBottom: theme.units(3),
    },
}));

/** Goes inside a TopLayer. */
export const MenuSheet: FC<MenuSheetProps> = ({ title, choices, onClose }) => {
    const { theme } = useUnistyles();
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
                    backgroundColor: theme.colors.floating,
                    boxShadow: `0 0 0 1px ${theme.colors.floatingEdge}`,
                    borderTopLeftRadius: theme.radius.card,
                    borderTopRightRadius: theme.radius.card,
                }}
            >
                <BottomSheetScrollView
                    contentContainerStyle={{
                        paddingBottom: bottom,
                        paddingLeft: left,
                        paddingRight: right,
                    }}
                >
                    <View testID="menu" style={styles.content}>
                        <View style={styles.header}>
                            <AppText
                                kind="heading"
                                role="heading"
                                numberOfLines={2}
                                style={styles.title}
                            >
                                {title}
                            </AppText>
                            <RoundButton
                                quiet
                                icon={X}
                                label={t('actions.close')}
                                onPress={onClose}
                            />
                        </View>
                        {choices.map(({ onPress, ...row }) => (
                            <Touchable key={row.label} onPress={onPress}>
                                <IconRow {...row} />
                            </Touchable>
                        ))}
                    </View>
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
