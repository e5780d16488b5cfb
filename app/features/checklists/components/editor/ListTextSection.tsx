import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import {
  AppTextInput,
  VERBATIM_INPUT_PROPS,
} from '@app/components/AppTextInput';
import { SectionFootnote, SectionTitle } from '@app/components/SectionText';
import type { Mode } from '@app/data/checklist';
import { formatCount, joinDetails } from '@app/data/formatting';
import { parseChecklist } from '@app/data/lists/parseChecklist';
import type { ParsedChecklist } from '@app/data/lists/parseResult';
import { replacePage } from '@app/data/textPages';
import { useLoadedValue } from '@app/hooks/useLoadedValue';
import { usePalette } from '@app/hooks/usePalette';
import { METRICS } from '@app/theme';

import { useParseOptions } from '../../hooks/useParseOptions';
import { FORMAT_EXAMPLES } from '../NoListsState';
import { PageNavigator } from './PageNavigator';

/** The pause in typing after which the entries are counted again. */
const COUNT_DELAY_MS = 250;

function formatLiveCount(
  mode: Mode,
  { entries, unitCount, rejectedLines }: ParsedChecklist,
): string {
  if (entries.length + rejectedLines.length === 0) {
    return 'One entry on each line · 0 entries';
  }
  const entryText = formatCount(entries.length, 'entry', 'entries');
  return joinDetails(
    mode === 'quantity'
      ? `${entryText}, ${formatCount(unitCount, 'unit')}`
      : entryText,
    rejectedLines.length > 0 &&
      `${formatCount(rejectedLines.length, 'line')} to fix`,
  );
}

interface ListTextSectionProps {
  mode: Mode;
  pages: string[];
  titleAction: ReactNode;
  onChangePages(pages: string[]): void;
  onFocusChange(isFocused: boolean): void;
}

/** The editor's text box, with the live entry count below it. */
export function ListTextSection({
  mode,
  pages,
  titleAction,
  onChangePages,
  onFocusChange,
}: ListTextSectionProps): ReactElement {
  const palette = usePalette();
  const options = useParseOptions(mode);
  const [pageIndex, setPageIndex] = useState(0);
  const [countedPages] = useDebounce(pages, COUNT_DELAY_MS);
  const liveCount = useLoadedValue(
    useCallback(
      () =>
        formatLiveCount(
          options.mode,
          parseChecklist(countedPages.join('\n'), options),
        ),
      [countedPages, options],
    ),
  ).value;
  const title = mode === 'serial' ? 'Serial numbers' : 'Code, quantity';

  return (
    <View style={styles.section}>
      <SectionTitle title={title} action={titleAction} />
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        {pages.length > 1 && (
          <PageNavigator
            pages={pages}
            pageIndex={pageIndex}
            onChange={setPageIndex}
          />
        )}
        <AppTextInput
          key={pageIndex}
          isCode
          multiline
          accessibilityLabel={title}
          placeholder={`For example:\n${FORMAT_EXAMPLES[mode]}`}
          style={styles.input}
          value={pages[pageIndex]}
          {...VERBATIM_INPUT_PROPS}
          onChangeText={pageText =>
            onChangePages(replacePage(pages, pageIndex, pageText))
          }
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
      </View>
      <SectionFootnote text={liveCount ?? 'Counting the entries…'} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  card: { borderRadius: METRICS.radius, flex: 1, overflow: 'hidden' },
  input: {
    flex: 1,
    lineHeight: 26,
    paddingHorizontal: METRICS.margin,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
});
