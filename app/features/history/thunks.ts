import { deleteItems } from '@app/features/storage/deletion';
import type { AppThunk } from '@app/redux/types';

export function deleteSession(sessionId: string): AppThunk<Promise<void>> {
  return deleteItems(() => ({ checklistIds: [], sessionIds: [sessionId] }));
}
