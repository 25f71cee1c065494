import {
  cashByYear,
  homeSummary,
  landlordsOf,
  landlordStatement,
  productionOf,
  type FarmReader,
  type Member,
} from '@grain/ledger';

export type Figures = Record<string, number | string | null>;

const YEARS = [2025, 2026];

/**
 * What a farmer would check after an upgrade, by name. Each release's fixtures hold its own answers, and those never
 * change. When the ledger does, change how a figure is found here, and keep its name.
 */
export async function figuresOf(
  farm: FarmReader,
  viewer: Pick<Member, 'role' | 'canFinance'>,
): Promise<Figures> {
  const figures: Figures = {};
  const note = (name: string, values: Figures) => {
    for (const [what, value] of Object.entries(values)) figures[`${name}: ${what}`] = value;
  };
  const addTo = (name: string, amount: number) => {
    figures[name] = Math.round(((figures[name] as number | undefined) ?? 0) * 100 + amount * 100) / 100;
  };

  const home = await homeSummary(farm, { ...viewer, status: 'active' });
  for (const bin of home.bins) note(bin.name, { crop: bin.crop, bushels: bin.currentBu });
  for (const { crop, inBinsBu, atElevatorBu, toDeliverBu } of home.crops) {
    note(crop.name, { inBinsBu, atElevatorBu, toDeliverBu });
  }
  for (const { status, netBushels } of await farm.range('tickets', { index: 'byDate' })) {
    addTo(`${status} tickets: count`, 1);
    addTo(`${status} tickets: bushels`, netBushels ?? 0);
  }
  for (const { status, changeBu } of await farm.range('movements', { index: 'byDate' })) {
    if (status === 'held') addTo('held movements: bushels', changeBu);
  }

  for (const { id, bushels, deliveredBu } of await farm.range('contracts', { index: 'byEndDate' }))
    note(`contract ${id}`, { bushels, delivered: deliveredBu });

  for (const year of YEARS) {
    for (const { field, crop, bushels, buPerAcre } of (await productionOf(farm, year)).fields) {
      note(`${year} ${crop} from ${field?.name ?? 'no field'}`, { bushels, buPerAcre });
    }
    for (const landlord of await landlordsOf(farm)) {
      for (const { field, crop, shareBu, deliveredBu } of (await landlordStatement(farm, landlord.id, year))
        .shares) {
        note(`${year} ${crop} from ${field?.name}, landlord`, { shareBu, deliveredBu });
      }
    }
  }
  if (!home.money) return figures;

  const { outstanding, overpaid, unpricedDeliveredBu, advancesOnUnpriced } = home.money;
  note('money', { outstanding, overpaid, unpricedDeliveredBu, advancesOnUnpriced });
  for (const sale of await farm.range('sales', { index: 'byDate' })) {
    const name = sale.contractId ? `contract ${sale.contractId}` : `spot ${sale.crop}`;
    addTo(`${name}: amount due`, sale.amountDue ?? 0);
    addTo(`${name}: paid`, sale.paid);
    addTo(`${name}: deductions`, sale.deductions);
  }
  for (const { year, gross, deductions, cash } of await cashByYear(farm, YEARS[0]!, YEARS.at(-1)!)) {
    note(`${year} receipts`, { gross, deductions, cash });
  }
  return figures;
}
