import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { Flex } from '@/components/primitives/flex';
import { ThemedIcon } from '@/components/primitives/themed-icon';
import { Touchable } from '@/components/primitives/touchable';
import { drawnText } from '@/domain/drawn-text';
import { formatClock, formatTotal } from '@/domain/durations';
import type { Preset } from '@/domain/preset';
import { allPhases, sumSec } from '@/domain/schedule';
import { t } from '@/locale/i18n';
import { formatOf } from '@/locale/preset-format';
import { startRun } from '@/services/run-driver';
import { units } from '@/theme/themes';

import { useCardTouch } from '../hooks/use-card-touch';
import { PresetStrip } from './preset-strip';

interface PresetCardProps {
    preset: Preset;
    /** Of the card and half a gap on either side. */
    cellWidth: number;
    onMenu: (preset: Preset) => void;
}

export const CARD_GAP = 8;
const PLAY_SIZE = 52;
/** The play sign and the "…" button stand in a column on the right, and the rest keeps out of it. */
const PADDING = { left: 20, right: 16 + PLAY_SIZE + 8 };

const NAME = { flexShrink: 1, textAlign: 'left' } as const;

const styles = StyleSheet.create((theme) => ({
    card: {
        flexGrow: 1,
        minHeight: theme.units(29),
        paddingLeft: PADDING.left,
        paddingRight: PADDING.right,
        paddingTop: theme.units(3.5),
        paddingBottom: 21,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    play: {
        position: 'absolute',
        top: theme.units(3),
        right: theme.gutter,
        width: PLAY_SIZE,
        height: PLAY_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    // It fills the card's corner, so that a near miss does not start the timer.
    menuButton: {
        position: 'absolute',
        bottom: CARD_GAP,
        right: CARD_GAP / 2,
        width: PLAY_SIZE + 2 * theme.gutter,
        height: theme.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
    },
}));

/** A format with sets can need two lines, and then breaks before its work and rest. */
const withTimesTogether = (format: string): string => format.replace(' / ', '\u00a0/\u00a0');

/** A finger's press has touches on a phone, and a count of clicks in a browser. */
const isFromFinger = ({ nativeEvent }: GestureResponderEvent): boolean =>
    'changedTouches' in nativeEvent || Boolean((nativeEvent as UIEvent).detail);

export const PresetCard = memo<PresetCardProps>(function PresetCard({ preset, cellWidth, onMenu }) {
    const { gesture, onOffered } = useCardTouch(preset, onMenu);
    const name = drawnText(preset.name);
    const phases = allPhases(preset);

    return (
        <Flex width={cellWidth} paddingHorizontal={CARD_GAP / 2} paddingBottom={CARD_GAP}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Touchable
                    testID={`preset-${preset.id}`}
                    accessibilityHint={t('presets.startHint')}
                    accessibilityActions={[{ name: 'options', label: t('presets.options') }]}
                    onAccessibilityAction={() => onMenu(preset)}
                    onStartShouldSetResponderCapture={onOffered}
                    // Fingers belong to the gesture. This is for keys and screen readers.
                    onPress={(event) => isFromFinger(event) || startRun(preset)}
                    style={styles.card}
                >
                    <Flex row wrap alignItems="center" columnGap={units(2.5)} rowGap={units(1)}>
                        <AppText kind="name" numberOfLines={3} style={NAME}>
                            {name}
                        </AppText>
                        <CategoryBadge category={preset.category} />
                    </Flex>
                    <Flex
                        row
                        wrap
                        flexGrow={1}
                        alignItems="baseline"
                        alignContent="flex-start"
                        columnGap={units(2)}
                        paddingTop={units(1)}
                        paddingBottom={units(3)}
                    >
                        <AppText kind="heading" maxFontSizeMultiplier={1.3}>
                            {preset.sets > 1
                                ? withTimesTogether(formatOf(preset))
                                : formatOf(preset)}
                        </AppText>
                        {preset.sets > 1 && (
                            <AppText kind="detail" tone="muted">
                                {t('presets.break', { length: formatClock(preset.breakSec) })}
                            </AppText>
                        )}
                        <AppText kind="detail" tone="muted">
                            {t('presets.total', { total: formatTotal(sumSec(phases)) })}
                        </AppText>
                        {preset.signalSec > 0 && (
                            <AppText kind="detail" tone="muted">
                                {t('presets.signal', { every: formatClock(preset.signalSec) })}
                            </AppText>
                        )}
                    </Flex>
                    <PresetStrip
                        phases={phases}
                        width={cellWidth - CARD_GAP - PADDING.left - PADDING.right}
                    />
                    <View testID="play-sign" style={styles.play}>
                        <ThemedIcon icon={Play} tone="onBright" size={20} filled />
                    </View>
                </Touchable>
            </GestureDetector>
            <Touchable
                testID={`preset-menu-${preset.id}`}
                aria-label={t('presets.optionsFor', { name })}
                onPress={() => onMenu(preset)}
                style={styles.menuButton}
            >
                <AppText kind="heading" tone="muted" allowFontScaling={false}>
                    •••
                </AppText>
            </Touchable>
        </Flex>
    );
});
