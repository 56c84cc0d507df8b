// The background design leans on behaviour that expo-audio does not document. If an upgrade
// breaks one of these, read docs/background-audio.md and the new source before changing it.
import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

const KOTLIN = 'android/src/main/java/expo/modules/audio';
const read = (path) => readFileSync(path, 'utf8');

test('expo-audio is pinned to the version that is installed', () => {
    expect(JSON.parse(read('package.json')).dependencies['expo-audio']).toBe(
        JSON.parse(read('node_modules/expo-audio/package.json')).version,
    );
});

test.each([
    [
        'Android: remove() only unregisters',
        `${KOTLIN}/AudioModule.kt`,
        /Function\("remove"\) \{ player: AudioPlayer -> players\.remove\(player\.id\) \}/,
    ],
    [
        'Android: focus is held while any registered player plays',
        `${KOTLIN}/AudioModule.kt`,
        /shouldReleaseFocus\(\): Boolean \{ return allPlayables\.none \{ it\.isPlaying \}/,
    ],
    [
        'Android: a player that stops gives the focus back',
        `${KOTLIN}/AudioModule.kt`,
        /if \(!isPlaying && shouldReleaseFocus\(\)\) \{ releaseAudioFocus\(\)/,
    ],
    [
        'Android: mixing takes no focus',
        `${KOTLIN}/AudioModule.kt`,
        /interruptionMode == InterruptionMode\.MIX_WITH_OTHERS\) \{ return \}/,
    ],
    [
        'Android: each mode change re-routes the speaker',
        `${KOTLIN}/AudioModule.kt`,
        /playsInSilentMode = mode\.playsInSilentMode updatePlaySoundThroughEarpiece/,
    ],
    [
        'Android: status events come from a native timer',
        `${KOTLIN}/BaseAudioPlayer.kt`,
        /delay\(updateInterval\.toLong\(\)\).*if \(playing\) \{ sendStatusUpdate\(\)/,
    ],
    [
        'Android: a pause from outside is reported',
        `${KOTLIN}/BaseAudioPlayer.kt`,
        /sendStatusUpdate\(mapOf\("playing" to isPlaying\)\)/,
    ],
    [
        'Android: the lock screen starts the service in any mode',
        `${KOTLIN}/AudioPlayer.kt`,
        /this\.isActiveForLockScreen = true if \(serviceConnection\.bindingState == ServiceBindingState\.UNBOUND\) \{ serviceConnection\.bindWithService\(\)/,
    ],
    [
        'Android: play() does not prepare an idle player',
        `${KOTLIN}/AudioModule.kt`,
        /runOnMain \{ if \(!focusAcquired\) \{ requestAudioFocus\(\) \} player\.ref\.play\(\) \}/,
    ],
    [
        'Android: a new source does',
        `${KOTLIN}/AudioPlayer.kt`,
        /ref\.setMediaSource\(source\) ref\.prepare\(\)/,
    ],
    [
        'Android: a status says when a player is idle',
        `${KOTLIN}/AudioPlayer.kt`,
        /STATE_IDLE -> "idle"/,
    ],
    [
        'Android: `isBuffering` is the player’s present state',
        `${KOTLIN}/AudioModule.kt`,
        /Property\("isBuffering"\) \{ player -> runOnMain \{ player\.ref\.playbackState == Player\.STATE_BUFFERING/,
    ],
    [
        'Android: the media control keeps its Stop',
        `${KOTLIN}/service/AudioMediaSessionCallback.kt`,
        /^(?!.*COMMAND_STOP).*DEFAULT_PLAYER_COMMANDS/,
    ],
    [
        'Android: a swipe from Recents is left to media3',
        `${KOTLIN}/service/AudioControlsService.kt`,
        /^(?!.*onTaskRemoved).*: MediaSessionService\(\)/,
    ],
    [
        'Android: media3 is not told of the foreground service, so a swipe makes it pause',
        `${KOTLIN}/service/AudioControlsService.kt`,
        /^(?!.*super\.onUpdateNotification).*override fun onUpdateNotification/,
    ],
    [
        'Android: the artist is the second line of the media control',
        `${KOTLIN}/service/AudioControlsService.kt`,
        /setContentText\(currentMetadata\?\.artist\)/,
    ],
    [
        'Android: losing the focus for good pauses every registered player',
        `${KOTLIN}/AudioModule.kt`,
        /AUDIOFOCUS_LOSS -> \{ focusAcquired = false allPlayables\.forEach \{ it\.pause\(\) \}/,
    ],
    [
        'Android: every player has a media session',
        `${KOTLIN}/AudioPlayer.kt`,
        /var mediaSession: MediaSession = buildBasicMediaSession/,
    ],
    [
        'Android: ExoPlayer pauses for neither a call nor unplugged headphones',
        `${KOTLIN}/AudioPlayer.kt`,
        /^(?!.*BecomingNoisy).*setAudioAttributes\(AudioAttributes\.DEFAULT, false\)/,
    ],
    [
        'Android: focus that has to wait for a call is counted as refused',
        `${KOTLIN}/AudioModule.kt`,
        /setAcceptsDelayedFocusGain\(true\).*AUDIOFOCUS_REQUEST_GRANTED\) \{ focusAcquired = true \} else/,
    ],
    [
        'Android: it counts as held once the call has ended',
        `${KOTLIN}/AudioModule.kt`,
        /AUDIOFOCUS_GAIN -> \{ focusAcquired = true/,
    ],
    [
        'Android: switching audio off gives the focus up',
        `${KOTLIN}/AudioModule.kt`,
        /audioEnabled = enabled if \(!enabled\) \{ releaseAudioFocus\(\)/,
    ],
    [
        'Android: play() is ignored while audio is off',
        `${KOTLIN}/AudioModule.kt`,
        /Function\("play"\) \{ player: AudioPlayer -> if \(!audioEnabled\)/,
    ],
    [
        'iOS: fields left out of a mode are reset',
        'ios/AudioRecords.swift',
        /playsInSilentMode: Bool = false .* shouldPlayInBackground: Bool = false/,
    ],
    [
        'iOS: play() activates the session, and can throw',
        'ios/AudioModule.swift',
        /Function\("play"\) \{ player in try activateSession\(\)/,
    ],
    [
        'iOS: the session is released once nothing plays',
        'ios/AudioModule.swift',
        /\.milliseconds\(100\)\) let hasActivePlayables = registry\.allPlayables\.contains \{ \$0\.isPlaying \}/,
    ],
    [
        'iOS: unplugging pauses every player',
        'ios/AudioModule.swift',
        /case \.oldDeviceUnavailable: pauseAllPlayers\(\)/,
    ],
    [
        'iOS: players resume after a call only if told to',
        'ios/AudioModule.swift',
        /options\.contains\(\.shouldResume\) \{ resumeInterruptedPlayers\(\)/,
    ],
    [
        'iOS: in duck mode they get only their volume back',
        'ios/AudioModule.swift',
        /playable\.volume = originalVolume \} case \.doNotMix, \.mixWithOthers: playable\.resumePlayback/,
    ],
    [
        'iOS: the session is activated again after a call',
        'ios/AudioModule.swift',
        /func handleInterruptionEnded\([^)]*\) \{ do \{ try AVAudioSession\.sharedInstance\(\)\.setActive\(true\)/,
    ],
    [
        'iOS: `paused` is the real rate',
        'ios/AudioPlayer.swift',
        /var isPaused: Bool \{ ref\.rate == 0\.0 \}/,
    ],
    [
        'web: play() drops its promise and claims success',
        'src/AudioPlayer.web.ts',
        /this\.media\.play\(\); this\.isPlaying = true;/,
    ],
    [
        'web: `paused` tells the truth',
        'src/AudioPlayer.web.ts',
        /get paused\(\): boolean \{ return this\.media\.paused;/,
    ],
])('%s', (_fact, file, pattern) => {
    expect(pattern.test(read(`node_modules/expo-audio/${file}`).replace(/\s+/g, ' '))).toBe(true);
});
