import { formatDay } from '../values/format';
import type { Context } from './command';
import type { Warning } from './outcome';

/** A record says what happened, so a day that has not come is nearly always the wrong year. `was` is its day so far. */
export function futureDay(
  { today }: Pick<Context, 'today'>,
  day: string | null,
  was?: string | null,
): Warning[] {
  if (day === null || day <= today || day === was) return [];
  return [{ code: 'future_day', message: `${formatDay(day)} has not come yet.` }];
}
