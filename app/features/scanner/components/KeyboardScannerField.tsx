import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import {
  AppTextInput,
  VERBATIM_INPUT_PROPS,
} from '@app/components/AppTextInput';
import { KeyboardScanBuffer } from '@app/data/KeyboardScanBuffer';
import { truncateMiddle } from '@app/data/truncateMiddle';

import { CameraMessage } from './camera/CameraMessage';

/** Long enough for another field to report that it took the focus. */
const REFOCUS_DELAY_MS = 80;
const REFOCUS_RETRY_INTERVAL_MS = 600;
const IDLE_DELAY_MS = 1000;
const MAX_PENDING_TEXT_LENGTH = 16;

interface KeyboardScannerFieldProps {
  /** False while the operator types in another field, or the screen is not in front. */
  shouldHoldFocus: boolean;
  onScan(value: string): void;
  /** Called for text that no Enter key followed. It is not a scan, and may be part of a code. */
  onIncompleteScan(): void;
}

/** An invisible, focused field that receives a keyboard scanner's keystrokes. */
export function KeyboardScannerField({
  shouldHoldFocus,
  onScan,
  onIncompleteScan,
}: KeyboardScannerFieldProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [buffer] = useState(() => new KeyboardScanBuffer());
  const [isFocused, setIsFocused] = useState(false);
  const [unterminatedText, setUnterminatedText] = useState('');

  useEffect(() => {
    if (isFocused || !shouldHoldFocus) {
      return undefined;
    }
    const firstTimer = setTimeout(
      () => input.current?.focus(),
      REFOCUS_DELAY_MS,
    );
    const retryTimer = setInterval(() => {
      // After a native refusal, React Native ignores focus() until blur() resets its record.
      input.current?.blur();
      input.current?.focus();
    }, REFOCUS_RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(firstTimer);
      clearInterval(retryTimer);
    };
  }, [isFocused, shouldHoldFocus]);

  const handleIdle = useDebouncedCallback((fieldText: string) => {
    // Consumed here, so that it is not joined to the next scan.
    const pendingText = buffer.takeScan(fieldText);
    if (pendingText.trim() !== '') {
      setUnterminatedText(pendingText);
      onIncompleteScan();
    } else if (buffer.isClearable) {
      input.current?.clear();
    }
  }, IDLE_DELAY_MS);

  function submitScan(fieldText: string): void {
    onScan(buffer.takeScan(fieldText));
    setUnterminatedText('');
    handleIdle(fieldText);
  }

  function handleChangeText(fieldText: string): void {
    buffer.updateText(fieldText);
    handleIdle(fieldText);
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
    if (unterminatedText !== '') {
      return (
        <CameraMessage
          icon="keyboard-return"
          title="Not counted: no Enter key"
          message={`Got ${truncateMiddle(unterminatedText, MAX_PENDING_TEXT_LENGTH)}. Set the scanner to send Enter, then scan again.`}
        />
      );
    }
    return (
      <CameraMessage
        icon="barcode-scan"
        title={isFocused ? 'Ready for the scanner' : 'One moment…'}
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
        onChangeText={handleChangeText}
        onSubmitEditing={event => submitScan(event.nativeEvent.text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Too small to tap, because a tap would move the caret into the consumed text.
  input: {
    height: 1,
    minHeight: 1,
    opacity: 0,
    position: 'absolute',
    width: 1,
  },
});
