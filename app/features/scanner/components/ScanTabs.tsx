import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedTabs } from '@app/components/SegmentedTabs';
import { formatNumber } from '@app/data/formatting';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { setScanListFilter } from '../scanThunks';

export function ScanTabs(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedTab = useAppSelector(state => state.scanner.tab);
  const { remainingEntryCount, problemCount } = useAppSelector(
    state => state.scanner.totals,
  );
  return (
    <View style={styles.tabs}>
      <SegmentedTabs
        tabs={[
          { key: 'recent', label: 'Recent' },
          {
            key: 'remaining',
            label: `Remaining ${formatNumber(remainingEntryCount)}`,
          },
          {
            key: 'problems',
            label: `Problems ${formatNumber(problemCount)}`,
            isAlert: problemCount > 0,
          },
        ]}
        selectedKey={selectedTab}
        onSelect={tab => dispatch(setScanListFilter({ tab }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: METRICS.margin },
});
