import { exact } from '@grain/ledger';
import { doubted, doubtsOf, type Found, MISSING, NOTHING, placeOf, proved, valuesOf } from '../found';
import { Labels } from '../labels';
import { findBuyer } from '../letterhead';
import type { PaperDoubt, QuantityUnit, SettlementPaper } from '../paper';
import type { Row } from '../rows';
import { figureIn } from '../values';
import { compact, joined, textOf } from '../words';
import { findCharges, totalOf } from './charges';
import { type Column, findColumns } from './columns';
import { footLines, pricedLots, printedGross, readFoot } from './foot';
import { findPaidOn, findReference } from './check';
import { findGroups } from './groups';
import { type Load, readLoads, worthOf } from './loads';
import { findRecords, isTotal, type LoadRecord } from './records';
import { paidList } from './tables';
import { unfolded } from './unfold';
import { findRoles, isSameFigure, type Roles, usualOf } from './roles';

/** No truck carries this many tonnes, and few loads are this few bushels. */
const MOST_TONNES = 70;

function unitOf({ quantity }: Roles, others: Row[]): QuantityUnit {
  const saysTonnes = /tonne|metric|\bmt\b|\/t\b/i.test(textOf(others.flat()));
  const isHeadedBushels = /bu/.test(quantity?.heading ?? '');
  return quantity && saysTonnes && !isHeadedBushels && usualOf(quantity) < MOST_TONNES ? 't' : 'bu';
}

function sumOfAll(figures: (number | null)[]): number | null {
  return figures.every((figure) => figure === null) ? null : exact.sumOf(figures, (figure) => figure);
}

function lacksPages(others: Row[]): boolean {
  const stated = others.flatMap((row) => /page\d+of(\d\d?)(?!\d)/.exec(compact(textOf(row)))?.[1] ?? []);
  return Math.max(0, ...stated.map(Number)) > (others.at(-1)?.[0]?.page ?? 0) + 1;
}

/** A column that comes to its printed total has no misread figure in it. */
function withTotalsProved(loads: Load[], isPrinted: (total: number | null) => boolean): Load[] {
  const summed = (['quantity', 'value', 'net'] as const).filter((name) =>
    isPrinted(sumOfAll(loads.map((load) => load[name].value))),
  );
  return loads.map((load) => ({
    ...load,
    ...Object.fromEntries(summed.map((name) => [name, proved(load[name])])),
  }));
}

/** Undefined if the paper has no table of loads. */
export function readSettlement(printedRows: readonly Row[]): SettlementPaper | undefined {
  const rows = unfolded(printedRows);
  const listed = findRecords(rows);
  if (listed.length === 0) return undefined;
  const records = paidList(rows, listed);
  const besides = (some: LoadRecord[]): Row[] => {
    const inLoads = new Set(some.flatMap(({ lines }) => lines));
    return rows.filter((row) => !inLoads.has(row));
  };
  return settlementIn({
    rows,
    records,
    columns: findColumns(rows, records),
    others: besides(listed),
    withSecondList: besides(records),
  });
}

/** A sheet whose loads and their columns have been found. */
export interface LaidOutSheet {
  rows: readonly Row[];
  records: LoadRecord[];
  columns: Column[];
  /** The rows that list no load. */
  others: Row[];
  /** Those, with any second list of the same loads. */
  withSecondList: Row[];
}

export function settlementIn({
  rows,
  records,
  columns,
  others,
  withSecondList,
}: LaidOutSheet): SettlementPaper | undefined {
  const groups = findGroups(rows, records);
  const roles = findRoles(columns, groups);
  if (!roles.ticketNo || !(roles.quantity ?? roles.netLbs ?? roles.value ?? roles.net)) return undefined;

  const labels = new Labels(others);
  const date = findPaidOn(labels, others);
  const printed = others.flat().flatMap(({ text }) => figureIn(text)?.digits ?? []);
  const isPrinted = (total: number | null): boolean =>
    total !== null && [2, 3].some((decimals) => printed.includes(total.toFixed(decimals).replace(/\D/g, '')));
  const loads = withTotalsProved(readLoads(roles, groups, withSecondList, date.value), isPrinted);
  const money = loads.map((load) => ({
    quantity: load.quantity.value,
    worth: worthOf(load),
    net: load.net.value,
  }));
  const charges = findCharges(columns, roles, money);

  const lines = footLines(others);
  const worth = sumOfAll(money.map((load) => load.worth));
  const lots = worth === null ? pricedLots(others) : [];
  const figured = worth ?? sumOfAll(lots.map(({ value }) => value));
  const stated = printedGross(lines)?.amount;
  // A buyer may round the whole value once, where each load was rounded here.
  const isRounding =
    stated !== undefined && !roles.value && Math.abs(stated - (figured ?? stated)) <= 0.01 * loads.length;
  const gross = isRounding ? stated : figured;
  const loadsNet =
    sumOfAll(money.map(({ net }) => net)) ??
    (gross === null ? null : exact.subtract(gross, totalOf(charges.flat())));
  const foot = readFoot(lines, loadsNet, charges.flat());

  const quantity = sumOfAll(money.map((load) => load.quantity));
  const isPicture = rows.some((row) => row.some(({ sure }) => sure < 1));
  const hasEveryRow = foot.addsUp || isPrinted(quantity) || isPrinted(worth);
  const isGrossSure = isPrinted(gross) || (foot.addsUp && loads.every(({ value }) => !value.doubt));
  const whole = isGrossSure ? gross : (stated ?? gross);
  let deductions: Found<number> = NOTHING;
  if (whole !== null && foot.amount.value !== null) {
    const doubt =
      isGrossSure || (stated !== undefined && isSameFigure(stated, gross ?? stated))
        ? foot.amount.doubt
        : 'The loads do not come to a printed total';
    deductions = { value: exact.subtract(whole, foot.amount.value), doubt };
  } else if (foot.amount.doubt || foot.amount.value !== null) deductions = MISSING;

  const fields = {
    buyer: findBuyer(others, labels),
    date,
    reference: findReference(labels, others),
    amount:
      isPicture && !foot.addsUp
        ? doubted(foot.amount, 'The loads and charges do not come to this')
        : foot.amount,
    deductions,
  };
  const isShort = lacksPages(others) || (!hasEveryRow && (isPicture || others.some(isTotal)));
  const missingRows: PaperDoubt[] = isShort
    ? [
        {
          path: 'rows',
          reason: 'The loads do not come to a printed total. A row or a page may be missing',
          place: null,
        },
      ]
    : [];
  return {
    kind: 'settlement',
    ...valuesOf(fields),
    unit: unitOf(roles, others),
    rows: loads.map((load, at) => ({
      ...valuesOf(load),
      otherNos: roles.otherNos.flatMap(({ cells }) => cells[at]?.text ?? []),
      charges: charges[at]!,
      netLbs: roles.netLbs?.figures[at] ?? null,
      moisturePct: roles.moisturePct?.figures[at] ?? null,
      place: placeOf(joined(records[at]!.lines[0]!)),
    })),
    lots,
    charges: foot.charges,
    doubts: [
      ...doubtsOf(fields),
      ...missingRows,
      ...loads.flatMap((load, at) => doubtsOf(load, `rows.${at}.`)),
    ],
  };
}
