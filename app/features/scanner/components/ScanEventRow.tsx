import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { Icon } from '@app/components/Icon';
import { PressableView } from '@app/components/PressableView';
import { BADGE_APPEARANCES, StatusBadge } from '@app/components/StatusBadge';
import type { Mode } from '@app/data/checklist';
import { formatTimeWithSeconds } from '@app/data/dates';
import { formatNumber, joinDetails } from '@app/data/formatting';
import type { ScanRow } from '@app/data/scanning/rows';
import { truncateMiddle } from '@app/data/truncateMiddle';
import { usePalette } from '@app/hooks/usePalette';
import { METRICS } from '@app/theme';

import { formatProgress } from './scanMessages';

/** The row's action menu shows a longer code in full. */
const MAX_VISIBLE_CODE_LENGTH = 32;

interface ScanEventRowProps {
  row: ScanRow;
  mode: Mode;
  hasQuantityButton: boolean;
  onPress(row: ScanRow): void;
  onEditQuantity(row: ScanRow): void;
}

function formatRowDetails(row: ScanRow, mode: Mode): string {
  const isCountedUnit = mode === 'quantity' && row.result !== 'not_on_list';
  return joinDetails(
    isCountedUnit
      ? formatProgress(row.countAfterScan, row.expectedQty)
      : formatTimeWithSeconds(row.scannedAt),
    row.carried ? 'earlier check' : row.source === 'manual' && 'typed',
    row.description,
  );
}

function ScanEventRowView({
  row,
  mode,
  hasQuantityButton,
  onPress,
  onEditQuantity,
}: ScanEventRowProps): ReactElement {
  const palette = usePalette();
  const status = row.ignored ? 'ignored' : row.result;
  const visibleCode = truncateMiddle(row.code, MAX_VISIBLE_CODE_LENGTH);
  const details = formatRowDetails(row, mode);
  return (
    <View style={styles.row}>
      <PressableView
        accessibilityLabel={`${visibleCode}, ${details}, ${BADGE_APPEARANCES[status].label}`}
        accessibilityHint="Shows the actions for this scan"
        style={styles.scan}
        onPress={() => onPress(row)}
      >
        <View style={styles.texts}>
          <ControlText variant="code">{visibleCode}</ControlText>
          <ControlText variant="detail" color="secondaryText" numberOfLines={2}>
            {details}
          </ControlText>
        </View>
        <StatusBadge status={status} />
      </PressableView>
      {hasQuantityButton && (
        <PressableView
          accessibilityLabel={`Change quantity, now ${formatNumber(row.quantity)}`}
          style={[
            styles.quantityButton,
            { backgroundColor: palette.primaryContainer },
          ]}
          onPress={() => onEditQuantity(row)}
        >
          <ControlText variant="label" color="primary">
            × {formatNumber(row.quantity)}
          </ControlText>
          <Icon name="pencil" size={15} color="primary" />
        </PressableView>
      )}
    </View>
  );
}

/** Memoized, so that a scan renders only the rows that it changes. */
export const ScanEventRow = memo(ScanEventRowView);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: METRICS.gap,
    paddingLeft: METRICS.margin,
    paddingRight: 12,
  },
  scan: {
    alignItems: 'center',
    columnGap: METRICS.gap,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 9,
    rowGap: 4,
  },
  texts: { flexBasis: 112, flexGrow: 1 },
  quantityButton: {
    alignItems: 'center',
    borderRadius: 10,
    flexDirection: 'row',
    gap: 4,
    minHeight: METRICS.touchTarget,
    paddingHorizontal: 10,
  },
});
