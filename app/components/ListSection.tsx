import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@app/theme';

import { GroupedCell } from './GroupedCell';
import { SectionFootnote, SectionTitle } from './SectionText';

interface ListSectionProps {
  title?: string;
  footnote?: string;
}

/** An inset card of a few rows. Long lists use `GroupedList`. */
export function ListSection({
  title,
  footnote,
  children,
}: PropsWithChildren<ListSectionProps>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={title === undefined && styles.untitled}>
      {title !== undefined && <SectionTitle title={title} />}
      {rows.map((row, index) => (
        <GroupedCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupedCell>
      ))}
      {footnote !== undefined && <SectionFootnote text={footnote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  untitled: { paddingTop: METRICS.gap },
});
