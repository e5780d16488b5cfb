import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { Mode } from '@app/data/checklist';
import { formatCount } from '@app/data/formatting';
import type { CameraFrame } from '@app/data/scan';
import { CameraFilter } from '@app/data/scanning/CameraFilter';
import { CameraPanel } from '@app/features/scanner/components/camera/CameraPanel';
import { CodeEntryField } from '@app/features/scanner/components/CodeEntryField';
import { ProblemBanner } from '@app/features/scanner/components/ProblemBanner';
import { HELD_LABEL_HINT } from '@app/features/scanner/components/scanMessages';
import { useKeepAwake } from '@app/features/scanner/hooks/useKeepAwake';
import { selectSettings } from '@app/features/settings/slice';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { useScanAppender } from '../../hooks/useScanAppender';
import { EntryRow } from '../EntryRow';

const INSTRUCTIONS: Record<Mode, string> = {
  serial: 'Each label becomes a line of the list.',
  quantity: 'Each label adds one unit to the list.',
};

interface AddByScanningProps {
  mode: Mode;
  initialText: string;
  /** Memoize it. */
  onChangeText(text: string): void;
  onDone(): void;
}

export function AddByScanning({
  mode,
  initialText,
  onChangeText,
  onDone,
}: AddByScanningProps): ReactElement {
  const { cooldownMs } = useAppSelector(selectSettings);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { addedEntries, problem, isFlashing, addValue, dismissProblem } =
    useScanAppender(mode, initialText, onChangeText);
  const [isLabelHeld, setIsLabelHeld] = useState(false);
  useKeepAwake();

  // Every code counts as unlisted here, so the filter confirms it and discards misreads.
  const filter = useMemo(
    () =>
      new CameraFilter({
        getCooldownMs: () => cooldownMs,
        findEntryCode: () => null,
        isIgnored: () => false,
      }),
    [cooldownMs],
  );
  const handleFrame = useCallback(
    (frame: CameraFrame) => {
      const { scan, isHeld } = filter.processFrame(frame);
      setIsLabelHeld(isHeld);
      if (scan) {
        addValue(scan.code);
      }
    },
    [filter, addValue],
  );
  const handlePausedChange = useCallback(
    (isPaused: boolean, timestampMs: number) =>
      isPaused ? filter.pause(timestampMs) : filter.resume(timestampMs),
    [filter],
  );

  const problemSignal = problem ? 'problem' : 'none';
  return (
    <ScreenLayout
      title="Add by scanning"
      hasHeader={false}
      footer={<ActionButton label="Done" icon="check" onPress={onDone} />}
    >
      <CameraPanel
        heading="Add by scanning"
        signal={isFlashing ? 'success' : problemSignal}
        isCollapsed={isKeyboardVisible}
        hint={isLabelHeld ? HELD_LABEL_HINT : undefined}
        banner={
          problem && <ProblemBanner {...problem} onDismiss={dismissProblem} />
        }
        onBack={onDone}
        onFrame={handleFrame}
        onPausedChange={handlePausedChange}
      />
      <View style={styles.list}>
        <GroupedList
          sections={[
            {
              key: 'added',
              title: `${formatCount(addedEntries.length, 'code')} scanned`,
              rows: addedEntries,
            },
          ]}
          getRowKey={entry => entry.code}
          renderRow={entry => <EntryRow entry={entry} mode={mode} />}
          emptyState={
            <EmptyState
              title="Nothing added yet"
              message={INSTRUCTIONS[mode]}
            />
          }
        />
      </View>
      <View
        style={[styles.entryBar, isKeyboardVisible && styles.aboveKeyboard]}
      >
        <CodeEntryField shouldBlurOnSubmit onSubmit={addValue} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  entryBar: {
    flexDirection: 'row',
    paddingHorizontal: METRICS.margin,
    paddingTop: METRICS.gap,
  },
  aboveKeyboard: { paddingBottom: METRICS.gap },
});
