import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { t } from '@/locale/i18n';

import { startPlayback } from './playback';
import { soundFile } from './sound-files';
import { reportTrouble } from './trouble';

const HEARTBEAT_MS = 100;

interface Listeners {
    /** Comes with every status event, which Android still sends when it has stopped JS timers. */
    onHeartbeat: () => void;
    /** The OS, a headset or the lock screen has paused the loop or started it. */
    onMeddling: () => void;
}

/** A near-silent loop. While it plays, neither OS suspends the app. */
export class KeepAlive {
    private readonly player: AudioPlayer;
    private holdsLockScreen = false;
    /** Whether the loop should be playing. `isPlaying` is whether it is. */
    isOn = false;

    constructor({ onHeartbeat, onMeddling }: Listeners) {
        this.player = createAudioPlayer(soundFile('keep-alive'), { updateInterval: HEARTBEAT_MS });
        this.player.loop = true;
        // Android gives audio focus back only when no registered player is playing. `remove` just
        // unregisters this one, so that the music comes back after each gong.
        if (Platform.OS === 'android') this.player.remove();

        this.player.addListener('playbackStatusUpdate', ({ error, playing }) => {
            onHeartbeat();
            if (error) reportTrouble();
            else if (playing !== this.isOn) onMeddling();
        });
    }

    get isPlaying(): boolean {
        return !this.player.paused;
    }

    play(): void {
        this.isOn = true;
        // This starts the foreground service, without which Android allows about three minutes.
        if (Platform.OS === 'android' && !this.holdsLockScreen) {
            this.holdsLockScreen = true;
            this.player.setActiveForLockScreen(true, { title: t('appName') });
        }
        startPlayback(this.player, 1);
    }

    pause(): void {
        if (this.isOn || this.isPlaying) this.player.pause();
        this.isOn = false;
    }

    leaveLockScreen(): void {
        if (this.holdsLockScreen) this.player.setActiveForLockScreen(false);
        this.holdsLockScreen = false;
    }
}
