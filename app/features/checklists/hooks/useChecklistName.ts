import { useState } from 'react';

import { checklistNameSchema } from '@app/data/checklist';

export interface ChecklistNameField {
  name: string;
  /** Set after `validateName` has found the name empty. */
  errorText: string | undefined;
  setName(name: string): void;
  /** Returns the trimmed name, or shows the error and returns `null`. */
  validateName(): string | null;
}

export function useChecklistName(initialName: string): ChecklistNameField {
  const [name, setName] = useState(initialName);
  const [wasValidated, setWasValidated] = useState(false);
  const validName = checklistNameSchema.safeParse(name).data ?? null;
  return {
    name,
    errorText:
      wasValidated && validName === null ? 'Give the list a name.' : undefined,
    setName,
    validateName() {
      setWasValidated(true);
      return validName;
    },
  };
}
