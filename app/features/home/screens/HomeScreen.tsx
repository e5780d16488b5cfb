import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlText } from '@app/components/ControlText';
import { GroupedCell } from '@app/components/GroupedCell';
import { IconButton } from '@app/components/IconButton';
import { ListRow } from '@app/components/ListRow';
import { ModeTile } from '@app/components/ModeTile';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SectionTitle } from '@app/components/SectionText';
import { TextButton } from '@app/components/TextButton';
import { type Mode, modeSchema } from '@app/data/checklist';
import { MODE_NAMES } from '@app/data/formatting';
import { selectSessionInProgress } from '@app/features/history/slice';
import { StorageNotices } from '@app/features/storage/components/StorageNotices';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { RecentChecks } from '../components/RecentChecks';
import { ResumeBanner } from '../components/ResumeBanner';

const MODE_PURPOSES: Record<Mode, string> = {
  serial: 'Catch wrong and repeated items',
  quantity: 'Find shortages and surpluses',
};

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const insets = useSafeAreaInsets();
  const sessionInProgress = useAppSelector(selectSessionInProgress);

  return (
    <ScreenLayout title="Tallydock" hasHeader={false}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <ControlText accessibilityRole="header" variant="display">
          Tallydock
        </ControlText>
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollContent>
        <StorageNotices />
        {sessionInProgress && (
          <ResumeBanner
            session={sessionInProgress}
            onPress={() => navigation.navigate('Scanner')}
          />
        )}
        <SectionTitle isLarge title="Start a check" />
        <View style={styles.modeCards}>
          {modeSchema.options.map(mode => (
            <GroupedCell key={mode} isFirst isLast>
              <ListRow
                title={MODE_NAMES[mode]}
                titleVariant="headline"
                subtitle={MODE_PURPOSES[mode]}
                leading={
                  <View style={styles.modeTile}>
                    <ModeTile mode={mode} size={52} />
                  </View>
                }
                onPress={() => navigation.navigate('ListPicker', { mode })}
              />
            </GroupedCell>
          ))}
        </View>
        <SectionTitle
          isLarge
          title="Recent"
          action={
            <TextButton
              label="History"
              onPress={() => navigation.navigate('History')}
            />
          }
        />
        <RecentChecks />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 4,
    paddingLeft: METRICS.margin + 4,
    paddingRight: METRICS.gap,
    paddingTop: 12,
  },
  modeCards: { gap: METRICS.gap },
  modeTile: { paddingVertical: 7 },
});
