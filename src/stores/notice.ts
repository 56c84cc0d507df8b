import { create } from 'zustand';

import type shell from '@/locale/en/shell.json';

const SHOWN_FOR_MS = 4000;

type Notice = keyof typeof shell.notices;

/** The passing message that the toast shows. */
export const useNotice = create<Notice | null>(() => null);

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Takes this notice down, and leaves any other. */
export const hideNotice = (notice: Notice): void => {
    if (useNotice.getState() === notice) useNotice.setState(null);
};

export const showNotice = (notice: Notice): void => {
    useNotice.setState(notice);
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => hideNotice(notice), SHOWN_FOR_MS);
};
