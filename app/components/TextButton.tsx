import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { METRICS } from '@app/theme';

import type { AppTextProps } from './AppText';
import { ControlText } from './ControlText';
import { PressableView } from './PressableView';

interface TextButtonProps {
  label: string;
  variant?: AppTextProps['variant'];
  isDisabled?: boolean;
  onPress(): void;
}

export function TextButton({
  label,
  variant,
  isDisabled,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <PressableView
      accessibilityLabel={label}
      disabled={isDisabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <ControlText variant={variant} color="primary">
        {label}
      </ControlText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: METRICS.touchTarget,
    minWidth: METRICS.touchTarget,
    paddingHorizontal: 12,
  },
});
