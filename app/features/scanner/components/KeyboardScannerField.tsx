import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import {
  AppTextInput,
  VERBATIM_INPUT_PROPS,
} from '@app/components/AppTextInput';
import { shortenMiddle } from '@app/data/formatting';
import { KeyboardScanBuffer } from '@app/data/KeyboardScanBuffer';

import { CameraMessage } from './camera/CameraMessage';

/** Long enough for another field to report that it took the focus. */
const REFOCUS_INTERVAL_MS = 80;
const IDLE_DELAY_MS = 1000;
const MAX_PENDING_TEXT_LENGTH = 24;

interface KeyboardScannerFieldProps {
  /** False while the operator types in another field, or the screen is not in front. */
  shouldHoldFocus: boolean;
  onScan(value: string): void;
}

/** An invisible, focused field that receives a keyboard scanner's keystrokes. */
export function KeyboardScannerField({
  shouldHoldFocus,
  onScan,
}: KeyboardScannerFieldProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [buffer] = useState(() => new KeyboardScanBuffer());
  const [isFocused, setIsFocused] = useState(false);
  // Text that no Enter key followed, which means that the scanner sends none.
  const [stalledText, setStalledText] = useState('');

  useEffect(() => {
    if (isFocused || !shouldHoldFocus) {
      return undefined;
    }
    const timer = setInterval(
      () => input.current?.focus(),
      REFOCUS_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFocused, shouldHoldFocus]);

  const handleIdle = useDebouncedCallback((pendingText: string) => {
    setStalledText(pendingText);
    if (pendingText === '' && buffer.isClearable) {
      input.current?.clear();
    }
  }, IDLE_DELAY_MS);

  function submitScan(fieldText: string): void {
    onScan(buffer.takeScan(fieldText));
    setStalledText('');
    handleIdle('');
  }

  function renderMessage(): ReactElement {
    if (!shouldHoldFocus) {
      return (
        <CameraMessage
          icon="pause-circle-outline"
          title="Scanner paused"
          message="Finish typing to go on scanning."
        />
      );
    }
    if (stalledText !== '') {
      return (
        <CameraMessage
          icon="keyboard-return"
          title="Waiting for Enter"
          message={`Received ${shortenMiddle(stalledText, MAX_PENDING_TEXT_LENGTH)}. Set the scanner to send Enter after each code.`}
        />
      );
    }
    return (
      <CameraMessage
        icon="barcode-scan"
        title="Ready for the scanner"
        message="Scan with a Bluetooth or built-in scanner. The camera is off."
      />
    );
  }

  return (
    <View>
      {renderMessage()}
      <AppTextInput
        ref={input}
        autoFocus
        caretHidden
        accessibilityLabel="Keyboard scanner input"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        style={styles.input}
        {...VERBATIM_INPUT_PROPS}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={fieldText => handleIdle(buffer.updateText(fieldText))}
        onSubmitEditing={event => submitScan(event.nativeEvent.text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It ignores touches, because a tap would move the caret into the consumed text.
  input: {
    height: 1,
    minHeight: 1,
    opacity: 0,
    pointerEvents: 'none',
    position: 'absolute',
    width: 1,
  },
});
