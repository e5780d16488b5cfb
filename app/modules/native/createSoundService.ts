import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { FeedbackService } from '../feedback';

/** Does nothing while `sound` is loading, or when it failed to load. */
function restartSound(sound: Sound): void {
  // Android ignores play() during playback, so playback is stopped first.
  sound.stop(() => {
    // On iOS the library replays the last sound after a phone call or an audio
    // route change. An idle sound is muted, so that this cannot signal a scan.
    sound.setVolume(1).play(() => sound.setVolume(0));
  });
}

export function createSoundService(): FeedbackService {
  // The category applies to sounds that are loaded afterwards. Both choices mix
  // with other audio; the library's mixWithOthers option fails on iOS.
  if (Platform.OS === 'android') {
    Sound.setCategory('Playback', true);
  } else {
    Sound.setCategory('Ambient', false);
  }
  const successSound = new Sound('success.wav', Sound.MAIN_BUNDLE);
  const problemSound = new Sound('problem.wav', Sound.MAIN_BUNDLE);

  return {
    playSuccessFeedback: () => restartSound(successSound),
    playProblemFeedback: () => restartSound(problemSound),
  };
}
