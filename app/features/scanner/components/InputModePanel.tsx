import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { selectSettings } from '@app/features/settings/slice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { playScanFeedback } from '../feedback';
import { CameraPanel } from './camera/CameraPanel';
import { ScanPanel, type ScanPanelProps } from './camera/ScanPanel';
import type { FrameConsumer } from './camera/useFrameDelivery';
import { InputModeButton } from './InputModeButton';
import { KeyboardScannerField } from './KeyboardScannerField';

/** Memoize both callbacks of `FrameConsumer`. */
interface InputModePanelProps
  extends Omit<ScanPanelProps, 'leadingControl'>, FrameConsumer {
  isLabelHeld: boolean;
  /** Whether the operator is typing in another field. */
  isTyping: boolean;
  onKeyboardScan(value: string): void;
}

/** Shows the camera or the keyboard scanner, as the input mode setting selects. */
export function InputModePanel({
  isLabelHeld,
  isTyping,
  onKeyboardScan,
  onFrame,
  onPausedChange,
  ...panelProps
}: InputModePanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { inputMode } = useAppSelector(selectSettings);

  if (inputMode === 'keyboard') {
    return (
      <ScanPanel {...panelProps} leadingControl={<InputModeButton />}>
        <KeyboardScannerField
          shouldHoldFocus={isFocused && !isTyping}
          onScan={onKeyboardScan}
          onIncompleteScan={() => dispatch(playScanFeedback('problem'))}
        />
      </ScanPanel>
    );
  }
  const heldHint = isLabelHeld
    ? 'Counted. Move on to the next label.'
    : undefined;
  return (
    <CameraPanel
      {...panelProps}
      leadingControl={<InputModeButton />}
      hint={
        inputMode === 'tap' ? 'Aim at one barcode, then tap Scan.' : heldHint
      }
      onFrame={onFrame}
      onPausedChange={onPausedChange}
    />
  );
}
