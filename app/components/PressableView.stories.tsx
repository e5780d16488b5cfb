import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { AppText } from './AppText';
import { PressableView } from './PressableView';

export default { title: 'Components/PressableView' };

export const Pressable: StoryObj = {
  render: () => (
    <PressableView accessibilityLabel="Press" onPress={fn()}>
      <AppText>Dims while pressed</AppText>
    </PressableView>
  ),
};
