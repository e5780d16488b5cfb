import { FakeScanner } from '../dev/services/FakeScanner';
import { InMemoryFileService } from './InMemoryFileService';
import { InMemoryStorage } from './InMemoryStorage';

function createFeedbackMock() {
  return { playSuccessFeedback: jest.fn(), playProblemFeedback: jest.fn() };
}

/** Returns a complete `Services` object, with the concrete type of each double. */
export function createTestServices({
  camera = new FakeScanner(),
  files = new InMemoryFileService(),
  storage = new InMemoryStorage(),
} = {}) {
  return {
    camera,
    files,
    haptics: createFeedbackMock(),
    keepAwake: { setKeepAwake: jest.fn() },
    sound: createFeedbackMock(),
    storage,
  };
}
