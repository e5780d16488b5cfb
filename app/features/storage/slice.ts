import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { countIds, type HeaderIds, type StoredHeaders } from '@app/db/headers';

export type LaunchStatus = 'loading' | 'ready' | 'read_failed' | 'newer_format';

export interface StorageState {
  launchStatus: LaunchStatus;
  damagedIds: HeaderIds;
  damagedHeaderCount: number;
  /** True from a failed write of a scan or a setting until a retry succeeds. */
  hasUnsavedChanges: boolean;
  failedWriteCount: number;
}

/** A change that is already in the storage. */
interface HeaderChanges extends Partial<StoredHeaders> {
  deletedIds?: HeaderIds;
}

/** Updates the checklists and the history in one dispatch. */
export const applyHeaderChanges = createAction<HeaderChanges>(
  'storage/applyHeaderChanges',
);

const initialState: StorageState = {
  launchStatus: 'loading',
  damagedIds: { checklistIds: [], sessionIds: [] },
  damagedHeaderCount: 0,
  hasUnsavedChanges: false,
  failedWriteCount: 0,
};

function excludeIds(ids: string[], excludedIds: string[] = []): string[] {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter(id => !excludedIdSet.has(id));
}

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setLaunchStatus(state, { payload }: PayloadAction<LaunchStatus>) {
      state.launchStatus = payload;
    },
    reportFailedWrite(state) {
      state.hasUnsavedChanges = true;
      state.failedWriteCount += 1;
    },
    reportChangesSaved(state) {
      state.hasUnsavedChanges = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(applyHeaderChanges, (state, { payload }) => {
      const { checklistIds, sessionIds } =
        payload.damagedIds ?? state.damagedIds;
      state.damagedIds = {
        checklistIds: excludeIds(
          checklistIds,
          payload.deletedIds?.checklistIds,
        ),
        sessionIds: excludeIds(sessionIds, payload.deletedIds?.sessionIds),
      };
      state.damagedHeaderCount = countIds(state.damagedIds);
    }),
});

export const storageReducer = slice.reducer;
export const { reportChangesSaved, reportFailedWrite, setLaunchStatus } =
  slice.actions;
