import {
  chosenParts,
  type Command,
  findCrop,
  formatNumber,
  nameKeyOf,
  plainNumber,
  type Ticket,
  type TicketFieldWith,
  type TicketInput,
} from '@grain/ledger';
import type { Values } from '../reading/field';
import type { CellProblem, ReadRow } from '../reading/read-rows';
import { cropYearOf } from './crop-year';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  remarksOf,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { ticketClaimer } from './known-tickets';
import { judgeLoadColumns } from './load-columns';
import { paidBushelsOf, weightsOf } from './load-size';
import { hasOpeningBalance, takeOpeningsPlace } from './opening-balance';
import { reconcile } from './reconcile';
import { isYes } from './shared-fields';
import { isBlank } from './steps';
import { BY_HEADING, TICKET_COLUMNS } from './ticket-fields';
import { ticketLinks } from './ticket-links';
import { meaningOf } from './ticket-status';

type TicketValues = Values<typeof TICKET_COLUMNS>;
type TicketRow = ReadRow<typeof TICKET_COLUMNS>;

/** Bushels figured from pounds, where the weights are kilograms, come to 2.2 times the weights' own. */
const SUSPECT_RATIO = 1.8;

const VOID_IN_FILE = 'Void in the imported file';

function statusOf({ status }: TicketValues): Ticket['status'] {
  const meaning = meaningOf(status);
  return meaning === 'void' || meaning === 'draft' ? meaning : 'reviewed';
}

function namesUsedBy({ buyerId, crop, fieldId, allocations = [] }: TicketInput): (string | null)[] {
  return [buyerId, crop, fieldId, ...allocations.map((part) => part.ownerId)] as (string | null)[];
}

/** A ticket's inputs that have no headings of their own. Leaving one out does not compile. */
type WorkedOut = Exclude<
  keyof TicketInput,
  TicketFieldWith<'headings'> | 'status' | 'contractId' | 'unitPrice' | 'hasPhoto'
>;

/** A new ticket's fields start blank, and a long import should not carry a million nulls to the server. */
function changesOf(
  values: TicketValues,
  workedOut: Record<WorkedOut, unknown> & Partial<Pick<TicketValues, TicketFieldWith<'headings'>>>,
): TicketInput {
  const changes: Record<string, unknown> = {};
  for (const name of BY_HEADING)
    if (!(name in workedOut) && values[name] !== null) changes[name] = values[name];
  for (const [name, value] of Object.entries(workedOut)) if (!isBlank(value)) changes[name] = value;
  return changes;
}

async function save(
  work: ImportWork,
  row: TicketRow,
  id: string,
  changes: TicketInput,
  remarks: CellProblem[],
): Promise<RowResult> {
  const [{ dryRun }, { values }] = [work, row];
  const options = { uses: namesUsedBy(changes), isExported: values.id !== null };
  const saveAs = (status: string): Command => ({
    name: 'ticket.save',
    input: { id, isNew: true, changes: { status, ...changes } },
  });
  const status = statusOf(values);
  // An export's opening balance has already made room for its tickets.
  if (
    status === 'reviewed' &&
    !options.isExported &&
    (await hasOpeningBalance(dryRun.farm, changes.allocations))
  ) {
    const trial = await dryRun.trial('tickets', saveAs('reviewed'));
    const obstacle = trial.ok && (await takeOpeningsPlace(work, undefined, trial.row));
    if (obstacle) return skipped({ message: obstacle });
  }
  const reviewed = status === 'reviewed' ? await dryRun.add(saveAs('reviewed'), options) : undefined;
  // The ledger decides what is complete: a row that it takes only as a Draft is one.
  const lacks = reviewed && !reviewed.ok ? reviewed.refusal : undefined;
  const attempt =
    !reviewed || lacks?.kind === 'invalid' ? await dryRun.add(saveAs('draft'), options) : reviewed;
  if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
  if (status === 'void') {
    const voidFor = (reason: string): Command => ({ name: 'ticket.void', input: { id, reason } });
    const voided = values.voidReason ? await dryRun.add(voidFor(values.voidReason)) : undefined;
    if (!voided?.ok) await dryRun.add(voidFor(VOID_IN_FILE));
  }

  const ticket = await dryRun.farm.get('tickets', id);
  const { ticketNo: name, date, buyer } = values;
  const added = {
    id,
    name,
    date,
    buyer,
    crop: ticket?.crop ?? null,
    bushels: ticket?.netBushels ?? null,
    status: ticket?.status ?? status,
  };
  const problems = [
    ...(lacks ? problemsIn(row, lacks) : []),
    ...remarks,
    ...(status === 'void' ? [] : remarksOf(attempt.remarks)),
  ];
  return { outcome: added.status === 'draft' ? 'draft' : 'saved', problems, added };
}

