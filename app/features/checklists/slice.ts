import {
  createEntityAdapter,
  createReducer,
  createSelector,
  type EntityState,
} from '@reduxjs/toolkit';

import type { Checklist, Mode } from '@app/data/checklist';
import { createNotFoundError } from '@app/features/storage/operatorErrors';
import { applyHeaderChanges } from '@app/features/storage/slice';

export type ChecklistsState = EntityState<Checklist, string>;

const adapter = createEntityAdapter<Checklist>();

export const checklistsReducer = createReducer(
  adapter.getInitialState(),
  builder =>
    builder.addCase(applyHeaderChanges, (state, { payload }) => {
      adapter.removeMany(state, payload.deletedIds?.checklistIds ?? []);
      adapter.setMany(state, payload.checklists ?? []);
    }),
);

export const selectChecklists = adapter.getSelectors(
  (state: { checklists: ChecklistsState }) => state.checklists,
).selectAll;

export function selectChecklistById(
  state: { checklists: ChecklistsState },
  id: string,
): Checklist | undefined {
  return state.checklists.entities[id];
}

/** Newest first. */
export const selectChecklistsByMode = createSelector(
  [selectChecklists, (_state: unknown, mode: Mode) => mode],
  (checklists, mode) =>
    checklists
      .filter(checklist => checklist.mode === mode)
      .sort((first, second) => second.createdAt - first.createdAt),
);

/** Throws `OperatorError` when there is no checklist with this `id`. */
export function requireChecklist(
  state: { checklists: ChecklistsState },
  id: string,
): Checklist {
  const checklist = selectChecklistById(state, id);
  if (checklist === undefined) {
    throw createNotFoundError('list');
  }
  return checklist;
}
