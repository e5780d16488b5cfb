import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { FILL_COLORS, METRICS } from '@app/theme';

import { AppText } from './AppText';
import { PressableView } from './PressableView';

interface SwitchRowProps {
  title: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row with a switch. Its label toggles the switch too, for a target of the row's height. */
export function SwitchRow({
  title,
  leading,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PressableView
        aria-hidden
        tabIndex={-1}
        style={styles.label}
        onPress={() => onChange(!isOn)}
      >
        {leading}
        <AppText style={styles.title}>{title}</AppText>
      </PressableView>
      <Switch
        accessibilityLabel={title}
        value={isOn}
        color={FILL_COLORS.green}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: METRICS.margin,
  },
  label: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    minHeight: METRICS.rowHeight,
    paddingHorizontal: METRICS.margin,
    paddingVertical: 9,
  },
  title: { flex: 1 },
});
