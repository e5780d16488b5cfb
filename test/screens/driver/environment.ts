import { ActionSheetIOS, AppState } from 'react-native';

const START_TIME = new Date(2027, 0, 11, 9, 30);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(() => {});
  AppState.currentState = 'active';
});
