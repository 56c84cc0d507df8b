import type { FC } from 'react';

import { Text, View } from '@/components/primitives/plain';
import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';
import { RUN_COLORS } from '@/theme/run-colors';

import type { Control } from '../controls';
import { placedAt, type Rect } from '../layout/rect';
import { RunButton } from './run-button';

const RADIUS = 12;

/** Run's form of the toast: a bar under the header, or a column over the colon. */
export const SaveFailedToast: FC<{ rect: Rect; retry: Control }> = ({ rect, retry }) => {
    const message = t('notices.saveFailed');
    useAnnouncement(message);
    const isColumn = retry.rect.y > rect.y;
    const shortSide = Math.min(rect.width, rect.height);

    return (
        <>
            <View
                accessible
                role="alert"
                aria-live="assertive"
                aria-label={message}
                testID="toast"
                style={{
                    ...placedAt(rect),
                    justifyContent: 'center',
                    paddingRight: isColumn ? 0 : retry.rect.width,
                    paddingBottom: isColumn ? retry.rect.height : 0,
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
            <RunButton {...retry} radius={RADIUS} />
        </>
    );
};
