import type { StoryObj } from '@storybook/react-vite';

import { ProgressBar } from './ProgressBar';

export default { title: 'Components/ProgressBar' };

export const Partial: StoryObj = {
  render: () => <ProgressBar label="Check progress" fraction={27 / 40} />,
};
