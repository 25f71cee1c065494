import {
  bushelsOnContract,
  type Contract,
  exact,
  type FarmReader,
  formatBushels,
  type Ticket,
  type TicketInput,
} from '@grain/ledger';
import type { Fields } from '../reading/field';
import type { ReadRow } from '../reading/read-rows';
import type { ImportWork, RowResult } from './import-kind';
import { reconcile } from './reconcile';
import { idFor } from './row-ids';

export const OPENING_NOTE = 'Opening balance';
const REPLACED = 'Replaced by its own tickets';

/** A contract has at most one ticket that stands for the loads hauled before the farm began keeping them here. */
function openingTicketId(contractId: string): string {
  return idFor('opening ticket', contractId);
}

export function openingCountId(binId: string): string {
  return idFor('opening count', binId);
}

/** What was hauled before now becomes one marked ticket, with bushels and no weights. Once it has real loads, they speak for it. */
export async function openBalance(
  work: ImportWork,
  row: Pick<ReadRow<Fields>, 'about'>,
  contract: Contract,
  netBushels: number,
): Promise<RowResult> {
  const { dryRun, notes } = work;
  const { id: contractId, contractNo: name, buyerId, crop, cropYear, endDate, deliveredBu } = contract;
  const id = openingTicketId(contractId);
  const stored = await dryRun.farm.get('tickets', id);
  if (stored?.status === 'reviewed' && deliveredBu === stored.netBushels)
    return reconcile(work, row, { table: 'tickets', stored, name, wanted: { netBushels } });
  if (stored || deliveredBu > 0) return { outcome: 'there' };

  const date = endDate < dryRun.importer.today ? endDate : dryRun.importer.today;
  const changes = {
    status: 'reviewed',
    isOpeningBalance: true,
    note: OPENING_NOTE,
    contractId,
    buyerId,
    crop,
    cropYear,
    date,
    netBushels,
  };
  const attempt = await dryRun.add({ name: 'ticket.save', input: { id, isNew: true, changes } });
  if (!attempt.ok)
    return {
      outcome: 'there',
      problems: [row.about('deliveredBu', `No opening balance was made. ${attempt.refusal.message}`)],
    };
  notes.add(
    'Bushels already delivered become one “Opening balance” ticket on each contract. They show as owed until you record what was paid, and tickets that you import for them take their place.',
  );
  const lines = [{ label: OPENING_NOTE, from: '', to: `${formatBushels(netBushels)} bu` }];
  return { outcome: 'updated', problems: [], name, lines };
}

export async function hasOpeningBalance(
  farm: FarmReader,
  parts: TicketInput['allocations'] = [],
): Promise<boolean> {
  for (const { contractId } of parts) {
    if (contractId && (await farm.get('tickets', openingTicketId(String(contractId))))?.status === 'reviewed')
      return true;
  }
  return false;
}

/** An opening balance is dated no later than its contract's last day, but stands for late loads too. */
function standsFor(opening: Ticket, contract: Contract | undefined, { date }: Ticket): boolean {
  const lastDay = opening.date === contract?.endDate ? opening.updatedAt.slice(0, 10) : opening.date;
  return (date ?? '') <= (lastDay ?? '');
}

/** Takes a load's bushels out of the opening balances that stood for it. Answers why, if that cannot be done. */
export async function takeOpeningsPlace(
  { dryRun, notes }: ImportWork,
  before: Ticket | undefined,
  after: Ticket,
): Promise<string | undefined> {
  const contractIds = [...(before?.allocations ?? []), ...after.allocations].flatMap(
    (part) => part.contractId ?? [],
  );
  for (const contractId of after.isOpeningBalance ? [] : new Set(contractIds)) {
    const opening = await dryRun.farm.get('tickets', openingTicketId(contractId));
    const contract = await dryRun.farm.get('contracts', contractId);
    const moreBu = exact.subtract(
      bushelsOnContract(after, contractId),
      before ? bushelsOnContract(before, contractId) : 0,
    );
    if (opening?.status !== 'reviewed' || moreBu === 0 || !standsFor(opening, contract, after)) continue;

    const { id } = opening;
    const netBushels = exact.subtract(opening.netBushels ?? 0, moreBu);
    const attempt = await (netBushels > 0
      ? dryRun.add(
          { name: 'ticket.save', input: { id, isNew: false, changes: { netBushels } } },
          { was: { netBushels: opening.netBushels } },
        )
      : dryRun.add({ name: 'ticket.void', input: { id, reason: REPLACED } }, { was: {} }));
    if (!attempt.ok)
      return `Its contract’s opening balance already counts this load, and cannot be changed. ${attempt.refusal.message}`;
    notes.add(
      `Loads on contract ${contract?.contractNo} take the place of its opening balance, so that none counts twice.`,
    );
  }
  return undefined;
}
