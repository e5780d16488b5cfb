import type { FeedbackService } from '@app/modules/feedback';

import problemUrl from '../../assets/sounds/problem.wav';
import successUrl from '../../assets/sounds/success.wav';

function playFromStart(audio: HTMLAudioElement): void {
  audio.currentTime = 0;
  // Browsers refuse playback until the page has been clicked.
  audio.play().catch(error => console.warn(`Cannot play ${audio.src}`, error));
}

/** Plays the tones that the phone app bundles. */
export function createBrowserSound(): FeedbackService {
  const successAudio = new Audio(successUrl);
  const problemAudio = new Audio(problemUrl);
  return {
    playSuccessFeedback: () => playFromStart(successAudio),
    playProblemFeedback: () => playFromStart(problemAudio),
  };
}
