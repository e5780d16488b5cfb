import { memo, type ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import type { Mode } from '@app/data/checklist';
import type { RemainingRow } from '@app/data/scanning/rows';

import { formatProgress } from './scanMessages';

function RemainingEntryRowView({
  row,
  mode,
}: {
  row: RemainingRow;
  mode: Mode;
}): ReactElement {
  return (
    <ListRow
      accessible
      title={row.code}
      titleVariant="code"
      subtitle={row.description}
      value={
        mode === 'quantity'
          ? formatProgress(row.counted, row.expectedQty)
          : undefined
      }
    />
  );
}

/** Memoized, so that a scan renders only the rows that it changes. */
export const RemainingEntryRow = memo(RemainingEntryRowView);
