import { createContext, useContext } from 'react';

import type { ProgressListener } from '@app/data/progress';
import { useRequiredContext } from '@app/hooks/useRequiredContext';

import type { DialogContent } from '../ConfirmDialog';
import type { ActionMenu } from './useActionMenu';

export interface Overlays {
  showDialog(content: DialogContent): void;
  /** Shows a dialog with one OK button. */
  showMessage(title: string, message: string): void;
  showActionMenu(menu: ActionMenu): void;
  /** Counts a modal as open until the returned function is called. */
  registerModal(): () => void;
  /**
   * Runs `task` behind a progress overlay, and shows its failure in a dialog.
   * A call made while a task runs is ignored, so a double tap acts once.
   */
  runTask(
    label: string,
    task: (onProgress: ProgressListener) => Promise<void>,
  ): void;
}

export const OverlaysContext = createContext<Overlays | null>(null);
export const OverlayVisibilityContext = createContext(false);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlaysContext, 'OverlaysContext');
}

/** Returns whether a dialog, action menu or progress overlay covers the screen. */
export function useIsOverlayVisible(): boolean {
  return useContext(OverlayVisibilityContext);
}
