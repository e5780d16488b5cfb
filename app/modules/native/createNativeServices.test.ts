import { Linking } from 'react-native';

import { createNativeServices } from './createNativeServices';

const mockDevice = { isKeptAwake: false };

jest.mock('./camera/CameraView', () => ({}));
jest.mock('./createSoundService', () => ({ createSoundService: jest.fn() }));
jest.mock('./files/createFileService', () => ({
  createFileService: jest.fn(),
}));
jest.mock('./hapticsService', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => Object.assign(mockDevice, { isKeptAwake: true }),
  deactivateKeepAwake: () => Object.assign(mockDevice, { isKeptAwake: false }),
}));

test('storage is the named database that released versions write to', () => {
  expect(createNativeServices().storage).toEqual({ databaseName: 'tallydock' });
});

test.each([true, false])('setKeepAwake(%s) sets the screen lock', isEnabled => {
  mockDevice.isKeptAwake = !isEnabled;
  createNativeServices().keepAwake.setKeepAwake(isEnabled);
  expect(mockDevice.isKeptAwake).toBe(isEnabled);
});

test('openSettings opens the system settings', async () => {
  await createNativeServices().camera.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
