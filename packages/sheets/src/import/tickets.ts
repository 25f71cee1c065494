import {
  type Command,
  DECIMALS,
  exact,
  findCrop,
  formatNumber,
  nameKeyOf,
  plainNumber,
  type TicketFieldWith,
  type TicketInput,
} from '@grain/ledger';
import { quoted, type Values } from '../reading/field';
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
import { isYes } from './shared-fields';
import { BY_HEADING, TICKET_COLUMNS } from './ticket-fields';
import { ticketLinks } from './ticket-links';

type TicketValues = Values<typeof TICKET_COLUMNS>;
type TicketRow = ReadRow<typeof TICKET_COLUMNS>;

/** Bushels figured from pounds, where the weights are kilograms, come to 2.2 times the weights' own. */
const SUSPECT_RATIO = 1.8;

/** Books fill the weights of a load that was never weighed with zeros. */
function weightsOf({
  grossLbs,
  tareLbs,
  netLbs,
}: TicketValues): Record<'grossLbs' | 'tareLbs' | 'netLbs', number | null> {
  const isWeighed = grossLbs && tareLbs !== null;
  return {
    grossLbs: grossLbs || null,
    tareLbs: grossLbs ? tareLbs : tareLbs || null,
    netLbs: isWeighed && grossLbs > tareLbs ? exact.subtract(grossLbs, tareLbs) : netLbs || null,
  };
}

function paidBushelsOf({ netBushels, shrinkBu, paidLbs }: TicketValues, lbsPerBu?: number): number | null {
  if (netBushels) return exact.subtract(netBushels, Math.abs(shrinkBu ?? 0));
  return paidLbs && lbsPerBu ? exact.divide(paidLbs, lbsPerBu, DECIMALS.bushels) : null;
}

function statusOf({ status }: TicketValues): 'void' | 'draft' | 'reviewed' {
  if (/^(void|cancel|delete|revers)/i.test(status ?? '')) return 'void';
  return /^draft$/i.test(status ?? '') ? 'draft' : 'reviewed';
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
  const changes: Record<string, unknown> = { ...workedOut };
  for (const name of BY_HEADING) if (!(name in changes)) changes[name] = values[name];
  return Object.fromEntries(Object.entries(changes).filter(([, value]) => (value ?? false) !== false));
}

async function save(
  { dryRun }: ImportWork,
  row: TicketRow,
  id: string,
  changes: TicketInput,
  remarks: CellProblem[],
): Promise<RowResult> {
  const { values } = row;
  const options = {
    uses: [
      changes.buyerId,
      changes.crop,
      changes.fieldId,
      ...(changes.allocations ?? []).map((part) => part.ownerId ?? null),
    ] as (string | null)[],
    isExported: values.id !== null,
  };
  const saveAs = (status: string): Command => ({
    name: 'ticket.save',
    input: { id, isNew: true, changes: { status, ...changes } },
  });
  const status = statusOf(values);
  const reviewed = status === 'reviewed' ? await dryRun.add(saveAs('reviewed'), options) : undefined;
  // The ledger decides what is complete: a row that it takes only as a Draft is one.
  const lacks = reviewed && !reviewed.ok ? reviewed.refusal : undefined;
  const attempt =
    !reviewed || lacks?.kind === 'invalid' ? await dryRun.add(saveAs('draft'), options) : reviewed;
  if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
  if (status === 'void') {
    const voidFor = (reason: string): Command => ({ name: 'ticket.void', input: { id, reason } });
    const voided = values.voidReason ? await dryRun.add(voidFor(values.voidReason)) : undefined;
    if (!voided?.ok) await dryRun.add(voidFor('Void in the imported file'));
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

async function begin(work: ImportWork): Promise<(row: TicketRow, id: string) => Promise<RowResult>> {
  const { farm, lists, dryRun } = work;
  const claim = ticketClaimer(farm, work.claimed);
  const links = await ticketLinks(work);

  return async (row, id) => {
    const { values } = row;
    const { ticketNo, date } = values;
    const isExported = values.id !== null;
    if (await dryRun.farm.get('tickets', id)) return { outcome: 'there' };
    if (row.problems.length > 0) return skipped(...row.problems);
    if (!isExported && links.binNamed(values.buyer)) {
      return skipped(row.about('buyer', 'That is one of your bins. Log this load as grain moved into it'));
    }
    const buyer = await lists.buyer(values.buyer, isExported);
    const crop = await lists.crop(values.crop, values.lbsPerBu, isExported);
    const field = await lists.field(values.field);
    const unknown = unfound(row, { buyer, crop, field });
    if (unknown.length > 0) return skipped(...unknown);

    const weights = weightsOf(values);
    const lbsPerBu = crop.id ? (await findCrop(dryRun.farm, crop.id))?.standardLbsPerBu : undefined;
    const netBushels = paidBushelsOf(values, lbsPerBu) || (weights.netLbs ? null : values.netBushels);
    const buyerIds = [buyer.id ?? [], buyer.like?.id ?? []].flat();
    if (await claim({ ticketNo, date, netBushels, netLbs: weights.netLbs, buyerIds }))
      return { outcome: 'there' };

    const remarks: CellProblem[] = [];
    if (!isExported && weights.netLbs) {
      if (lbsPerBu && netBushels && netBushels * lbsPerBu > weights.netLbs * SUSPECT_RATIO) {
        const doubt = `That is too many for ${formatNumber(weights.netLbs)} lb. Are the weights in kilograms?`;
        return skipped({ ...row.about('netBushels', doubt), settledBy: 'weights' });
      }
      // Weights that were each converted and rounded may differ by a pound.
      if (values.netLbs && Math.abs(values.netLbs - weights.netLbs) > 1) {
        remarks.push(
          row.about(
            'netLbs',
            `Gross less tare is ${formatNumber(weights.netLbs)} lb, and that is what counts`,
          ),
        );
      }
    }
    const { allocations, unknown: unknownContracts } = await links.allocate(values, {
      buyerId: buyer.id,
      crop: crop.id,
      date,
    });
    for (const contractNo of unknownContracts) {
      remarks.push({
        message: `The farm has no contract ${quoted(contractNo)}, so this load is on none. Import contracts before their tickets`,
      });
    }
    const source = links.sourceOf(values);
    const changes = changesOf(values, {
      ...weights,
      netBushels,
      moisturePct: isExported ? values.moisturePct : values.moisturePct || null,
      testWeight: values.testWeight || null,
      allocations,
      buyerId: buyer.id,
      crop: crop.id,
      binId: source.binId,
      fieldId: field.id ?? source.fieldId,
      source: source.source,
      ignoresShares: isYes(values.ignoresShares),
      cropYear: cropYearOf(values),
      isOpeningBalance: isYes(values.isOpeningBalance),
    });
    if (/^not said$/i.test(values.source ?? '')) changes.source = null;
    return save(work, row, id, changes, remarks);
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
  facts: (values) => [
    nameKeyOf(values.buyer ?? ''),
    plainNumber(values.ticketNo ?? ''),
    values.date,
    values.netBushels ?? `${weightsOf(values).netLbs} lb`,
  ],
  begin,
};
