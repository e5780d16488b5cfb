import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';

export default { title: 'Components/ActionButton' };

export const Variants: StoryObj = {
  render: () => (
    <ButtonRow>
      {(
        ['primary', 'success', 'destructive', 'tinted', 'neutral'] as const
      ).map(variant => (
        <ActionButton
          key={variant}
          label="Finish"
          icon="flag-checkered"
          variant={variant}
          onPress={fn()}
        />
      ))}
    </ButtonRow>
  ),
};

export const Disabled: StoryObj = {
  render: () => (
    <ButtonRow>
      <ActionButton
        isDisabled
        label="Undo last scan"
        icon="undo"
        variant="neutral"
        onPress={fn()}
      />
    </ButtonRow>
  ),
};
