import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '@app/data/formatting';
import { usePalette } from '@app/hooks/usePalette';
import { METRICS, type Tone } from '@app/theme';

import { AppText } from './AppText';
import { ControlText } from './ControlText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

/** Longer numbers use a smaller font to fit the tile. */
const MAX_LARGE_NUMBER = 9_999;
/** From this font scale on, the tiles stand in one column. */
const SINGLE_COLUMN_FONT_SCALE = 1.35;

interface SummaryTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  onPress?(): void;
}

/** A count with its label. A count of zero is gray. */
export function SummaryTile({
  icon,
  tone,
  label,
  count,
  onPress,
}: SummaryTileProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? PressableView : View;
  return (
    <Container
      accessible
      accessibilityRole={onPress ? 'button' : 'summary'}
      accessibilityLabel={`${label}: ${formatNumber(count)}`}
      style={[
        styles.tile,
        { backgroundColor: palette.surface },
        fontScale >= SINGLE_COLUMN_FONT_SCALE && styles.fullWidthTile,
      ]}
      onPress={onPress}
    >
      <AppText variant="callout" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.topRow}>
        <Icon
          name={icon}
          size={26}
          color={count === 0 ? 'secondaryText' : tone}
        />
        <ControlText
          variant={count > MAX_LARGE_NUMBER ? 'title' : 'largeTitle'}
          color={count === 0 ? 'secondaryText' : 'text'}
        >
          {formatNumber(count)}
        </ControlText>
      </View>
    </Container>
  );
}

/** Arranges summary tiles in two columns. */
export function SummaryTileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: METRICS.gap,
    paddingTop: METRICS.gap,
  },
  tile: {
    borderRadius: METRICS.radius,
    flexBasis: '40%',
    // The label is read first, and shown below the count.
    flexDirection: 'column-reverse',
    flexGrow: 1,
    gap: 2,
    justifyContent: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  fullWidthTile: { flexBasis: '100%' },
  topRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 32,
  },
});
