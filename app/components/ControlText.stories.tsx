import type { StoryObj } from '@storybook/react-vite';

import { ControlText } from './ControlText';

export default { title: 'Components/ControlText' };

export const Label: StoryObj = {
  render: () => <ControlText variant="label">Remaining 13</ControlText>,
};
