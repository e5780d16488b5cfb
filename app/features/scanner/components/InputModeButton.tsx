import type { ReactElement } from 'react';

import type { IconName } from '@app/components/Icon';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { type InputMode, settingsSchema } from '@app/data/settings';
import { selectSettings, updateSettings } from '@app/features/settings/slice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { CameraButton } from './camera/CameraButton';

const INPUT_MODE_APPEARANCES: Record<
  InputMode,
  { label: string; icon: IconName }
> = {
  continuous: { label: 'Continuous', icon: 'barcode-scan' },
  tap: { label: 'Tap to scan', icon: 'gesture-tap' },
  keyboard: { label: 'Keyboard scanner', icon: 'bluetooth' },
};

export function InputModeButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { showActionMenu } = useOverlays();
  const { label, icon } =
    INPUT_MODE_APPEARANCES[useAppSelector(selectSettings).inputMode];

  function showInputModeMenu(): void {
    showActionMenu({
      title: 'How do you scan?',
      message: 'Use Tap to scan for labels with many barcodes.',
      actions: settingsSchema.shape.inputMode.options.map(inputMode => ({
        ...INPUT_MODE_APPEARANCES[inputMode],
        onSelect: () => dispatch(updateSettings({ inputMode })),
      })),
    });
  }

  return (
    <CameraButton
      accessibilityLabel={`Scan mode: ${label}`}
      icon={icon}
      text={label}
      trailingIcon="chevron-down"
      onPress={showInputModeMenu}
    />
  );
}
