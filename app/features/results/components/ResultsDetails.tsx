import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { formatDayAndTime } from '@app/data/dates';
import { formatNumber, MODE_NAMES } from '@app/data/formatting';
import type { FinishedSession } from '@app/data/session';

import {
  formatRecountLabel,
  useResultsActions,
} from '../hooks/useResultsActions';

/** The recount offer and the session's details below the result lines. */
export function ResultsDetails({
  session,
}: {
  session: FinishedSession;
}): ReactElement {
  const { confirmRecount, editNote } = useResultsActions(session);
  return (
    <View>
      {session.verdict === 'fail' && (
        <ListSection>
          <ListRow
            title={formatRecountLabel(session)}
            titleColor="primary"
            leading={<IconTile icon="refresh" fill="primary" />}
            onPress={confirmRecount}
          />
        </ListSection>
      )}
      <ListSection title="Details">
        <ListRow title="Mode" value={MODE_NAMES[session.mode]} />
        <ListRow title="Started" value={formatDayAndTime(session.startedAt)} />
        {session.recountOf && (
          <ListRow
            title="Recount of"
            value={formatDayAndTime(session.recountOf.startedAt)}
          />
        )}
        {session.reference !== '' && (
          <ListRow title="Reference" value={session.reference} />
        )}
        {session.checkedBy !== '' && (
          <ListRow title="Checked by" value={session.checkedBy} />
        )}
        {session.undoneScanCount > 0 && (
          <ListRow
            title="Undone scans"
            value={formatNumber(session.undoneScanCount)}
          />
        )}
        {session.note === '' ? (
          <ListRow title="Add a note" titleColor="primary" onPress={editNote} />
        ) : (
          <ListRow title="Note" subtitle={session.note} onPress={editNote} />
        )}
      </ListSection>
    </View>
  );
}
