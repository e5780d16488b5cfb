import type { StoryObj } from '@storybook/react-vite';

import { AppText } from './AppText';
import { DelayedFadeIn } from './DelayedFadeIn';

export default { title: 'Components/DelayedFadeIn' };

export const Text: StoryObj = {
  render: () => (
    <DelayedFadeIn style={null}>
      <AppText>Appears after a delay</AppText>
    </DelayedFadeIn>
  ),
};
