import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FILL_COLORS, type FillName } from '@app/theme';

import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  fill: FillName;
  size?: number;
}

/** A white icon on a colored rounded square. */
export function IconTile({
  icon,
  fill,
  size = 32,
}: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: FILL_COLORS[fill],
          borderRadius: size / 4,
          height: size,
          width: size,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.62)} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