async function voidKnown(work: ImportWork, row: TicketRow, stored: Ticket): Promise<RowResult> {
  const { dryRun, earlier, overwrite } = work;
  if (!overwrite && (stored.locked || !(await earlier.isAsImported('tickets', stored))))
    return {
      outcome: 'there',
      problems: [{ ...row.about('status', 'It is not void in the farm'), settledBy: 'overwrite' }],
    };
  const voiding = { name: 'ticket.void', input: { id: stored.id, reason: VOID_IN_FILE } } as const;
  const attempt = await dryRun.add(voiding, { was: {} });
  if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
  return {
    outcome: 'updated',
    problems: [],
    name: stored.ticketNo,
    lines: [{ label: 'Status', from: '', to: 'Void' }],
  };
}

function update(work: ImportWork, row: TicketRow, stored: Ticket, changes: TicketInput): Promise<RowResult> {
  const status = statusOf(row.values);
  if (status === 'void') return voidKnown(work, row, stored);
  const wanted = { ...changes };
  if (plainNumber(String(changes.ticketNo)) === plainNumber(stored.ticketNo ?? '')) delete wanted.ticketNo;
  // The file has the bushels before shrink, and the ticket those after it.
  if (changes.netBushels === stored.scaleBushels && (changes.netLbs ?? stored.netLbs) === stored.netLbs)
    delete wanted.netBushels;
  // A part keeps its id, since its sale and that sale's checks are named after it.
  const parts = chosenParts(stored);
  wanted.allocations &&= wanted.allocations.map((part, at) => ({ ...part, id: parts[at]?.id }));
  // Selling a load that sat unsold, or pricing one that was sold, takes nobody's choice away.
  const [held, sale] = [parts.length === 1 ? parts[0] : undefined, wanted.allocations?.[0]];
  const isUnsold =
    !held?.ownerId &&
    (held?.kind === 'storage'
      ? sale?.kind !== 'storage'
      : held?.kind === 'spot' && !held.unitPrice && sale?.kind === 'spot');
  return reconcile(work, row, {
    table: 'tickets',
    stored,
    name: row.values.ticketNo,
    wanted,
    asGiven: {
      netBushels: stored.overriddenBy ? stored.netBushels : null,
      cropYear: stored.isCropYearChosen ? stored.cropYear : null,
    },
    ifPossible: status === 'reviewed' ? { status } : {},
    unsaid: isUnsold ? ['allocations'] : [],
    uses: namesUsedBy(changes),
    prepare: (after) => takeOpeningsPlace(work, stored, after),
  });
}

/** What is odd about a row's weights. One that names `weights` keeps the row out. */
function weightDoubts(
  row: TicketRow,
  netLbs: number,
  netBushels: number | null,
  lbsPerBu = 0,
): CellProblem[] {
  const pounds = `${formatNumber(netLbs)} lb`;
  if ((netBushels ?? 0) * lbsPerBu > netLbs * SUSPECT_RATIO)
    return [
      {
        ...row.about('netBushels', `That is too many for ${pounds}. Are the weights in kilograms?`),
        settledBy: 'weights',
      },
    ];
  // Weights that were each converted and rounded may differ by a pound.
  const differs = row.values.netLbs && Math.abs(row.values.netLbs - netLbs) > 1;
  return differs ? [row.about('netLbs', `Gross less tare is ${pounds}, and that is what counts`)] : [];
}

