import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { useOnChange } from '@app/hooks/useOnChange';
import { METRICS } from '@app/theme';

import { GroupedCell } from './GroupedCell';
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

/** FlashList lays out every item on each data change, so it gets more only as the operator scrolls. */
const INITIAL_ITEM_LIMIT = 300;

function flattenSections<Row>(
  sections: readonly GroupedListSection<Row>[],
  itemLimit: number,
): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  for (const section of sections) {
    if (
      items.length < itemLimit &&
      (section.content || section.rows.length > 0)
    ) {
      items.push({ type: 'title', section });
      section.rows
        .slice(0, itemLimit - items.length)
        .forEach((row, index) =>
          items.push({ type: 'row', section, row, index }),
        );
    }
  }
  return items;
}

/** A virtualized list of inset cards. */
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
  const [scrolledItemLimit, setScrolledItemLimit] =
    useState(INITIAL_ITEM_LIMIT);
  // The first render has no items, so that a new screen appears before its rows are laid out.
  const itemLimit = useDeferredValue(scrolledItemLimit, 0);
  const items = useMemo(
    () => flattenSections(sections, itemLimit),
    [sections, itemLimit],
  );
  const isTruncated = items.length === itemLimit;

  const list = useRef<FlashListRef<ListItem<Row>>>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useOnChange(scrollResetKey, () =>
    list.current?.scrollToOffset({ offset: 0, animated: false }),
  );

  function loadMoreItems(): void {
    if (isTruncated) {
      setScrolledItemLimit(Math.max(2 * itemLimit, INITIAL_ITEM_LIMIT));
    } else {
      onEndReached?.();
    }
  }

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
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={item =>
        item.type === 'row'
          ? `${item.section.key}:${getRowKey(item.row)}`
          : item.section.key
      }
      getItemType={item => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={isTruncated ? null : footer}
      ListEmptyComponent={isTruncated ? null : emptyState}
      contentContainerStyle={styles.content}
      // Dragging must not blur a keyboard scanner's field.
      keyboardDismissMode={isKeyboardVisible ? 'on-drag' : 'none'}
      keyboardShouldPersistTaps="handled"
      // A row that is added at the top must become visible.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMoreItems}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: METRICS.margin, paddingHorizontal: METRICS.margin },
  sectionGap: { height: METRICS.gap },
});
