import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { fetchStories, openStory } from '../dev/automation/stories';
import {
  COLOR_SCHEMES,
  isScreenStory,
  PHONE_SIZES,
} from '../dev/automation/storyConventions';
import { STORYBOOK_URL } from './support/environment';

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

for (const colorScheme of COLOR_SCHEMES) {
  test.describe(`${colorScheme} scheme`, () => {
    test.use({ colorScheme, viewport: PHONE_SIZES.regular });

    test('no story logs an error, and no screen has a serious axe violation', async ({
      page,
    }) => {
      const stories = await fetchStories(STORYBOOK_URL);
      expect(stories).not.toEqual([]);
      test.setTimeout(stories.length * STORY_TIMEOUT_MS);

      for (const story of stories) {
        await test.step(story.id, async () => {
          const errors = await openStory(page, STORYBOOK_URL, story.id);
          expect.soft(errors, `errors in ${story.id}`).toEqual([]);
          if (isScreenStory(story)) {
            const violations = await findSeriousViolations(page);
            expect
              .soft(violations, `axe violations in ${story.id}`)
              .toEqual([]);
          }
        });
      }
    });
  });
}
