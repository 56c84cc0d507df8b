/** Runs in the page before the app. It watches the browser's own APIs: the app has no test hooks. */
export const installProbes = () => {
    const probes = (window.probes = {
        plays: [],
        reads: [],
        wakeLocks: [],
        pulses: 0,
        blockAudio: false,
        failWrites: false,
        visibility: 'visible',
        players: [],
    });

    const NativeAudio = window.Audio;
    window.Audio = function (source) {
        const player = new NativeAudio(source);
        probes.players.push(player);
        return player;
    };

    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
        if (probes.blockAudio)
            return Promise.reject(new DOMException('Blocked', 'NotAllowedError'));
        const name = this.src.match(/([a-z-]+)\.[0-9a-f]+\.wav/)[1];
        if (!this.muted) probes.plays.push({ name, at: Date.now(), volume: this.volume });
        return play.call(this);
    };

    const { getItem, setItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
        probes.reads.push(key.split('\\').pop());
        if (probes.reads.length > 200) probes.reads = [...new Set(probes.reads)];
        return getItem.call(this, key);
    };
    Storage.prototype.setItem = function (key, value) {
        // MMKV also writes a key of its own, to see whether there is any storage.
        if (probes.failWrites && key.includes('\\'))
            throw new DOMException('', 'QuotaExceededError');
        setItem.call(this, key, value);
    };

    // A step through the history lands some time after it is asked for, unless a new entry cancels it.
    let isStepping = false;
    addEventListener('popstate', () => (isStepping = false), true);
    navigation.addEventListener('currententrychange', ({ navigationType }) => {
        if (navigationType === 'push') isStepping = false;
    });
    const go = history.go.bind(history);
    history.go = (steps) => {
        isStepping ||= !!navigation.entries()[navigation.currentEntry.index + steps]?.sameDocument;
        go(steps);
    };
    history.back = () => history.go(-1);
    history.forward = () => history.go(1);

    // The test's clock holds timers and animation frames back, but not observers or messages.
    const nextFrame = () =>
        new Promise((resolve) => {
            const { port1, port2 } = new MessageChannel();
            port1.onmessage = resolve;
            new ResizeObserver((_, observer) => {
                observer.disconnect();
                port2.postMessage(null);
            }).observe(document.documentElement);
        });
    probes.settle = async () => {
        for (let wasStepping = true; wasStepping;) {
            wasStepping = isStepping;
            await nextFrame();
            wasStepping ||= isStepping;
        }
    };

    Object.defineProperty(document, 'visibilityState', { get: () => probes.visibility });
    Object.defineProperty(navigator, 'vibrate', { value: () => ++probes.pulses });
    Object.defineProperty(navigator, 'wakeLock', {
        value: {
            request: async () => {
                const lock = { released: false, release: () => (lock.released = true) };
                probes.wakeLocks.push(lock);
                return lock;
            },
        },
    });
};

/** While `window.frozen` is set, no timer or animation frame calls back. */
export const installTimerFreeze = () => {
    for (const name of [
        'setTimeout',
        'setInterval',
        'requestAnimationFrame',
        'requestIdleCallback',
    ]) {
        const schedule = window[name];
        window[name] = (act, ...rest) =>
            schedule((...args) => window.frozen || act(...args), ...rest);
    }
};
