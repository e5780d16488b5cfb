import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { ButtonRow } from '@app/components/ButtonRow';
import { DelayedFadeIn } from '@app/components/DelayedFadeIn';
import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { GroupedList } from '@app/components/GroupedList';
import { IconButton } from '@app/components/IconButton';
import { LoadingState } from '@app/components/LoadingState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SearchField } from '@app/components/SearchField';
import { CATEGORIES_BY_MODE } from '@app/data/scanning/results';
import type { FinishedSession, ResultCategory } from '@app/data/session';
import { selectSessionById } from '@app/features/history/slice';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { useIsNarrowWindow } from '@app/hooks/useIsNarrowWindow';
import { useLoadedValue } from '@app/hooks/useLoadedValue';
import { type ScreenProps, useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { CATEGORY_APPEARANCES } from '../components/categoryAppearances';
import {
  getMaxNumberLength,
  QuantityHeadingRow,
  QuantityResultRow,
} from '../components/QuantityTableRows';
import { ResultsDetails } from '../components/ResultsDetails';
import {
  createSearchSections,
  createTabSections,
  type ResultRow,
} from '../components/resultSections';
import { ResultsSummary } from '../components/ResultsSummary';
import { SerialResultRow } from '../components/SerialResultRow';
import { useResultsActions } from '../hooks/useResultsActions';
import { loadResultLines } from '../thunks';

/** The tabs list discrepancies first, so the first one with lines is the one to open. */
function getInitialCategory({
  mode,
  categoryCounts,
}: FinishedSession): ResultCategory {
  return (
    CATEGORIES_BY_MODE[mode].find(category => categoryCounts[category] > 0) ??
    'not_on_list'
  );
}

function SessionResults({
  session,
}: {
  session: FinishedSession;
}): ReactElement {
  const { id: sessionId, mode } = session;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showShareMenu, showMoreMenu } = useResultsActions(session);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowWindow();
  const [category, setCategory] = useState(() => getInitialCategory(session));
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  // The tab and the field respond at once, and the rows follow.
  const deferredCategory = useDeferredValue(category);
  const isSearching = deferredQuery !== '';

  const loadedLines = useLoadedValue(
    useCallback(
      () => dispatch(loadResultLines(sessionId)),
      [dispatch, sessionId],
    ),
  );
  const lines = loadedLines.value;
  const maxNumberLength = useMemo(
    () => getMaxNumberLength(lines ?? []),
    [lines],
  );
  const sections = useMemo(
    () =>
      isSearching
        ? createSearchSections(lines ?? [], mode, deferredQuery)
        : createTabSections(lines ?? [], mode, deferredCategory),
    [lines, mode, deferredCategory, deferredQuery, isSearching],
  );

  function renderRow(row: ResultRow): ReactElement {
    if (row === 'headings') {
      return <QuantityHeadingRow maxNumberLength={maxNumberLength} />;
    }
    return mode === 'serial' ? (
      <SerialResultRow line={row} />
    ) : (
      <QuantityResultRow line={row} maxNumberLength={maxNumberLength} />
    );
  }

  const moreButton = (
    <IconButton
      icon="dots-horizontal-circle-outline"
      label="More actions"
      onPress={showMoreMenu}
    />
  );
  if (loadedLines.error) {
    return (
      <ScreenLayout
        title={session.checklistSnapshotName}
        headerRight={moreButton}
      >
        <ScrollContent>
          <ErrorState
            error={loadedLines.error}
            onRetry={loadedLines.reloadValue}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={session.checklistSnapshotName}
      headerRight={moreButton}
      footer={
        <ButtonRow>
          <ActionButton
            label="Back to home"
            variant="neutral"
            onPress={() => navigation.popToTop()}
          />
          <ActionButton
            label="Share report"
            icon={isNarrow ? undefined : 'export-variant'}
            onPress={showShareMenu}
          />
        </ButtonRow>
      }
    >
      <GroupedList
        sections={sections}
        scrollResetKey={deferredQuery}
        getRowKey={row => (row === 'headings' ? row : `line:${row.code}`)}
        renderRow={renderRow}
        header={
          <View style={styles.header}>
            {/* Hidden during a search, so that the matches fit above the keyboard. */}
            {!isSearching && !isKeyboardVisible && (
              <ResultsSummary
                session={session}
                selectedCategory={category}
                onSelectCategory={setCategory}
              />
            )}
            <SearchField
              placeholder="Search codes"
              value={query}
              onChangeText={setQuery}
            />
            {!lines && <LoadingState label="Loading the lines…" />}
            {lines &&
              !isSearching &&
              session.categoryCounts[deferredCategory] === 0 && (
                <EmptyState
                  title={CATEGORY_APPEARANCES[deferredCategory].emptyText}
                />
              )}
          </View>
        }
        emptyState={
          lines && isSearching ? (
            <EmptyState
              icon="magnify"
              title="No codes match"
              message="Try part of a code or a description."
            />
          ) : undefined
        }
        footer={isSearching ? undefined : <ResultsDetails session={session} />}
      />
      {category !== deferredCategory && (
        <DelayedFadeIn style={styles.pendingIndicator}>
          <ActivityIndicator
            accessibilityLabel="Loading the lines…"
            size="large"
          />
        </DelayedFadeIn>
      )}
    </ScreenLayout>
  );
}

export function ResultsScreen({
  route,
}: ScreenProps<'Results'>): ReactElement | null {
  const session = useAppSelector(state =>
    selectSessionById(state, route.params.sessionId),
  );
  // The session is absent between its deletion and the screen's removal.
  return session?.status === 'finished' ? (
    <SessionResults session={session} />
  ) : null;
}

const styles = StyleSheet.create({
  pendingIndicator: {
    alignSelf: 'center',
    bottom: METRICS.margin,
    position: 'absolute',
  },
  header: { gap: METRICS.gap, paddingTop: 4 },
});
