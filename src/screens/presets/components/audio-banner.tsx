import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '@/components/buttons/round-button';
import { IconRow } from '@/components/layout/icon-row';
import { RowGroup } from '@/components/layout/row-group';
import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';
import { setAudioWarning, useAudioWarning } from '@/stores/audio-warning';

import { CARD_GAP } from './preset-card';

const styles = StyleSheet.create({
    banner: { paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});

const Banner: FC = () => {
    const warning = t('notices.audioWarning');
    useAnnouncement(warning);
    return (
        <View role="alert" aria-live="polite" testID="audio-banner" style={styles.banner}>
            <RowGroup>
                <IconRow icon={VolumeX} tone="danger" label={warning}>
                    <RoundButton
                        quiet
                        icon={X}
                        label={t('actions.dismiss')}
                        onPress={() => setAudioWarning(false)}
                    />
                </IconRow>
            </RowGroup>
        </View>
    );
};

export const AudioBanner: FC = () => useAudioWarning() && <Banner />;
