import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ListSection } from './ListSection';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

export default { title: 'Components/SwipeToDeleteRow' };

export const Closed: StoryObj = {
  render: () => (
    <ListSection>
      <SwipeToDeleteRow
        title="Picking wave 31"
        subtitle="Swipe left to delete"
        onPress={fn()}
        onDelete={fn()}
      />
    </ListSection>
  ),
};
