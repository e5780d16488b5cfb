import { formatDifference, formatNumber } from '../formatting';
import type { FinishedSession, ResultLine } from '../session';
import { createReportFileName, type TextFile } from './report';
import {
  CATEGORY_LABELS,
  getExceptionSections,
  type ReportSection,
} from './sections';
import { toSingleLine } from './singleLine';
import { getSummaryFields, type SummaryField } from './summary';

const MAX_LINES_PER_SECTION = 20;

function formatField([label, value]: SummaryField): string {
  return `${label}: ${typeof value === 'number' ? formatNumber(value) : value}`;
}

function formatCounts(line: ResultLine): string {
  const counted = `counted ${formatNumber(line.counted)}`;
  switch (line.category) {
    case 'missing':
      return '';
    case 'short':
    case 'over':
      return `: expected ${formatNumber(line.expected)}, ${counted} (${formatDifference(line.diff)})`;
    default:
      return `: ${counted}`;
  }
}

function formatLine(line: ResultLine): string {
  const description = line.description ? ` (${line.description})` : '';
  const carriedMark = line.carried ? ', carried over' : '';
  return `- ${line.code}${description}${formatCounts(line)}${carriedMark}`;
}

function formatSection({ category, lines }: ReportSection): string[] {
  const textLines = [
    '',
    `${CATEGORY_LABELS[category]} (${formatNumber(lines.length)})`,
    ...lines.slice(0, MAX_LINES_PER_SECTION).map(formatLine),
  ];
  const omittedCount = lines.length - MAX_LINES_PER_SECTION;
  if (omittedCount > 0) {
    textLines.push(`and ${formatNumber(omittedCount)} more in the CSV report`);
  }
  return textLines;
}

/** Writes the summary and the first discrepancies and ignored codes, for a message or a printout. */
export function createTextReport(
  session: FinishedSession,
  lines: readonly ResultLine[],
): TextFile {
  const textLines = [
    'Tallydock report',
    '',
    ...getSummaryFields(session, lines).map(formatField),
    ...getExceptionSections(lines)
      .filter(section => section.lines.length > 0)
      .flatMap(formatSection),
  ];
  return {
    fileName: createReportFileName(session, 'report.txt'),
    mimeType: 'text/plain',
    // A line break inside a scanned code must not start a line that reads as a field.
    textParts: [`${textLines.map(toSingleLine).join('\n')}\n`],
  };
}
