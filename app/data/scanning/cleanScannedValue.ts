import { trimCode } from '../codeText';

export const GROUP_SEPARATOR = '\x1D';

const GS1_PREFIX_PATTERN = new RegExp(
  `^(?:\\](?:C1|d2|Q3|e0)|${GROUP_SEPARATOR})+`,
);

/** Trims `value` and removes a leading GS1 symbology identifier or GS character. */
export function cleanScannedValue(value: string): string {
  const trimmedValue = trimCode(value);
  return GS1_PREFIX_PATTERN.test(trimmedValue)
    ? trimCode(trimmedValue.replace(GS1_PREFIX_PATTERN, ''))
    : trimmedValue;
}

/** Whether `value` has a GS1 symbology identifier or contains a GS character. */
export function hasGs1Marker(value: string): boolean {
  return (
    value.includes(GROUP_SEPARATOR) || GS1_PREFIX_PATTERN.test(trimCode(value))
  );
}
