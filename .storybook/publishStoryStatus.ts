import {
  STORY_FINISHED,
  type StoryFinishedPayload,
} from 'storybook/internal/core-events';
import { addons } from 'storybook/preview-api';

const IDLE_DURATION_MS = 200;
/** A spinner never stops changing the DOM. */
const IDLE_TIMEOUT_MS = 1500;

/** React Native animations run in JavaScript, so they appear as DOM mutations. */
function waitUntilDomIsIdle(): Promise<void> {
  return new Promise(resolve => {
    const timeoutTimer = setTimeout(stopWaiting, IDLE_TIMEOUT_MS);
    let idleTimer = setTimeout(stopWaiting, IDLE_DURATION_MS);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(stopWaiting, IDLE_DURATION_MS);
    });
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });

    function stopWaiting(): void {
      observer.disconnect();
      clearTimeout(idleTimer);
      clearTimeout(timeoutTimer);
      resolve();
    }
  });
}

function waitForFiniteAnimations(): Promise<unknown> {
  const animations = document
    .getAnimations()
    .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
  return Promise.allSettled(animations.map(({ finished }) => finished));
}

/**
 * Sets `data-story-status` on the root element to `success` or `error` once the
 * story's play function and animations have ended. `openStory` waits for it.
 */
export function publishStoryStatus(): void {
  addons
    .getChannel()
    .on(STORY_FINISHED, async ({ status }: StoryFinishedPayload) => {
      await waitUntilDomIsIdle();
      await waitForFiniteAnimations();
      document.documentElement.dataset.storyStatus = status;
    });
}
