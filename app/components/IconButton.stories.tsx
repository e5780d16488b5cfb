import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { IconButton } from './IconButton';

export default { title: 'Components/IconButton' };

export const Settings: StoryObj = {
  render: () => (
    <IconButton icon="cog-outline" label="Settings" onPress={fn()} />
  ),
};
