import type { StoryObj } from '@storybook/react-vite';

import { ListSection } from './ListSection';
import { TextFieldRow } from './TextFieldRow';

export default { title: 'Components/TextFieldRow' };

export const Fields: StoryObj = {
  render: () => (
    <ListSection>
      <TextFieldRow label="Reference" placeholder="Order or truck" />
      <TextFieldRow
        label="List name"
        isLabelVisible={false}
        placeholder="Order, truck or shelf"
        errorText="Give the list a name."
      />
    </ListSection>
  ),
};
