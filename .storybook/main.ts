import type { StorybookConfig } from '@storybook/react-vite';
import { mergeConfig } from 'vite';

import { BUNDLER_OPTIONS } from '../vite.config.mts';

const config: StorybookConfig = {
  framework: '@storybook/react-vite',
  stories: ['../app/**/*.stories.tsx', '../dev/stories/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  features: {
    // The app follows the system color scheme and paints its own background.
    backgrounds: false,
    // Keeps React's warnings in the build that the story tests open.
    developmentModeForBuild: true,
    sidebarOnboardingChecklist: false,
  },
  typescript: { reactDocgen: false },
  viteFinal: viteConfig =>
    mergeConfig(viteConfig, {
      // Unminified names keep stack traces readable.
      build: { minify: false, rolldownOptions: BUNDLER_OPTIONS },
    }),
};

export default config;
