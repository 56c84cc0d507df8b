// A browser makes room for its own keyboard. The library does nothing there, at the cost of
// 0.1 MB and of several animations in every form.
import type { FC, PropsWithChildren } from 'react';

export {
    Keyboard as KeyboardController,
    ScrollView as KeyboardAwareScrollView,
    View as KeyboardStickyView,
} from 'react-native';

export const KeyboardProvider: FC<PropsWithChildren> = ({ children }) => children;
