import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@app/theme';

import { AppText } from './AppText';

interface ScreenHeadingProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
}

/** A centered picture, title and subtitle at the top of a screen's content. */
export function ScreenHeading({
  picture,
  title,
  subtitle,
}: ScreenHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {picture}
      <AppText
        accessibilityRole="header"
        variant="largeTitle"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryText" style={styles.text}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingBottom: METRICS.gap },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginBottom: 2, marginTop: 10 },
});
