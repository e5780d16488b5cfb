import { useEffect, useRef, useState } from 'react';
import {
  type CameraDevice,
  getCameraDevice,
  useCameraPermission,
  VisionCamera,
} from 'react-native-vision-camera';

type CameraAccess =
  | { state: 'starting' | 'denied' | 'absent' | 'failed' }
  | { state: 'available'; device: CameraDevice };

/** Replaces `useCameraDevice`, which returns `undefined` both while loading and without a camera. */
function useBackCamera(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>({ state: 'starting' });

  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory => {
        const device = getCameraDevice(factory, 'back');
        setAccess(
          device === undefined
            ? { state: 'absent' }
            : { state: 'available', device },
        );
      })
      .catch(() => setAccess({ state: 'failed' }));
  }, []);

  return access;
}

/** Finds the back camera, and requests the permission the first time that `isActive` is true. */
export function useCameraAccess(isActive: boolean): CameraAccess {
  const access = useBackCamera();
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  // After one refusal Android still reports `not-determined`, so the request is tracked here.
  const hasRequestedRef = useRef(false);
  const [isRequestSettled, setIsRequestSettled] = useState(false);
  const isAvailable = access.state === 'available';

  useEffect(() => {
    if (
      isActive &&
      isAvailable &&
      canRequestPermission &&
      !hasRequestedRef.current
    ) {
      hasRequestedRef.current = true;
      const markSettled = (): void => setIsRequestSettled(true);
      requestPermission().then(markSettled, markSettled);
    }
  }, [isActive, isAvailable, canRequestPermission, requestPermission]);

  if (!isAvailable || hasPermission) {
    return access;
  }
  return {
    state: canRequestPermission && !isRequestSettled ? 'starting' : 'denied',
  };
}
