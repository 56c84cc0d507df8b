import type { FC } from 'react';

import { Question } from '@/components/overlays/question';
import { TopLayer } from '@/components/overlays/top-layer';
import { secondsShown } from '@/domain/clock-face';
import { formatClock } from '@/domain/durations';
import { t } from '@/locale/i18n';
import { declineInterruptedRun } from '@/services/recovery';
import { resumeInterruptedRun } from '@/services/run-driver';
import { useRun } from '@/stores/run';

/** Both answers have consequences, so Back and Escape give neither. */
const stayOpen = (): void => {};

export const ResumePrompt: FC = () => {
    const run = useRun(({ interrupted }) => interrupted);
    if (!run) return null;

    return (
        <TopLayer label={t('recovery.title')} onRequestClose={stayOpen}>
            <Question
                title={t('recovery.title')}
                subject={run.preset.name}
                message={t('recovery.position', {
                    round: run.round,
                    rounds: run.preset.rounds,
                    time: formatClock(secondsShown(run)),
                })}
                answers={[
                    {
                        label: t('recovery.yes'),
                        onPress: resumeInterruptedRun,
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
