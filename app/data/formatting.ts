import type { Mode } from './checklist';

export const MODE_NAMES: Record<Mode, string> = {
  serial: 'Serial Number Verification',
  quantity: 'Quantity Check',
};

/** Groups the digits of an integer: 20000 becomes "20,000". */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 line", "20,000 lines". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a difference with its sign: "+1", "−24", "0". */
export function formatDifference(difference: number): string {
  if (difference === 0) {
    return '0';
  }
  return `${difference > 0 ? '+' : '−'}${formatNumber(Math.abs(difference))}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
