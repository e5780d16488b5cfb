import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Mode } from '@app/data/checklist';

export type RouteParameters = {
  Home: undefined;
  ListPicker: { mode: Mode };
  ImportPreview: { mode: Mode };
  /** A `checklistId` of `null` creates a checklist. */
  ListEditor: { mode: Mode; checklistId: string | null };
  ListEntries: { checklistId: string };
  SessionStart: { checklistId: string };
  Scanner: undefined;
  Results: { sessionId: string };
  SessionNote: { sessionId: string };
  History: undefined;
  Settings: undefined;
  CooldownSetting: undefined;
  BarcodeTypesSetting: undefined;
  SeparatorSetting: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseText: { packageIndex: number };
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;

type AppNavigation = NativeStackNavigationProp<RouteParameters>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Leaves only Home below the Scanner, so that Back shows the Resume banner. */
export function resetToScanner(navigation: Pick<AppNavigation, 'reset'>): void {
  navigation.reset({
    index: 1,
    routes: [{ name: 'Home' }, { name: 'Scanner' }],
  });
}

/** Leaves only Home below Results, so that Back never returns to a finished Scanner. */
export function resetToResults(
  navigation: Pick<AppNavigation, 'reset'>,
  sessionId: string,
): void {
  navigation.reset({
    index: 1,
    routes: [{ name: 'Home' }, { name: 'Results', params: { sessionId } }],
  });
}
