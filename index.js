// Must be the first import: uuid needs the crypto.getRandomValues polyfill.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createNativeServices } from '@app/modules/native/createNativeServices';

import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
