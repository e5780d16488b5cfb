import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { type ColorName, FONTS, MAX_FONT_SCALE } from '@app/theme';

export const TEXT_VARIANTS = StyleSheet.create({
  display: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -0.6,
  },
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  headline: {
    fontFamily: FONTS.semiBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
  body: {
    fontFamily: FONTS.regular,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
  callout: {
    fontFamily: FONTS.regular,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: -0.2,
  },
  detail: {
    fontFamily: FONTS.regular,
    fontSize: 14,
    lineHeight: 19,
    letterSpacing: -0.15,
  },
  caption: {
    fontFamily: FONTS.regular,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: -0.1,
  },
  overline: {
    fontFamily: FONTS.medium,
    fontSize: 13,
    lineHeight: 17,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  code: {
    fontFamily: FONTS.code,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
});

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
