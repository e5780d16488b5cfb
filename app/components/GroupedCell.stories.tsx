import type { StoryObj } from '@storybook/react-vite';

import { GroupedCell } from './GroupedCell';
import { ListRow } from './ListRow';

export default { title: 'Components/GroupedCell' };

export const SingleCard: StoryObj = {
  render: () => (
    <GroupedCell isFirst isLast>
      <ListRow title="Quantity Check" />
    </GroupedCell>
  ),
};
