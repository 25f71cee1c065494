import {
  byId,
  defineCommand,
  fieldsOf,
  missing,
  nothingElse,
  question,
  stamp,
  withoutUndefined,
  withReason,
  type Work,
} from '../kernel/command';
import { addFlags, answerFlags, type Flag, setFlags, UNFLAGGED } from '../kernel/flag';
import { futureDay } from '../kernel/future-day';
import {
  blocked,
  done,
  invalidField,
  isRefused,
  notFound,
  type Outcome,
  type Refused,
  type Warning,
} from '../kernel/outcome';
import { itemById } from '../lists/names';
import { findOwner, ownerIdOf } from '../lists/owners';
import * as input from '../values/input';
import { type CheckChanges, checkFields, type EnteredLine, recordsPaid } from './check-fields';
import { differenceWarning, duplicateCheck, earlyCheck, saleWarnings } from './check-warnings';
import { type Accounts, accountsOf, asEntered, placeLines } from './figure-check';
import { loadsOf } from './loads';
import type { Check } from './records';
import { wholeSaleId } from './sale';
import { withSums, writeCheck } from './write-check';

const SALE_GONE: Flag = {
  code: 'sale_gone',
  message:
    "A sale that it paid is no longer in the farm's records, so that money matches no load. Correct the check.",
};

export function blankCheck(work: Work, id: string): Check {
  return {
    id,
    buyerId: null,
    ownerId: null,
    date: work.today,
    method: 'Check',
    reference: null,
    referenceKey: null,
    amount: 0,
    deductions: 0,
    deductionLines: [],
    lines: [],
    photoKey: null,
    status: 'recorded',
    reason: null,
    ...UNFLAGGED,
    ...stamp(work),
  };
}

function photoKeyOf(checkId: string): string {
  return `settlements/${checkId}.jpg`;
}

/** A deposited check is a fact, so a pushed one whose sale is gone is kept, and that money matches no load. */
function unlinkable(
  work: Work,
  before: Check,
  accounts: Accounts,
  lines: EnteredLine[],
): Refused | undefined {
  const known = new Set(before.lines.map(({ saleId, ticketId }) => `${saleId} ${ticketId}`));
  for (const [saleId, facts] of accounts)
    for (const { ticketId } of loadsOf(facts)) known.add(`${saleId} ${ticketId}`);
  for (const [at, { saleId, ticketId }] of lines.entries()) {
    const field = lines.length === 1 ? 'saleId' : `lines.${at}.saleId`;
    if (saleId && !accounts.has(saleId) && work.arrival !== 'pushed') return missing(work, field, 'sale');
    if (ticketId && work.arrival === 'asked' && !known.has(`${saleId} ${ticketId}`))
      return invalidField(`lines.${at}.ticketId`, 'Each ticket paid must be one of its sale');
  }
  return undefined;
}

/** The check with its lines placed afresh, and what to ask about them. */
async function withLines(
  work: Work,
  before: Check,
  check: Check,
  given: EnteredLine[],
  isPayeeGiven: boolean,
): Promise<Refused | { check: Check; warnings: Warning[] }> {
  const { farm } = work;
  const paymentIds = new Map(before.lines.map(({ saleId, paymentId }) => [saleId, paymentId]));
  const named: EnteredLine[] = [];
  for (const line of given) {
    const saleId = line.saleId && (await wholeSaleId(farm, line.saleId));
    named.push({ paymentId: paymentIds.get(saleId), ...line, saleId });
  }
  const accounts = await accountsOf(farm, check.id, named);
  const refusal = unlinkable(work, before, accounts, named);
  if (refusal) return refusal;

  const lines = named.map((line) =>
    accounts.has(line.saleId) ? line : { ...line, saleId: null, ticketId: null },
  );
  const figured = placeLines(accounts, { ...check, lines });
  const [first] = [...accounts.values()];
  const isNew = before.lines.length === 0;
  const placed = {
    ...check,
    lines: figured.lines,
    buyerId: check.buyerId ?? first?.terms.buyerId ?? null,
    ownerId: isNew && !isPayeeGiven ? (first?.terms.ownerId ?? null) : check.ownerId,
  };
  const isOrphaned = named.some(({ saleId }) => saleId && !accounts.has(saleId));
  return {
    check: addFlags(placed, isOrphaned ? [SALE_GONE] : []),
    warnings: [
      ...differenceWarning(figured),
      ...(await saleWarnings(farm, accounts, placed, isNew ? undefined : before)),
    ],
  };
}

