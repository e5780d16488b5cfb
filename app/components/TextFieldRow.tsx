import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@app/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface TextFieldRowProps extends Omit<
  AppTextInputProps,
  'accessibilityLabel'
> {
  label: string;
  /** Set to false when the section title is the visible label. */
  isLabelVisible?: boolean;
  errorText?: string;
}

export function TextFieldRow({
  label,
  isLabelVisible = true,
  errorText,
  style,
  ...inputProps
}: TextFieldRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {isLabelVisible && <AppText aria-hidden>{label}</AppText>}
      <AppTextInput
        accessibilityLabel={label}
        style={[styles.input, isLabelVisible && styles.trailingInput, style]}
        {...inputProps}
      />
      {errorText !== undefined && (
        <AppText
          accessibilityRole="alert"
          variant="detail"
          color="error"
          style={styles.error}
        >
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: METRICS.margin,
  },
  input: { flexBasis: 140, flexGrow: 1, minHeight: METRICS.rowHeight },
  trailingInput: { textAlign: 'right' },
  error: { paddingBottom: 10, width: '100%' },
});
