import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type FC } from 'react';

import { IconRow } from '@/components/layout/icon-row';
import { AppText } from '@/components/primitives/app-text';
import { t } from '@/locale/i18n';
import { useSettings } from '@/stores/settings';

import { VolumeSlider } from './volume-slider';

export const VolumeRow: FC = () => {
    const stored = Math.round(useSettings(({ gongVolume }) => gongVolume) * 100);
    const [underFinger, setUnderFinger] = useState<number | null>(null);
    const percent = underFinger ?? stored;

    return (
        <>
            <IconRow icon={Volume2} label={t('settings.gongVolume')}>
                <AppText kind="strong" tone="muted">
                    {t('settings.percent', { percent })}
                </AppText>
            </IconRow>
            <VolumeSlider percent={percent} onSlide={setUnderFinger} />
        </>
    );
};
