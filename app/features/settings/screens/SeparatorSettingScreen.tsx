import type { ReactElement } from 'react';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { type QuantitySeparator, settingsSchema } from '@app/data/settings';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { SettingChoices } from '../components/SettingChoices';
import { SEPARATOR_NAMES } from '../components/settingLabels';
import { selectSettings, updateSettings } from '../slice';

const SEPARATOR_EXAMPLES: Record<QuantitySeparator, string> = {
  auto: 'The first comma, tab or semicolon on a line',
  comma: 'BLT-A42,4',
  tab: 'As copied from a spreadsheet',
  semicolon: 'BLT-A42;4',
};

export function SeparatorSettingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SettingChoices
      title="Quantity separator"
      footnote="What stands between a code and its quantity in a list. Choose one if your codes contain commas or semicolons."
    >
      {settingsSchema.shape.quantitySeparator.options.map(quantitySeparator => (
        <ChoiceRow
          key={quantitySeparator}
          role="radio"
          title={SEPARATOR_NAMES[quantitySeparator]}
          subtitle={SEPARATOR_EXAMPLES[quantitySeparator]}
          isChecked={quantitySeparator === settings.quantitySeparator}
          onPress={() => dispatch(updateSettings({ quantitySeparator }))}
        />
      ))}
    </SettingChoices>
  );
}
