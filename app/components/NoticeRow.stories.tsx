import type { StoryObj } from '@storybook/react-vite';

import { ListSection } from './ListSection';
import { NoticeRow } from './NoticeRow';

export default { title: 'Components/NoticeRow' };

export const Tones: StoryObj = {
  render: () => (
    <ListSection>
      <NoticeRow text="2 rejected lines are not in this check" />
      <NoticeRow tone="error" text="Choose the quantity column." />
    </ListSection>
  ),
};
