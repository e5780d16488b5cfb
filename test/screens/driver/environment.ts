import { ActionSheetIOS, AppState } from 'react-native';

const START_TIME = new Date(2027, 0, 11, 9, 30);

// The test renderer has no layout. With these sizes a list renders about 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 800 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
  };
});

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(() => {});
  AppState.currentState = 'active';
});
