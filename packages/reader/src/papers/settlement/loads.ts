/** Each load's cells, mended and doubted by the row's own arithmetic. */
import { DECIMALS, exact } from '@grain/ledger';
import { distance } from 'fastest-levenshtein';
import { asRead, doubted, type Found, MISSING, NOTHING, proved } from '../found';
import type { Row } from '../rows';
import { dayIn, isPlainlyDayFirst, kindOf, serialIn } from '../values';
import { commonest, type Word } from '../words';
import type { Column } from './columns';
import type { Group } from './groups';
import { isProduct, isSameFigure, type Roles } from './roles';

export type Load = {
  ticketNo: Found<string>;
  date: Found<string>;
  contractNo: Found<string>;
  quantity: Found<number>;
  price: Found<number>;
  value: Found<number>;
  net: Found<number>;
};

const ODD_ONE = 'This is unlike the others in its column';
const DOES_NOT_MULTIPLY = "Quantity times price is not this row's amount";

function figureAt(column: Column | undefined, load: number): Found<number> {
  const cell = column?.cells[load];
  return cell ? asRead(column.figures[load] ?? null, cell) : NOTHING;
}

function shapeOf(text: string): string {
  return text.replace(/\d/g, '9').replace(/[a-z]/gi, 'A');
}

/** Where the column has digits, an O is a 0 and an I is a 1. */
function inShape(text: string, shape: string): string {
  if (text.length !== shape.length) return text;
  return text.replace(/[OoIlSB]/g, (letter, at: number) =>
    shape[at] === '9' ? '001158'['OoIlSB'.indexOf(letter)]! : letter,
  );
}

/** A ticket that is split may leave its number off the later rows. */
function serialsIn(column: Column | undefined, count: number): Found<string>[] {
  const usual =
    commonest(column?.cells.flatMap((cell) => (cell ? shapeOf(serialIn(cell.text) ?? '') : [])) ?? []) ?? '';
  return Array.from({ length: count }, (_, load) => {
    const cell = column?.cells[load];
    if (!cell) return NOTHING;
    const text = cell.sure < 1 ? inShape(cell.text, usual) : cell.text;
    const found = asRead(serialIn(text) ?? text, cell);
    const isOdd = cell.sure < 1 && !shapeOf(found.value!).startsWith(usual);
    return isOdd ? doubted(found, ODD_ONE) : found;
  });
}

/** In a picture, a value that its neighbours repeat is sure, and one that is a slip away from both of theirs is theirs. */
function withNeighbours(column: Found<string>[]): Found<string>[] {
  return column.map((found, at) => {
    if (found.word?.sure === 1 || found.value === null) return found;
    const [before, after] = [column[at - 1]?.value, column[at + 1]?.value];
    if (found.value === before || found.value === after) return proved(found);
    const isSlip = before && before === after && distance(before, found.value) <= 2;
    return isSlip ? doubted({ ...found, value: before }, ODD_ONE) : found;
  });
}

function daysIn(cells: (Word | undefined)[], latest: string | null): Found<string>[] {
  const texts = cells.flatMap((cell) => cell?.text ?? []);
  const lateCount = (isDayFirst: boolean): number =>
    texts.filter((text) => (dayIn(text, latest, isDayFirst) ?? '9') > (latest ?? '3')).length;
  const isDayFirst = texts.some(isPlainlyDayFirst)
    ? lateCount(true) < lateCount(false)
    : lateCount(true) === 0 && lateCount(false) > texts.length / 2;
  const days = cells.map((cell): Found<string> => {
    if (!cell) return texts.length > 0 ? MISSING : NOTHING;
    const day = dayIn(cell.text, latest, isDayFirst);
    if (!day) return { ...MISSING, word: cell };
    const isLate = latest !== null && day > latest && cell.sure < 1;
    return isLate ? doubted(asRead(day, cell), 'This day is after the settlement') : asRead(day, cell);
  });
  return withNeighbours(days);
}

function isSlipOf(word: Word | undefined, figure: number, decimals: number): boolean {
  return !word || distance(word.text.replace(/\D/g, ''), figure.toFixed(decimals).replace(/\D/g, '')) <= 2;
}

/**
 * A figure is mended only where two other things on the paper agree on it, and only in a picture.
 * Otherwise a buyer's own mistake could be mended away.
 */
