import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { fetchStories, openStory } from '../dev/automation/stories';
import {
  COLOR_SCHEMES,
  isScreenStory,
  PHONE_SIZES,
} from '../dev/automation/storyConventions';
import { STORYBOOK_URL } from './support/environment';

const SHARD_COUNT = 4;
const STORY_TIMEOUT_MS = 30_000;

declare global {
  interface Window {
    axe: typeof axe;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ failureSummary, html }) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
}

async function checkStory(page: Page, story: { id: string; title: string }) {
  const errors = await openStory(page, STORYBOOK_URL, story.id);
  expect.soft(errors, `errors in ${story.id}`).toEqual([]);
  if (!isScreenStory(story)) {
    return;
  }
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    // The app renders the new scheme in the frame after the media query changes.
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
    expect
      .soft(
        await findSeriousViolations(page),
        `axe violations in ${story.id}, ${colorScheme}`,
      )
      .toEqual([]);
  }
}

test.use({ viewport: PHONE_SIZES.regular });

// The stories are known only at run time, so the workers share them by index.
for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`no story logs an error or has a serious axe violation, shard ${shardIndex + 1}`, async ({
    page,
  }) => {
    const stories = (await fetchStories(STORYBOOK_URL)).filter(
      (_story, index) => index % SHARD_COUNT === shardIndex,
    );
    expect(stories).not.toEqual([]);
    test.setTimeout(stories.length * STORY_TIMEOUT_MS);

    for (const story of stories) {
      await test.step(story.id, () => checkStory(page, story));
    }
  });
}
