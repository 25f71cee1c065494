/** Holds a buyer's statement against the farm's tickets and the buyer's terms. It agrees only if every dollar is accounted for. */
import type { FarmReader } from '../kernel/farm-reader';
import { ownersMeant } from '../lists/owners';
import { BLANK_LINE, type EnteredLine } from '../money/check-fields';
import { byKind, totalOf } from '../money/deductions';
import { loadsOfSale, unpaidLoads } from '../money/loads';
import type { Deduction } from '../money/records';
import { deliveriesOf } from '../tickets/deliveries';
import type { Ticket } from '../tickets/records';
import { add, subtract, sumOf } from '../values/exact';
import { formatDollars } from '../values/format';
import { groupsOf } from '../values/groups';
import { type Excess, excessOf, findOvercharges } from './against-terms';
import { takeBack } from './earlier-money';
import { compare, describeExcess, type Finding, newBushels, unmatched } from './findings';
import { matchRows } from './match-rows';
import { findMissing } from './missing';
import { cashOf, dollarsOn, isSameMoney, type NumberedLoad, type Share, sharesOf } from './shares';
import { advanceIn, deductionsIn, isMoneyDoubt, type Statement, type StatementRow } from './statement';

/** A finding about the check as a whole. */
export interface CheckFinding {
  message: string;
  /** What the buyer still owes because of it. */
  dollars: number;
}

export interface Audit {
  agrees: boolean;
  /** As the statement gives it, or else what its rows come to. Null when it shows no money. */
  checkTotal: number | null;
  /** What the buyer owes beyond this check. */
  shortBy: number;
  rows: Finding[];
  onCheck: CheckFinding[];
  /** Owed by this buyer, but from outside the days and sales that the statement covers. */
  alsoUnpaid: Finding[];
  deductions: Deduction[];
  /** What was not checked, and why. */
  notes: string[];
  /** For `check.record`. */
  check: { lines: EnteredLine[]; deductionLines: Deduction[] };
}

export interface AuditOptions {
  buyerId: string;
  /** The payee. With none, all our owners. */
  ownerId?: string;
  /** The day that the check was written. */
  date: string;
}

/** Each ticket's loads on this buyer's sales to this payee, paid or not. Each sale is read once. */
async function loadsByTicket(
  farm: FarmReader,
  tickets: Ticket[],
  { buyerId, ownerId }: AuditOptions,
): Promise<Map<string, NumberedLoad[]>> {
  const owners = await ownersMeant(farm, ownerId);
  const loads: NumberedLoad[] = [];
  for (const saleId of new Set(tickets.flatMap(deliveriesOf).map(({ destination }) => destination))) {
    const sale = saleId && (await farm.get('sales', saleId));
    if (!sale || sale.buyerId !== buyerId || !owners.includes(sale.ownerId)) continue;
    const contractNo =
      (sale.contractId && (await farm.get('contracts', sale.contractId))?.contractNo) ?? null;
    for (const load of await loadsOfSale(farm, sale)) loads.push({ ...load, contractNo });
  }
  return new Map(groupsOf(loads, (load) => load.ticketId).map((group) => [group[0].ticketId, group]));
}

function lineFor(share: Share, excesses: Excess[]): EnteredLine {
  return {
    ...BLANK_LINE,
    saleId: share.load.sale.id,
    ticketId: share.load.ticketId,
    bushels: newBushels(share),
    dollars: subtract(share.dollars, share.takenBack),
    deductions: share.deductions.filter(({ amount }) => amount !== 0),
    overcharged: excessOf(excesses),
  };
}

function strayLine(row: StatementRow): EnteredLine {
  const dollars = subtract(dollarsOn(row).paid ?? 0, advanceIn(row.charges));
  return { ...BLANK_LINE, bushels: 0, dollars, deductions: deductionsIn(row.charges), note: row.ticketNo };
}

/** What the foot charges beyond the terms moves to a line of its own, where it stays owed. */
function excessLine(saleId: string, excess: Excess): EnteredLine {
  const amount = excessOf([excess]);
  const deductions = [{ kind: excess.kind, amount }];
  return { ...BLANK_LINE, saleId, bushels: 0, dollars: 0, isAdvance: true, deductions, overcharged: amount };
}

function cashOn(lines: EnteredLine[]): number {
  return sumOf(lines, ({ dollars, deductions }) => subtract(dollars ?? 0, totalOf(deductions)));
}

