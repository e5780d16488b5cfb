import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { SearchField } from './SearchField';

export default { title: 'Components/SearchField' };

export const Empty: StoryObj = {
  render: () => (
    <SearchField placeholder="Search lists" value="" onChangeText={fn()} />
  ),
};

export const Filled: StoryObj = {
  render: () => (
    <SearchField
      placeholder="Search lists"
      value="Inbound"
      onChangeText={fn()}
    />
  ),
};
