import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedCell } from '@app/components/GroupedCell';
import { formatDayAndTime } from '@app/data/dates';
import { formatCount, formatNumber, joinDetails } from '@app/data/formatting';
import { countDiscrepancies } from '@app/data/scanning/results';
import type { FinishedSession } from '@app/data/session';
import { SessionRow } from '@app/features/history/components/SessionRow';
import { selectSessions } from '@app/features/history/slice';
import { useAppSelector } from '@app/redux/hooks';

const RECENT_CHECK_COUNT = 3;

function formatOutcome(session: FinishedSession): string {
  if (session.verdict === 'fail') {
    return formatCount(
      countDiscrepancies(session.categoryCounts),
      'differs',
      'differ',
    );
  }
  return session.mode === 'serial'
    ? `${formatNumber(session.entryCount)} matched`
    : formatCount(session.entryCount, 'line');
}

export function RecentChecks(): ReactElement {
  const sessions = useAppSelector(selectSessions);
  const recentSessions = useMemo(
    () =>
      sessions
        .filter(session => session.status === 'finished')
        .slice(0, RECENT_CHECK_COUNT),
    [sessions],
  );

  if (recentSessions.length === 0) {
    return (
      <GroupedCell isFirst isLast>
        <EmptyState
          title="No finished checks yet"
          message="Choose a mode, load a list and scan. The result appears here."
        />
      </GroupedCell>
    );
  }
  return (
    <View>
      {recentSessions.map((session, index) => (
        <GroupedCell
          key={session.id}
          isFirst={index === 0}
          isLast={index === recentSessions.length - 1}
        >
          <SessionRow
            session={session}
            subtitle={joinDetails(
              formatDayAndTime(session.startedAt),
              formatOutcome(session),
            )}
          />
        </GroupedCell>
      ))}
    </View>
  );
}
