import type { ReactElement } from 'react';

import { MAX_CONTROL_FONT_SCALE } from '@app/theme';

import { AppText, type AppTextProps } from './AppText';

/** Text in a bar or control that does not scroll, and therefore scales less. */
export function ControlText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} {...props} />;
}
