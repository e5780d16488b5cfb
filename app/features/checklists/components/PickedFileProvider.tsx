import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useState,
} from 'react';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

export interface ChecklistFile {
  fileName: string;
  bytes: Uint8Array;
}

interface PickedFileState {
  pickedFile: ChecklistFile | null;
  setPickedFile(file: ChecklistFile): void;
}

const PickedFileContext = createContext<PickedFileState | null>(null);

/** Carries the picked file to Import Preview. Its bytes are too large for a route parameter. */
export function PickedFileProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [pickedFile, setPickedFile] = useState<ChecklistFile | null>(null);
  const state = useMemo(() => ({ pickedFile, setPickedFile }), [pickedFile]);
  return <PickedFileContext value={state}>{children}</PickedFileContext>;
}

export function usePickedFile(): PickedFileState {
  return useRequiredContext(PickedFileContext, 'PickedFileContext');
}
