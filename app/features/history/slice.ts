import {
  createEntityAdapter,
  createReducer,
  createSelector,
  type EntityState,
} from '@reduxjs/toolkit';

import type {
  FinishedSession,
  InProgressSession,
  Session,
} from '@app/data/session';
import { createNotFoundError } from '@app/features/storage/operatorErrors';
import { applyHeaderChanges } from '@app/features/storage/slice';

export type HistoryState = EntityState<Session, string>;

const adapter = createEntityAdapter<Session>();

export const historyReducer = createReducer(
  adapter.getInitialState(),
  builder =>
    builder.addCase(applyHeaderChanges, (state, { payload }) => {
      adapter.removeMany(state, payload.deletedIds?.sessionIds ?? []);
      adapter.setMany(state, payload.sessions ?? []);
    }),
);

const { selectAll } = adapter.getSelectors(
  (state: { history: HistoryState }) => state.history,
);

export function selectSessionById(
  state: { history: HistoryState },
  id: string,
): Session | undefined {
  return state.history.entities[id];
}

/** Newest first. */
export const selectSessions = createSelector([selectAll], sessions =>
  sessions.slice().sort((first, second) => second.startedAt - first.startedAt),
);

export const selectSessionInProgress = createSelector(
  [selectSessions],
  (sessions): InProgressSession | undefined =>
    sessions.find(session => session.status === 'in_progress'),
);

/** Throws `OperatorError` when there is no finished session with this `id`. */
export function requireFinishedSession(
  state: { history: HistoryState },
  id: string,
): FinishedSession {
  const session = selectSessionById(state, id);
  if (session?.status !== 'finished') {
    throw createNotFoundError('check');
  }
  return session;
}
