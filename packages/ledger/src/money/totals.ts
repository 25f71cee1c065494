/** Contract, sale and elevator totals. They are summed afresh from rows, never incremented. */
import { withTotals } from '../contracts/progress';
import { contractSaleId, lotSaleId, sourceOfSale } from '../deliveries/sale-id';
import type { Change } from '../kernel/farm-reader';
import { first } from '../kernel/scan';
import type { StagedFarm } from '../kernel/staged-farm';
import { deliveriesOf } from '../tickets/deliveries';
import { relock } from './locks';
import { figureSale, saleFacts } from './sale';

/** The ids of the sales and holdings that a change may have moved. */
export function totalsMovedBy(change: Change): string[] {
  if (change.table === 'contracts') return [contractSaleId(change.id)];
  if (change.table === 'lots') return [lotSaleId(change.id)];
  if (change.table === 'payments') return [change.before, change.after].flatMap((row) => row?.saleId ?? []);
  if (change.table !== 'tickets') return [];
  return [...deliveriesOf(change.before), ...deliveriesOf(change.after)].flatMap(
    (row) => row.destination ?? [],
  );
}

async function resumHolding(farm: StagedFarm, id: string): Promise<void> {
  const stored = { index: 'byDestination', key: [id] } as const;
  const oldest = await first(farm, 'deliveries', stored);
  if (!oldest) return farm.delete('holdings', id);
  const bushels = await farm.sum('deliveries', stored, 'bushels');
  await farm.put('holdings', { id, buyerId: oldest.buyerId, crop: oldest.crop, bushels });
}

export async function resum(farm: StagedFarm, id: string): Promise<void> {
  const source = sourceOfSale(id);
  if (!source) return resumHolding(farm, id);
  const contract = 'contractId' in source && (await farm.get('contracts', source.contractId));
  if (contract) await farm.put('contracts', await withTotals(farm, contract));

  const before = await farm.get('sales', id);
  const facts = await saleFacts(farm, id);
  const sale = facts && figureSale(facts);
  await (sale ? farm.put('sales', sale) : farm.delete('sales', id));
  await relock(farm, id, before, sale);
}
