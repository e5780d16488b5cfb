import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { PendingState } from '@app/components/PendingState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SearchField } from '@app/components/SearchField';
import { formatCount } from '@app/data/formatting';
import { filterByQuery } from '@app/data/search';
import { useLoadedValue } from '@app/hooks/useLoadedValue';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { EntryRow } from '../components/EntryRow';
import { selectChecklistById } from '../slice';
import { loadChecklistEntries } from '../thunks';

export function ListEntriesScreen({
  route,
}: ScreenProps<'ListEntries'>): ReactElement {
  const { checklistId } = route.params;
  const dispatch = useAppDispatch();
  const checklist = useAppSelector(state =>
    selectChecklistById(state, checklistId),
  );
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const loadedEntries = useLoadedValue(
    useCallback(
      () => dispatch(loadChecklistEntries(checklistId)),
      [dispatch, checklistId],
    ),
  );
  const entries = loadedEntries.value;
  const sections = useMemo(() => {
    const rows = filterByQuery(entries ?? [], deferredQuery, entry => [
      entry.code,
      entry.description,
    ]);
    return [
      {
        key: 'entries',
        title: formatCount(rows.length, 'entry', 'entries'),
        rows,
      },
    ];
  }, [entries, deferredQuery]);

  if (!checklist || !entries) {
    return (
      <ScreenLayout title="Entries">
        <PendingState
          loaded={loadedEntries}
          loadingLabel="Loading the entries…"
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title="Entries"
      toolbar={
        <SearchField
          placeholder="Code or description"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <GroupedList
        sections={sections}
        scrollResetKey={deferredQuery}
        getRowKey={entry => entry.code}
        renderRow={entry => <EntryRow entry={entry} mode={checklist.mode} />}
        emptyState={
          <EmptyState
            icon="magnify"
            title="No codes match"
            message="Try part of a code or a description."
          />
        }
      />
    </ScreenLayout>
  );
}
