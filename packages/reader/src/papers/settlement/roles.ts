/** What each column is. The sheet's own arithmetic decides first, and a heading only where that is silent. */
import { exact } from '@grain/ledger';
import { median } from '../../text/geometry';
import { CHARGE, fitOf, type Role } from '../vocabulary';
import type { Column } from './columns';
import type { Group } from './groups';

export type Roles = Partial<Record<Role, Column>> & {
  /** Quantity × price is the value on most rows, so the quantity's column is beyond doubt. */
  multiplies: boolean;
  /** Two other columns whose difference is the quantity, such as gross bushels and shrink. */
  shrunkFrom?: [Column, Column];
  otherNos: Column[];
};

/** The share of loads on which a sum must hold. The rest are misread, or are the buyer's mistakes. */
const MOST = 0.5;
/** No grain sells for less a unit. A smaller factor is a rate or a share. */
const LEAST_PRICE = 1.01;
const LBS_PER_BU = [56, 60, 50, 48, 32];

type Figures = (number | undefined)[];

/** Buyers round the value to a cent, and some print fewer of the price's decimals than they used. */
export function isProduct(quantity: number, price: number, value: number): boolean {
  return Math.abs(quantity * price - Math.abs(value)) < 0.0151;
}

export function isSameFigure(a: number, b: number): boolean {
  return Math.abs(a - b) < 0.0051;
}

function holdsMostly(columns: Figures[], holds: (...figures: number[]) => boolean): boolean {
  const sample = [...columns[0]!.keys()].slice(0, 40);
  const held = sample.filter((load) => {
    const figures = columns.map((column) => column[load]);
    return figures.every((figure) => figure !== undefined) && holds(...figures);
  });
  return held.length > 0 && held.length >= MOST * sample.length;
}

export function usualOf({ figures }: Pick<Column, 'figures'>): number {
  return median(figures.flatMap((figure) => (figure ? Math.abs(figure) : [])));
}

function variety({ cells }: Column): number {
  return new Set(cells.flatMap((cell) => cell?.text ?? [])).size / cells.length;
}

function isMostlyFilled({ cells }: Column): boolean {
  return cells.filter(Boolean).length >= MOST * cells.length;
}

function bestHeaded(columns: Column[], role: Role): Column | undefined {
  const fitting = columns.filter(({ heading }) => fitOf(heading, role) > 0);
  return fitting.sort((a, b) => fitOf(b.heading, role) - fitOf(a.heading, role))[0];
}

interface Product {
  quantity: Column;
  /** Left out, the price is the group's. */
  price?: Column;
  value: Column;
}

function findProduct(figures: Column[], groups: Group[]): Product | undefined {
  const groupPrices = groups.map(({ price }) => price.value ?? undefined);
  const prices = [...figures.filter((column) => usualOf(column) >= LEAST_PRICE), undefined];
  const products = figures.flatMap((quantity) =>
    prices.flatMap((price) =>
      figures
        .filter((value) => new Set([quantity, price, value]).size === 3 && usualOf(value) > usualOf(quantity))
        .filter((value) =>
          holdsMostly([quantity.figures, price?.figures ?? groupPrices, value.figures], isProduct),
        )
        .map((value) => ({ quantity, price, value })),
    ),
  );
  // Either factor could be the price: it is the one that is headed so, repeats, or has more decimals.
  const score = ({ quantity, price, value }: Product): number =>
    fitOf(quantity.heading, 'quantity') +
    (price
      ? fitOf(price.heading, 'price') + variety(quantity) - variety(price) + Number(price.decimals > 3) / 2
      : 2) +
    Number(value.decimals === 2) +
    Number(usualOf(quantity) > usualOf(price ?? quantity)) / 4;
  return products
    .filter(
      ({ price }) =>
        !price ||
        (!/share|split|lbs|%/.test(price.heading) && price.decimals > 0) ||
        fitOf(price.heading, 'price') > 0,
    )
    .sort((a, b) => score(b) - score(a))[0];
}

/** "Net" and "Net Weight" head bushels on some sheets and pounds on others. */
function isWeight(column: Column): boolean {
  return column.decimals === 0 && usualOf(column) > 5000;
}

function isDifference(whole: Column, part: Column, rest: Column): boolean {
  return holdsMostly([whole.figures, part.figures, rest.figures], (a, b, c) =>
    isSameFigure(a - Math.abs(b), c),
  );
}

