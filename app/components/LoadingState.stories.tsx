import type { StoryObj } from '@storybook/react-vite';

import { LoadingState } from './LoadingState';

export default { title: 'Components/LoadingState' };

export const Loading: StoryObj = {
  render: () => <LoadingState label="Loading the list…" />,
};
