import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ConfirmDialog } from './ConfirmDialog';

export default { title: 'Components/ConfirmDialog' };

export const Destructive: StoryObj = {
  render: () => (
    <ConfirmDialog
      title="Delete this list?"
      message="Its 3 checks in History are deleted too."
      buttons={[
        { label: 'Cancel', variant: 'neutral' },
        { label: 'Delete list', variant: 'destructive' },
      ]}
      onClose={fn()}
    />
  ),
};
