import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { MAX_CONTROL_FONT_SCALE, METRICS } from '@app/theme';

import {
  AppTextInput,
  type AppTextInputProps,
  VERBATIM_INPUT_PROPS,
} from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  AppTextInputProps,
  'autoFocus' | 'onBlur' | 'onFocus'
> {
  placeholder: string;
  value: string;
  onChangeText(query: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.controlFill }]}>
      <Icon name="magnify" color="secondaryText" />
      <AppTextInput
        accessibilityLabel={props.placeholder}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        returnKeyType="search"
        style={styles.input}
        {...VERBATIM_INPUT_PROPS}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          size={20}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: METRICS.radius,
    flexDirection: 'row',
    gap: METRICS.gap,
    paddingLeft: 12,
  },
  input: { flex: 1 },
});