async function begin(work: ImportWork): Promise<(row: TicketRow, id: string) => Promise<RowResult>> {
  const { lists, dryRun, notes } = work;
  const claim = ticketClaimer(work);
  const links = await ticketLinks(work);

  return async (row, id) => {
    const { values } = row;
    const { ticketNo, date, status } = values;
    const isExported = values.id !== null;
    if (row.problems.length > 0) return skipped(...row.problems);
    if (!isExported && links.binNamed(values.buyer))
      return skipped(row.about('buyer', 'That is one of your bins. Import this file as “Loads to bins” too'));
    const buyer = await lists.buyer(values.buyer, isExported);
    const crop = await lists.crop(values.crop, values.lbsPerBu, isExported);
    const field = await lists.field(values.field);
    const unknown = unfound(row, { buyer, crop, field });
    if (unknown.length > 0) return skipped(...unknown);

    const weights = weightsOf(values);
    const lbsPerBu = crop.id ? (await findCrop(dryRun.farm, crop.id))?.standardLbsPerBu : undefined;
    const netBushels = paidBushelsOf(values, lbsPerBu) || (weights.netLbs ? null : values.netBushels);
    const doubts =
      !isExported && weights.netLbs ? weightDoubts(row, weights.netLbs, netBushels, lbsPerBu) : [];
    if (doubts[0]?.settledBy) return skipped(...doubts);
    if (!meaningOf(status))
      doubts.push(row.about('status', 'This word is not known, so the load counts as hauled'));
    if (meaningOf(status) === 'paid')
      notes.add('Loads marked as paid show as owed until their checks are imported or recorded.');

    const buyerIds = [buyer.id ?? [], buyer.like?.id ?? []].flat();
    const known =
      (await dryRun.farm.get('tickets', id)) ??
      (await claim({ ticketNo, date, crop: crop.id, netBushels, netLbs: weights.netLbs, buyerIds }));
    if (known?.status === 'void') return { outcome: 'there' };

    const buyerId = known?.buyerId && buyerIds.includes(known.buyerId) ? known.buyerId : buyer.id;
    const { allocations, remarks } = await links.allocate(values, { buyerId, crop: crop.id, date }, known);
    const source = links.sourceOf(values);
    const changes = changesOf(values, {
      ...weights,
      netBushels,
      moisturePct: isExported ? values.moisturePct : values.moisturePct || null,
      testWeight: values.testWeight || null,
      allocations,
      buyerId,
      crop: crop.id,
      binId: source.binId,
      fieldId: field.id ?? source.fieldId,
      source: source.source,
      ignoresShares: isYes(values.ignoresShares),
      cropYear: cropYearOf(values),
      isOpeningBalance: isYes(values.isOpeningBalance),
    });
    if (known) return update(work, row, known, changes);
    if (/^not said$/i.test(values.source ?? '')) changes.source = null;
    return save(work, row, id, changes, [...doubts, ...remarksOf(remarks)]);
  };
}

export const ticketImport: ImportKind<typeof TICKET_COLUMNS> = {
  table: 'tickets',
  permission: 'member',
  fields: TICKET_COLUMNS,
  needs: [
    ['ticketNo', 'date'],
    ['netBushels', 'netLbs', 'grossLbs', 'paidLbs'],
  ],
  judge: judgeLoadColumns,
  complete(values) {
    values.netLbs ??= values.uncountedLbs;
    values.netBushels ??= values.uncountedBu;
  },
  facts: (values) => [
    nameKeyOf(values.buyer ?? ''),
    plainNumber(values.ticketNo ?? ''),
    values.date,
    values.netBushels ?? `${weightsOf(values).netLbs} lb`,
  ],
  begin,
};
