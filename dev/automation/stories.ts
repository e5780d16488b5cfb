import type { Page } from '@playwright/test';
import { z } from 'zod';

const storySchema = z.object({ id: z.string(), title: z.string() });
const storyIndexSchema = z.object({
  entries: z.record(z.string(), storySchema),
});

type Story = z.infer<typeof storySchema>;

export function getStorybookBuildCommand(outputDirectory: string): string {
  return `npx storybook build --preview-only --loglevel warn --output-dir ${outputDirectory}`;
}

export async function fetchStories(storybookUrl: string): Promise<Story[]> {
  const response = await fetch(new URL('index.json', storybookUrl));
  return Object.values(storyIndexSchema.parse(await response.json()).entries);
}

/**
 * Opens a story and waits until its fonts, play function and animations have
 * settled. Returns the errors that it logged or threw until then.
 */
export async function openStory(
  page: Page,
  storybookUrl: string,
  storyId: string,
): Promise<string[]> {
  await page.goto(
    new URL(`iframe.html?viewMode=story&id=${storyId}`, storybookUrl).href,
  );
  // Storybook shows its error display without a status when a story file fails to load.
  await page
    .locator('html[data-story-status], body.sb-show-errordisplay')
    .first()
    .waitFor({ state: 'attached' });

  const messages = await page.consoleMessages({ filter: 'since-navigation' });
  const exceptions = await page.pageErrors({ filter: 'since-navigation' });
  return [
    ...messages
      .filter(message => message.type() === 'error')
      .map(message => message.text()),
    ...exceptions.map(String),
  ];
}
