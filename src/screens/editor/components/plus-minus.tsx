import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '@/components/buttons/round-button';
import { AppText } from '@/components/primitives/app-text';
import { t } from '@/locale/i18n';

import { useHoldToRepeat } from '../hooks/use-hold-to-repeat';

interface PlusMinusProps {
    /** What a screen reader calls it. */
    what: string;
    shown: string;
    unit?: string;
    testID: string;
    onStep: (direction: 1 | -1, held: boolean) => void;
}

const styles = StyleSheet.create((theme) => ({
    pill: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        padding: theme.units(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surface,
    },
    reading: { flex: 1, alignItems: 'center' },
}));

export const PlusMinus: FC<PlusMinusProps> = ({ what, shown, unit, testID, onStep }) => {
    const less = useHoldToRepeat((held) => onStep(-1, held));
    const more = useHoldToRepeat((held) => onStep(1, held));

    return (
        <View style={styles.pill}>
            <RoundButton
                {...less}
                quiet
                icon={Minus}
                label={t('editor.less', { what })}
                accessibilityValue={{ text: shown }}
                testID={`${testID}-minus`}
            />
            <View accessible style={styles.reading}>
                <AppText kind="heading" maxFontSizeMultiplier={1.3} testID={testID}>
                    {shown}
                </AppText>
                {unit !== undefined && (
                    <AppText kind="tag" tone="muted" maxFontSizeMultiplier={1.3}>
                        {unit}
                    </AppText>
                )}
            </View>
            <RoundButton
                {...more}
                quiet
                icon={Plus}
                label={t('editor.more', { what })}
                accessibilityValue={{ text: shown }}
                testID={`${testID}-plus`}
            />
        </View>
    );
};
