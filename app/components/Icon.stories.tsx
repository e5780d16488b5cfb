import type { StoryObj } from '@storybook/react-vite';

import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';

export default { title: 'Components/Icon' };

export const Tones: StoryObj = {
  render: () => (
    <ButtonRow>
      {(['text', 'primary', 'success', 'warning', 'error'] as const).map(
        color => (
          <Icon key={color} name="barcode-scan" size={32} color={color} />
        ),
      )}
    </ButtonRow>
  ),
};
