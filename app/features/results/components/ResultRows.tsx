import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@app/components/AppText';
import { ControlText } from '@app/components/ControlText';
import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import {
  formatCount,
  formatDifference,
  formatNumber,
  joinDetails,
} from '@app/data/formatting';
import type { ResultLine } from '@app/data/session';
import { MAX_CONTROL_FONT_SCALE, METRICS } from '@app/theme';

import { CATEGORY_APPEARANCES } from './categoryAppearances';

const DIGIT_WIDTH = 10;
const MIN_COLUMN_WIDTHS = [62, 62, 44];

function formatLineDetails(
  line: ResultLine,
  scanText: string | false,
): string | undefined {
  return (
    joinDetails(line.description, scanText, line.carried && 'Carried over') ||
    undefined
  );
}

export function SerialResultRow({ line }: { line: ResultLine }): ReactElement {
  const { icon, tone } = CATEGORY_APPEARANCES[line.category];
  const scanText =
    line.counted > 1 && `Scanned ${formatCount(line.counted, 'time')}`;
  return (
    <ListRow
      accessible
      title={line.code}
      titleVariant="code"
      subtitle={formatLineDetails(line, scanText)}
      leading={<Icon name={icon} color={tone} />}
    />
  );
}

interface TableRowProps {
  /** The length of the longest number in the table, which sets the column widths. */
  maxNumberLength: number;
  firstCell: ReactNode;
  numberCells: ReactElement[];
  accessibilityLabel?: string;
}

/** The number cells wrap below the first cell when both do not fit. */
function TableRow({
  maxNumberLength,
  firstCell,
  numberCells,
  accessibilityLabel,
}: TableRowProps): ReactElement {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_CONTROL_FONT_SCALE,
  );
  return (
    <View
      accessible
      accessibilityRole="summary"
      accessibilityLabel={accessibilityLabel}
      style={styles.row}
    >
      <View style={styles.firstCell}>{firstCell}</View>
      <View style={styles.numberCells}>
        {MIN_COLUMN_WIDTHS.map((minWidth, index) => (
          <View
            key={index}
            style={[
              styles.numberCell,
              {
                width:
                  Math.max(minWidth, maxNumberLength * DIGIT_WIDTH) * fontScale,
              },
            ]}
          >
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
      maxNumberLength={maxNumberLength}
      firstCell={codeHeading}
      numberCells={numberHeadings}
    />
  );
}

interface QuantityResultRowProps {
  line: ResultLine;
  maxNumberLength: number;
}

export function QuantityResultRow({
  line,
  maxNumberLength,
}: QuantityResultRowProps): ReactElement {
  const details = formatLineDetails(line, false);
  const expectedText = formatNumber(line.expected);
  const countedText = formatNumber(line.counted);
  const differenceText = formatDifference(line.diff);
  return (
    <TableRow
      accessibilityLabel={`${joinDetails(line.code, details)}: expected ${expectedText}, counted ${countedText}, difference ${differenceText}`}
      maxNumberLength={maxNumberLength}
      firstCell={
        <>
          <AppText variant="code">{line.code}</AppText>
          {details && (
            <AppText variant="detail" color="secondaryText">
              {details}
            </AppText>
          )}
        </>
      }
      numberCells={[
        <ControlText>{expectedText}</ControlText>,
        <ControlText>{countedText}</ControlText>,
        <ControlText
          variant="headline"
          color={CATEGORY_APPEARANCES[line.category].tone}
        >
          {differenceText}
        </ControlText>,
      ]}
    />
  );
}

/** Returns the length of the longest number that `lines` show, with its sign. */
export function getMaxNumberLength(lines: readonly ResultLine[]): number {
  const maxValue = lines.reduce(
    (max, line) => Math.max(max, line.expected, line.counted),
    1,
  );
  return formatDifference(maxValue).length;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: METRICS.margin,
    paddingVertical: 10,
  },
  firstCell: { flexBasis: 140, flexGrow: 1 },
  numberCells: { flexDirection: 'row', maxWidth: '100%' },
  numberCell: { alignItems: 'flex-end', flexShrink: 1 },
});
