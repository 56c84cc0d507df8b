import type { AudioPlayer } from 'expo-audio';

/** Phones let an app play at any time; a browser's players must first be started by a tap. */
export const NEEDS_PRIMING: boolean = false;

/** Throws if the platform refuses. */
export const startPlayback = (player: AudioPlayer, volume: number): void => {
    player.volume = volume;
    player.play();
};
