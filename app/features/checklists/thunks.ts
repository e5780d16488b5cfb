import { v4 as createUuid } from 'uuid';

import {
  type Checklist,
  type ChecklistEntry,
  checklistSchema,
  countUnits,
} from '@app/data/checklist';
import { MAX_FILE_SIZE_BYTES } from '@app/data/limits';
import { assertChecklistFileSize } from '@app/data/lists/checklistFile';
import { formatChecklist } from '@app/data/lists/formatChecklist';
import { sanitizeFileName } from '@app/data/reports/fileName';
import { serializeChecklist } from '@app/db/headers';
import {
  getCurrentRevision,
  readEditorText,
  readEntries,
  writeEditorText,
  writeEntries,
} from '@app/db/revisions';
import { selectSessions } from '@app/features/history/slice';
import { selectSettings } from '@app/features/settings/slice';
import { deleteItems } from '@app/features/storage/deletion';
import {
  removeUnusedKeys,
  runOperation,
} from '@app/features/storage/operations';
import { translateErrors } from '@app/features/storage/operatorErrors';
import { shareTextFile } from '@app/features/storage/sharing';
import { applyHeaderChanges } from '@app/features/storage/slice';
import type { AppThunk, RootState } from '@app/redux/types';

import { requireChecklist } from './slice';

export interface ChecklistDraft extends Pick<
  Checklist,
  'name' | 'mode' | 'sourceFileName' | 'rejectedLineCount'
> {
  /** `null` creates a checklist. */
  checklistId: string | null;
  entries: readonly ChecklistEntry[];
  /** `null` when `formatChecklist(entries)` reproduces the text. */
  editorText: string | null;
}

/** Resolves to `null` when the operator cancels the picker. */
export function pickChecklistFile(): AppThunk<
  Promise<{ fileName: string; bytes: Uint8Array } | null>
> {
  return (_dispatch, _getState, { files }) =>
    translateErrors('pick', async () => {
      const file = await files.pickFile('checklist', MAX_FILE_SIZE_BYTES);
      if (file === null) {
        return null;
      }
      try {
        assertChecklistFileSize(file.sizeBytes);
        const bytes = await file.readBytes(0, file.sizeBytes);
        return { fileName: file.name, bytes };
      } finally {
        await file.release();
      }
    });
}

function createChecklist(state: RootState, draft: ChecklistDraft): Checklist {
  const now = Date.now();
  const { id, sourceFileName, createdAt } =
    draft.checklistId === null
      ? {
          id: createUuid(),
          sourceFileName: draft.sourceFileName,
          createdAt: now,
        }
      : requireChecklist(state, draft.checklistId);
  return checklistSchema.parse({
    id,
    name: draft.name,
    mode: draft.mode,
    sourceFileName,
    createdAt,
    updatedAt: now,
    revisionId: createUuid(),
    entryCount: draft.entries.length,
    unitCount: countUnits(draft.entries),
    rejectedLineCount: draft.rejectedLineCount,
  });
}

function writeChecklist(draft: ChecklistDraft): AppThunk<Promise<Checklist>> {
  return runOperation('save', async (dispatch, getState, { storage }) => {
    const checklist = createChecklist(getState(), draft);
    const revision = getCurrentRevision(checklist);
    try {
      await writeEntries(storage, revision, draft.entries);
      await writeEditorText(storage, revision, draft.editorText);
      await storage.setMany(Object.fromEntries(serializeChecklist(checklist)));
      dispatch(applyHeaderChanges({ checklists: [checklist] }));
      return checklist;
    } finally {
      // Removes the replaced revision, or after a failure the new one.
      await dispatch(removeUnusedKeys());
    }
  });
}

/** Stores `draft` as a new revision. Sessions keep the revision that they started with. */
export function saveChecklist(
  draft: ChecklistDraft,
): AppThunk<Promise<Checklist>> {
  return (dispatch, _getState, { singleFlights }) =>
    singleFlights.saveChecklist.runTask(JSON.stringify(draft), () =>
      dispatch(writeChecklist(draft)),
    );
}

export function loadChecklistEntries(
  checklistId: string,
): AppThunk<Promise<ChecklistEntry[]>> {
  return runOperation('read', (_dispatch, getState, { storage }) => {
    const checklist = requireChecklist(getState(), checklistId);
    return readEntries(storage, getCurrentRevision(checklist));
  });
}

export function loadEditorText(checklistId: string): AppThunk<Promise<string>> {
  return runOperation('read', async (_dispatch, getState, { storage }) => {
    const checklist = requireChecklist(getState(), checklistId);
    const revision = getCurrentRevision(checklist);
    return (
      (await readEditorText(storage, revision)) ??
      formatChecklist(await readEntries(storage, revision), {
        mode: checklist.mode,
        quantitySeparator: selectSettings(getState()).quantitySeparator,
      })
    );
  });
}

export function shareChecklistText({
  name,
  text,
}: {
  name: string;
  text: string;
}): AppThunk<Promise<void>> {
  const fileName = `${sanitizeFileName(name)}.txt`;
  return shareTextFile({ fileName, mimeType: 'text/plain', textParts: [text] });
}

/** Also deletes the checklist's sessions. */
export function deleteChecklist(checklistId: string): AppThunk<Promise<void>> {
  return deleteItems(state => ({
    checklistIds: [checklistId],
    sessionIds: selectSessions(state)
      .filter(session => session.checklistId === checklistId)
      .map(session => session.id),
  }));
}
