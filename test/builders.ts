import type { ChecklistEntry } from '@app/data/checklist';
import type { CameraFrame } from '@app/data/scan';
import type { ChecklistDraft } from '@app/features/checklists/thunks';

/** Takes serial numbers, or a map from code to expected quantity. */
export function buildEntries(
  codes: string[] | Record<string, number>,
): ChecklistEntry[] {
  const pairs: [string, number][] = Array.isArray(codes)
    ? codes.map(code => [code, 1])
    : Object.entries(codes);
  return pairs.map(([code, expectedQty], index) => ({
    code,
    expectedQty,
    lineNo: index + 1,
  }));
}

/** Returns SN-0, SN-1, … */
export function buildCodes(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `SN-${index}`);
}

/** The mode is `serial` for an array of codes, and `quantity` for a map. */
export function buildChecklistDraft(
  codes: string[] | Record<string, number> = ['A1', 'A2', 'A3'],
  overrides: Partial<ChecklistDraft> = {},
): ChecklistDraft {
  return {
    checklistId: null,
    name: 'Shipment',
    mode: Array.isArray(codes) ? 'serial' : 'quantity',
    sourceFileName: null,
    entries: buildEntries(codes),
    rejectedLineCount: 0,
    editorText: null,
    ...overrides,
  };
}

/** Each of `codes` is a Code 128 barcode at the center of the scan frame. */
export function buildFrame(timestampMs: number, codes: string[]): CameraFrame {
  return {
    timestampMs,
    barcodes: codes.map(code => ({
      code,
      symbology: 'code-128',
      center: { x: 0.5, y: 0.5 },
    })),
  };
}
