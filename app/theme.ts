import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

const LIGHT_PALETTE = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  selectedSurface: '#FFFFFF',
  text: '#111114',
  secondaryText: '#626268',
  separator: '#DADADF',
  controlFill: '#E4E4EA',
  primary: '#0B5FDA',
  primaryContainer: '#E3EDFC',
  quantity: '#4F46C8',
  quantityContainer: '#ECEBFB',
  success: '#17753A',
  successContainer: '#E1F5E7',
  error: '#C8141F',
  errorContainer: '#FDE8E8',
  warning: '#9A4E00',
  warningContainer: '#FFF0DB',
  /** Text and icons on a `FILL_COLORS` background or on the camera. */
  onFill: '#FFFFFF',
  /** Text and icons on an `onFill` background. */
  primaryOnWhite: '#0B5FDA',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type Tone = 'primary' | 'quantity' | 'success' | 'error' | 'warning';

export const DARK_PALETTE: Palette = {
  background: '#000000',
  surface: '#1C1C1E',
  selectedSurface: '#4A4A4F',
  text: '#FFFFFF',
  secondaryText: '#A1A1A8',
  separator: '#38383A',
  controlFill: '#2C2C2E',
  primary: '#5AA2FF',
  primaryContainer: '#14273F',
  quantity: '#A5A1FF',
  quantityContainer: '#232145',
  success: '#4ADE72',
  successContainer: '#12301C',
  error: '#FF7A70',
  errorContainer: '#3D1514',
  warning: '#FFB340',
  warningContainer: '#3A2708',
  onFill: LIGHT_PALETTE.onFill,
  primaryOnWhite: LIGHT_PALETTE.primaryOnWhite,
};

/** Backgrounds of filled buttons, banners and icon tiles, the same in both color schemes. */
export const FILL_COLORS = {
  primary: LIGHT_PALETTE.primary,
  quantity: LIGHT_PALETTE.quantity,
  success: LIGHT_PALETTE.success,
  error: LIGHT_PALETTE.error,
  warning: LIGHT_PALETTE.warning,
  pink: '#DE3357',
  orange: '#DB7400',
  green: '#1E9648',
  teal: '#138A9B',
  gray: '#77777F',
};

export type FillName = keyof typeof FILL_COLORS;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.55)';

/** Each weight is its own font family, so styles never set `fontWeight`. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  /** The variant without ligatures, which would merge `--` or `->` in a code. */
  code: 'JetBrainsMonoNL-Medium',
};

export const METRICS = {
  margin: 16,
  gap: 8,
  radius: 12,
  rowHeight: 52,
  buttonHeight: 54,
  touchTarget: 48,
};

/** The font scale limit for text that scrolls. */
export const MAX_FONT_SCALE = 2;
/** The font scale limit for text in bars and controls that do not scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

export function createAppTheme(
  isDark: boolean,
  isMotionReduced: boolean,
): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return {
    ...baseTheme,
    palette,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      error: palette.error,
      backdrop: SCRIM_COLOR,
    },
  };
}

export function createNavigationTheme({ dark, palette }: AppTheme): Theme {
  return {
    dark,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.separator,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
