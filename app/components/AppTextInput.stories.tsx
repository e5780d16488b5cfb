import type { StoryObj } from '@storybook/react-vite';

import { AppTextInput } from './AppTextInput';

export default { title: 'Components/AppTextInput' };

export const Code: StoryObj = {
  render: () => (
    <AppTextInput isCode accessibilityLabel="Code" defaultValue="5CG4120QXA" />
  ),
};
