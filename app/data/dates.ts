import dayjs from 'dayjs';

export function isToday(timestampMs: number): boolean {
  return dayjs(timestampMs).isSame(dayjs(), 'day');
}

function formatRelativeDay(timestampMs: number, template: string): string {
  const date = dayjs(timestampMs);
  const today = dayjs();
  if (isToday(timestampMs)) {
    return 'Today';
  }
  if (date.isSame(today.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return date.format(
    date.isSame(today, 'year') ? template : `${template} YYYY`,
  );
}

/** "Today", "Yesterday", "8 Jan" or "8 Jan 2026". */
export function formatShortDay(timestampMs: number): string {
  return formatRelativeDay(timestampMs, 'D MMM');
}

/** "Today", "Yesterday", "Friday 8 January" or "Friday 8 January 2026". */
export function formatLongDay(timestampMs: number): string {
  return formatRelativeDay(timestampMs, 'dddd D MMMM');
}

export function formatTime(timestampMs: number): string {
  return dayjs(timestampMs).format('HH:mm');
}

export function formatTimeWithSeconds(timestampMs: number): string {
  return dayjs(timestampMs).format('HH:mm:ss');
}

/** "Today 08:52" or "8 Jan 14:21". */
export function formatDayAndTime(timestampMs: number): string {
  return `${formatShortDay(timestampMs)} ${formatTime(timestampMs)}`;
}

/** Lowers "Today" and "Yesterday" at the start of `dateText`, for use inside a sentence. */
export function toMidSentenceDate(dateText: string): string {
  return dateText.replace(/^[A-Z]/, letter => letter.toLowerCase());
}

export interface DayGroup<Item> {
  dayStartMs: number;
  items: Item[];
}

/** Groups `items`, which must be sorted newest first, by local calendar day. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => number,
): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  let group: DayGroup<Item> | null = null;
  for (const item of items) {
    const timestampMs = getTimestamp(item);
    if (group === null || timestampMs < group.dayStartMs) {
      const dayStartMs = dayjs(timestampMs).startOf('day').valueOf();
      group = { dayStartMs, items: [] };
      groups.push(group);
    }
    group.items.push(item);
  }
  return groups;
}
