/** The charges on each load: those columns that take its value down to its net. */
import { DECIMALS, exact, type PrintedCharge } from '@grain/ledger';
import { CHARGE, CREDIT } from '../vocabulary';
import type { Column } from './columns';
import { isSameFigure, type Roles, usualOf } from './roles';

const MOST_COLUMNS = 7;
const NOT_DOLLARS = /%|pct|bu(shels?)?$|units?$|lbs|points|pts|days|^shrink$/;
const SUM_OF_OTHERS = /total|^deductions?$/;
const A_UNIT = /rate|per|(disc|dry|drying|chg|charge)(amount)?bu$/;

export interface LoadMoney {
  quantity: number | null;
  /** The printed value, or else quantity × price. */
  worth: number | null;
  net: number | null;
}

interface ChargeColumn {
  column: Column;
  /** Its figures are dollars a unit. */
  isRate: boolean;
  /** What a charge is printed as: 1, or -1 where charges have a minus. */
  sign: number;
}

function chargeColumn(column: Column, isRate: boolean): ChargeColumn {
  const usualSign =
    Math.sign(column.figures.reduce<number>((sum, figure) => sum + Math.sign(figure ?? 0), 0)) || 1;
  const isCredit = CREDIT.test(column.heading) && !/disc/.test(column.heading);
  return { column, isRate, sign: isCredit ? -usualSign : usualSign };
}

function chargesOn(
  load: number,
  columns: ChargeColumn[],
  { quantity, worth, net }: LoadMoney,
): PrintedCharge[] {
  const printed = columns.flatMap(({ column, isRate, sign }) => {
    const figure = sign * (column.figures[load] ?? 0);
    const amount = isRate ? exact.multiply(figure, quantity ?? 0, DECIMALS.dollars) : figure;
    return amount === 0 ? [] : [{ label: column.label, amount }];
  });
  if (worth === null || net === null) return printed;
  // A small minus is easily lost, and a premium may stand among discounts. The row's own sum says which.
  const flipped = printed.map((_, at) =>
    printed.map((each, other) => (other === at ? { ...each, amount: -each.amount } : each)),
  );
  const allTaken = printed.map((each) => ({ ...each, amount: Math.abs(each.amount) }));
  return [printed, allTaken, ...flipped].find((each) => isSameFigure(worth - totalOf(each), net)) ?? printed;
}

export function totalOf(charges: readonly PrintedCharge[]): number {
  return exact.sumOf(charges, ({ amount }) => amount);
}

/** Every way to take each column as dollars, as a rate, or as neither. */
function choicesAmong([column, ...rest]: Column[]): ChargeColumn[][] {
  if (!column) return [[]];
  const ways =
    usualOf(column) < 1
      ? [chargeColumn(column, false), chargeColumn(column, true)]
      : [chargeColumn(column, false)];
  return choicesAmong(rest).flatMap((others) => [...ways.map((way) => [way, ...others]), others]);
}

export function findCharges(columns: Column[], roles: Roles, loads: LoadMoney[]): PrintedCharge[][] {
  const taken = Object.values(roles).flat();
  const unused = columns.filter(
    (column) => column.kind === 'figure' && !taken.includes(column) && usualOf(column) > 0,
  );
  const isTakenOff = ({ figures }: Column): boolean => figures.every((figure) => (figure ?? 0) <= 0);
  const isNamed = (column: Column): boolean =>
    (CHARGE.test(column.heading) || CREDIT.test(column.heading) || isTakenOff(column)) &&
    (A_UNIT.test(column.heading) || !NOT_DOLLARS.test(column.heading));
  const named = unused.filter(isNamed);
  const parts = named.filter(({ heading }) => !SUM_OF_OTHERS.test(heading));
  const byHeading = (parts.length > 0 ? parts : named).map((column) =>
    chargeColumn(column, A_UNIT.test(column.heading) || column.decimals > 2),
  );

  const sample = [...loads.entries()]
    .filter(([, { worth, net }]) => worth !== null && net !== null)
    .slice(0, 25);
  const explained = (choice: ChargeColumn[]): number =>
    sample.filter(([load, money]) =>
      isSameFigure(money.worth! - totalOf(chargesOn(load, choice, money)), money.net!),
    ).length;
  let best = byHeading;
  if (explained(best) < sample.length) {
    const unnamed = unused.filter((column) => !isNamed(column) && column.decimals >= 2).reverse();
    for (const choice of choicesAmong([...named, ...unnamed].slice(0, MOST_COLUMNS))) {
      const count = explained(choice);
      if (count >= sample.length / 2 && count > explained(best)) best = choice;
    }
  }
  return loads.map((money, load) => chargesOn(load, best, money));
}
