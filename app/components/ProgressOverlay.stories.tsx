import type { StoryObj } from '@storybook/react-vite';

import { ProgressOverlay } from './ProgressOverlay';

export default { title: 'Components/ProgressOverlay' };

export const Indeterminate: StoryObj = {
  render: () => <ProgressOverlay label="Saving the list…" fraction={null} />,
};

export const Determinate: StoryObj = {
  render: () => <ProgressOverlay label="Restoring…" fraction={0.4} />,
};
