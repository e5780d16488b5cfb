import type { StoryObj } from '@storybook/react-vite';

import { GroupedList } from './GroupedList';
import { ListRow } from './ListRow';

export default { title: 'Components/GroupedList' };

export const ManyRows: StoryObj = {
  render: () => (
    <GroupedList
      sections={[
        {
          key: 'codes',
          title: '20,000 entries',
          rows: Array.from({ length: 20_000 }, (_, index) => `AST-${index}`),
        },
      ]}
      getRowKey={code => code}
      renderRow={code => <ListRow title={code} titleVariant="code" />}
    />
  ),
};
