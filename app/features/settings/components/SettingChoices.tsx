import type { PropsWithChildren, ReactElement } from 'react';

import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';

interface SettingChoicesProps {
  title: string;
  footnote: string;
}

/** The screen of one setting. `children` are its choice rows. */
export function SettingChoices({
  title,
  footnote,
  children,
}: PropsWithChildren<SettingChoicesProps>): ReactElement {
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        <ListSection footnote={footnote}>{children}</ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
