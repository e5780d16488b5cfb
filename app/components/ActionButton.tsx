import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { type ColorName, FILL_COLORS, METRICS } from '@app/theme';

import { ControlText } from './ControlText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

export type ButtonVariant =
  'primary' | 'success' | 'destructive' | 'tinted' | 'neutral';

interface ActionButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  style,
  onPress,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const colorsByVariant: Record<ButtonVariant, [string, ColorName]> = {
    primary: [FILL_COLORS.primary, 'onFill'],
    success: [FILL_COLORS.success, 'onFill'],
    destructive: [FILL_COLORS.error, 'onFill'],
    tinted: [palette.primaryContainer, 'primary'],
    neutral: [palette.controlFill, 'text'],
  };
  const [backgroundColor, contentColor] = colorsByVariant[variant];

  return (
    <PressableView
      accessibilityLabel={label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor }, style]}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <ControlText variant="headline" color={contentColor} style={styles.label}>
        {label}
      </ControlText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  // No flexGrow: in a column of automatic height, Yoga would give it all available height.
  button: {
    alignItems: 'center',
    borderRadius: 14,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: METRICS.buttonHeight,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
