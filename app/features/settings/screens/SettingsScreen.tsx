import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SwitchRow } from '@app/components/SwitchRow';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import {
  formatBarcodeTypeCount,
  formatCooldown,
  SEPARATOR_NAMES,
} from '../components/settingLabels';
import { useBackupActions } from '../hooks/useBackupActions';
import { selectSettings, updateSettings } from '../slice';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { startBackup, startRestore } = useBackupActions();

  return (
    <ScreenLayout title="Settings">
      <ScrollContent>
        <ListSection title="Feedback">
          <SwitchRow
            title="Sound"
            leading={<IconTile icon="volume-high" fill="pink" />}
            isOn={settings.soundOn}
            onChange={soundOn => dispatch(updateSettings({ soundOn }))}
          />
          <SwitchRow
            title="Vibration"
            leading={<IconTile icon="vibrate" fill="orange" />}
            isOn={settings.hapticsOn}
            onChange={hapticsOn => dispatch(updateSettings({ hapticsOn }))}
          />
        </ListSection>
        <ListSection
          title="Scanning"
          footnote="A label held in view counts once. Move it away to count the next one."
        >
          <ListRow
            title="Same-code pause"
            value={formatCooldown(settings.cooldownMs)}
            leading={<IconTile icon="timer-outline" fill="primary" />}
            onPress={() => navigation.navigate('CooldownSetting')}
          />
          <ListRow
            title="Barcode types"
            value={formatBarcodeTypeCount(settings.barcodeTypes)}
            leading={<IconTile icon="barcode" fill="quantity" />}
            onPress={() => navigation.navigate('BarcodeTypesSetting')}
          />
        </ListSection>
        <ListSection title="Lists">
          <ListRow
            title="Quantity separator"
            value={SEPARATOR_NAMES[settings.quantitySeparator]}
            leading={<IconTile icon="comma" fill="green" />}
            onPress={() => navigation.navigate('SeparatorSetting')}
          />
        </ListSection>
        <ListSection
          title="Your data"
          footnote="Your data stays on this phone until you share it."
        >
          <ListRow
            title="Back up to a file"
            leading={<IconTile icon="tray-arrow-up" fill="teal" />}
            onPress={startBackup}
          />
          <ListRow
            title="Restore from a file"
            leading={<IconTile icon="tray-arrow-down" fill="teal" />}
            onPress={startRestore}
          />
        </ListSection>
        <View style={styles.about}>
          <ListSection>
            <ListRow
              title="About Tallydock"
              leading={<IconTile icon="information-variant" fill="gray" />}
              onPress={() => navigation.navigate('About')}
            />
          </ListSection>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  about: { marginTop: 12 },
});
