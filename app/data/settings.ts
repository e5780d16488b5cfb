import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits';

/** Symbology groups that the operator can switch on and off. */
export const BARCODE_TYPES = [
  'code-128',
  'code-39',
  'code-93',
  'codabar',
  'ean-upc',
  'itf',
  'qr-code',
  'data-matrix',
  'pdf-417',
  'aztec',
] as const;

export const settingsSchema = z.object({
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  cooldownMs: z.int().positive(),
  quantitySeparator: z.enum(['auto', 'comma', 'tab', 'semicolon']),
  barcodeTypes: z.array(z.enum(BARCODE_TYPES)).min(1),
  inputMode: z.enum(['continuous', 'tap', 'keyboard']),
  /** The value that the last session started with. */
  checkedBy: z.string().max(MAX_NAME_LENGTH),
});

export type Settings = z.infer<typeof settingsSchema>;
export type BarcodeType = (typeof BARCODE_TYPES)[number];
export type InputMode = Settings['inputMode'];
export type QuantitySeparator = Settings['quantitySeparator'];

export const DEFAULT_SETTINGS: Settings = {
  soundOn: true,
  hapticsOn: true,
  cooldownMs: 1500,
  quantitySeparator: 'auto',
  barcodeTypes: [...BARCODE_TYPES],
  inputMode: 'continuous',
  checkedBy: '',
};
