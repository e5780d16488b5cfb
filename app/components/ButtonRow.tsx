import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { METRICS } from '@app/theme';

/** Sets buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: METRICS.gap },
});
