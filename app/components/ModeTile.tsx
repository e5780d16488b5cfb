import type { ReactElement } from 'react';

import type { Mode } from '@app/data/checklist';
import type { Tone } from '@app/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const MODE_TONES: Record<Mode, Tone> = {
  serial: 'primary',
  quantity: 'quantity',
};

const MODE_ICONS: Record<Mode, IconName> = {
  serial: 'barcode-scan',
  quantity: 'package-variant-closed',
};

export function ModeTile({
  mode,
  size,
}: {
  mode: Mode;
  size?: number;
}): ReactElement {
  return (
    <IconTile icon={MODE_ICONS[mode]} fill={MODE_TONES[mode]} size={size} />
  );
}
