import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { Icon, type IconName } from '@app/components/Icon';
import { PressableView } from '@app/components/PressableView';
import { FILL_COLORS, METRICS } from '@app/theme';

interface CameraButtonProps {
  accessibilityLabel: string;
  icon?: IconName;
  text?: string;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
  onPress(): void;
}

/** A round or pill-shaped button over the camera picture. */
export function CameraButton({
  accessibilityLabel,
  icon,
  text,
  trailingIcon,
  isHighlighted = false,
  onPress,
}: CameraButtonProps): ReactElement {
  return (
    <PressableView
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        icon && text ? styles.pill : null,
        isHighlighted && styles.highlighted,
      ]}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={text ? 20 : 26} color="onFill" />}
      {text && (
        <ControlText
          variant="label"
          color="onFill"
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </ControlText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="onFill" />}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
    borderRadius: METRICS.touchTarget / 2,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    height: METRICS.touchTarget,
    justifyContent: 'center',
    minWidth: METRICS.touchTarget,
  },
  pill: { paddingHorizontal: 14 },
  highlighted: { backgroundColor: FILL_COLORS.warning },
  text: { flexShrink: 1, fontSize: 15 },
});
