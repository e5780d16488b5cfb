import type { ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/routes';

import licenses from '../../../../assets/licenses.json';

/** License files break their lines at a fixed column, which a narrow screen would wrap again. */
function unwrapParagraphs(text: string): string {
  return text.replace(/(\S) *\n *(?=\S)/g, '$1 ');
}

export function LicenseTextScreen({
  route,
}: ScreenProps<'LicenseText'>): ReactElement | null {
  const licensedPackage = licenses.packages[route.params.packageIndex];
  if (!licensedPackage) {
    return null;
  }
  const licenseText =
    licenses.texts[licensedPackage.textIndex] ?? licensedPackage.license;
  return (
    <ScreenLayout title="License">
      <ScrollContent>
        <ListSection>
          <ListRow
            title={licensedPackage.name}
            titleVariant="headline"
            subtitle={licensedPackage.version}
          />
          <ListRow
            title={unwrapParagraphs(licenseText)}
            titleVariant="detail"
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
