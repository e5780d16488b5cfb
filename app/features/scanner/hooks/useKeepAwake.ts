import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useServices } from '@app/hooks/useServices';

/** Keeps the screen on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }, [keepAwake]),
  );
}
