import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { METRICS } from '@app/theme';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
}

/** The slice of an inset card behind one row: corners at the ends, a separator between. */
export function GroupedCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<GroupedCellProps>): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: palette.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && (
        <View
          style={[styles.separator, { backgroundColor: palette.separator }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: METRICS.radius,
    borderTopRightRadius: METRICS.radius,
  },
  last: {
    borderBottomLeftRadius: METRICS.radius,
    borderBottomRightRadius: METRICS.radius,
  },
  separator: {
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    left: METRICS.margin,
    position: 'absolute',
    right: 0,
  },
});
