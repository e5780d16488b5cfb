import { selectSettings } from '@app/features/settings/slice';
import type { FeedbackService } from '@app/modules/feedback';
import type { AppThunk } from '@app/redux/types';

type FeedbackKind = 'success' | 'problem';

function playFeedback(service: FeedbackService, kind: FeedbackKind): void {
  try {
    if (kind === 'success') {
      service.playSuccessFeedback();
    } else {
      service.playProblemFeedback();
    }
  } catch {
    // The scan counts, and the screen shows its result, without this feedback.
  }
}

export function playScanFeedback(kind: FeedbackKind): AppThunk {
  return (_dispatch, getState, { haptics, sound }) => {
    const { hapticsOn, soundOn } = selectSettings(getState());
    if (soundOn) {
      playFeedback(sound, kind);
    }
    if (hapticsOn) {
      playFeedback(haptics, kind);
    }
  };
}
