import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { IconButton } from '@app/components/IconButton';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { PressableView } from '@app/components/PressableView';
import { formatNumber } from '@app/data/formatting';
import { countLines } from '@app/data/textPages';
import { METRICS } from '@app/theme';

interface PageNavigatorProps {
  pages: readonly string[];
  pageIndex: number;
  onChange(pageIndex: number): void;
}

/** Steps through the pages of a long list, or jumps to one by its line numbers. */
export function PageNavigator({
  pages,
  pageIndex,
  onChange,
}: PageNavigatorProps): ReactElement {
  const { showActionMenu } = useOverlays();
  const rangeLabels = useMemo(() => {
    let lastLineNo = 0;
    return pages.map(page => {
      const firstLineNo = lastLineNo + 1;
      lastLineNo += countLines(page);
      return `Lines ${formatNumber(firstLineNo)}–${formatNumber(lastLineNo)}`;
    });
  }, [pages]);

  function showPageMenu(): void {
    showActionMenu({
      title: 'Go to',
      actions: rangeLabels.map((label, index) => ({
        label,
        icon: index === pageIndex ? 'radiobox-marked' : 'radiobox-blank',
        onSelect: () => onChange(index),
      })),
    });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous lines"
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <PressableView
        accessibilityHint="Shows the other lines"
        style={styles.range}
        onPress={showPageMenu}
      >
        <ControlText variant="label" color="primary">
          {rangeLabels[pageIndex]}
        </ControlText>
      </PressableView>
      <IconButton
        icon="chevron-right"
        label="Next lines"
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  range: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: METRICS.touchTarget,
  },
});
