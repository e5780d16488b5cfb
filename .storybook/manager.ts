import { addons } from 'storybook/manager-api';

// A panel below the story would cut off the phone-sized viewport.
addons.setConfig({ layout: { panelPosition: 'right' } });
