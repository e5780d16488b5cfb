import { type ReactElement, useMemo, useState } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { ModeTile } from '@app/components/ModeTile';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SearchField } from '@app/components/SearchField';
import { SectionFootnote } from '@app/components/SectionText';
import { SwipeToDeleteRow } from '@app/components/SwipeToDeleteRow';
import type { Checklist } from '@app/data/checklist';
import { formatShortDay, toMidSentenceDate } from '@app/data/dates';
import { formatCount, joinDetails, MODE_NAMES } from '@app/data/formatting';
import { filterByQuery } from '@app/data/search';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { NoListsState } from '../components/NoListsState';
import { usePickedFile } from '../components/PickedFileProvider';
import { useChecklistActions } from '../hooks/useChecklistActions';
import { selectChecklistsByMode } from '../slice';
import { pickChecklistFile } from '../thunks';

function formatChecklistDetails({
  entryCount,
  sourceFileName,
  createdAt,
}: Checklist): string {
  const origin = sourceFileName === null ? 'created' : 'imported';
  return joinDetails(
    formatCount(entryCount, 'line'),
    `${origin} ${toMidSentenceDate(formatShortDay(createdAt))}`,
  );
}

export function ListPickerScreen({
  navigation,
  route,
}: ScreenProps<'ListPicker'>): ReactElement {
  const { mode } = route.params;
  const dispatch = useAppDispatch();
  const { runTask } = useOverlays();
  const { setPickedFile } = usePickedFile();
  const { confirmChecklistDeletion, showChecklistMenu } = useChecklistActions();
  const checklists = useAppSelector(state =>
    selectChecklistsByMode(state, mode),
  );
  const [query, setQuery] = useState('');
  const matchingChecklists = useMemo(
    () => filterByQuery(checklists, query, checklist => [checklist.name]),
    [checklists, query],
  );

  // Both ways of adding a list clear the search, which could hide the new list.
  function importFile(): void {
    runTask('Reading the file…', async () => {
      const file = await dispatch(pickChecklistFile());
      if (file) {
        setQuery('');
        setPickedFile(file);
        navigation.navigate('ImportPreview', { mode });
      }
    });
  }

  function createChecklist(): void {
    setQuery('');
    navigation.navigate('ListEditor', { mode, checklistId: null });
  }

  function renderRow(checklist: Checklist): ReactElement {
    return (
      <SwipeToDeleteRow
        title={checklist.name}
        subtitle={formatChecklistDetails(checklist)}
        leading={<ModeTile mode={mode} />}
        onPress={() =>
          navigation.navigate('SessionStart', { checklistId: checklist.id })
        }
        onLongPress={() => showChecklistMenu(checklist)}
        onDelete={() => confirmChecklistDeletion(checklist)}
      />
    );
  }

  const hasChecklists = checklists.length > 0;
  return (
    <ScreenLayout
      title={MODE_NAMES[mode]}
      toolbar={
        hasChecklists && (
          <SearchField
            placeholder="Search lists"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <>
          <ActionButton
            label="Import text file"
            icon="file-upload-outline"
            onPress={importFile}
          />
          <ActionButton
            label="Create on phone"
            icon="pencil-outline"
            variant="tinted"
            onPress={createChecklist}
          />
        </>
      }
    >
      {hasChecklists ? (
        <GroupedList
          sections={[
            {
              key: 'lists',
              title: formatCount(matchingChecklists.length, 'list'),
              rows: matchingChecklists,
            },
          ]}
          scrollResetKey={query}
          getRowKey={checklist => checklist.id}
          renderRow={renderRow}
          footer={
            matchingChecklists.length > 0 ? (
              <SectionFootnote text="Swipe a list to delete it, or hold it for more." />
            ) : undefined
          }
          emptyState={
            <EmptyState
              icon="magnify"
              title="No lists match"
              message="Try part of the list’s name."
            />
          }
        />
      ) : (
        <NoListsState mode={mode} />
      )}
    </ScreenLayout>
  );
}
