import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { type ColorName, METRICS } from '@app/theme';

import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';

/** The least width that a title with a subtitle keeps beside a trailing element. */
const MIN_TITLE_WIDTH = 132;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleVariant?: AppTextProps['variant'];
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Secondary text at the trailing edge. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({
  title,
  titleVariant,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  value,
  leading,
  trailing,
  hasChevron = true,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View
          style={[
            styles.titles,
            subtitle !== undefined && {
              flexBasis: MIN_TITLE_WIDTH * fontScale,
            },
          ]}
        >
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="detail" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? palette.controlFill : palette.surface },
      ]}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      {...accessibilityProps}
    >
      {content}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="secondaryText" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: METRICS.rowHeight,
    paddingHorizontal: METRICS.margin,
    paddingVertical: 9,
  },
  // The value and the trailing element wrap below the titles when they do not fit beside them.
  body: {
    alignItems: 'center',
    columnGap: METRICS.gap,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  value: { flexShrink: 1, maxWidth: '100%' },
  chevron: { marginLeft: -10, marginRight: -6, opacity: 0.6 },
});
