import type { StoryObj } from '@storybook/react-vite';
import { userEvent } from 'storybook/test';

import { TextButton } from './TextButton';
import { showToast } from './ToastHost';

export default { title: 'Components/ToastHost' };

export const CouldNotSave: StoryObj = {
  render: () => (
    <TextButton
      label="Show"
      onPress={() => showToast('error', 'Could not save')}
    />
  ),
  play: async ({ canvas }) => userEvent.click(await canvas.findByText('Show')),
};
