import type { StoryObj } from '@storybook/react-vite';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { ScrollContent } from './ScrollContent';

export default { title: 'Components/ScrollContent' };

export const Section: StoryObj = {
  render: () => (
    <ScrollContent>
      <ListSection title="List">
        <ListRow title="View entries" />
      </ListSection>
    </ScrollContent>
  ),
};
