import dayjs from 'dayjs';

import { OperatorError } from '@app/data/OperatorError';
import type { ProgressListener } from '@app/data/progress';
import { MAX_BACKUP_SIZE_BYTES } from '@app/db/backup/format';
import { importBackup } from '@app/db/backup/importBackup';
import { planMerge } from '@app/db/backup/merge';
import { readBackup } from '@app/db/backup/readBackup';
import { writeBackup } from '@app/db/backup/writeBackup';
import type { Headers } from '@app/db/headers';
import { loadSessionInProgress } from '@app/features/scanner/sessionLoading';
import {
  removeUnusedKeys,
  runOperation,
  selectStoredHeaders,
} from '@app/features/storage/operations';
import { translateErrors } from '@app/features/storage/operatorErrors';
import { createProgressReporter } from '@app/features/storage/progressReporter';
import { applyHeaderChanges } from '@app/features/storage/slice';
import type { PickedFile } from '@app/modules/files';
import type { AppThunk } from '@app/redux/types';

/** A validated backup. Pass it to `restoreBackup` or to `discardRestorePlan`. */
export interface RestorePlan {
  fileName: string;
  createdAt: number;
  newChecklistCount: number;
  newSessionCount: number;
  existingChecklistCount: number;
  existingSessionCount: number;
  notices: string[];
  file: PickedFile;
  headers: Headers;
}

/** `skippedCount` is the number of damaged checklists and sessions that were left out. */
export function shareBackup(
  onProgress: ProgressListener,
): AppThunk<Promise<{ skippedCount: number }>> {
  const writeFile = runOperation(
    'share',
    async (_dispatch, getState, context) => {
      const file = await context.files.createExportFile(
        `Tallydock backup ${dayjs().format('YYYY-MM-DD HHmm')}.jsonl`,
        'application/octet-stream',
      );
      const skippedCount = await writeBackup(
        {
          storage: context.storage,
          headers: selectStoredHeaders(getState()),
          readLogRecords: session =>
            context.sessionController.readLogRecords(session),
        },
        text => file.appendText(text),
        createProgressReporter(onProgress),
      );
      return { file, skippedCount };
    },
  );
  return async dispatch => {
    const { file, skippedCount } = await dispatch(writeFile);
    onProgress(1);
    // Outside the operation, so that the share sheet does not block the storage queue.
    await translateErrors('share', () => file.share());
    return { skippedCount };
  };
}

function createRestorePlan(
  file: PickedFile,
  onProgress: ProgressListener,
): AppThunk<Promise<RestorePlan>> {
  return async (_dispatch, getState) => {
    const reportProgress = createProgressReporter(onProgress);
    const headers: Headers = { checklists: [], sessions: [] };
    onProgress(0);
    const { createdAt } = await readBackup(file, (item, fraction) => {
      if (item.type === 'checklist') {
        headers.checklists.push(item.checklist);
      } else if (item.type === 'session') {
        headers.sessions.push(item.session);
      }
      return reportProgress(fraction);
    });
    onProgress(1);
    const { checklists, sessions, ...summary } = planMerge(
      headers,
      selectStoredHeaders(getState()),
    );
    return {
      ...summary,
      fileName: file.name,
      createdAt,
      newChecklistCount: checklists.length,
      newSessionCount: sessions.length,
      file,
      headers,
    };
  };
}

/** Validates the whole file and changes nothing. Resolves to `null` when the operator cancels. */
export function pickBackup(
  onProgress: ProgressListener,
): AppThunk<Promise<RestorePlan | null>> {
  return (dispatch, _getState, { files }) =>
    translateErrors('pick', async () => {
      const file = await files.pickFile('backup', MAX_BACKUP_SIZE_BYTES);
      try {
        return file && (await dispatch(createRestorePlan(file, onProgress)));
      } catch (error) {
        await file?.release();
        throw error;
      }
    });
}

/** Adds all of the plan or nothing. After a failure, `plan` remains usable. */
export function restoreBackup(
  plan: RestorePlan,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return runOperation('save', async (dispatch, getState, { storage }) => {
    const stored = selectStoredHeaders(getState());
    const { checklists, sessions, notices } = planMerge(plan.headers, stored);
    if (checklists.length + sessions.length > 0) {
      if (notices.some(notice => !plan.notices.includes(notice))) {
        throw new OperatorError(
          'The data on this phone has changed',
          'Choose the backup again to see what it will add. Nothing was changed.',
        );
      }
      try {
        await importBackup(storage, {
          source: plan.file,
          added: { checklists, sessions },
          stored,
          reportProgress: createProgressReporter(onProgress),
        });
      } catch (error) {
        await dispatch(removeUnusedKeys());
        throw error;
      }
      dispatch(applyHeaderChanges({ checklists, sessions }));
      await dispatch(loadSessionInProgress());
    }
    onProgress(1);
    await plan.file.release();
  });
}

export function discardRestorePlan(plan: RestorePlan): AppThunk<Promise<void>> {
  return () => plan.file.release();
}
