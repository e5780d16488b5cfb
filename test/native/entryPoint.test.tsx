import { AppRegistry } from 'react-native';

const mockLoadedModules = [];
const mockServices = {};

jest.mock('react-native-get-random-values', () => {
  mockLoadedModules.push('polyfill');
});
jest.mock('@app/App', () => {
  mockLoadedModules.push('app');
  return { App: () => null };
});
jest.mock('@app/modules/native/createNativeServices', () => {
  mockLoadedModules.push('services');
  return { createNativeServices: () => mockServices };
});

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => '');
  jest.requireActual('../../index');
});

test('the crypto polyfill loads before any module of the app', () => {
  expect(mockLoadedModules).toEqual(['polyfill', 'app', 'services']);
});

test('the registered component passes the native services to App', () => {
  const [[, getRootComponent]] = AppRegistry.registerComponent.mock.calls;
  expect(getRootComponent()().props.services).toBe(mockServices);
});
