import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { Icon } from '@app/components/Icon';
import { ProgressBar } from '@app/components/ProgressBar';
import type { Mode } from '@app/data/checklist';
import { formatNumber } from '@app/data/formatting';
import { getCompletedFraction, isCheckComplete } from '@app/data/scanTotals';
import { useIsNarrowWindow } from '@app/hooks/useIsNarrowWindow';
import { useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { useCameraLayout } from './camera/useCameraLayout';

/** From this many units on, the two counters use a smaller font or shorter labels to stay on one line. */
const COMPACT_UNIT_COUNT = 1000;

interface CounterProps {
  count: number;
  label: string;
  isCompact: boolean;
}

function Counter({ count, label, isCompact }: CounterProps): ReactElement {
  return (
    <ControlText
      adjustsFontSizeToFit
      variant={isCompact ? 'title' : 'display'}
      numberOfLines={1}
      style={styles.counter}
    >
      {formatNumber(count)}
      <ControlText
        variant={isCompact ? 'caption' : 'callout'}
        color="secondaryText"
        style={styles.counterLabel}
      >
        {` ${label}`}
      </ControlText>
    </ControlText>
  );
}

export function ScanCounters({ mode }: { mode: Mode }): ReactElement {
  const totals = useAppSelector(state => state.scanner.totals);
  const { isShortWindow } = useCameraLayout();
  const { scannedUnitCount, distinctCodeCount } = totals;
  const isCompact =
    isShortWindow ||
    (mode === 'quantity' && scannedUnitCount >= COMPACT_UNIT_COUNT);
  const hasShortLabels =
    useIsNarrowWindow() && scannedUnitCount >= COMPACT_UNIT_COUNT;

  function formatLabel(adjective: string, noun: string, count: number): string {
    const nounText = count === 1 ? noun : `${noun}s`;
    return hasShortLabels ? nounText : `${adjective} ${nounText}`;
  }

  return (
    <View style={styles.container}>
      <View style={[styles.counters, isShortWindow && styles.shortCounters]}>
        {mode === 'serial' ? (
          <Counter
            count={scannedUnitCount}
            label={`/ ${formatNumber(totals.entryCount)} matched`}
            isCompact={isCompact}
          />
        ) : (
          <>
            <Counter
              count={scannedUnitCount}
              label={formatLabel('scanned', 'unit', scannedUnitCount)}
              isCompact={isCompact}
            />
            <Counter
              count={distinctCodeCount}
              label={formatLabel('distinct', 'code', distinctCodeCount)}
              isCompact={isCompact}
            />
          </>
        )}
      </View>
      <View style={styles.progress}>
        {isCheckComplete(totals) ? (
          <View style={styles.completeRow}>
            <Icon name="check-circle" size={18} color="success" />
            <ControlText variant="label" color="success" numberOfLines={1}>
              Everything is in. Tap Finish.
            </ControlText>
          </View>
        ) : (
          <ProgressBar
            label="Check progress"
            fraction={getCompletedFraction(totals)}
          />
        )}
      </View>
    </View>
  );
}

// Fixed heights keep the layout still when the font or the progress row changes.
const styles = StyleSheet.create({
  container: { paddingHorizontal: METRICS.margin + 4 },
  counters: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: METRICS.gap,
    height: 54,
    justifyContent: 'space-between',
  },
  shortCounters: { height: 34 },
  counter: { flexShrink: 1 },
  counterLabel: { lineHeight: undefined },
  progress: { height: 26, justifyContent: 'center' },
  completeRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
