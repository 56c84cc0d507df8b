import { useEffect, useState, type FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { Flex } from '@/components/primitives/flex';
import { Touchable } from '@/components/primitives/touchable';
import { canAddRound } from '@/domain/added-round';
import type { Run } from '@/domain/run';
import { t } from '@/locale/i18n';
import { addRound } from '@/services/run-driver';

/** For a gloved hand, like Run's controls. */
export const MORE_HEIGHT = 72;
/** One long timer would be late, because timers stand still while the phone sleeps. */
const CHECK_EVERY_MS = 1000;

const LABEL = { textAlign: 'center' } as const;

const styles = StyleSheet.create((theme) => ({
    button: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.units(2),
        borderRadius: theme.radius.pill,
        borderWidth: 2,
        borderColor: theme.colors.text,
    },
}));

interface OneMoreRoundProps {
    finished: Run;
    zoom: number;
    inRow?: boolean;
}

/** When the offer lapses its place stays, so that no other control moves. */
export const OneMoreRound: FC<OneMoreRoundProps> = ({ finished, zoom, inRow = false }) => {
    const [isOffered, setOffered] = useState(() => canAddRound(finished, Date.now()));
    useEffect(() => {
        const check = (): void => setOffered(canAddRound(finished, Date.now()));
        const timer = setInterval(check, CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [finished]);

    return (
        <Flex flex={inRow ? 1 : undefined} height={MORE_HEIGHT * zoom}>
            {isOffered && (
                <Touchable testID="summary-more" onPress={addRound} style={styles.button}>
                    <AppText
                        kind={inRow ? 'strong' : 'heading'}
                        zoom={zoom}
                        maxFontSizeMultiplier={1.3}
                        style={LABEL}
                    >
                        {t('summary.oneMoreRound')}
                    </AppText>
                </Touchable>
            )}
        </Flex>
    );
};
