import { exact } from '@grain/ledger';
import { asRead, doubted, doubtsOf, type Found, MISSING, NOTHING, placeOf, proved, valuesOf } from '../found';
import { Labels } from '../labels';
import { findBuyer } from '../letterhead';
import type { PaperDoubt, QuantityUnit, SettlementPaper } from '../paper';
import type { Row } from '../rows';
import { dayIn, figureIn, kindOf, serialIn } from '../values';
import { compact, joined, phrasesOf, textOf } from '../words';
import { findCharges, totalOf } from './charges';
import { findColumns } from './columns';
import { footLines, pricedLots, printedGross, readFoot } from './foot';
import { findGroups } from './groups';
import { type Load, readLoads, worthOf } from './loads';
import { findRecords, isTotal, withoutCopy } from './records';
import { unfolded } from './unfold';
import { findRoles, isSameFigure, type Roles, usualOf } from './roles';

const NUMBER = '(?:number|nbr|num|no|id|#)';
const REFERENCE = [
  new RegExp(`(?:paidby)?(?:check|cheque|chk|ck)${NUMBER}?`),
  new RegExp(`(?:grain|purchase)?(?:settlement|settle|stlmt|sett)${NUMBER}?`),
  new RegExp(
    `(?:statement|document|doc|voucher|advice|remittance|payment|cashticket|cpt|ach|eft|reference|ref)(?:ref(?:erence)?)?${NUMBER}?`,
  ),
  new RegExp(`(?:assembly(?:sheet)?|sheet|invoice)${NUMBER}?|${NUMBER}`),
];
const PAID_ON = [
  /(check|cheque|payment|pay|deposit|settlement|settle|stlmt)date|date(paid|settled|ofpayment|ofcheck)|(paid|settled)(on)?/,
  /(document|doc|statement|issue|advice|voucher|remittance|effective|value)date|issued|dated|date(issued)?(ymd|mdy)?/,
  /(run|print(ed)?|sent)(date|on)?/,
];
/** No truck carries this many tonnes, and few loads are this few bushels. */
const MOST_TONNES = 70;

function findPaidOn(labels: Labels, others: Row[]): Found<string> {
  const firstDayIn = (text: string): string | undefined =>
    [5, 4, 3, 2, 1].map((count) => dayIn(text.split(' ').slice(0, count).join(' '))).find(Boolean);
  const labelled = labels.first(PAID_ON, firstDayIn);
  if (labelled.value) return labelled;
  const days = others
    .flat()
    .flatMap((word) => (kindOf(word) === 'day' && dayIn(word.text) ? asRead(dayIn(word.text)!, word) : []));
  const latest = days.sort((a, b) => b.value!.localeCompare(a.value!))[0];
  if (!latest) return MISSING;
  return days.every(({ value }) => value === latest.value)
    ? latest
    : doubted(latest, 'The paper gives more than one');
}

/** A check's own number has no label. It stands alone at the right, and again on the stub. */
function findReference(labels: Labels, others: Row[]): Found<string> {
  const labelled = labels.first(REFERENCE, (text) => {
    const [first = ''] = text.split(' ');
    return kindOf({ text: first }) === 'serial' ? serialIn(first) : undefined;
  });
  if (labelled.value) return labelled;
  const words = others.flat().filter(({ page }) => page === 0);
  const alone = others.flatMap((row) => phrasesOf(row).slice(-1)).filter((phrase) => phrase.length === 1);
  const number = alone
    .flat()
    .find(({ text }) => /^\d{4,8}$/.test(text) && words.filter((word) => word.text === text).length > 1);
  return number ? { value: number.text, word: number } : MISSING;
}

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
  const records = withoutCopy(rows, listed);
  const inLoads = new Set(listed.flatMap(({ lines }) => lines));
  const others = rows.filter((row) => !inLoads.has(row));
  const columns = findColumns(rows, records);
  const groups = findGroups(rows, records);
  const roles = findRoles(columns, groups);
  if (!roles.ticketNo || !(roles.quantity ?? roles.netLbs ?? roles.value ?? roles.net)) return undefined;

  const labels = new Labels(others);
  const date = findPaidOn(labels, others);
  const printed = others.flat().flatMap(({ text }) => figureIn(text)?.digits ?? []);
  const isPrinted = (total: number | null): boolean =>
    total !== null && [2, 3].some((decimals) => printed.includes(total.toFixed(decimals).replace(/\D/g, '')));
  const loads = withTotalsProved(readLoads(roles, groups, date.value), isPrinted);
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