function checked(load: Load, at: number, roles: Roles, prices: number[]): Load {
  const { quantity, price, value } = load;
  const [whole, part] = roles.shrunkFrom?.map(({ figures }) => figures[at]) ?? [];
  const shrunk = whole === undefined ? undefined : exact.subtract(whole, Math.abs(part ?? 0));
  const isShrunk = quantity.value !== null && shrunk !== undefined && isSameFigure(quantity.value, shrunk);
  const allProved = (mended: Partial<Record<'quantity' | 'price', number>>): Load => ({
    ...load,
    quantity: proved({ ...quantity, value: mended.quantity ?? quantity.value }),
    price: proved({ ...price, value: mended.price ?? price.value }),
    value: proved(value),
  });
  const gives = (units: number | null, each: number | null): boolean =>
    units !== null && each !== null && value.value !== null && isProduct(units, each, value.value);
  if (gives(quantity.value, price.value)) return allProved({});
  const isPicture = [quantity, price, value].some(({ word }) => word && word.sure < 1);
  if (!isPicture) return load;
  if (shrunk !== undefined && gives(shrunk, price.value)) return allProved({ quantity: shrunk });
  const usual = prices.find(
    (each) => gives(quantity.value, each) && isSlipOf(price.word, each, roles.price?.decimals ?? 4),
  );
  if (usual !== undefined) return allProved({ price: usual });

  const isRepeated = prices.filter((each) => each === price.value).length > 1;
  const unproved = {
    ...load,
    quantity: isShrunk ? proved(quantity) : quantity,
    price: isRepeated ? proved(price) : price,
  };
  if (!roles.multiplies || !roles.value || price.value === null) return unproved;
  return {
    ...unproved,
    quantity: isShrunk ? unproved.quantity : doubted(quantity, DOES_NOT_MULTIPLY),
    price: isRepeated ? unproved.price : doubted(price, DOES_NOT_MULTIPLY),
    value: doubted(value, DOES_NOT_MULTIPLY),
  };
}

export function worthOf({ quantity, price, value }: Load): number | null {
  if (value.value !== null || quantity.value === null || price.value === null) return value.value;
  return exact.multiply(quantity.value, price.value, DECIMALS.dollars);
}

/** A load's day may be printed only in another list of the same loads. */
function dayBeside(ticketNo: string | null, others: readonly Row[]): Word | undefined {
  const row = others.find((words) => words.slice(0, 3).some(({ text }) => text === ticketNo));
  return row?.find((word) => kindOf(word) === 'day');
}

export function readLoads(
  roles: Roles,
  groups: Group[],
  others: readonly Row[],
  settledOn: string | null,
): Load[] {
  const tickets = serialsIn(roles.ticketNo, groups.length);
  const contracts = withNeighbours(serialsIn(roles.contractNo, groups.length));
  const dayCells =
    roles.date?.cells ?? groups.map(({ day }, at) => day ?? dayBeside(tickets[at]!.value, others));
  const days = daysIn(dayCells, settledOn);
  const loads: Load[] = [];
  for (const [at, group] of groups.entries()) {
    const price = roles.price ? figureAt(roles.price, at) : group.price;
    const quantity = figureAt(roles.quantity, at);
    const above = loads.at(-1);
    const isSplit = !tickets[at]!.word && above?.ticketNo.word?.sure === 1;
    const ticketNo = tickets[at]!.word
      ? tickets[at]!
      : isSplit
        ? above.ticketNo
        : doubted(above?.ticketNo ?? NOTHING, 'This row has no ticket number');
    loads.push({
      ticketNo,
      date: isSplit && !days[at]!.word ? above.date : days[at]!,
      contractNo: roles.contractNo ? contracts[at]! : group.contractNo,
      quantity: roles.quantity && quantity.value === null ? { ...quantity, ...MISSING } : quantity,
      // A price that is not yet set may be printed as zero.
      price: price.value === 0 ? NOTHING : price,
      value: figureAt(roles.value, at),
      net: figureAt(roles.net, at),
    });
  }
  const prices = loads.flatMap(({ price }) => price.value ?? []);
  return loads.map((load, at) => checked(load, at, roles, prices));
}
