import { type ReactElement, useMemo } from 'react';
import {
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { ImportPreviewScreen } from '@app/features/checklists/screens/ImportPreviewScreen';
import { ListEditorScreen } from '@app/features/checklists/screens/ListEditorScreen';
import { ListEntriesScreen } from '@app/features/checklists/screens/ListEntriesScreen';
import { ListPickerScreen } from '@app/features/checklists/screens/ListPickerScreen';
import { SessionStartScreen } from '@app/features/checklists/screens/SessionStartScreen';
import { HistoryScreen } from '@app/features/history/screens/HistoryScreen';
import { HomeScreen } from '@app/features/home/screens/HomeScreen';
import { ResultsScreen } from '@app/features/results/screens/ResultsScreen';
import { SessionNoteScreen } from '@app/features/results/screens/SessionNoteScreen';
import { ScannerScreen } from '@app/features/scanner/screens/ScannerScreen';
import { AboutScreen } from '@app/features/settings/screens/AboutScreen';
import { BarcodeTypesSettingScreen } from '@app/features/settings/screens/BarcodeTypesSettingScreen';
import { CooldownSettingScreen } from '@app/features/settings/screens/CooldownSettingScreen';
import { LicensesScreen } from '@app/features/settings/screens/LicensesScreen';
import { LicenseTextScreen } from '@app/features/settings/screens/LicenseTextScreen';
import { SeparatorSettingScreen } from '@app/features/settings/screens/SeparatorSettingScreen';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';
import { type AppTheme, createNavigationTheme, FONTS } from '@app/theme';

import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();
const WITHOUT_HEADER: NativeStackNavigationOptions = { headerShown: false };

interface AppNavigatorProps {
  /** Defaults to Home. */
  initialState?: InitialState;
}

export function AppNavigator({
  initialState,
}: AppNavigatorProps): ReactElement {
  const appTheme = useTheme<AppTheme>();
  const navigationTheme = useMemo(
    () => createNavigationTheme(appTheme),
    [appTheme],
  );
  const screenOptions: NativeStackNavigationOptions = {
    animation: useReducedMotion() ? 'none' : 'default',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: appTheme.palette.primary,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      color: appTheme.palette.text,
      fontFamily: FONTS.semiBold,
      fontSize: 17,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={WITHOUT_HEADER}
        />
        <Stack.Screen name="ListPicker" component={ListPickerScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="ListEditor" component={ListEditorScreen} />
        <Stack.Screen name="ListEntries" component={ListEntriesScreen} />
        <Stack.Screen name="SessionStart" component={SessionStartScreen} />
        <Stack.Screen
          name="Scanner"
          component={ScannerScreen}
          options={WITHOUT_HEADER}
        />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="SessionNote" component={SessionNoteScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="CooldownSetting"
          component={CooldownSettingScreen}
        />
        <Stack.Screen
          name="BarcodeTypesSetting"
          component={BarcodeTypesSettingScreen}
        />
        <Stack.Screen
          name="SeparatorSetting"
          component={SeparatorSettingScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
