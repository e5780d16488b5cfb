import { type ReactElement, useCallback } from 'react';
import { useIsFocused } from '@react-navigation/native';

import type { CameraFrame } from '@app/data/scan';
import { selectSettings } from '@app/features/settings/slice';
import { retryUnsavedWrites } from '@app/features/storage/thunks';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { useScanSignal } from '../hooks/useScanSignal';
import {
  dismissProblem,
  playScanFeedback,
  processCameraFrame,
  setCameraPaused,
  submitCode,
} from '../scanThunks';
import { CameraButton } from './camera/CameraButton';
import { CameraPanel } from './camera/CameraPanel';
import { ScanPanel, type ScanPanelProps } from './camera/ScanPanel';
import { InputModeButton } from './InputModeButton';
import { KeyboardScannerField } from './KeyboardScannerField';
import { ProblemBanner } from './ProblemBanner';
import { formatProblem, HELD_LABEL_HINT } from './scanMessages';

interface ScannerInputPanelProps {
  title: string;
  isCollapsed: boolean;
  /** Whether the operator is typing in another field. */
  isTyping: boolean;
}

/** The Scanner's top part: the camera or the keyboard scanner, with the problem banner. */
export function ScannerInputPanel({
  title,
  isCollapsed,
  isTyping,
}: ScannerInputPanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { inputMode } = useAppSelector(selectSettings);
  const problem = useAppSelector(state => state.scanner.problem);
  const isLabelHeld = useAppSelector(state => state.scanner.isLabelHeld);
  const hasUnsavedChanges = useAppSelector(
    state => state.storage.hasUnsavedChanges,
  );
  const signal = useScanSignal();

  const handleFrame = useCallback(
    (frame: CameraFrame) => dispatch(processCameraFrame(frame)),
    [dispatch],
  );
  const handlePausedChange = useCallback(
    (isPaused: boolean, timestampMs: number) =>
      dispatch(setCameraPaused(isPaused, timestampMs)),
    [dispatch],
  );

  const panelProps: ScanPanelProps = {
    heading: hasUnsavedChanges ? (
      <CameraButton
        isHighlighted
        accessibilityLabel="Scans are not saved. Retry"
        icon="content-save-alert"
        text="Not saved · Retry"
        onPress={() => dispatch(retryUnsavedWrites())}
      />
    ) : (
      title
    ),
    signal,
    isCollapsed,
    leadingControl: <InputModeButton />,
    banner: problem && (
      <ProblemBanner
        {...formatProblem(problem)}
        onDismiss={() => dispatch(dismissProblem())}
      />
    ),
    onBack: navigation.goBack,
  };

  if (inputMode === 'keyboard') {
    return (
      <ScanPanel {...panelProps}>
        <KeyboardScannerField
          shouldHoldFocus={isFocused && !isTyping}
          onScan={value => dispatch(submitCode(value, 'keyboard'))}
          onIncompleteScan={() => dispatch(playScanFeedback('problem'))}
        />
      </ScanPanel>
    );
  }
  const heldHint = isLabelHeld ? HELD_LABEL_HINT : undefined;
  return (
    <CameraPanel
      {...panelProps}
      hint={
        inputMode === 'tap' ? 'Aim at one barcode, then tap Scan.' : heldHint
      }
      onFrame={handleFrame}
      onPausedChange={handlePausedChange}
    />
  );
}
