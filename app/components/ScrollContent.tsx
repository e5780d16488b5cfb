import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { METRICS } from '@app/theme';

/** The scrolling body of a screen, with the screen margins. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: METRICS.margin,
    paddingHorizontal: METRICS.margin,
  },
});
