import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ControlText } from '@app/components/ControlText';
import { Icon } from '@app/components/Icon';
import { PressableView } from '@app/components/PressableView';
import { ProgressBar } from '@app/components/ProgressBar';
import { formatCount, formatNumber } from '@app/data/formatting';
import { getCompletedFraction } from '@app/data/scanTotals';
import type { Session } from '@app/data/session';
import { usePalette } from '@app/hooks/usePalette';
import { useAppSelector } from '@app/redux/hooks';
import { FILL_COLORS, METRICS } from '@app/theme';

interface ResumeBannerProps {
  session: Session;
  onPress(): void;
}

export function ResumeBanner({
  session,
  onPress,
}: ResumeBannerProps): ReactElement {
  const palette = usePalette();
  const totals = useAppSelector(state => state.scanner.totals);
  const isReady = useAppSelector(state => state.scanner.status === 'ready');
  const scannedText = formatNumber(totals.scannedUnitCount);
  const progressText =
    session.mode === 'serial'
      ? `${scannedText} of ${formatNumber(session.entryCount)} matched`
      : `${scannedText} of ${formatCount(session.unitCount, 'unit')} scanned`;
  const statusText = isReady ? progressText : 'Could not be opened';

  return (
    // The whole banner is a touch target. A screen reader gets the button inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.banner}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="badge" color="onFill">
            IN PROGRESS
          </AppText>
          <AppText variant="title" color="onFill">
            {session.checklistSnapshotName}
          </AppText>
          <AppText variant="callout" color="onFill">
            {statusText}
          </AppText>
        </View>
        <PressableView
          accessibilityLabel={`Resume ${session.checklistSnapshotName}, ${statusText}`}
          style={[styles.resumeButton, { backgroundColor: palette.onFill }]}
          onPress={onPress}
        >
          <Icon name="play" color="primaryOnWhite" />
          <ControlText variant="headline" color="primaryOnWhite">
            Resume
          </ControlText>
        </PressableView>
      </View>
      {isReady && (
        <ProgressBar
          label="Check progress"
          fraction={getCompletedFraction(totals)}
          color="onFill"
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: FILL_COLORS.primary,
    borderRadius: METRICS.radius,
    gap: 12,
    marginTop: METRICS.gap,
    padding: METRICS.margin,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
  },
  texts: { flexGrow: 100, flexShrink: 1, maxWidth: '100%' },
  resumeButton: {
    alignItems: 'center',
    borderRadius: 14,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 4,
    justifyContent: 'center',
    minHeight: METRICS.touchTarget,
    paddingLeft: 12,
    paddingRight: 16,
  },
});
