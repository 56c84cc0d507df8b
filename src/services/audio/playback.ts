import type { AudioPlayer } from 'expo-audio';

/** Phones let an app play at any time. Safari plays only players that a tap has once started. */
export const NEEDS_PRIMING: boolean = false;

/** Throws if the platform refuses. */
export const startPlayback = (player: AudioPlayer, volume: number): void => {
    player.volume = volume;
    player.play();
};

export const stopPlayback = (player: AudioPlayer): void => player.pause();
