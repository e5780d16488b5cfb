import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { METRICS, type Tone } from '@app/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** Without an icon the state is compact, for use below other content. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** Says why there is nothing to show and what to do next. `children` are its buttons. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      {icon && (
        <View
          style={[
            styles.iconBackground,
            { backgroundColor: palette[`${tone}Container`] },
          ]}
        >
          <Icon name={icon} size={46} color={tone} />
        </View>
      )}
      <AppText
        accessibilityRole="header"
        variant={icon ? 'title' : 'headline'}
        style={styles.text}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="callout" color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: METRICS.margin,
    paddingVertical: 20,
  },
  iconBackground: {
    alignItems: 'center',
    borderRadius: 24,
    height: 88,
    justifyContent: 'center',
    marginBottom: 10,
    width: 88,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { gap: METRICS.gap, marginTop: 14, minWidth: 200 },
});
