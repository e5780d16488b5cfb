import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { formatDayAndTime } from '@app/data/dates';
import { formatCount, formatNumber, joinDetails } from '@app/data/formatting';
import { countDiscrepancies } from '@app/data/scanning/results';
import type { FinishedSession } from '@app/data/session';
import { useIsNarrowWindow } from '@app/hooks/useIsNarrowWindow';
import { FILL_COLORS, METRICS } from '@app/theme';

function formatOutcome({
  verdict,
  mode,
  entryCount,
  categoryCounts,
}: FinishedSession): string {
  if (verdict === 'fail') {
    return formatCount(
      countDiscrepancies(categoryCounts),
      'discrepancy',
      'discrepancies',
    );
  }
  const prefix = entryCount > 1 ? 'All ' : '';
  return mode === 'serial'
    ? `${prefix}${formatNumber(entryCount)} matched`
    : `${prefix}${formatCount(entryCount, 'line')} exact`;
}

export function VerdictBanner({
  session,
}: {
  session: FinishedSession;
}): ReactElement {
  const { rejectedLineCount, categoryCounts } = session;
  const isPass = session.verdict === 'pass';
  const isNarrow = useIsNarrowWindow();
  const icon = isPass ? 'check-circle' : 'close-circle';
  const details = [
    joinDetails(formatOutcome(session), formatDayAndTime(session.finishedAt)),
    rejectedLineCount > 0 &&
      `${formatCount(rejectedLineCount, 'rejected line was', 'rejected lines were')} not checked`,
    categoryCounts.ignored > 0 &&
      `${formatCount(categoryCounts.ignored, 'code was', 'codes were')} ignored`,
  ].filter(detail => detail !== false);

  return (
    <View
      accessible
      style={[
        styles.banner,
        { backgroundColor: FILL_COLORS[isPass ? 'success' : 'error'] },
      ]}
    >
      {!isNarrow && <Icon name={icon} size={46} color="onFill" />}
      <View style={styles.texts}>
        <View style={styles.verdict}>
          {isNarrow && <Icon name={icon} size={28} color="onFill" />}
          <AppText
            accessibilityRole="header"
            variant="largeTitle"
            color="onFill"
          >
            {isPass ? 'PASS' : 'FAIL'}
          </AppText>
        </View>
        {details.map(detail => (
          <AppText key={detail} variant="callout" color="onFill">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: METRICS.radius,
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: METRICS.margin,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
  verdict: { alignItems: 'center', flexDirection: 'row', gap: METRICS.gap },
});
