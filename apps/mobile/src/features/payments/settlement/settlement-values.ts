import {
  type CommandInput,
  type FarmReader,
  formatTwoDecimals,
  loadsOfSale,
  type Sale,
  type SaleLoad,
  type SettlementLine,
} from '@grain/ledger';

import { BLANK_DEDUCTION, figureTyped, linesToSave, type TypedDeduction } from '../deduction-lines';
import type { FieldPaths } from '../field-paths';
import { openSales } from '../list/queries';
import { loadKey } from '../load-listing';
import { titled, type Titled } from '../sale-names';

export interface Payable {
  sale: Titled<Sale>;
  /** With none, the sale takes a lump sum: an advance while it is unpriced, or what is left after its tickets. */
  loads: SaleLoad[];
}

export interface SettlementValues {
  buyerId: string;
  checkTotal: string;
  date: string;
  method: string;
  reference: string;
  /** The bushels paid on each ticked load, by its key, and the cash on each ticked lump sum, by its sale's id. */
  ticked: Record<string, string>;
  deductions: Record<string, TypedDeduction[]>;
  photo: Uint8Array | null;
}

export async function payablesOf(farm: FarmReader, buyerId: string): Promise<Payable[]> {
  const sales = buyerId ? await openSales(farm, buyerId) : [];
  const payables: Payable[] = [];
  for (const sale of await titled(
    farm,
    sales.filter(({ status }) => status !== 'overpaid'),
  )) {
    const loads = sale.status === 'owed' ? await loadsOfSale(farm, sale) : [];
    payables.push({ sale, loads: loads.filter(({ unpaidBu }) => unpaidBu > 0) });
  }
  return payables;
}

/** What can be ticked on a sale, each with the figure that it starts from. */
export function ticksOf({ sale, loads }: Payable): [key: string, figure: string][] {
  if (loads.length > 0) return loads.map((load) => [loadKey(load), formatTwoDecimals(load.unpaidBu)]);
  return [[sale.id, sale.balance === null ? '' : formatTwoDecimals(sale.balance)]];
}

export function isTicked(payable: Payable, { ticked }: SettlementValues): boolean {
  return payable.sale.id in ticked || payable.loads.some((load) => loadKey(load) in ticked);
}

/** Ticks or unticks the sales' loads, or only one. Bushels already corrected are kept. */
export function withTicks(
  values: SettlementValues,
  payables: Payable[],
  on: boolean,
  only?: string,
): SettlementValues {
  const [ticked, deductions] = [{ ...values.ticked }, { ...values.deductions }];
  for (const payable of payables) {
    // A check may pay dozens of spot loads, each a sale of its own, so those start with no line.
    deductions[payable.sale.id] ??= payable.sale.contractId ? [BLANK_DEDUCTION] : [];
    for (const [key, figure] of ticksOf(payable)) {
      if (only !== undefined && key !== only) continue;
      if (on) ticked[key] ??= figure;
      else delete ticked[key];
    }
  }
  return { ...values, ticked, deductions };
}

interface TypedLine {
  saleId: string;
  tickets: { ticketId: string; bushels: string }[];
  deductionLines: TypedDeduction[];
  amount: string;
}

function typedLines(values: SettlementValues, payables: Payable[], paths: FieldPaths): TypedLine[] {
  const paid = payables.filter((payable) => isTicked(payable, values));
  return paid.map(({ sale: { id: saleId }, loads }, at) => {
    const ticked = loads.filter((load) => loadKey(load) in values.ticked);
    ticked.forEach((load, place) =>
      paths.set(`lines.${at}.tickets.${place}.bushels`, `ticked.${loadKey(load)}`),
    );
    paths.set(`lines.${at}.amount`, `ticked.${saleId}`);
    const where = { paths, inCommand: `lines.${at}.deductionLines`, inForm: `deductions.${saleId}` };
    return {
      saleId,
      tickets: ticked.map((load) => ({
        ticketId: load.ticket.id,
        bushels: values.ticked[loadKey(load)] ?? '',
      })),
      deductionLines: linesToSave(values.deductions[saleId] ?? [], where),
      amount: values.ticked[saleId] ?? '',
    };
  });
}

export function settlementToSave(
  values: SettlementValues,
  payables: Payable[],
  paths: FieldPaths,
): Omit<CommandInput<'settlement.record'>, 'id'> {
  const { checkTotal, date, method, reference, photo } = values;
  return {
    checkTotal,
    date,
    method,
    reference,
    hasPhoto: photo !== null,
    lines: typedLines(values, payables, paths),
  };
}

/** The lines as far as they can be read, for the running difference. */
export function linesSoFar(values: SettlementValues, payables: Payable[]): SettlementLine[] {
  return typedLines(values, payables, new Map()).map(({ saleId, tickets, deductionLines, amount }) => ({
    saleId,
    tickets: tickets.map(({ ticketId, bushels }) => ({ ticketId, bushels: figureTyped(bushels) })),
    deductionLines: deductionLines.map((line) => ({ kind: line.kind, amount: figureTyped(line.amount) })),
    amount: amount.trim() === '' ? null : figureTyped(amount),
  }));
}
