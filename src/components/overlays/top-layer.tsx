import type { FC, PropsWithChildren } from 'react';
import { Modal } from 'react-native';

import { TouchRoot } from '../touch/touch-root';

interface TopLayerProps {
    label: string;
    /** Called for Android's Back and for Escape. */
    onRequestClose: () => void;
}

/** Lies over the whole app, and keeps focus and screen readers inside itself. */
export const TopLayer: FC<PropsWithChildren<TopLayerProps>> = ({
    label,
    onRequestClose,
    children,
}) => (
    <Modal
        aria-label={label}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        onRequestClose={onRequestClose}
    >
        <TouchRoot>{children}</TouchRoot>
    </Modal>
);
