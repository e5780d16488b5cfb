import type { IconName } from '@app/components/Icon';
import type { ResultCategory } from '@app/data/session';
import type { Tone } from '@app/theme';

interface CategoryAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Shown when the category has no lines. */
  emptyText: string;
}

export const CATEGORY_APPEARANCES: Record<ResultCategory, CategoryAppearance> =
  {
    missing: {
      label: 'Missing',
      icon: 'help-circle',
      tone: 'error',
      emptyText: 'Nothing is missing',
    },
    short: {
      label: 'Short',
      icon: 'arrow-down-circle',
      tone: 'error',
      emptyText: 'Nothing is short',
    },
    over: {
      label: 'Over',
      icon: 'arrow-up-circle',
      tone: 'warning',
      emptyText: 'Nothing is over',
    },
    not_on_list: {
      label: 'Not on list',
      icon: 'close-circle',
      tone: 'error',
      emptyText: 'No unlisted codes',
    },
    duplicate: {
      label: 'Duplicates',
      icon: 'content-duplicate',
      tone: 'error',
      emptyText: 'Nothing was scanned twice',
    },
    ignored: {
      label: 'Ignored in this check',
      icon: 'eye-off',
      tone: 'quantity',
      emptyText: 'No codes were ignored',
    },
    matched: {
      label: 'Matched',
      icon: 'check-circle',
      tone: 'success',
      emptyText: 'Nothing was matched',
    },
    exact: {
      label: 'Exact',
      icon: 'check-circle',
      tone: 'success',
      emptyText: 'No line is exact',
    },
  };
