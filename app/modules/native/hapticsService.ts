import { Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import type { FeedbackService } from '../feedback';

/** Without the override, Android's silent mode suppresses haptics. */
const TRIGGER_OPTIONS = { ignoreAndroidSystemSettings: true };

export const hapticsService: FeedbackService = {
  playSuccessFeedback() {
    // Android 12 and later play impactLight at 30% strength, too weak for a gloved hand.
    const type = Platform.OS === 'android' ? 'impactMedium' : 'impactLight';
    HapticFeedback.trigger(type, TRIGGER_OPTIONS);
  },
  playProblemFeedback() {
    HapticFeedback.trigger('impactHeavy', TRIGGER_OPTIONS);
  },
};
