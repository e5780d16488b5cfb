import type { StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { ListSection } from './ListSection';
import { SwitchRow } from './SwitchRow';

export default { title: 'Components/SwitchRow' };

export const OnAndOff: StoryObj = {
  render: () => (
    <ListSection>
      <SwitchRow isOn title="Sound" onChange={fn()} />
      <SwitchRow isOn={false} title="Vibration" onChange={fn()} />
    </ListSection>
  ),
};
