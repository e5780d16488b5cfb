import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ErrorState } from './ErrorState';

export default { title: 'Components/ErrorState' };

export const WithRetry: StoryObj = {
  render: () => (
    <ErrorState
      error={{
        title: 'Could not open your data',
        message: 'Nothing was changed. Tap Retry.',
      }}
      onRetry={fn()}
    />
  ),
};
