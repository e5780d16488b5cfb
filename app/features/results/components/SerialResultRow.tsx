import { memo, type ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { formatCount, joinDetails } from '@app/data/formatting';
import type { ResultLine } from '@app/data/session';

import { CATEGORY_APPEARANCES } from './categoryAppearances';

function SerialResultRowView({ line }: { line: ResultLine }): ReactElement {
  const { icon, tone } = CATEGORY_APPEARANCES[line.category];
  const scanText =
    line.counted > 1 && `Scanned ${formatCount(line.counted, 'time')}`;
  return (
    <ListRow
      accessible
      title={line.code}
      titleVariant="code"
      subtitle={
        joinDetails(
          line.description,
          scanText,
          line.carried && 'Carried over',
        ) || undefined
      }
      leading={<Icon name={icon} color={tone} />}
    />
  );
}

/** Memoized, so that a keystroke or a tab change does not render it again. */
export const SerialResultRow = memo(SerialResultRowView);
