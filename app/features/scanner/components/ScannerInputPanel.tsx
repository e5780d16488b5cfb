import { type ReactElement, useCallback } from 'react';

import type { CameraFrame } from '@app/data/scan';
import { saveChanges } from '@app/features/storage/operations';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { useScanSignal } from '../hooks/useScanSignal';
import {
  dismissProblem,
  processCameraFrame,
  setCameraPaused,
  submitCode,
} from '../scanThunks';
import { CameraButton } from './camera/CameraButton';
import { InputModePanel } from './InputModePanel';
import { ProblemBanner } from './ProblemBanner';
import { formatProblem } from './scanMessages';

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

  const unsavedButton = (
    <CameraButton
      isHighlighted
      accessibilityLabel="Scans are not saved. Retry"
      icon="content-save-alert"
      text="Not saved · Retry"
      onPress={() => dispatch(saveChanges())}
    />
  );
  return (
    <InputModePanel
      heading={hasUnsavedChanges ? unsavedButton : title}
      signal={signal}
      isCollapsed={isCollapsed}
      isLabelHeld={isLabelHeld}
      isTyping={isTyping}
      banner={
        problem && (
          <ProblemBanner
            {...formatProblem(problem)}
            onDismiss={() => dispatch(dismissProblem())}
          />
        )
      }
      onBack={navigation.goBack}
      onFrame={handleFrame}
      onPausedChange={handlePausedChange}
      onKeyboardScan={value => dispatch(submitCode(value, 'keyboard'))}
    />
  );
}
