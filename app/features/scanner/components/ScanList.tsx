import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { TextButton } from '@app/components/TextButton';
import type { Mode } from '@app/data/checklist';
import type { ScanRow } from '@app/data/scanning/rows';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { useScanRowActions } from '../hooks/useScanRowActions';
import { loadMoreScanRows, restoreCode } from '../scanThunks';
import { RemainingEntryRow } from './RemainingEntryRow';
import { ScanEventRow } from './ScanEventRow';

const EMPTY_TEXTS = {
  recent: {
    title: 'Nothing scanned yet',
    message: 'Scan a label, or type its code.',
  },
  remaining: {
    title: 'Nothing remains',
    message: 'Everything on the list is scanned.',
  },
  problems: { title: 'No problems', message: 'Flagged scans appear here.' },
  search: {
    title: 'No codes match',
    message: 'Try part of a code, or another tab.',
  },
};

interface ScanListProps {
  mode: Mode;
  /** Memoize it. */
  onEditQuantity(row: ScanRow): void;
}

function IgnoredCodes(): ReactElement | null {
  const dispatch = useAppDispatch();
  const ignoredCodes = useAppSelector(state => state.scanner.ignoredCodes);
  if (ignoredCodes.length === 0) {
    return null;
  }
  return (
    <ListSection title="Ignored in this check">
      {ignoredCodes.map(code => (
        <ListRow
          key={code}
          title={code}
          titleVariant="code"
          trailing={
            <TextButton
              label="Restore"
              onPress={() => dispatch(restoreCode(code))}
            />
          }
        />
      ))}
    </ListSection>
  );
}

/** The rows of the selected tab. The store holds one page of them, extended at the end of the list. */
export function ScanList({
  mode,
  onEditQuantity,
}: ScanListProps): ReactElement {
  const dispatch = useAppDispatch();
  const tab = useAppSelector(state => state.scanner.tab);
  const query = useAppSelector(state => state.scanner.query.trim());
  const scanRows = useAppSelector(state => state.scanner.scanRows);
  const remainingRows = useAppSelector(state => state.scanner.remainingRows);
  const showRowActions = useScanRowActions(mode, onEditQuantity);
  const listProps = {
    emptyState: <EmptyState {...EMPTY_TEXTS[query === '' ? tab : 'search']} />,
    onEndReached: () => dispatch(loadMoreScanRows()),
  };

  if (tab === 'remaining') {
    return (
      <GroupedList
        key={tab}
        sections={[{ key: tab, rows: remainingRows }]}
        scrollResetKey={query}
        getRowKey={row => row.code}
        renderRow={row => <RemainingEntryRow row={row} mode={mode} />}
        {...listProps}
      />
    );
  }
  return (
    <GroupedList
      key={tab}
      sections={[{ key: tab, rows: scanRows }]}
      // A new scan must come into view.
      scrollResetKey={`${query}:${scanRows[0]?.index}`}
      getRowKey={row => String(row.index)}
      renderRow={(row, index) => (
        <ScanEventRow
          row={row}
          mode={mode}
          hasQuantityButton={
            mode === 'quantity' && (index === 0 || row.quantity > 1)
          }
          onPress={showRowActions}
          onEditQuantity={onEditQuantity}
        />
      )}
      footer={tab === 'problems' ? <IgnoredCodes /> : undefined}
      {...listProps}
    />
  );
}
