import {
  BARCODE_TYPES,
  type BarcodeType,
  type QuantitySeparator,
} from '@app/data/settings';

export const SEPARATOR_NAMES: Record<QuantitySeparator, string> = {
  auto: 'Automatic',
  comma: 'Comma',
  tab: 'Tab',
  semicolon: 'Semicolon',
};

export function formatCooldown(cooldownMs: number): string {
  return `${cooldownMs / 1000} s`;
}

export function formatBarcodeTypeCount(
  barcodeTypes: readonly BarcodeType[],
): string {
  return barcodeTypes.length === BARCODE_TYPES.length
    ? 'All'
    : `${barcodeTypes.length} of ${BARCODE_TYPES.length}`;
}
