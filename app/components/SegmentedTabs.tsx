import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@app/hooks/useIsNarrowWindow';
import { usePalette } from '@app/hooks/usePalette';
import { METRICS } from '@app/theme';

import { ControlText } from './ControlText';
import { PressableView } from './PressableView';

export interface SegmentedTab<Key> {
  key: Key;
  label: string;
  isAlert?: boolean;
}

interface SegmentedTabsProps<Key> {
  tabs: readonly SegmentedTab<Key>[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function SegmentedTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      accessibilityRole="tablist"
      style={[styles.track, { backgroundColor: palette.controlFill }]}
    >
      {tabs.map(({ key, label, isAlert }) => (
        <PressableView
          key={key}
          accessibilityRole="tab"
          aria-selected={key === selectedKey}
          style={styles.tab}
          onPress={() => onSelect(key)}
        >
          <View
            style={[
              styles.indicator,
              key === selectedKey && {
                backgroundColor: palette.selectedSurface,
              },
            ]}
          >
            <ControlText
              variant="label"
              color={isAlert && key !== selectedKey ? 'error' : 'text'}
              numberOfLines={2}
              style={[styles.label, isNarrow && styles.narrowLabel]}
            >
              {label}
            </ControlText>
          </View>
        </PressableView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: METRICS.radius,
    flexDirection: 'row',
    paddingHorizontal: 3,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: METRICS.touchTarget,
    paddingVertical: 3,
  },
  indicator: {
    borderRadius: METRICS.radius - 3,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  label: { textAlign: 'center' },
  narrowLabel: { fontSize: 13 },
});
