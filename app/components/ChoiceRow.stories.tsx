import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ChoiceRow } from './ChoiceRow';
import { ListSection } from './ListSection';

export default { title: 'Components/ChoiceRow' };

export const Choices: StoryObj = {
  render: () => (
    <ListSection>
      <ChoiceRow
        isChecked
        role="radio"
        title="1.5 s"
        subtitle="Recommended"
        onPress={fn()}
      />
      <ChoiceRow
        isChecked={false}
        role="checkbox"
        title="Code 39"
        onPress={fn()}
      />
    </ListSection>
  ),
};
