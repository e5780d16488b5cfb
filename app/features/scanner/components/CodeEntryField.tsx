import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppTextInput,
  VERBATIM_INPUT_PROPS,
} from '@app/components/AppTextInput';
import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { selectSettings } from '@app/features/settings/slice';
import { usePalette } from '@app/hooks/usePalette';
import { useAppSelector } from '@app/redux/hooks';
import { MAX_CONTROL_FONT_SCALE, METRICS } from '@app/theme';

interface CodeEntryFieldProps {
  onSubmit(value: string): void;
  onTypingChange(isTyping: boolean): void;
}

/** The manual entry field, for a label that cannot be read. */
export function CodeEntryField({
  onSubmit,
  onTypingChange,
}: CodeEntryFieldProps): ReactElement {
  const palette = usePalette();
  const { inputMode } = useAppSelector(selectSettings);
  const [text, setText] = useState('');

  function submitText(value: string): void {
    setText('');
    onSubmit(value);
  }

  return (
    <View style={[styles.field, { backgroundColor: palette.surface }]}>
      <Icon name="keyboard-outline" color="secondaryText" />
      <AppTextInput
        isCode={text !== ''}
        accessibilityLabel="Type a code"
        placeholder="Type a code"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        returnKeyType="done"
        // A keyboard scanner needs the focus back. Otherwise the keyboard stays for the next code.
        submitBehavior={inputMode === 'keyboard' ? 'blurAndSubmit' : 'submit'}
        style={styles.input}
        value={text}
        {...VERBATIM_INPUT_PROPS}
        onFocus={() => onTypingChange(true)}
        onBlur={() => onTypingChange(false)}
        onChangeText={setText}
        // The native text, because `text` can lag behind fast typing.
        onSubmitEditing={event => submitText(event.nativeEvent.text)}
      />
      {text !== '' && (
        <IconButton
          icon="arrow-up-circle"
          label="Add code"
          size={30}
          onPress={() => submitText(text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: METRICS.radius,
    flex: 1,
    flexDirection: 'row',
    gap: METRICS.gap,
    minHeight: METRICS.touchTarget,
    paddingLeft: 12,
  },
  input: { flex: 1 },
});
