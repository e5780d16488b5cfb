import Papa from 'papaparse';

import type { TextFile } from './lists';
import type { PhoneDriver } from './PhoneDriver';

type CsvRecord = Record<string, string>;

interface CsvReport {
  fileName: string;
  summary: CsvRecord;
  lines: CsvRecord[];
}

function parseRecords(text: string): CsvRecord[] {
  return Papa.parse<CsvRecord>(text, { header: true, skipEmptyLines: true })
    .data;
}

export function downloadFromMenu(
  phone: PhoneDriver,
  menuButton: string,
  menuItem: string,
): Promise<TextFile> {
  return phone.downloadFile(async () => {
    await phone.tapButton(menuButton);
    await phone.selectMenuItem(menuItem);
  });
}

export async function downloadCsvReport(
  phone: PhoneDriver,
): Promise<CsvReport> {
  const { name, text } = await downloadFromMenu(
    phone,
    'Share report',
    'Full report (CSV)',
  );
  // A row of empty cells separates the summary from the table.
  const [summaryText = '', tableText = ''] = text.split(/\r\n,+\r\n/);
  return {
    fileName: name,
    summary: Object.fromEntries(Papa.parse<string[]>(summaryText).data),
    lines: parseRecords(tableText),
  };
}

export function downloadTextReport(phone: PhoneDriver): Promise<TextFile> {
  return downloadFromMenu(phone, 'Share report', 'Summary (text)');
}

export async function downloadScanLog(
  phone: PhoneDriver,
): Promise<CsvRecord[]> {
  const { text } = await downloadFromMenu(
    phone,
    'More actions',
    'Share scan log',
  );
  return parseRecords(text);
}
