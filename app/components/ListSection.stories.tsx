import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

export default { title: 'Components/ListSection' };

export const Titled: StoryObj = {
  render: () => (
    <ListSection title="Your data" footnote="Your data stays on this phone.">
      <ListRow title="Back up to a file" onPress={fn()} />
      <ListRow title="Restore from a file" onPress={fn()} />
    </ListSection>
  ),
};
