declare module 'gs1-barcode-parser-mod' {
  /** Throws a string when `barcode` has an unknown or malformed element. */
  export function parseBarcode(barcode: string): {
    parsedCodeItems: { ai: string; raw: string }[];
  };
}
