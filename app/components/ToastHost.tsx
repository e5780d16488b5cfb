import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { DARK_PALETTE, FILL_COLORS, METRICS } from '@app/theme';

import { ControlText } from './ControlText';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS = 2500;

type ToastTone = 'error' | 'success';

function ToastPill({
  tone,
  text,
}: {
  tone: ToastTone;
  text?: string;
}): ReactElement | null {
  if (text === undefined) {
    return null;
  }
  return (
    <View style={[styles.pill, { borderColor: FILL_COLORS[tone] }]}>
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'check-circle'}
        size={20}
        color="onFill"
      />
      <ControlText
        variant="label"
        color="onFill"
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </ControlText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1 }) => <ToastPill tone="error" text={text1} />,
  success: ({ text1 }) => <ToastPill tone="success" text={text1} />,
};

/** Shows `text` over the header, and announces it to a screen reader. */
export function showToast(tone: ToastTone, text: string): void {
  Toast.show({ type: tone, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 4}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  // The margins leave the header's buttons uncovered.
  pill: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: DARK_PALETTE.controlFill,
    borderRadius: METRICS.touchTarget / 2,
    borderWidth: 2,
    flexDirection: 'row',
    gap: METRICS.gap,
    justifyContent: 'center',
    marginHorizontal: 64,
    minHeight: METRICS.touchTarget,
    paddingHorizontal: 14,
  },
  text: { flexShrink: 1 },
});
