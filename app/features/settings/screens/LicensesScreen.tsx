import type { ReactElement } from 'react';

import { GroupedList } from '@app/components/GroupedList';
import { ListRow } from '@app/components/ListRow';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { joinDetails } from '@app/data/formatting';
import type { ScreenProps } from '@app/navigation/routes';

import licenses from '../../../../assets/licenses.json';

const SECTIONS = [{ key: 'packages', rows: licenses.packages }];

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactElement {
  return (
    <ScreenLayout title="Open-source licenses">
      <GroupedList
        sections={SECTIONS}
        getRowKey={({ name, version }) => `${name}@${version}`}
        renderRow={({ name, version, license }, packageIndex) => (
          <ListRow
            title={name}
            subtitle={joinDetails(version, license)}
            onPress={() => navigation.navigate('LicenseText', { packageIndex })}
          />
        )}
      />
    </ScreenLayout>
  );
}
