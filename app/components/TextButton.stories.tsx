import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { TextButton } from './TextButton';

export default { title: 'Components/TextButton' };

export const Save: StoryObj = {
  render: () => <TextButton label="Save" variant="headline" onPress={fn()} />,
};
