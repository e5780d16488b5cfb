import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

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
    // The whole row is a touch target. A screen reader gets the buttons inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.row}
      onPress={() => onPress(row)}
    >
      <PressableView
        accessibilityLabel={`${visibleCode}, ${details}, ${BADGE_APPEARANCES[status].label}`}
        accessibilityHint="Shows the actions for this scan"
        style={styles.texts}
        onPress={() => onPress(row)}
      >
        <ControlText variant="code">{visibleCode}</ControlText>
        <ControlText variant="detail" color="secondaryText" numberOfLines={2}>
          {details}
        </ControlText>
      </PressableView>
      <View style={styles.trailing}>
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
        <StatusBadge status={status} />
      </View>
    </Pressable>
  );
}

/** Memoized, so that a scan renders only the rows that it changes. */
export const ScanEventRow = memo(ScanEventRowView);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: METRICS.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: METRICS.margin,
    paddingRight: 12,
    paddingVertical: 5,
  },
  texts: { flexBasis: 112, flexGrow: 1, paddingVertical: 4 },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: METRICS.gap },
  quantityButton: {
    alignItems: 'center',
    borderRadius: 10,
    flexDirection: 'row',
    gap: 4,
    minHeight: METRICS.touchTarget,
    paddingHorizontal: 10,
  },
});
