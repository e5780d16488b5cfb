import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@app/theme';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  isLarge?: boolean;
  /** A text button at the trailing edge. */
  action?: ReactNode;
}

export function SectionTitle({
  title,
  isLarge = false,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.titleRow, isLarge && styles.largeTitleRow]}>
      <AppText
        accessibilityRole="header"
        variant={isLarge ? 'title' : 'overline'}
        color={isLarge ? 'text' : 'secondaryText'}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function SectionFootnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    paddingLeft: METRICS.margin,
  },
  largeTitleRow: { paddingLeft: 4 },
  title: { flex: 1, paddingBottom: METRICS.gap, paddingTop: 20 },
  // Puts the button's label on the title's baseline.
  action: { marginBottom: -6 },
  footnote: { paddingHorizontal: METRICS.margin, paddingTop: METRICS.gap },
});
