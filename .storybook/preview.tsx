import '../dev/styles/fonts.css';
import '../dev/styles/phone.css';
import './preview.css';

import type { Preview } from '@storybook/react-vite';

import { UiProvider } from '@app/components/UiProvider';

import { isScreenStory, PHONE_SIZES } from '../dev/automation/storyConventions';
import { installBrowserBackButton } from '../dev/services/browserBackButton';
import { publishStoryStatus } from './publishStoryStatus';

installBrowserBackButton();
publishStoryStatus();

const preview: Preview = {
  // Text that is measured before its font has loaded gets the wrong size.
  beforeAll: async () => {
    await Promise.all([...document.fonts].map(font => font.load()));
  },
  decorators: [
    (Story, context) =>
      isScreenStory(context) ? (
        <div className="phone-screen">
          <Story />
        </div>
      ) : (
        <div className="component-story">
          <UiProvider>
            <div className="component-story-content">
              <Story />
            </div>
          </UiProvider>
        </div>
      ),
  ],
  initialGlobals: { viewport: { value: 'regular' } },
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: Object.fromEntries(
        Object.entries(PHONE_SIZES).map(([name, { width, height }]) => [
          name,
          {
            name: `${width} × ${height}`,
            styles: { width: `${width}px`, height: `${height}px` },
          },
        ]),
      ),
    },
  },
};

export default preview;