/** What it paid on each load is worked out again only when its money or its lines change. */
export async function changeCheck(work: Work, before: Check, changes: CheckChanges): Promise<Outcome> {
  const { farm } = work;
  const { lines, hasPhoto, buyerId, ...face } = changes;
  const payee = await findOwner(farm, face.ownerId ?? null);
  if (!payee && work.arrival !== 'pushed') return missing(work, 'ownerId', 'payee');
  const buyer = buyerId ? await itemById(farm, 'buyers', buyerId) : undefined;
  if (buyerId && !buyer && work.arrival !== 'pushed') return missing(work, 'buyerId', 'buyer');
  const photoKey = hasPhoto ? photoKeyOf(before.id) : before.photoKey;
  const ownerId = face.ownerId === undefined || !payee ? before.ownerId : ownerIdOf(payee);
  const changed = {
    ...before,
    ...face,
    buyerId: buyer?.id ?? before.buyerId,
    ownerId,
    photoKey,
    updatedAt: work.now,
  };

  const movesMoney = lines ?? face.deductionLines ?? changed.amount !== before.amount;
  const placed = movesMoney
    ? await withLines(work, before, changed, lines ?? asEntered(before), face.ownerId !== undefined)
    : { check: changed, warnings: [] };
  if (isRefused(placed)) return placed;
  const check = withSums(placed.check);
  const isEmpty = check.lines.every(
    ({ dollars, overcharged, origin }) => origin === 'difference' || (!dollars && !overcharged),
  );
  if (
    check.amount === 0 &&
    check.deductions === 0 &&
    (isEmpty || placed.warnings.length > 0) &&
    work.arrival === 'asked'
  )
    return invalidField('amount', 'Amount must be more than 0');

  const answer = question(work, [
    ...(await duplicateCheck(farm, check, before)),
    ...futureDay(work, check.date, before.date),
    ...(await earlyCheck(farm, check, before)),
    ...placed.warnings,
  ]);
  if (isRefused(answer)) return answer;
  await writeCheck(farm, addFlags(check, answer));
  return done(check.id, answer);
}

export async function correct(
  work: Work,
  check: Check,
  reason: string,
  changes: CheckChanges,
): Promise<Outcome> {
  if (check.status === 'void') return blocked('void', "A void check can't be corrected. Enter it again");
  return changeCheck(work, answerFlags({ ...check, reason }, work.seen), changes);
}

export function voided(work: Work, check: Check, reason: string): Check {
  return setFlags({ ...check, status: 'void', reason, updatedAt: work.now }, []);
}

export const recordCheck = defineCommand({
  kind: 'action',
  table: 'checks',
  permission: 'finance',
  input: checkFields
    .partial()
    .extend({ id: input.id, ...checkFields.pick({ buyerId: true, amount: true, lines: true }).shape })
    .transform(withoutUndefined),
  refersTo: ({ buyerId, lines }) => ({ buyers: [buyerId], ...recordsPaid(lines) }),
  async run(work, { id, ...fields }) {
    return (await work.farm.get('checks', id)) ? done(id) : changeCheck(work, blankCheck(work, id), fields);
  },
});

export const correctCheck = defineCommand({
  kind: 'edit',
  table: 'checks',
  permission: 'finance',
  input: withReason.extend({ changes: checkFields.partial().transform(withoutUndefined) }),
  writes: fieldsOf(checkFields, { hasPhoto: null }),
  refersTo: ({ changes }) => ({ buyers: [changes.buyerId], ...recordsPaid(changes.lines ?? []) }),
  async run(work, { id, reason, changes }) {
    const check = await work.farm.get('checks', id);
    return check ? correct(work, check, reason, changes) : notFound('check');
  },
});

export const voidCheck = defineCommand({
  kind: 'action',
  table: 'checks',
  permission: 'finance',
  input: withReason,
  refersTo: nothingElse,
  async run(work, { id, reason }) {
    const check = await work.farm.get('checks', id);
    if (!check) return notFound('check');
    if (check.status !== 'void') await writeCheck(work.farm, voided(work, check, reason));
    return done(id);
  },
});

/** For a sheet that is photographed after its check was recorded. */
export const attachCheckPhoto = defineCommand({
  kind: 'action',
  table: 'checks',
  permission: 'finance',
  input: byId,
  refersTo: nothingElse,
  async run({ farm }, { id }) {
    const check = await farm.get('checks', id);
    if (!check) return notFound('check');
    await writeCheck(farm, { ...check, photoKey: photoKeyOf(id) });
    return done(id);
  },
});
