import { View } from 'react-native';
import type { StoryObj } from '@storybook/react-vite';

import { AppText } from './AppText';

export default { title: 'Components/AppText' };

export const Variants: StoryObj = {
  render: () => (
    <View>
      {(
        [
          'display',
          'largeTitle',
          'title',
          'headline',
          'body',
          'callout',
          'label',
          'detail',
          'caption',
          'overline',
          'badge',
          'code',
        ] as const
      ).map(variant => (
        <AppText key={variant} variant={variant}>
          {variant} O0 Il1
        </AppText>
      ))}
    </View>
  ),
};
