import {
  formatDayAndTime,
  formatLongDay,
  formatShortDay,
  formatTimeWithSeconds,
  groupByDay,
  toMidSentenceDate,
} from './dates';

/** `localTime` has no UTC offset, so the tests pass in every time zone. */
function toTimestamp(localTime: string) {
  return new Date(localTime).getTime();
}

beforeEach(() => {
  jest.useFakeTimers({ now: toTimestamp('2027-01-11T00:10') });
});

test.each([
  ['2027-01-11T00:00', 'Today', 'Today'],
  ['2027-01-10T23:59', 'Yesterday', 'Yesterday'],
  ['2027-01-09T23:59', '9 Jan', 'Saturday 9 January'],
  ['2026-01-11T00:00', '11 Jan 2026', 'Sunday 11 January 2026'],
])('the day of %s is "%s" or "%s"', (localTime, shortDay, longDay) => {
  expect(formatShortDay(toTimestamp(localTime))).toBe(shortDay);
  expect(formatLongDay(toTimestamp(localTime))).toBe(longDay);
});

test('times use the 24-hour clock', () => {
  const timestampMs = toTimestamp('2027-01-08T14:05:09');

  expect(formatDayAndTime(timestampMs)).toBe('8 Jan 14:05');
  expect(formatTimeWithSeconds(timestampMs)).toBe('14:05:09');
});

test('a date in mid-sentence lowers a relative day but not a month', () => {
  expect(toMidSentenceDate('Today 08:52')).toBe('today 08:52');
  expect(toMidSentenceDate('8 Jan 14:21')).toBe('8 Jan 14:21');
});

test('groupByDay splits at local midnight', () => {
  const localTimes = [
    '2027-01-11T08:00',
    '2027-01-11T00:00',
    '2027-01-10T23:59',
  ];

  expect(groupByDay(localTimes, toTimestamp)).toEqual([
    {
      dayStartMs: toTimestamp('2027-01-11T00:00'),
      items: localTimes.slice(0, 2),
    },
    { dayStartMs: toTimestamp('2027-01-10T00:00'), items: localTimes.slice(2) },
  ]);
});
