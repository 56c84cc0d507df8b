export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** m:ss, however many minutes there are. */
export const formatClock = (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

/** m:ss, and h:mm:ss from one hour on. */
export const formatTotal = (seconds: number): string =>
    seconds < 3600
        ? formatClock(seconds)
        : `${Math.floor(seconds / 3600)}:${formatClock(seconds % 3600).padStart(5, '0')}`;
