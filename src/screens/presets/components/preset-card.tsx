import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '@/components/buttons/round-button';
import { AppText } from '@/components/primitives/app-text';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { ThemedIcon } from '@/components/primitives/themed-icon';
import { Touchable } from '@/components/primitives/touchable';
import { formatClock, formatTotal } from '@/domain/durations';
import type { Preset } from '@/domain/preset';
import { totalSec } from '@/domain/schedule';
import { t } from '@/locale/i18n';

import { CARD_GAP } from '../card-grid';
import { PresetStrip } from './preset-strip';

interface PresetCardProps {
    preset: Preset;
    width: number;
    onStart: (preset: Preset) => void;
    onMenu: (preset: Preset) => void;
}

/** Long enough that a slow tap from a wrapped hand still starts the timer. */
const HOLD_MS = 1000;
const HOLD_DRIFT = 24;
const PADDING = 20;
/** The play sign takes what the figures leave of a card's width, and goes if that is too little. */
const PLAY_SIZE = { most: 56, least: 36 };
const WIDTH_FOR_FIGURES = 272;

const styles = StyleSheet.create((theme) => ({
    cell: { flex: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
    grow: { flexGrow: 1 },
    card: {
        flexGrow: 1,
        justifyContent: 'space-between',
        gap: theme.units(2.5),
        paddingHorizontal: PADDING,
        paddingTop: theme.units(4),
        paddingBottom: PADDING,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    top: { flexDirection: 'row', alignItems: 'center', gap: theme.units(2) },
    words: { flex: 1, gap: theme.units(0.5) },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.units(2.5),
    },
    figures: { alignItems: 'baseline' },
    name: { flexShrink: 1, textAlign: 'left' },
    play: (size: number) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    }),
    menuButton: { position: 'absolute', bottom: CARD_GAP, right: PADDING + CARD_GAP - 2 },
}));

export const PresetCard = memo<PresetCardProps>(function PresetCard({
    preset,
    width,
    onStart,
    onMenu,
}) {
    const hold = useMemo(
        () =>
            Gesture.LongPress()
                .runOnJS(true)
                .minDuration(HOLD_MS)
                .maxDistance(HOLD_DRIFT)
                .onStart(() => onMenu(preset)),
        [preset, onMenu],
    );
    const playSize = Math.min(PLAY_SIZE.most, width - WIDTH_FOR_FIGURES);
    const figures = {
        rounds: preset.rounds,
        work: formatClock(preset.workSec),
        rest: formatClock(preset.restSec),
        total: formatTotal(totalSec(preset)),
    };

    return (
        <View style={styles.cell}>
            <GestureDetector gesture={hold} touchAction="pan-y">
                <View collapsable={false} style={styles.grow}>
                    <Touchable
                        testID={`preset-${preset.id}`}
                        accessibilityHint={t('presets.startHint')}
                        accessibilityActions={[{ name: 'options', label: t('presets.options') }]}
                        onAccessibilityAction={() => onMenu(preset)}
                        onPress={() => onStart(preset)}
                        style={styles.card}
                    >
                        <View style={styles.top}>
                            <View style={styles.words}>
                                <View style={styles.line}>
                                    <AppText kind="name" numberOfLines={3} style={styles.name}>
                                        {preset.name}
                                    </AppText>
                                    <CategoryBadge category={preset.category} />
                                </View>
                                <View style={[styles.line, styles.figures]}>
                                    <AppText kind="heading" maxFontSizeMultiplier={1.4}>
                                        {t('presets.format', figures)}
                                    </AppText>
                                    <AppText kind="detail" tone="muted">
                                        {t('presets.total', figures)}
                                    </AppText>
                                </View>
                            </View>
                            {playSize >= PLAY_SIZE.least && (
                                <View style={styles.play(playSize)}>
                                    <ThemedIcon icon={Play} tone="onBright" filled />
                                </View>
                            )}
                        </View>
                        <PresetStrip timing={preset} width={width - 2 * PADDING} />
                    </Touchable>
                </View>
            </GestureDetector>
            <View style={styles.menuButton}>
                <RoundButton
                    quiet
                    testID={`preset-menu-${preset.id}`}
                    icon={Ellipsis}
                    label={`${t('presets.optionsFor')} ${preset.name}`}
                    onPress={() => onMenu(preset)}
                />
            </View>
        </View>
    );
});
