import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { Icon, type IconName } from '@app/components/Icon';
import { METRICS } from '@app/theme';

import { useCameraLayout } from './useCameraLayout';

interface CameraMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the scan frame while there is no camera picture. `children` is its button. */
export function CameraMessage({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<CameraMessageProps>): ReactElement {
  const { scanFrame, isShortWindow } = useCameraLayout();
  return (
    <View style={[styles.container, { minHeight: scanFrame.height }]}>
      {!isShortWindow && <Icon name={icon} size={34} color="onFill" />}
      <ControlText
        accessibilityRole="header"
        variant="headline"
        color="onFill"
        style={styles.text}
      >
        {title}
      </ControlText>
      <ControlText
        variant="detail"
        color="onFill"
        style={[styles.text, styles.message]}
      >
        {message}
      </ControlText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 2,
    justifyContent: 'center',
    paddingHorizontal: METRICS.margin,
  },
  text: { textAlign: 'center' },
  message: { maxWidth: 320, opacity: 0.85 },
  action: { marginBottom: 4, marginTop: 6, minWidth: 180 },
});
