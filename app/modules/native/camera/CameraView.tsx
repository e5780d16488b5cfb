import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { CameraViewProps } from '../../camera';
import { CameraSession, type CameraSessionState } from './CameraSession';
import { useCameraAccess } from './useCameraAccess';

export function CameraView({
  onStatusChange,
  ...previewProps
}: CameraViewProps): ReactElement | null {
  const { isActive, barcodeTypes } = previewProps;
  const access = useCameraAccess(isActive);
  const [sessionState, setSessionState] =
    useState<CameraSessionState>('starting');

  const activeState =
    access.state === 'available' ? sessionState : access.state;
  const state = isActive ? activeState : 'starting';
  const hasTorch =
    state === 'ready' && access.state === 'available' && access.device.hasTorch;
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus(state === 'ready' ? { state, hasTorch } : { state });
  }, [state, hasTorch]);

  if (access.state !== 'available') {
    return null;
  }
  return (
    <CameraSession
      // Other barcode types need a new camera session.
      key={barcodeTypes.join()}
      {...previewProps}
      device={access.device}
      onSessionStateChange={setSessionState}
    />
  );
}
