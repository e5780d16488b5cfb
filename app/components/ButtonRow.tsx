import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@app/theme';

/** Sets buttons side by side, and stacks them when their labels do not fit or `isStacked` is set. */
export function ButtonRow({
  isStacked = false,
  children,
}: PropsWithChildren<{ isStacked?: boolean }>): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, button => (
        <View style={isStacked ? styles.fullWidthCell : styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: METRICS.gap },
  cell: { flexGrow: 1, maxWidth: '100%' },
  fullWidthCell: { width: '100%' },
});
