import type { StoryObj } from '@storybook/react-vite';

import { EmptyState } from './EmptyState';

export default { title: 'Components/EmptyState' };

export const WithIcon: StoryObj = {
  render: () => (
    <EmptyState
      icon="history"
      title="No checks yet"
      message="Start a check from the home screen."
    />
  ),
};

export const Compact: StoryObj = {
  render: () => <EmptyState title="Nothing is missing" />,
};
