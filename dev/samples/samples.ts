import type { Mode } from '@app/data/checklist';
import { MAX_ENTRY_COUNT } from '@app/data/limits';

import inboundText from './inbound-po-2208.txt?raw';
import laptopsText from './laptops-4471.txt?raw';
import supplierExportText from './supplier-export.csv?raw';

export interface Sample {
  title: string;
  summary: string;
  mode: Mode;
  text: string;
  file: File;
}

function createSample(fileName: string, sample: Omit<Sample, 'file'>): Sample {
  return { ...sample, file: new File([sample.text], fileName) };
}

function createAssetTags(count: number): string {
  return Array.from(
    { length: count },
    (_, index) => `AST-${String(index + 1).padStart(6, '0')}\n`,
  ).join('');
}

export const DEFAULT_SAMPLE = createSample('Laptops 4471.txt', {
  title: 'Laptops',
  summary: 'A few serial numbers',
  mode: 'serial',
  text: laptopsText,
});

export const SAMPLES: readonly Sample[] = [
  DEFAULT_SAMPLE,
  createSample('Inbound PO-2208.txt', {
    title: 'Inbound order',
    summary: 'Codes and quantities',
    mode: 'quantity',
    text: inboundText,
  }),
  createSample('Delivery 7731.csv', {
    title: 'Spreadsheet',
    summary: 'A messy CSV export',
    mode: 'quantity',
    text: supplierExportText,
  }),
  createSample('Asset register.txt', {
    title: 'Asset register',
    summary: '20,000 asset tags',
    mode: 'serial',
    text: createAssetTags(MAX_ENTRY_COUNT),
  }),
];
