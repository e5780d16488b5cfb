import type { StoryObj } from '@storybook/react-vite';

import { ButtonRow } from './ButtonRow';
import { StatusBadge } from './StatusBadge';

export default { title: 'Components/StatusBadge' };

export const Statuses: StoryObj = {
  render: () => (
    <ButtonRow>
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
        <StatusBadge key={status} status={status} />
      ))}
    </ButtonRow>
  ),
};
