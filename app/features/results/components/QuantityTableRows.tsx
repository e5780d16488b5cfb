import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ControlText } from '@app/components/ControlText';
import {
  formatDifference,
  formatNumber,
  joinDetails,
} from '@app/data/formatting';
import type { ResultLine } from '@app/data/session';
import { MAX_CONTROL_FONT_SCALE, METRICS } from '@app/theme';

import { CATEGORY_APPEARANCES } from './categoryAppearances';

const DIGIT_WIDTH = 11;
const MIN_CODE_COLUMN_WIDTH = 140;
const MIN_COLUMN_WIDTHS = [62, 62, 44];
/** With large text, a long number shrinks to fit its column. */
const NUMBER_PROPS = { adjustsFontSizeToFit: true, numberOfLines: 1 };

interface ColumnLayout {
  numberColumnWidths: number[];
  /** Whether the numbers stand below the code, because both do not fit on one line. */
  isStacked: boolean;
}

/** `maxNumberLength` is the length of the longest number in the table. */
function useColumnLayout(maxNumberLength: number): ColumnLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const numberScale = Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const numberColumnWidths = MIN_COLUMN_WIDTHS.map(
    minWidth => Math.max(minWidth, maxNumberLength * DIGIT_WIDTH) * numberScale,
  );
  const codeColumnWidth = numberColumnWidths.reduce(
    (rest, width) => rest - width,
    windowWidth - 4 * METRICS.margin,
  );
  return {
    numberColumnWidths,
    isStacked: codeColumnWidth < MIN_CODE_COLUMN_WIDTH * fontScale,
  };
}

interface TableRowProps {
  layout: ColumnLayout;
  firstCell: ReactNode;
  numberCells: ReactElement[];
  accessibilityLabel?: string;
}

function TableRow({
  layout,
  firstCell,
  numberCells,
  accessibilityLabel,
}: TableRowProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="summary"
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, !layout.isStacked && styles.singleLineRow]}
    >
      <View style={!layout.isStacked && styles.codeColumn}>{firstCell}</View>
      <View style={styles.numberCells}>
        {layout.numberColumnWidths.map((width, index) => (
          <View key={index} style={[styles.numberCell, { width }]}>
            {numberCells[index]}
          </View>
        ))}
      </View>
    </View>
  );
}

export function QuantityHeadingRow({
  maxNumberLength,
}: {
  maxNumberLength: number;
}): ReactElement {
  const layout = useColumnLayout(maxNumberLength);
  const [codeHeading, ...numberHeadings] = [
    'Code',
    'Expected',
    'Counted',
    'Diff',
  ].map(heading => (
    <ControlText variant="caption" color="secondaryText">
      {heading}
    </ControlText>
  ));
  return (
    <TableRow
      layout={layout}
      firstCell={!layout.isStacked && codeHeading}
      numberCells={numberHeadings}
    />
  );
}

interface QuantityResultRowProps {
  line: ResultLine;
  maxNumberLength: number;
}

function QuantityResultRowView({
  line,
  maxNumberLength,
}: QuantityResultRowProps): ReactElement {
  const layout = useColumnLayout(maxNumberLength);
  const details = joinDetails(line.description, line.carried && 'Carried over');
  const expectedText = formatNumber(line.expected);
  const countedText = formatNumber(line.counted);
  const differenceText = formatDifference(line.diff);
  return (
    <TableRow
      accessibilityLabel={`${joinDetails(line.code, details)}: expected ${expectedText}, counted ${countedText}, difference ${differenceText}`}
      layout={layout}
      firstCell={
        <>
          <AppText variant="code">{line.code}</AppText>
          {details !== '' && (
            <AppText variant="detail" color="secondaryText">
              {details}
            </AppText>
          )}
        </>
      }
      numberCells={[
        <ControlText {...NUMBER_PROPS}>{expectedText}</ControlText>,
        <ControlText {...NUMBER_PROPS}>{countedText}</ControlText>,
        <ControlText
          {...NUMBER_PROPS}
          variant="headline"
          color={CATEGORY_APPEARANCES[line.category].tone}
        >
          {differenceText}
        </ControlText>,
      ]}
    />
  );
}

/** Memoized, so that a keystroke or a tab change does not render it again. */
export const QuantityResultRow = memo(QuantityResultRowView);

/** Returns the length of the longest number that `lines` show, with its sign. */
export function getMaxNumberLength(lines: readonly ResultLine[]): number {
  const maxValue = lines.reduce(
    (max, line) => Math.max(max, line.expected, line.counted),
    1,
  );
  return formatDifference(maxValue).length;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: METRICS.margin, paddingVertical: 10 },
  singleLineRow: { alignItems: 'center', flexDirection: 'row' },
  codeColumn: { flex: 1 },
  numberCells: { flexDirection: 'row', justifyContent: 'flex-end' },
  numberCell: { alignItems: 'flex-end', flexShrink: 1 },
});
