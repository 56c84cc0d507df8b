import type { FC } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from '../primitives/app-text';
import { useAnnouncement } from '../primitives/use-announcement';

interface ProblemLineProps extends Pick<
    TextProps,
    'style' | 'numberOfLines' | 'adjustsFontSizeToFit'
> {
    problem: string | null;
}

const LINE = { position: 'absolute', fontSize: 13, lineHeight: 15, pointerEvents: 'none' } as const;

/**
 * Says what is wrong, and takes no room: `style` places it. It stays mounted while it is empty,
 * because a screen reader follows changes only in a live region that was already there.
 */
export const ProblemLine: FC<ProblemLineProps> = ({ problem, style, ...props }) => {
    useAnnouncement(problem);
    return (
        <AppText
            {...props}
            kind="strong"
            tone="danger"
            role={problem ? 'alert' : undefined}
            accessible={problem !== null}
            accessibilityLiveRegion="polite"
            maxFontSizeMultiplier={1.3}
            style={[LINE, style]}
        >
            {problem}
        </AppText>
    );
};
