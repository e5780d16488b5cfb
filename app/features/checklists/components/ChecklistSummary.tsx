import { type ReactElement } from 'react';

import { ListSection } from '@app/components/ListSection';
import { MODE_TONES, ModeTile } from '@app/components/ModeTile';
import { NoticeRow } from '@app/components/NoticeRow';
import { ScreenHeading } from '@app/components/ScreenHeading';
import { SummaryTile, SummaryTileGrid } from '@app/components/SummaryTile';
import type { Checklist } from '@app/data/checklist';
import { formatCount, MODE_NAMES } from '@app/data/formatting';

function ExpectedTotals({ checklist }: { checklist: Checklist }): ReactElement {
  const tone = MODE_TONES[checklist.mode];
  const isSerial = checklist.mode === 'serial';
  return (
    <SummaryTileGrid>
      <SummaryTile
        icon="format-list-bulleted"
        tone={tone}
        label={isSerial ? 'Serial numbers expected' : 'Codes'}
        count={checklist.entryCount}
      />
      {!isSerial && (
        <SummaryTile
          icon="cube-outline"
          tone={tone}
          label="Units expected"
          count={checklist.unitCount}
        />
      )}
    </SummaryTileGrid>
  );
}

/** A checklist's name, mode, expected totals and rejected line count. */
export function ChecklistSummary({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const { mode, rejectedLineCount } = checklist;
  return (
    <>
      <ScreenHeading
        picture={<ModeTile mode={mode} size={68} />}
        title={checklist.name}
        subtitle={MODE_NAMES[mode]}
      />
      <ExpectedTotals checklist={checklist} />
      {rejectedLineCount > 0 && (
        <ListSection>
          <NoticeRow
            text={`${formatCount(rejectedLineCount, 'rejected line is', 'rejected lines are')} not in this check`}
          />
        </ListSection>
      )}
    </>
  );
}
