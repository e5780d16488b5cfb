import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { FONTS, MAX_FONT_SCALE, METRICS } from '@app/theme';

/** Stops the keyboard from changing a typed code. */
export const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
};

export interface AppTextInputProps extends TextInputProps {
  accessibilityLabel: string;
  /** Sets the text in the monospaced font. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  isCode = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.primary}
      style={[
        styles.input,
        isCode && styles.code,
        { color: palette.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONTS.regular,
    fontSize: 17,
    minHeight: METRICS.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  code: {
    fontFamily: FONTS.code,
    fontSize: 16,
  },
});
