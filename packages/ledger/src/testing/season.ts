/** One invented season, as commands, with the exact state to expect after each. */
import { fillPct } from '../bins/balance';
import type { Command } from '../catalog/commands';
import { priceOf } from '../contracts/pricing';
import { overageBu, remainingBu } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import { contractSaleId, sourceOfSale, spotSaleId } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import { homeSummary } from '../reports/home';
import { addBin, addBuyer, editTicket, OWNER, TestFarm, voidTicket } from './test-farm';
import season from './fixtures/season.json' with { type: 'json' };

export { season };

/* eslint-disable @typescript-eslint/no-explicit-any -- the fixture's steps have a different shape for each kind */

const binId = (name: string | null | undefined) => name?.replace(' ', '-') ?? null;

export const seasonSaleId = (name: string) =>
  name.startsWith('spot:') ? spotSaleId(name.slice(5), '1') : contractSaleId(name);

/** Records are named as the fixture names them: `COOP`, `Bin-1`, `F-101`, `T01`. */
export const SEASON_SETUP: Command[] = [
  ...Object.entries(season.buyers).map(([id, name]) => addBuyer(id, name)),
  ...Object.entries(season.binCapacityBu).map(([name, capacity]) =>
    addBin(binId(name)!, Number(capacity), name),
  ),
  ...Object.entries(season.contracts).map(([id, { buyer, ...terms }]): Command => ({
    name: 'contract.save',
    input: { id, isNew: true, changes: { ...terms, contractNo: id, buyerId: buyer } },
  })),
];

function commandFor({ op, id, date, ...given }: any, step: number): Command {
  switch (op) {
    case 'ticket': {
      const { buyer, bin, contract, allocations, netBushelsOverride, ...printed } = given;
      const parts = allocations?.map((part: any) => ({ contractId: part.contract, bushels: part.bushels }));
      const links = {
        buyerId: buyer,
        binId: binId(bin),
        ...(parts ? { allocations: parts } : { contractId: contract }),
      };
      const changes = { ...printed, ...links, date, netBushels: netBushelsOverride };
      return { name: 'ticket.save', input: { id, isNew: true, changes } };
    }
    case 'editTicket':
      return editTicket(id, given.set);
    case 'voidTicket':
      return voidTicket(id);
    case 'closeContract':
      return {
        name: 'contract.save',
        input: { id, isNew: false, changes: { status: 'closed', closedOn: date } },
      };
    case 'editContract':
      return {
        name: 'contract.save',
        input: { id, isNew: false, changes: { ...given.set, pricedOn: date } },
      };
    case 'movement': {
      const { type, crop, bushels, bin, toBin } = given;
      const bins = { binId: binId(bin), toBinId: binId(toBin) };
      return { name: 'bin.move', input: { id: `M${step}`, date, type, crop, bushels, ...bins } };
    }
    default: {
      const lines = given.lines.map((line: any) => ({
        saleId: seasonSaleId(line.sale),
        tickets: Object.entries(line.tickets).map(([ticketId, bushels]) => ({ ticketId, bushels })),
        deductionLines: Object.entries(line.deductionLines).map(([kind, amount]) => ({ kind, amount })),
      }));
      const { method, reference, checkTotal } = given;
      return { name: 'settlement.record', input: { id, date, method, reference, checkTotal, lines } };
    }
  }
}

export interface SeasonStep {
  note: string;
  /** Without `confirm`: it is refused with `warnings` first, if there are any. */
  command: Command;
  warnings: string[];
  /** The refusal's code, for a step that is blocked. */
  blocked: string | undefined;
  state: Record<'bins' | 'contracts' | 'sales' | 'home', unknown>;
}

function stepOf({ note, input, expect, step = 0 }: any): SeasonStep {
  const { bins, contracts, sales, home, warnings = [], reason } = expect;
  return {
    note,
    command: commandFor(input, step),
    warnings,
    blocked: reason,
    state: { bins, contracts, sales, home },
  };
}

export const SEASON_STEPS: SeasonStep[] = season.events.map(stepOf);
/** Each starts from the end of the season. */
export const SEASON_BRANCHES: SeasonStep[] = season.branches.map(stepOf);

/** The commands that go through, up to and including a step, with their warnings confirmed. */
export function seasonCommands(throughStep = SEASON_STEPS.length): Command[] {
  const steps = SEASON_STEPS.slice(0, throughStep).filter((step) => !step.blocked);
  return [...SEASON_SETUP, ...steps.map(({ command, warnings }) => ({ ...command, confirm: warnings }))];
}

export async function seasonFarm(throughStep?: number): Promise<TestFarm> {
  const farm = new TestFarm();
  for (const command of seasonCommands(throughStep)) await farm.must(command);
  return farm;
}

const fixed = (value: number | null | undefined, decimals = 2) => value?.toFixed(decimals) ?? null;

export const seasonContractsOf = (contracts: Contract[]) =>
  Object.fromEntries(
    contracts.map((contract) => [
      contract.contractNo,
      {
        deliveredBu: fixed(contract.deliveredBu),
        remainingBu: fixed(remainingBu(contract)),
        overageBu: fixed(overageBu(contract)),
        pricePerBu: fixed(priceOf(contract), 4),
        status: contract.status,
      },
    ]),
  );

/** A farm's figures in the fixture's own shape, to compare with a step's `state`. */
export async function seasonStateOf(farm: FarmReader): Promise<SeasonStep['state']> {
  const { bins, crops, money, ...home } = await homeSummary(farm, OWNER);
  const contracts = await farm.range('contracts', { index: 'byEndDate' });
  const sales = await farm.range('sales', { index: 'byDate' });
  const inBins = (crop: string) => fixed(crops.find((position) => position.crop.id === crop)?.inBinsBu ?? 0);
  const saleName = (id: string) => {
    const source = sourceOfSale(id)!;
    return 'contractId' in source ? source.contractId : 'ticketId' in source ? `spot:${source.ticketId}` : id;
  };
  return {
    bins: Object.fromEntries(
      bins.map((bin) => [
        bin.name,
        { currentBu: fixed(bin.currentBu), crop: bin.crop, fillPct: fixed(fillPct(bin)) },
      ]),
    ),
    contracts: seasonContractsOf(contracts),
    sales: Object.fromEntries(
      sales.map((sale) => [
        saleName(sale.id),
        {
          tickets: sale.ticketIds,
          bushels: fixed(sale.bushels),
          pricePerBu: fixed(sale.pricePerBu, 4),
          amountDue: fixed(sale.amountDue),
          paid: fixed(sale.paid),
          deductions: fixed(sale.deductions),
          balance: fixed(sale.balance),
        },
      ]),
    ),
    home: {
      bushelsByCrop: { corn: inBins('corn'), soybeans: inBins('soybeans'), wheat: inBins('wheat') },
      openContracts: home.openContracts.length,
      openRemainingBu: fixed(home.openRemainingBu),
      outstanding: fixed(money?.outstanding),
      overpaid: fixed(money?.overpaid),
      unpricedDeliveredBu: fixed(money?.unpricedDeliveredBu),
      advancesOnUnpriced: fixed(money?.advancesOnUnpriced),
      pendingReview: home.drafts.length,
    },
  };
}
