import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { Icon } from '@app/components/Icon';
import { truncateMiddle } from '@app/data/truncateMiddle';
import { useIsNarrowWindow } from '@app/hooks/useIsNarrowWindow';
import { FILL_COLORS, METRICS } from '@app/theme';

const MAX_VISIBLE_CODE_LENGTH = 22;

export interface ProblemText {
  title: string;
  code: string;
  detail?: string;
}

interface ProblemBannerProps extends ProblemText {
  onDismiss(): void;
}

export function ProblemBanner({
  title,
  code,
  detail,
  onDismiss,
}: ProblemBannerProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const visibleCode = truncateMiddle(code, MAX_VISIBLE_CODE_LENGTH);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={[title, visibleCode, detail, 'Dismiss']
        .filter(Boolean)
        .join(', ')}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
      onPress={() => onDismiss()}
    >
      {!isNarrow && <Icon name="alert-octagon" size={32} color="onFill" />}
      <View style={styles.texts}>
        <ControlText variant="headline" color="onFill">
          {title}
        </ControlText>
        <ControlText variant="code" color="onFill">
          {visibleCode}
        </ControlText>
        {detail !== undefined && (
          <ControlText variant="caption" color="onFill" numberOfLines={2}>
            {detail}
          </ControlText>
        )}
      </View>
      <View style={styles.dismissHint}>
        <Icon name="close" size={20} color="onFill" />
        {!isNarrow && (
          <ControlText variant="badge" color="onFill">
            Dismiss
          </ControlText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: FILL_COLORS.error,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 10,
    paddingLeft: METRICS.margin,
    paddingRight: 12,
    paddingVertical: 4,
  },
  pressed: { opacity: 0.8 },
  texts: { flex: 1 },
  dismissHint: { alignItems: 'center' },
});
