import type { StoryObj } from '@storybook/react-vite';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { StatusBadge } from './StatusBadge';

export default { title: 'Components/StatusBadge' };

export const Statuses: StoryObj = {
  render: () => (
    <ListSection>
      {(
        [
          'ok',
          'duplicate',
          'not_on_list',
          'over',
          'ignored',
          'pass',
          'fail',
          'in_progress',
        ] as const
      ).map(status => (
        <ListRow
          key={status}
          title={status}
          trailing={<StatusBadge status={status} />}
        />
      ))}
    </ListSection>
  ),
};
