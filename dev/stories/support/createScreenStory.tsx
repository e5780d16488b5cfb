import { Fragment } from 'react';
import type { StoryObj } from '@storybook/react-vite';

import { App } from '@app/App';
import type { RouteParameters } from '@app/navigation/routes';

import { StoryDevice } from './StoryDevice';
import { emitKeyboardShow, StoryKeyboard } from './StoryKeyboard';

export type StoryRoute = {
  [Name in keyof RouteParameters]: {
    name: Name;
    params?: RouteParameters[Name];
  };
}[keyof RouteParameters];

interface ScreenStoryOptions {
  /** Stores the story's data, and returns the screen to open above Home, if any. */
  setUpDevice(device: StoryDevice): Promise<StoryRoute | void>;
  /** Operates the rendered app until it shows the story's state. */
  operateApp?(device: StoryDevice): Promise<unknown>;
  hasKeyboard?: boolean;
}

/** Creates a story that runs the whole app on in-memory services. */
export function createScreenStory({
  setUpDevice,
  operateApp,
  hasKeyboard = false,
}: ScreenStoryOptions): StoryObj {
  const Frame = hasKeyboard ? StoryKeyboard : Fragment;
  return {
    loaders: [
      async () => {
        const device = await StoryDevice.launch();
        const route = await setUpDevice(device);
        return {
          device,
          routes: route ? [{ name: 'Home' }, route] : [{ name: 'Home' }],
        };
      },
    ],
    render: (_args, { loaded }) => (
      <Frame>
        <App
          services={loaded.device.services}
          initialNavigationState={{ routes: loaded.routes }}
        />
      </Frame>
    ),
    play: async ({ loaded }) => {
      await operateApp?.(loaded.device);
      if (hasKeyboard) {
        emitKeyboardShow();
      }
    },
  };
}
