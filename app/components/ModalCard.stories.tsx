import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { AppText } from './AppText';
import { ModalCard } from './ModalCard';

export default { title: 'Components/ModalCard' };

export const Bottom: StoryObj = {
  render: () => (
    <ModalCard label="Quantity" position="bottom" onDismiss={fn()}>
      <AppText>Any content</AppText>
    </ModalCard>
  ),
};
