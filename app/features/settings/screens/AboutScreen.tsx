import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenHeading } from '@app/components/ScreenHeading';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/routes';

import appIcon from '../../../../assets/icon/icon.png';
import { version } from '../../../../package.json';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  return (
    <ScreenLayout title="About">
      <ScrollContent>
        <ScreenHeading
          picture={
            <Image
              aria-hidden
              accessibilityIgnoresInvertColors
              source={appIcon}
              style={styles.icon}
            />
          }
          title="Tallydock"
          subtitle="Checks scanned barcodes against a list"
        />
        <ListSection footnote="Tallydock works offline and has no account. Camera pictures are never saved.">
          <ListRow title="Version" value={version} />
          <ListRow
            title="Open-source licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  icon: { borderRadius: 20, height: 88, marginTop: 16, width: 88 },
});
