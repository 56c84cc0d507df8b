import { create } from 'zustand';

const SHOWN_FOR_MS = 4000;

type Notice = 'nothingLogged';

/** The passing message that the toast shows. */
export const useNotice = create<Notice | null>(() => null);

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export const showNotice = (notice: Notice): void => {
    useNotice.setState(notice);
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => useNotice.setState(null), SHOWN_FOR_MS);
};
