import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/round-button';
import { IconRow } from '@/components/layout/icon-row';
import { RowGroup } from '@/components/layout/row-group';
import { t } from '@/locale/i18n';
import { setAudioWarning, useAudioWarning } from '@/stores/audio-warning';

export const AudioBanner: FC = () =>
    useAudioWarning() && (
        <View role="alert" testID="audio-banner">
            <RowGroup>
                <IconRow icon={VolumeX} tone="danger" label={t('notices.audioWarning')}>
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
