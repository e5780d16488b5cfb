import { useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const FLASH_DURATION_MS = 450;

interface SuccessFlash {
  isFlashing: boolean;
  startFlash(): void;
  stopFlash(): void;
}

/** Times the green flash after a successful scan. */
export function useSuccessFlash(): SuccessFlash {
  const [isFlashing, setIsFlashing] = useState(false);
  const stopFlash = useCallback(() => setIsFlashing(false), []);
  const scheduleStop = useDebouncedCallback(stopFlash, FLASH_DURATION_MS);
  const startFlash = useCallback(() => {
    setIsFlashing(true);
    scheduleStop();
  }, [scheduleStop]);
  return { isFlashing, startFlash, stopFlash };
}
