import type { FC } from 'react';

import { Question } from '@/components/overlays/question';
import { TopLayer } from '@/components/overlays/top-layer';
import { secondsShown } from '@/domain/clock-face';
import { formatClock } from '@/domain/durations';
import { placeOf } from '@/domain/run';
import { t } from '@/locale/i18n';
import { placeInWords } from '@/locale/place-words';
import { acceptInterruptedRun, declineInterruptedRun } from '@/services/recovery';
import { useRun } from '@/stores/run';

/** Both answers have consequences, so Back and Escape give neither. */
const stayOpen = (): void => {};

export const ResumePrompt: FC = () => {
    const run = useRun(({ interrupted }) => interrupted);
    if (!run || run.phase === 'done') return null;

    const place = placeOf(run);
    const position = t(`recovery.${place.stage}`, {
        place: placeInWords(place),
        time: formatClock(secondsShown(run)),
    });

    return (
        <TopLayer label={t('recovery.title')} onRequestClose={stayOpen}>
            <Question
                title={t('recovery.title')}
                subject={run.preset.name}
                message={run.paused ? t('recovery.paused', { position }) : position}
                answers={[
                    {
                        label: t('recovery.yes'),
                        onPress: acceptInterruptedRun,
                        look: 'main',
                        testID: 'resume-yes',
                    },
                    {
                        label: t('recovery.no'),
                        onPress: declineInterruptedRun,
                        look: 'plain',
                        testID: 'resume-no',
                    },
                ]}
            />
        </TopLayer>
    );
};
