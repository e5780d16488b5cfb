import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

/** One option of a single-choice or multiple-choice list. */
export function ChoiceRow({
  role,
  isChecked,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const icons = {
    radio: isChecked ? 'radiobox-marked' : 'radiobox-blank',
    checkbox: isChecked ? 'checkbox-marked' : 'checkbox-blank-outline',
  } as const;
  return (
    <ListRow
      accessibilityRole={role}
      aria-checked={isChecked}
      hasChevron={false}
      leading={
        <Icon
          name={icons[role]}
          size={24}
          color={isChecked ? 'primary' : 'secondaryText'}
        />
      }
      {...rowProps}
    />
  );
}
