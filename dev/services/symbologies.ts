import type { BarcodeFormat } from 'barcode-detector/ponyfill';

import type { BarcodeType } from '@app/data/settings';

interface Symbology {
  /** The value of `Barcode.symbology`. */
  name: string;
  /** The setting that enables the symbology. */
  barcodeType: BarcodeType;
  /** The names of the symbology and its variants in `barcode-detector`. */
  formats: BarcodeFormat[];
}

const SYMBOLOGIES: readonly Symbology[] = [
  { name: 'aztec', barcodeType: 'aztec', formats: ['aztec', 'aztec_code'] },
  { name: 'codabar', barcodeType: 'codabar', formats: ['codabar'] },
  {
    name: 'code-39',
    barcodeType: 'code-39',
    formats: ['code_39', 'code_39_extended'],
  },
  { name: 'code-93', barcodeType: 'code-93', formats: ['code_93'] },
  { name: 'code-128', barcodeType: 'code-128', formats: ['code_128'] },
  { name: 'data-matrix', barcodeType: 'data-matrix', formats: ['data_matrix'] },
  { name: 'ean-8', barcodeType: 'ean-upc', formats: ['ean_8'] },
  // The decoder expands a UPC-E value to its 13-digit EAN-13 form.
  { name: 'ean-13', barcodeType: 'ean-upc', formats: ['ean_13', 'upc_e'] },
  { name: 'itf', barcodeType: 'itf', formats: ['itf', 'itf_14'] },
  { name: 'pdf-417', barcodeType: 'pdf-417', formats: ['pdf417'] },
  { name: 'qr-code', barcodeType: 'qr-code', formats: ['qr_code'] },
  { name: 'upc-a', barcodeType: 'ean-upc', formats: ['upc_a'] },
  { name: 'upc-e', barcodeType: 'ean-upc', formats: [] },
];

export function getEnabledSymbologies(
  barcodeTypes: readonly BarcodeType[],
): Symbology[] {
  return SYMBOLOGIES.filter(({ barcodeType }) =>
    barcodeTypes.includes(barcodeType),
  );
}
