import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { SegmentedTabs } from './SegmentedTabs';

export default { title: 'Components/SegmentedTabs' };

export const WithAlert: StoryObj = {
  render: () => (
    <SegmentedTabs
      tabs={[
        { key: 'recent', label: 'Recent' },
        { key: 'remaining', label: 'Remaining 13' },
        { key: 'problems', label: 'Problems 2', isAlert: true },
      ]}
      selectedKey="recent"
      onSelect={fn()}
    />
  ),
};
