import type { StoryObj } from '@storybook/react-vite';

import { ModeTile } from './ModeTile';
import { ScreenHeading } from './ScreenHeading';

export default { title: 'Components/ScreenHeading' };

export const Checklist: StoryObj = {
  render: () => (
    <ScreenHeading
      picture={<ModeTile mode="quantity" size={68} />}
      title="Inbound PO-2208"
      subtitle="Quantity Check"
    />
  ),
};
