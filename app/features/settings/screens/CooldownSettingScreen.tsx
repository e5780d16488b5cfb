import type { ReactElement } from 'react';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { DEFAULT_SETTINGS } from '@app/data/settings';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { SettingChoices } from '../components/SettingChoices';
import { formatCooldown } from '../components/settingLabels';
import { selectSettings, updateSettings } from '../slice';

const COOLDOWN_CHOICES_MS = [1000, 1500, 2000, 3000, 5000];

export function CooldownSettingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SettingChoices
      title="Same-code pause"
      footnote="The camera counts a code again only after this pause, and only if the label was out of view for half of it. Choose a longer pause if one label is counted twice."
    >
      {COOLDOWN_CHOICES_MS.map(cooldownMs => (
        <ChoiceRow
          key={cooldownMs}
          role="radio"
          title={formatCooldown(cooldownMs)}
          subtitle={
            cooldownMs === DEFAULT_SETTINGS.cooldownMs
              ? 'Recommended'
              : undefined
          }
          isChecked={cooldownMs === settings.cooldownMs}
          onPress={() => dispatch(updateSettings({ cooldownMs }))}
        />
      ))}
    </SettingChoices>
  );
}
