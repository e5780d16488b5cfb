import type { ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import type { ChecklistEntry, Mode } from '@app/data/checklist';
import { formatNumber } from '@app/data/formatting';

interface EntryRowProps {
  entry: Omit<ChecklistEntry, 'lineNo'>;
  mode: Mode;
}

export function EntryRow({ entry, mode }: EntryRowProps): ReactElement {
  return (
    <ListRow
      accessible
      title={entry.code}
      titleVariant="code"
      subtitle={entry.description}
      value={
        mode === 'quantity' ? `× ${formatNumber(entry.expectedQty)}` : undefined
      }
    />
  );
}