/** With no dollars to go by: the column that is headed so, or else what is left of the pounds' bushels after shrink. */
function bestQuantity(amounts: Column[], netLbs: Column | undefined): Column | undefined {
  const headed = bestHeaded(amounts, 'quantity');
  if (headed || !netLbs) return headed;
  const isBushels = (lbs: number, bushels: number): boolean =>
    LBS_PER_BU.some((each) => Math.abs(lbs / each - bushels) < 0.011);
  const wet = amounts.find(({ figures }) => holdsMostly([netLbs.figures, figures], isBushels));
  const shrunk = amounts.filter((rest) => wet && amounts.some((part) => isDifference(wet, part, rest)));
  return shrunk.sort((a, b) => usualOf(b) - usualOf(a))[0] ?? wet;
}

/** The price before discounts, where the one that multiplies is after them: another column, or the sum of two. */
function priceBefore(net: Column, columns: Column[]): Column | undefined {
  if (!/net|final|adj/.test(net.heading) || /tonne/.test(net.heading)) return undefined;
  const others = columns.filter((column) => column !== net);
  const printed = bestHeaded(
    others.filter((column) => usualOf(column) >= LEAST_PRICE),
    'price',
  );
  const discount = others.find((column) => CHARGE.test(column.heading) && usualOf(column) < 1);
  if (printed || !discount) return printed;
  const figures = net.figures.map(
    (price, load) => price && exact.add(price, Math.abs(discount.figures[load] ?? 0)),
  );
  return { ...net, figures };
}

function findNumbers(serials: Column[]): Pick<Roles, 'ticketNo' | 'contractNo' | 'otherNos'> {
  const contractNo = bestHeaded(serials, 'contractNo');
  const others = serials.filter((column) => column !== contractNo && isMostlyFilled(column));
  const numbered = others.filter(({ heading }) => fitOf(heading, 'ticketNo') > 0);
  const ticketNo = bestHeaded(numbered, 'ticketNo') ?? others.find((column) => variety(column) > MOST);
  return { ticketNo, contractNo, otherNos: numbered.filter((column) => column !== ticketNo) };
}

export function findRoles(columns: Column[], groups: Group[]): Roles {
  const numbers = findNumbers(
    columns.filter(
      ({ kind, heading }) =>
        kind === 'serial' || (kind === 'figure' && /^(contract|ticket)(#|no|number)?$/.test(heading)),
    ),
  );
  const taken = [numbers.ticketNo, numbers.contractNo, ...numbers.otherNos];
  const figures = columns.filter(
    (column) => column.kind !== 'day' && !taken.includes(column) && isMostlyFilled(column),
  );
  const amounts = figures.filter((column) => !isWeight(column));
  const days = columns.filter(({ kind }) => kind === 'day');

  const product = findProduct(
    figures.filter((column) => !isWeight(column) || fitOf(column.heading, 'netLbs') === 0),
    groups,
  );
  const netLbs = bestHeaded(figures.filter(isWeight), 'netLbs');
  const quantity = product?.quantity ?? bestQuantity(amounts, netLbs);
  const rest = amounts.filter((column) => column !== quantity);
  const before = product?.price && priceBefore(product.price, rest);
  const price = product
    ? (before ?? product.price)
    : bestHeaded(
        rest.filter((column) => usualOf(column) >= LEAST_PRICE),
        'price',
      );
  const value = product
    ? before
      ? undefined
      : product.value
    : bestHeaded(
        rest.filter((column) => !quantity || usualOf(column) > 1.5 * usualOf(quantity)),
        'value',
      );
  const worth = value
    ? usualOf(value)
    : quantity && usualOf(quantity) * (price ? usualOf(price) : (groups[0]?.price.value ?? 0));
  const nets = rest.filter((column) => {
    // An advance can take most of a row's value, so a column that is headed as the net may be far below it.
    const least = fitOf(column.heading, 'net') === 1 ? 0 : 0.5;
    const isNear = worth
      ? usualOf(column) > least * worth && usualOf(column) < 1.5 * worth
      : !quantity || usualOf(column) > 1.2 * usualOf(quantity);
    const isCharge = CHARGE.test(column.heading) && fitOf(column.heading, 'net') === 0;
    return column !== value && column !== price && !isCharge && column.decimals <= 2 && isNear;
  });

  const shrunkFrom = rest
    .flatMap((whole) => rest.map((part): [Column, Column] => [whole, part]))
    .find(
      ([whole, part]) =>
        quantity && usualOf(whole) >= usualOf(quantity) && isDifference(whole, part, quantity),
    );
  return {
    ...numbers,
    date: bestHeaded(days, 'date') ?? days.find(isMostlyFilled),
    quantity,
    price,
    value,
    net: bestHeaded(nets, 'net') ?? (worth ? nets.at(-1) : undefined),
    netLbs,
    moisturePct: bestHeaded(amounts, 'moisturePct'),
    multiplies: product !== undefined,
    shrunkFrom,
  };
}
