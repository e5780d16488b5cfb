import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanResult } from '@app/data/scan';
import type { Verdict } from '@app/data/session';
import { usePalette } from '@app/hooks/usePalette';
import type { Tone } from '@app/theme';

import { ControlText } from './ControlText';
import { Icon, type IconName } from './Icon';

export type BadgeStatus = ScanResult | Verdict | 'ignored' | 'in_progress';

interface BadgeAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const BADGE_APPEARANCES: Record<BadgeStatus, BadgeAppearance> = {
  ok: { label: 'OK', icon: 'check-bold', tone: 'success' },
  duplicate: { label: 'DUPLICATE', icon: 'content-duplicate', tone: 'error' },
  not_on_list: { label: 'NOT ON LIST', icon: 'close-thick', tone: 'error' },
  over: { label: 'OVER', icon: 'arrow-up-bold', tone: 'warning' },
  ignored: { label: 'IGNORED', icon: 'eye-off', tone: 'quantity' },
  pass: { label: 'PASS', icon: 'check-bold', tone: 'success' },
  fail: { label: 'FAIL', icon: 'close-thick', tone: 'error' },
  in_progress: { label: 'IN PROGRESS', icon: 'play', tone: 'primary' },
};

/** A status as an icon, a word and a color together. */
export function StatusBadge({ status }: { status: BadgeStatus }): ReactElement {
  const palette = usePalette();
  const { label, icon, tone } = BADGE_APPEARANCES[status];
  return (
    <View
      style={[styles.badge, { backgroundColor: palette[`${tone}Container`] }]}
    >
      <Icon name={icon} size={14} color={tone} />
      <ControlText variant="badge" color={tone}>
        {label}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 7,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 5,
  },
});
