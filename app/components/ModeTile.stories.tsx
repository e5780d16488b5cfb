import type { StoryObj } from '@storybook/react-vite';

import { ButtonRow } from './ButtonRow';
import { ModeTile } from './ModeTile';

export default { title: 'Components/ModeTile' };

export const Modes: StoryObj = {
  render: () => (
    <ButtonRow>
      <ModeTile mode="serial" size={52} />
      <ModeTile mode="quantity" size={52} />
    </ButtonRow>
  ),
};
