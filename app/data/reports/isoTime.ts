import dayjs from 'dayjs';

const MS_PER_SECOND = 1000;
const MS_PER_MINUTE = 60_000;
const SECONDS_PLACEHOLDER = '__';

/**
 * Returns a function that formats a timestamp as local ISO 8601 time with its UTC
 * offset. Local time lookups are slow on Hermes, so consecutive timestamps in one
 * minute share one `dayjs` call.
 */
export function createIsoTimeFormatter(): (timestampMs: number) => string {
  let minuteStartMs: number | null = null;
  let template = '';
  return timestampMs => {
    const startMs = Math.floor(timestampMs / MS_PER_MINUTE) * MS_PER_MINUTE;
    if (startMs !== minuteStartMs) {
      minuteStartMs = startMs;
      template = dayjs(startMs).format(
        `YYYY-MM-DDTHH:mm:${SECONDS_PLACEHOLDER}Z`,
      );
    }
    const seconds = Math.floor((timestampMs - startMs) / MS_PER_SECOND);
    return template.replace(
      SECONDS_PLACEHOLDER,
      String(seconds).padStart(2, '0'),
    );
  };
}
