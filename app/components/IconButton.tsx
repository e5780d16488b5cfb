import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, METRICS } from '@app/theme';

import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 26,
  isDisabled,
  style,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <PressableView
      accessibilityLabel={label}
      disabled={isDisabled}
      style={[styles.button, style]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={size} color={color} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: METRICS.touchTarget,
    justifyContent: 'center',
    width: METRICS.touchTarget,
  },
});
