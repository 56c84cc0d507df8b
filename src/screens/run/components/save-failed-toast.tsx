import type { FC } from 'react';

import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';
import { vault } from '@/stores/saving';
import { RUN_COLORS } from '@/theme/run-colors';

import type { Press } from '../hooks/use-run-touch';
import { placedAt } from '../layout/rect';
import type { Face } from '../layout/run-layout';
import { Text, View } from './plain';
import { RunButton } from './run-button';

const RADIUS = 12;

/** Run's form of the toast: a bar over the leading zeros, or a column over the colon. */
export const SaveFailedToast: FC<{ face: Face; press: Press | null }> = ({ face, press }) => {
    const message = t('notices.saveFailed');
    useAnnouncement(message);
    const { toast, retry } = face;
    const isColumn = retry.y > toast.y;
    const shortSide = Math.min(toast.width, toast.height);

    return (
        <>
            <View
                accessible
                role="alert"
                aria-live="assertive"
                aria-label={message}
                testID="toast"
                style={{
                    ...placedAt(toast),
                    justifyContent: 'center',
                    paddingRight: isColumn ? 0 : retry.width,
                    paddingBottom: isColumn ? retry.height : 0,
                    borderWidth: 1,
                    borderRadius: RADIUS,
                    borderColor: RUN_COLORS.controlEdge,
                    backgroundColor: RUN_COLORS.toast.fill,
                }}
            >
                <Text
                    allowFontScaling={false}
                    style={{
                        color: RUN_COLORS.toast.ink,
                        fontSize: Math.max(14, shortSide * (isColumn ? 0.22 : 0.3)),
                        fontWeight: '600',
                        textAlign: 'center',
                    }}
                >
                    {message}
                </Text>
            </View>
            <RunButton
                frame={retry}
                label={t('actions.retry')}
                testID="toast-retry"
                colors={RUN_COLORS.offer}
                radius={RADIUS}
                press={press}
                onActivate={vault.flush}
            />
        </>
    );
};
