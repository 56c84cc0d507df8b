type Call = () => Promise<unknown> | void;

/** Runs native calls one after another. When nothing is waiting, a call starts in the same tick. */
export const createCallQueue = (onError: () => void): ((call: Call) => void) => {
    const calls: Call[] = [];

    const drain = async (): Promise<void> => {
        while (calls[0]) {
            try {
                await calls[0]();
            } catch {
                onError();
            }
            calls.shift();
        }
    };

    return (call) => {
        if (calls.push(call) === 1) void drain();
    };
};
