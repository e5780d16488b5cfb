import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { EmptyState } from '@app/components/EmptyState';
import { ListSection } from '@app/components/ListSection';
import { MODE_TONES } from '@app/components/ModeTile';
import { ScrollContent } from '@app/components/ScrollContent';
import type { Mode } from '@app/data/checklist';
import { METRICS } from '@app/theme';

/** Illustrates the list format, here and in the empty editor. */
export const FORMAT_EXAMPLES: Record<Mode, string> = {
  serial: '# Order 4471\n5CG4120QXA\n5CG4120QXB\n5CG4120QXC',
  quantity: '# Shelf A\nBRG-6204,12\nBLT-A42,4\nSEAL-35,20,Oil seal',
};

const FORMAT_DESCRIPTIONS: Record<Mode, string> = {
  serial: 'A list is a text or CSV file with one serial number on each line.',
  quantity:
    'A list is a text or CSV file with a code and its quantity on each line.',
};

export function NoListsState({ mode }: { mode: Mode }): ReactElement {
  return (
    <ScrollContent>
      <View style={styles.centered}>
        <View>
          <EmptyState
            icon="clipboard-list-outline"
            tone={MODE_TONES[mode]}
            title="No lists yet"
            message={FORMAT_DESCRIPTIONS[mode]}
          />
        </View>
        <ListSection title="Example">
          <AppText variant="code" style={styles.example}>
            {FORMAT_EXAMPLES[mode]}
          </AppText>
        </ListSection>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  example: { lineHeight: 26, padding: METRICS.margin },
});
