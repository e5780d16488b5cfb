import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';

export default { title: 'Components/ButtonRow' };

export const TwoButtons: StoryObj = {
  render: () => (
    <ButtonRow>
      <ActionButton label="Cancel" variant="neutral" onPress={fn()} />
      <ActionButton label="Restore" onPress={fn()} />
    </ButtonRow>
  ),
};
