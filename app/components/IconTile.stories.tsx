import type { StoryObj } from '@storybook/react-vite';

import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';

export default { title: 'Components/IconTile' };

export const Fills: StoryObj = {
  render: () => (
    <ButtonRow>
      {(['pink', 'orange', 'green', 'teal', 'gray'] as const).map(fill => (
        <IconTile key={fill} icon="vibrate" fill={fill} />
      ))}
    </ButtonRow>
  ),
};
