import { useMemo } from 'react';

import type { Mode } from '@app/data/checklist';
import type { ParseOptions } from '@app/data/lists/parseOptions';
import { selectSettings } from '@app/features/settings/slice';
import { useAppSelector } from '@app/redux/hooks';

/** Returns the memoized parse options that `mode` and the settings give. */
export function useParseOptions(mode: Mode): ParseOptions {
  const { quantitySeparator } = useAppSelector(selectSettings);
  return useMemo(
    () => ({ mode, quantitySeparator }),
    [mode, quantitySeparator],
  );
}
