import { Platform } from 'react-native';

import { createSoundService } from './createSoundService';

const mockAudio = { category: null, players: [], audibleFileNames: [] };

// Like the library, the double ignores stop() and play() before loading has
// finished, and ignores play() during playback.
jest.mock('react-native-sound', () => {
  return class Sound {
    static MAIN_BUNDLE = '';

    static setCategory(...category) {
      mockAudio.category = category;
    }

    constructor(fileName) {
      Object.assign(this, {
        fileName,
        category: mockAudio.category,
        volume: 1,
      });
      mockAudio.players.push(this);
    }

    setVolume(volume) {
      return Object.assign(this, { volume });
    }

    stop(onStopped) {
      if (this.isLoaded) {
        this.isPlaying = false;
        onStopped();
      }
    }

    play(onEnd) {
      if (this.isLoaded && !this.isPlaying) {
        Object.assign(this, { isPlaying: true, onEnd });
        if (this.volume > 0) {
          mockAudio.audibleFileNames.push(this.fileName);
        }
      }
    }

    finishPlayback() {
      this.isPlaying = false;
      this.onEnd(true);
    }
  };
});

function createLoadedService() {
  const service = createSoundService();
  mockAudio.players.forEach(player =>
    Object.assign(player, { isLoaded: true }),
  );
  return service;
}

beforeEach(() => {
  Object.assign(mockAudio, {
    category: null,
    players: [],
    audibleFileNames: [],
  });
});

test.each([
  ['android', ['Playback', true]],
  ['ios', ['Ambient', false]],
])('on %s both sounds load with the category %j', (platform, category) => {
  Platform.OS = platform;
  createSoundService();
  expect(mockAudio.players.map(player => player.category)).toEqual([
    category,
    category,
  ]);
});

test('success and problem play different files', () => {
  const service = createLoadedService();
  service.playSuccessFeedback();
  service.playProblemFeedback();
  expect(mockAudio.audibleFileNames).toEqual(['success.wav', 'problem.wav']);
});

test('a sound that is still playing restarts', () => {
  const service = createLoadedService();
  service.playProblemFeedback();
  service.playProblemFeedback();
  expect(mockAudio.audibleFileNames).toHaveLength(2);
});

test('a finished sound is audible when it is played again', () => {
  const service = createLoadedService();
  service.playSuccessFeedback();
  mockAudio.players[0].finishPlayback();
  service.playSuccessFeedback();
  expect(mockAudio.audibleFileNames).toHaveLength(2);
});

test("the library's replay after an iOS audio interruption is inaudible", () => {
  createLoadedService().playSuccessFeedback();
  mockAudio.players[0].finishPlayback();
  mockAudio.players[0].play();
  expect(mockAudio.audibleFileNames).toHaveLength(1);
});

test('a sound that has not loaded is skipped', () => {
  createSoundService().playSuccessFeedback();
  expect(mockAudio.audibleFileNames).toEqual([]);
});
