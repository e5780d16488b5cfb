import { useEffect, useRef, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import type { CodeMatch } from '../codeMatches';
import { searchScannedCode } from '../searchThunks';
import { selectSessions } from '../slice';

/** The pause in typing after which the scan logs are read. */
const SEARCH_DELAY_MS = 350;

export interface CodeSearchState {
  status: 'searching' | 'done' | 'cancelled' | 'failed';
  fraction: number;
  matches: CodeMatch[];
  damagedSessionCount: number;
  isTruncated: boolean;
}

const STARTED_SEARCH: CodeSearchState = {
  status: 'searching',
  fraction: 0,
  matches: [],
  damagedSessionCount: 0,
  isTruncated: false,
};

interface CodeSearchControls {
  /** `null` while `query` is empty. */
  search: CodeSearchState | null;
  cancelSearch(): void;
  restartSearch(): void;
}

/** Searches the scan logs for `query`, and starts again whenever it or the sessions change. */
export function useCodeSearch(query: string): CodeSearchControls {
  const dispatch = useAppDispatch();
  const sessions = useAppSelector(selectSessions);
  const [search, setSearch] = useState(STARTED_SEARCH);
  const [restartCount, setRestartCount] = useState(0);
  const abortController = useRef<AbortController>(null);

  useEffect(() => {
    setSearch(STARTED_SEARCH);
    if (query === '') {
      return undefined;
    }
    const controller = new AbortController();
    abortController.current = controller;
    const matches: CodeMatch[] = [];

    function updateSearch(changes: Partial<CodeSearchState>): void {
      if (!controller.signal.aborted) {
        setSearch(current => ({
          ...current,
          ...changes,
          matches:
            current.matches.length === matches.length
              ? current.matches
              : [...matches],
        }));
      }
    }

    async function runSearch(): Promise<void> {
      try {
        const summary = await dispatch(
          searchScannedCode({
            query,
            signal: controller.signal,
            onMatch: match => matches.push(match),
            onProgress: fraction => updateSearch({ fraction }),
          }),
        );
        updateSearch({ ...summary, status: 'done' });
      } catch {
        updateSearch({ status: 'failed' });
      }
    }

    const timer = setTimeout(runSearch, SEARCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, query, restartCount, sessions]);

  return {
    search: query === '' ? null : search,
    cancelSearch() {
      abortController.current?.abort();
      setSearch(current => ({ ...current, status: 'cancelled' }));
    },
    restartSearch: () => setRestartCount(count => count + 1),
  };
}
