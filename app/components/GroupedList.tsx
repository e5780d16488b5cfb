import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useRef,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { useOnChange } from '@app/hooks/useOnChange';
import { METRICS } from '@app/theme';

import { GroupedCell } from './GroupedCell';
import { LoadingState } from './LoadingState';
import { SectionTitle } from './SectionText';

export interface GroupedListSection<Row> {
  key: string;
  title?: string;
  titleAction?: ReactNode;
  rows: readonly Row[];
  /** Replaces the title, and is shown even without rows. */
  content?: ReactElement;
}

interface GroupedListProps<Row> {
  /** Memoize it for long lists. Sections without rows are left out. */
  sections: readonly GroupedListSection<Row>[];
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to its top when this changes, as for a new search query. */
  scrollResetKey?: string;
  getRowKey(row: Row): string;
  renderRow(row: Row, index: number, sectionKey: string): ReactElement;
  onEndReached?(): void;
}

type ListItem<Row> =
  | { type: 'title'; section: GroupedListSection<Row> }
  | { type: 'row'; section: GroupedListSection<Row>; row: Row; index: number };

/** The items of the first batch. */
const INITIAL_ITEM_COUNT = 8;
/** The rendered area, in screen heights. */
const RENDER_WINDOW_SIZE = 5;

function flattenSections<Row>(
  sections: readonly GroupedListSection<Row>[],
): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  for (const section of sections) {
    if (section.content || section.rows.length > 0) {
      items.push({ type: 'title', section });
      section.rows.forEach((row, index) =>
        items.push({ type: 'row', section, row, index }),
      );
    }
  }
  return items;
}

/**
 * A virtualized list of inset cards. It is a FlatList because FlashList 2.3 can
 * throw when its data shrinks, as it does on each search and undo.
 */
export function GroupedList<Row>({
  sections,
  header,
  footer,
  emptyState,
  scrollResetKey,
  getRowKey,
  renderRow,
  onEndReached,
}: GroupedListProps<Row>): ReactElement {
  const items = useMemo(() => flattenSections(sections), [sections]);
  // False for the first render, so that a new screen appears before its rows are rendered.
  const isMounted = useDeferredValue(true, false);
  const list = useRef<FlatList<ListItem<Row>>>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useOnChange(scrollResetKey, () =>
    list.current?.scrollToOffset({ offset: 0, animated: false }),
  );

  function renderItem({ item }: { item: ListItem<Row> }): ReactElement {
    const { key, title, titleAction, rows, content } = item.section;
    if (item.type === 'row') {
      return (
        <GroupedCell
          isFirst={item.index === 0}
          isLast={item.index === rows.length - 1}
        >
          {renderRow(item.row, item.index, key)}
        </GroupedCell>
      );
    }
    if (content) {
      return content;
    }
    return title === undefined ? (
      <View style={styles.sectionGap} />
    ) : (
      <SectionTitle title={title} action={titleAction} />
    );
  }

  return (
    <FlatList
      ref={list}
      data={isMounted ? items : []}
      renderItem={renderItem}
      keyExtractor={item =>
        item.type === 'row'
          ? `${item.section.key}:${getRowKey(item.row)}`
          : item.section.key
      }
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      // Android's default would detach a focused field in the header.
      removeClippedSubviews={false}
      tabIndex={0}
      ListHeaderComponent={header}
      ListFooterComponent={isMounted ? footer : null}
      ListEmptyComponent={
        items.length === 0 ? emptyState : <LoadingState label="Loading…" />
      }
      contentContainerStyle={styles.content}
      // Dragging must not blur a keyboard scanner's field.
      keyboardDismissMode={isKeyboardVisible ? 'on-drag' : 'none'}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: METRICS.margin, paddingHorizontal: METRICS.margin },
  sectionGap: { height: METRICS.gap },
});
