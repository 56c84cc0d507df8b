import { Platform } from 'react-native';

import { Track } from './track';

const HEARTBEAT_MS = 100;
/** After this many failures without a second of playing, a failure does not restart the loop. */
const MOST_FAILURES = 3;

export interface LoopListeners {
    /** Comes with every status event, which Android still sends when it has stopped JS timers. */
    onHeartbeat: () => void;
    /** On Android: by a headset, the media control or a swipe from Recents, which look alike. */
    onStoppedFromOutside: () => void;
    /** The loop has started or stopped unasked, for whatever reason. */
    onChange: () => void;
}

/** A near-silent loop. While it plays, neither OS suspends the app. */
export class KeepAlive extends Track {
    private failures = 0;

    constructor({ onHeartbeat, onStoppedFromOutside, onChange }: LoopListeners) {
        super('keep-alive', {
            updateInterval: HEARTBEAT_MS,
            setUp: (player) => {
                player.loop = true;
                // Android gives audio focus back only when no registered player is playing. `remove`
                // just unregisters this one, so that the music comes back after each gong.
                if (Platform.OS === 'android') player.remove();
            },
            onChange: (change) => {
                if (change === 'stopped') onStoppedFromOutside();
                if (change !== 'failed' || ++this.failures <= MOST_FAILURES) onChange();
            },
            onStatus: ({ playing, currentTime }) => {
                if (playing && currentTime >= 1) this.failures = 0;
                onHeartbeat();
            },
        });
    }

    /** iOS can pause the loop unreported. On Android a restart before the report would hide a swipe. */
    get needsStarting(): boolean {
        return !this.isOn || (Platform.OS !== 'android' && this.player?.paused === true);
    }
}
