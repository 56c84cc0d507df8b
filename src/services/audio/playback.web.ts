import type { AudioPlayer } from 'expo-audio';

export const NEEDS_PRIMING: boolean = true;

const PLAY_REJECTIONS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

// expo-audio drops the promise of `play()`. A refusal is reported below, a bad file by its status.
window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && PLAY_REJECTIONS.includes(event.reason.name)) {
        event.preventDefault();
    }
});

export const startPlayback = (player: AudioPlayer, volume: number): void => {
    player.volume = volume;
    // Safari on iOS ignores the volume, and priming has to be silent.
    player.muted = volume === 0;
    player.play();
    if (player.paused) throw new Error('The browser blocked the sound');
};

/** A pause before the file has come would reject the pending `play()`, so until then it is muted. */
export const stopPlayback = (player: AudioPlayer): void => {
    if (player.isLoaded || player.paused) return player.pause();
    player.muted = true;
    const loading = player.addListener('playbackStatusUpdate', () => {
        if (!player.isLoaded) return;
        loading.remove();
        if (player.muted) player.pause();
    });
};
