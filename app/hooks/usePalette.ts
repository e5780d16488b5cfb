import { useTheme } from 'react-native-paper';

import type { AppTheme, Palette } from '@app/theme';

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
