import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { ModeTile } from './ModeTile';
import { StatusBadge } from './StatusBadge';

export default { title: 'Components/ListRow' };

export const Rows: StoryObj = {
  render: () => (
    <ListSection>
      <ListRow title="Version" value="1.0.0" />
      <ListRow
        title="Routers 4468"
        subtitle="08:15 · Serial"
        leading={<ModeTile mode="serial" />}
        trailing={<StatusBadge status="pass" />}
        onPress={fn()}
      />
      <ListRow
        title={'0123456789ABCDEF'.repeat(8)}
        titleVariant="code"
        value="× 999,999"
      />
    </ListSection>
  ),
};
