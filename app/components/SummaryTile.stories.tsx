import type { StoryObj } from '@storybook/react-vite';

import { SummaryTile, SummaryTileGrid } from './SummaryTile';

export default { title: 'Components/SummaryTile' };

export const Grid: StoryObj = {
  render: () => (
    <SummaryTileGrid>
      <SummaryTile
        icon="arrow-down-circle"
        tone="error"
        label="Short"
        count={2}
      />
      <SummaryTile
        icon="arrow-up-circle"
        tone="warning"
        label="Over"
        count={0}
      />
      <SummaryTile
        icon="check-circle"
        tone="success"
        label="Exact"
        count={20_000}
      />
      <SummaryTile
        icon="cube-outline"
        tone="quantity"
        label="Units expected"
        count={999_999}
      />
    </SummaryTileGrid>
  ),
};
