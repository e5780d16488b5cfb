import { View } from 'react-native';
import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { SectionFootnote, SectionTitle } from './SectionText';
import { TextButton } from './TextButton';

export default { title: 'Components/SectionText' };

export const TitlesAndFootnote: StoryObj = {
  render: () => (
    <View>
      <SectionTitle
        isLarge
        title="Recent"
        action={<TextButton label="History" onPress={fn()} />}
      />
      <SectionTitle title="Feedback" />
      <SectionFootnote text="Swipe a list to delete it." />
    </View>
  ),
};
