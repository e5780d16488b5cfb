import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const NOTICE_ICONS = {
  warning: 'alert',
  error: 'alert-circle',
} as const;

interface NoticeRowProps {
  text: string;
  tone?: keyof typeof NOTICE_ICONS;
  onPress?(): void;
}

export function NoticeRow({
  text,
  tone = 'warning',
  onPress,
}: NoticeRowProps): ReactElement {
  return (
    <ListRow
      title={text}
      titleVariant="callout"
      leading={<Icon name={NOTICE_ICONS[tone]} size={24} color={tone} />}
      onPress={onPress}
    />
  );
}
