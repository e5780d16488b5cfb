import { useCallback, useEffect, useState } from 'react';

import type { OperatorError } from '@app/data/OperatorError';
import { toOperatorError } from '@app/data/toOperatorError';

import { waitForPaint } from './waitForPaint';

type Loader<Value> = () => Value | Promise<Value>;

interface Outcome<Value> {
  loadValue: Loader<Value>;
  value: Value | null;
  error: OperatorError | null;
}

export interface LoadedValue<Value> {
  /** The previous value stays here while a changed `loadValue` runs. */
  value: Value | null;
  error: OperatorError | null;
  isLoading: boolean;
  reloadValue(): void;
}

/** Runs the memoized `loadValue` after the next paint, and again whenever it changes. */
export function useLoadedValue<Value>(
  loadValue: Loader<Value>,
): LoadedValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const isLoading = outcome?.loadValue !== loadValue;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let isCancelled = false;
    async function runLoader(): Promise<void> {
      await waitForPaint();
      if (isCancelled) {
        return;
      }
      const nextOutcome: Outcome<Value> = {
        loadValue,
        value: null,
        error: null,
      };
      try {
        nextOutcome.value = await loadValue();
      } catch (error) {
        nextOutcome.error = toOperatorError(error);
      }
      if (!isCancelled) {
        setOutcome(nextOutcome);
      }
    }
    runLoader();
    return () => {
      isCancelled = true;
    };
  }, [isLoading, loadValue]);

  const reloadValue = useCallback(() => setOutcome(null), []);
  return {
    value: outcome?.value ?? null,
    error: outcome?.error ?? null,
    isLoading,
    reloadValue,
  };
}