export async function auditCheck(
  farm: FarmReader,
  statement: Statement,
  options: AuditOptions,
): Promise<Audit> {
  const { rows, amount } = statement;
  const unpaid = await unpaidLoads(farm, options.buyerId, options.ownerId);
  const owedTickets = new Map(unpaid.map(({ ticket }) => [ticket.id, ticket]));
  const matches = await matchRows(farm, options.buyerId, rows, owedTickets);
  const loadsOn = await loadsByTicket(
    farm,
    matches.flatMap(({ ticket }) => ticket ?? []),
    options,
  );
  const isPlaced = (row: number): boolean => loadsOn.has(matches[row]!.ticket?.id ?? '');
  const strays = [...rows.keys()].filter((row) => !isPlaced(row));
  const listed = groupsOf([...rows.keys()].filter(isPlaced), (row) => matches[row]!.ticket!.id).map(
    (own) => ({
      own,
      loads: loadsOn.get(matches[own[0]]!.ticket!.id)!,
    }),
  );
  const contractNos = listed.flatMap(({ loads }) => loads.map(({ contractNo }) => contractNo));
  const byTicket = listed.map(({ own, loads }) => sharesOf(statement, own, loads, [...new Set(contractNos)]));
  const shares = byTicket.flat();

  const [atFoot, advance] = [deductionsIn(statement.charges), advanceIn(statement.charges)];
  const strayLines = strays.map((row) => strayLine(rows[row]!));
  const ownSum = subtract(add(sumOf(shares, cashOf), cashOn(strayLines)), totalOf(atFoot), advance);
  const earlier = await takeBack(farm, shares, advance, subtract(ownSum, amount ?? ownSum));
  const overcharges = await findOvercharges(farm, shares, atFoot);
  const excessesOn = (share: Share): Excess[] => overcharges.onShares.get(share) ?? [];
  const excessLines = overcharges.onCheck.map((excess) => excessLine(shares[0]!.load.sale.id, excess));
  const lines = [
    ...shares.map((share) => lineFor(share, excessesOn(share))),
    ...earlier.lines,
    ...excessLines,
    ...strayLines,
  ];
  const moved = excessLines.flatMap(({ deductions }) =>
    deductions.map((each) => ({ ...each, amount: -each.amount })),
  );
  const deductionLines = byKind([...atFoot, ...moved]);

  const found: Finding[] = [];
  for (const [at, { own, loads }] of listed.entries()) {
    const finding = await compare(farm, loads, byTicket[at]!, byTicket[at]!.flatMap(excessesOn));
    const renumbered = own.filter((row) => matches[row]!.isRenumbered);
    finding.reasons.push(...renumbered.map((row) => `The sheet numbers it ${rows[row]!.ticketNo}`));
    found.push(finding);
  }
  // The farm's own date is the surer, where it has one: a sheet may put the day first.
  const days = rows.flatMap((row, at) => matches[at]!.ticket?.date ?? row.date ?? []).sort();
  const listedIds = new Set(found.map(({ ticket }) => ticket?.id));
  const unlisted = unpaid.filter(({ ticketId }) => !listedIds.has(ticketId));
  const { missing, alsoUnpaid } = findMissing(
    unlisted,
    shares.map(({ load }) => load),
    days,
    options.date,
  );
  const findings = [
    ...found,
    ...missing,
    ...strays.map((row) => unmatched(rows[row]!, row, matches[row]!.ticket)),
  ];

  const showsMoney = statement.lots.length > 0 || rows.some((row) => dollarsOn(row).paid !== null);
  const checkTotal = amount ?? (showsMoney ? ownSum : null);
  const expected = subtract(cashOn(lines), totalOf(deductionLines), earlier.unrecorded);
  const onCheck = [
    ...overcharges.onCheck.map((excess) => ({
      message: describeExcess(excess),
      dollars: excessOf([excess]),
    })),
    ...checkFindings(statement, subtract(expected, checkTotal ?? expected), earlier.unrecorded),
  ];
  const owedOn = [...found, ...missing, ...onCheck];
  return {
    agrees: rows.length > 0 && onCheck.length === 0 && findings.every(({ finding }) => finding === 'agrees'),
    checkTotal,
    shortBy: sumOf(owedOn, ({ dollars }) => Math.max(0, dollars)),
    rows: findings,
    onCheck,
    alsoUnpaid,
    deductions: byKind([...deductionLines, ...lines.flatMap((line) => line.deductions)]),
    notes: notesOn(showsMoney, overcharges.unchecked),
    check: { lines, deductionLines },
  };
}

function checkFindings({ rows, doubts }: Statement, gap: number, unrecorded: number): CheckFinding[] {
  const findings: CheckFinding[] = [];
  if (!isSameMoney(gap, 0, rows.length)) {
    const by = `${formatDollars(Math.abs(gap))} ${gap > 0 ? 'less' : 'more'}`;
    findings.push({ message: `The check is ${by} than its loads and named charges come to`, dollars: gap });
  }
  if (!isSameMoney(unrecorded, 0)) {
    const message = `${formatDollars(unrecorded)} is taken off as paid before, and you have no record of it. If you had it, enter that check first`;
    findings.push({ message, dollars: unrecorded });
  }
  if (doubts.some(isMoneyDoubt))
    findings.push({ message: 'Some of the sheet may be misread. Check it against the paper', dollars: 0 });
  return findings;
}

function notesOn(showsMoney: boolean, unchecked: string[]): string[] {
  return [
    ...(showsMoney ? [] : ['The sheet’s rows show no money, so only their bushels were checked.']),
    ...(unchecked.length > 0
      ? [`Enter this buyer’s terms to have these checked too: ${unchecked.join(', ')}.`]
      : []),
  ];
}
