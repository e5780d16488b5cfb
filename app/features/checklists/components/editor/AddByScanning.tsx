import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { IconButton } from '@app/components/IconButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { Mode } from '@app/data/checklist';
import { formatCount } from '@app/data/formatting';
import { CodeEntryField } from '@app/features/scanner/components/CodeEntryField';
import { InputModePanel } from '@app/features/scanner/components/InputModePanel';
import { ProblemBanner } from '@app/features/scanner/components/ProblemBanner';
import { TapScanButton } from '@app/features/scanner/components/TapScanButton';
import { useKeepAwake } from '@app/features/scanner/hooks/useKeepAwake';
import { selectSettings } from '@app/features/settings/slice';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { useListlessCameraFilter } from '../../hooks/useListlessCameraFilter';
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
  const isTapMode = useAppSelector(selectSettings).inputMode === 'tap';
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isTyping, setIsTyping] = useState(false);
  const {
    addedEntries,
    scanCount,
    problem,
    isFlashing,
    addScan,
    dismissProblem,
  } = useScanAppender(mode, initialText, onChangeText);
  const { requestScan, ...cameraProps } = useListlessCameraFilter(addScan);
  const addTypedCode = (code: string): void =>
    addScan({ code, symbology: null });
  useKeepAwake();

  const problemSignal = problem ? 'problem' : 'none';
  return (
    <ScreenLayout
      title="Add by scanning"
      hasHeader={false}
      footer={
        <View style={styles.buttons}>
          {isTapMode && (
            <TapScanButton lastScan={scanCount} onRequestScan={requestScan} />
          )}
          <ActionButton
            label="Done"
            icon="check"
            variant={isTapMode ? 'neutral' : 'primary'}
            style={styles.doneButton}
            onPress={onDone}
          />
        </View>
      }
    >
      <InputModePanel
        {...cameraProps}
        heading="Add by scanning"
        signal={isFlashing ? 'success' : problemSignal}
        isCollapsed={isKeyboardVisible}
        isTyping={isTyping}
        banner={
          problem && <ProblemBanner {...problem} onDismiss={dismissProblem} />
        }
        onBack={onDone}
        onKeyboardScan={addTypedCode}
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
          scrollResetKey={String(scanCount)}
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
        <CodeEntryField onSubmit={addTypedCode} onTypingChange={setIsTyping} />
        {isKeyboardVisible && (
          <IconButton
            icon="keyboard-close"
            label="Hide the keyboard"
            onPress={Keyboard.dismiss}
          />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: METRICS.gap },
  doneButton: { flexGrow: 1 },
  list: { flex: 1 },
  entryBar: {
    flexDirection: 'row',
    paddingHorizontal: METRICS.margin,
    paddingTop: METRICS.gap,
  },
  aboveKeyboard: { paddingBottom: METRICS.gap },
});
