import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import {
  GroupedList,
  type GroupedListSection,
} from '@app/components/GroupedList';
import { LoadingState } from '@app/components/LoadingState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SearchField } from '@app/components/SearchField';
import { SectionFootnote } from '@app/components/SectionText';
import { formatLongDay, formatTime, groupByDay } from '@app/data/dates';
import { joinDetails } from '@app/data/formatting';
import { filterByQuery } from '@app/data/search';
import type { Session } from '@app/data/session';
import { useLoadedValue } from '@app/hooks/useLoadedValue';
import { useAppSelector } from '@app/redux/hooks';

import type { CodeMatch } from '../codeMatches';
import { CodeMatchRow } from '../components/CodeMatchRow';
import { CodeSearchStatus } from '../components/CodeSearchStatus';
import { SessionRow } from '../components/SessionRow';
import { useCodeSearch } from '../hooks/useCodeSearch';
import { selectSessions } from '../slice';

type HistoryRow = Session | CodeMatch;

function getRowKey(row: HistoryRow): string {
  return 'id' in row ? row.id : `${row.sessionId}:${row.code}`;
}

function renderRow(row: HistoryRow): ReactElement {
  if (!('id' in row)) {
    return <CodeMatchRow match={row} />;
  }
  const statusText = joinDetails(
    formatTime(row.startedAt),
    row.mode === 'serial' ? 'Serial' : 'Quantity',
    row.status === 'finished' && 'Finished',
  );
  const referenceText = joinDetails(
    row.recountOf !== null && 'Recount',
    row.reference,
  );
  const subtitle = referenceText
    ? `${statusText}\n${referenceText}`
    : statusText;
  return <SessionRow session={row} subtitle={subtitle} />;
}

function createDaySections(
  sessions: readonly Session[],
  query: string,
): GroupedListSection<HistoryRow>[] {
  const matchingSessions = filterByQuery(sessions, query, session => [
    session.checklistSnapshotName,
    session.reference,
    session.checkedBy,
    session.note,
  ]);
  return groupByDay(matchingSessions, session => session.startedAt).map(
    day => ({
      key: String(day.dayStartMs),
      title: formatLongDay(day.dayStartMs),
      rows: day.items,
    }),
  );
}

export function HistoryScreen(): ReactElement {
  const sessions = useAppSelector(selectSessions);
  const [query, setQuery] = useState('');
  const { search, cancelSearch, restartSearch } = useCodeSearch(query.trim());

  const { value: daySections } = useLoadedValue(
    useCallback(() => createDaySections(sessions, query), [sessions, query]),
  );
  const matches = search?.matches;
  const sections = useMemo(
    () => [
      { key: 'codes', title: 'Scanned codes', rows: matches ?? [] },
      ...(daySections ?? []),
    ],
    [matches, daySections],
  );

  if (sessions.length === 0) {
    return (
      <ScreenLayout title="History">
        <ScrollContent>
          <EmptyState
            icon="history"
            title="No checks yet"
            message="Start a check from the home screen. Its result and every scan are kept here."
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  if (daySections === null) {
    return (
      <ScreenLayout title="History">
        <LoadingState label="Loading the checks…" />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title="History"
      toolbar={
        <>
          <SearchField
            placeholder="List, reference or code"
            value={query}
            onChangeText={setQuery}
          />
          {search && (
            <CodeSearchStatus
              search={search}
              onCancel={cancelSearch}
              onRestart={restartSearch}
            />
          )}
        </>
      }
    >
      <GroupedList<HistoryRow>
        sections={sections}
        scrollResetKey={query}
        getRowKey={getRowKey}
        renderRow={renderRow}
        footer={
          search ? undefined : (
            <SectionFootnote text="Swipe or hold a check to delete it." />
          )
        }
        emptyState={
          search?.status === 'done' ? (
            <EmptyState
              icon="magnify"
              title="No checks match"
              message="Try part of a list name, a reference or a scanned code."
            />
          ) : undefined
        }
      />
    </ScreenLayout>
  );
}
