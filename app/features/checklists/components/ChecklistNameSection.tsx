import type { ReactElement } from 'react';

import { ListSection } from '@app/components/ListSection';
import { TextFieldRow } from '@app/components/TextFieldRow';
import { MAX_NAME_LENGTH } from '@app/data/limits';

import type { ChecklistNameField } from '../hooks/useChecklistName';

export function ChecklistNameSection({
  field,
}: {
  field: ChecklistNameField;
}): ReactElement {
  return (
    <ListSection title="List name">
      <TextFieldRow
        label="List name"
        isLabelVisible={false}
        placeholder="Order, truck or shelf"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={field.name}
        errorText={field.errorText}
        onChangeText={field.setName}
      />
    </ListSection>
  );
}
