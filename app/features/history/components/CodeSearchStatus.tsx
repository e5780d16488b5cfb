import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { ProgressBar } from '@app/components/ProgressBar';
import { TextButton } from '@app/components/TextButton';
import { formatCount } from '@app/data/formatting';
import { METRICS } from '@app/theme';

import type { CodeSearchState } from '../hooks/useCodeSearch';

function formatSearchStatus(search: CodeSearchState): string {
  switch (search.status) {
    case 'searching':
      return 'Searching scanned codes…';
    case 'cancelled':
      return 'Search stopped before the older checks.';
    case 'failed':
      return 'Could not read the scans.';
    case 'done':
      return [
        search.isTruncated
          ? `Showing the newest ${formatCount(search.matches.length, 'match', 'matches')}. Type more of the code.`
          : `${formatCount(search.matches.length, 'match', 'matches')} among scanned codes.`,
        search.damagedSessionCount > 0 &&
          `${formatCount(search.damagedSessionCount, 'damaged check')} could not be searched.`,
      ]
        .filter(Boolean)
        .join(' ');
  }
}

interface CodeSearchStatusProps {
  search: CodeSearchState;
  onCancel(): void;
  onRestart(): void;
}

export function CodeSearchStatus({
  search,
  onCancel,
  onRestart,
}: CodeSearchStatusProps): ReactElement {
  const isSearching = search.status === 'searching';
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <ControlText variant="detail" color="secondaryText">
          {formatSearchStatus(search)}
        </ControlText>
        {isSearching && (
          <ProgressBar label="Search progress" fraction={search.fraction} />
        )}
      </View>
      {isSearching && <TextButton label="Cancel" onPress={onCancel} />}
      {!isSearching && search.status !== 'done' && (
        <TextButton label="Search again" onPress={onRestart} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: METRICS.touchTarget,
    paddingLeft: 4,
  },
  status: { flex: 1, gap: 4 },
});
