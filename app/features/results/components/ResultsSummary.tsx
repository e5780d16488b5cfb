import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedTabs } from '@app/components/SegmentedTabs';
import { SummaryTile, SummaryTileGrid } from '@app/components/SummaryTile';
import { CATEGORIES_BY_MODE } from '@app/data/scanning/results';
import type { FinishedSession, ResultCategory } from '@app/data/session';
import { METRICS } from '@app/theme';

import { CATEGORY_APPEARANCES } from './categoryAppearances';
import { VerdictBanner } from './VerdictBanner';

interface ResultsSummaryProps {
  session: FinishedSession;
  selectedCategory: ResultCategory;
  onSelectCategory(category: ResultCategory): void;
}

/** The verdict, the tiles and the tabs above the result lines. */
export function ResultsSummary({
  session,
  selectedCategory,
  onSelectCategory,
}: ResultsSummaryProps): ReactElement {
  const tabs = CATEGORIES_BY_MODE[session.mode].map(key => ({
    key,
    ...CATEGORY_APPEARANCES[key],
  }));
  return (
    <View>
      <VerdictBanner session={session} />
      <SummaryTileGrid>
        {tabs.map(({ key, icon, tone, label }) => (
          <SummaryTile
            key={key}
            icon={icon}
            tone={tone}
            label={label}
            count={session.categoryCounts[key]}
            onPress={() => onSelectCategory(key)}
          />
        ))}
      </SummaryTileGrid>
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={tabs}
          selectedKey={selectedCategory}
          onSelect={onSelectCategory}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: METRICS.gap },
});
