import { memo, type ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import { StatusBadge } from '@app/components/StatusBadge';
import { formatDayAndTime, toMidSentenceDate } from '@app/data/dates';
import { formatCount, joinDetails } from '@app/data/formatting';
import { useAppSelector } from '@app/redux/hooks';

import type { CodeMatch } from '../codeMatches';
import { useSessionActions } from '../hooks/useSessionActions';
import { selectSessionById } from '../slice';

/** Shows in which check a code was scanned, and when. */
function CodeMatchRowView({
  match,
}: {
  match: CodeMatch;
}): ReactElement | null {
  const session = useAppSelector(state =>
    selectSessionById(state, match.sessionId),
  );
  const { openSession } = useSessionActions();
  if (!session) {
    return null;
  }
  const scanText = joinDetails(
    `Scanned ${toMidSentenceDate(formatDayAndTime(match.scannedAt))}`,
    match.scanCount > 1 && formatCount(match.scanCount, 'scan'),
    match.undone && 'undone',
  );
  return (
    <ListRow
      title={match.code}
      titleVariant="code"
      subtitle={`${joinDetails(session.checklistSnapshotName, session.reference)}\n${scanText}`}
      trailing={<StatusBadge status={session.verdict ?? 'in_progress'} />}
      onPress={() => openSession(session)}
    />
  );
}

/** Memoized, so that the progress of a search does not render it again. */
export const CodeMatchRow = memo(CodeMatchRowView);
