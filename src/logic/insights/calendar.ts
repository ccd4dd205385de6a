import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addLocalDays, type LocalDate } from '@/logic/dates';

/** A calendar month formatted as `YYYY-MM`. It sorts as a string. */
export type Month = string;

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the Monday-to-Sunday weeks that overlap `month`, adjacent months' dates included. */
export function listCalendarWeeks(month: Month): LocalDate[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    WEEKDAY_OFFSETS.map((dayOffset) => addLocalDays(format(monday, 'yyyy-MM-dd'), dayOffset)),
  );
}
