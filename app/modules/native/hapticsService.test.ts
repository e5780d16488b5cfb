import { Platform } from 'react-native';

import { hapticsService } from './hapticsService';

const mockPlayedTypes = [];

// A phone in silent mode, where the library plays nothing without the override.
jest.mock('react-native-haptic-feedback', () => ({
  trigger(type, options) {
    if (options?.ignoreAndroidSystemSettings) {
      mockPlayedTypes.push(type);
    }
  },
}));

test.each([
  ['android', ['impactMedium', 'impactHeavy']],
  ['ios', ['impactLight', 'impactHeavy']],
])(
  'a muted %s phone plays %j for success and problem',
  (platform, expectedTypes) => {
    Platform.OS = platform;
    hapticsService.playSuccessFeedback();
    hapticsService.playProblemFeedback();
    expect(mockPlayedTypes.splice(0)).toEqual(expectedTypes);
  },
);
