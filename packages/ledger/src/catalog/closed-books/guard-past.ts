/** The one rule for closed books. It judges the rows that a command has changed, whatever the command. */
import { dequal } from 'dequal/lite';
import { closedThroughOf } from '../../books/close-books';
import { question, type Work } from '../../kernel/command';
import type { Change, FarmReader } from '../../kernel/farm-reader';
import { addFlags, UNFLAGGED } from '../../kernel/flag';
import { blocked, isRefused, type Notice, type Refused } from '../../kernel/outcome';
import { may } from '../../kernel/permission';
import type { Row } from '../../kernel/tables';
import { formatDay } from '../../values/format';
import { type Dated, ROWS_AS_OF } from './rows-as-of';

const CLOSED_BOOKS = 'closed_books';
const END_OF_TIME = '9999-12-31';

type DatedChange = Change & { dated: Dated };

function datedOnly(changes: Change[]): DatedChange[] {
  return changes.flatMap((change) => {
    const dated = ROWS_AS_OF[change.table] as Dated | string;
    const isNewOrGone = !change.before || !change.after;
    return typeof dated === 'string' || (dated.isStanding && isNewOrGone) ? [] : [{ ...change, dated }];
  });
}

async function changesDay(
  farm: FarmReader,
  { dated, before, after }: DatedChange,
  day: string,
): Promise<boolean> {
  return !dequal(
    before && (await dated.asOf(before, day, farm)),
    after && (await dated.asOf(after, day, farm)),
  );
}

/** The row already counted toward something. A load that is merely entered late corrects nothing. */
async function isCorrection(farm: FarmReader, { dated, before }: DatedChange): Promise<boolean> {
  return (
    !dated.isStanding && before !== undefined && (await dated.asOf(before, END_OF_TIME, farm)) !== undefined
  );
}

async function titleOf(farm: FarmReader, { dated, before, after }: DatedChange): Promise<string> {
  return dated.titleOf((after ?? before) as Row, farm);
}

async function flagLate(work: Work, change: DatedChange, code: string, what: string): Promise<void> {
  const { farm, actor, today } = work;
  const id = `${change.table}:${change.id}`;
  const who = (await farm.get('members', actor.id))?.displayName ?? 'Someone';
  const { flags, flagged } = (await farm.get('lateChanges', id)) ?? UNFLAGGED;
  const late = {
    id,
    recordTable: change.table,
    recordId: change.id,
    title: await titleOf(farm, change),
    flags,
    flagged,
  };
  await farm.put(
    'lateChanges',
    addFlags(late, [{ code, message: `${who} ${what} on ${formatDay(today)}.` }]),
  );
}

/** Refused, or asked of an Owner. Work that was done offline is saved, and flagged. */
async function judgeClosed(
  work: Work,
  change: DatedChange,
  closedThrough: string,
): Promise<Refused | Notice[]> {
  const closed = `closed through ${formatDay(closedThrough)}`;
  const message = `${await titleOf(work.farm, change)} would change the books, which are ${closed}.`;
  if (may(work.actor, 'owner')) {
    const unanswered = question(work, [{ code: CLOSED_BOOKS, message }]);
    if (isRefused(unanswered) || unanswered.length === 0) return unanswered;
  } else if (work.arrival === 'asked') {
    return blocked(CLOSED_BOOKS, `${message} Check the date, or ask an Owner.`);
  }
  await flagLate(work, change, CLOSED_BOOKS, `changed the books ${closed},`);
  return [{ code: CLOSED_BOOKS, message: `The books are ${closed}. It is saved, for an Owner to look at.` }];
}

/** `recordId` is the command's own record, which is the one to name if it is among those at fault. */
export async function guardPast(work: Work, recordId: string): Promise<Refused | Notice[]> {
  const { farm } = work;
  const changes = datedOnly(farm.stepChanges()).sort(
    (a, b) => Number(b.id === recordId) - Number(a.id === recordId),
  );
  const closedThrough = changes.length > 0 ? await closedThroughOf(farm) : null;
  if (closedThrough) {
    for (const change of changes) {
      if (await changesDay(farm, change, closedThrough)) return judgeClosed(work, change, closedThrough);
    }
  }
  const lastYearsEnd = `${Number(work.today.slice(0, 4)) - 1}-12-31`;
  for (const change of changes) {
    if (!change.before || !(await changesDay(farm, change, lastYearsEnd))) continue;
    if (!(await isCorrection(farm, change))) continue;
    await flagLate(work, change, 'past_year', 'changed a past year’s figures');
    break;
  }
  return [];
}
