import type { StoryObj } from '@storybook/react-vite';

import { RenderErrorFallback } from '@app/components/RenderErrorBoundary';
import { UiProvider } from '@app/components/UiProvider';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '@app/db/keys';

import { createScreenStory } from './support/createScreenStory';
import { waitForText } from './support/interactions';

export default { title: 'Screens/Launch' };

export const Loading = createScreenStory({
  setUpDevice: async ({ storage }) => storage.suspendCalls(),
});

export const StorageError = createScreenStory({
  setUpDevice: async ({ storage }) => {
    storage.selectFault = () => 'fail';
  },
  operateApp: () => waitForText('Retry'),
});

export const NewerFormat = createScreenStory({
  setUpDevice: ({ storage }) =>
    storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1)),
  operateApp: () => waitForText('Update Tallydock'),
});

export const RenderingError: StoryObj = {
  render: () => (
    <UiProvider>
      <RenderErrorFallback resetErrorBoundary={() => {}} />
    </UiProvider>
  ),
};
