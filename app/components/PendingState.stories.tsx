import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { PendingState } from './PendingState';

export default { title: 'Components/PendingState' };

export const Loading: StoryObj = {
  render: () => (
    <PendingState
      loaded={{ value: null, error: null, isLoading: true, reloadValue: fn() }}
      loadingLabel="Reading the list…"
    />
  ),
};
