/**
 * What each kind of row says of the farm at the end of a day. Every table is here, or nothing compiles.
 * A field counts unless it is left out by name, so a new one is guarded from the start.
 *
 * A December load that is sold from storage in January has new parts, yet on 31 December it was still all stored.
 * It says the same of that day as it did before, so selling it changes no closed year.
 */
import type { Fields } from '../../kernel/command';
import type { FarmReader } from '../../kernel/farm-reader';
import type { Row, TableName } from '../../kernel/tables';
import { loadSizesOf } from '../../plantings/loads';
import { contractOn } from '../../reports/as-of';
import { sizedParts } from '../../tickets/parts';
import type { Ticket } from '../../tickets/records';
import { add } from '../../values/exact';
import { formatDay } from '../../values/format';

export interface Dated<R = Row> {
  /** Undefined if it counted toward nothing by then. */
  asOf(row: R, day: string, farm: FarmReader): Fields | undefined | Promise<Fields | undefined>;
  /** With no price or dollars, since a driver may read it. */
  titleOf(row: R, farm: FarmReader): string | Promise<string>;
  /** It has no date, but every past report reads it. So changing it changes them, while adding one does not. */
  isStanding?: true;
}

/** `follows`: it is worked out from rows that are guarded. `undated`: no past figure depends on it. */
type Declaration<R> = Dated<R> | 'follows' | 'undated';

const BOOKKEEPING = ['flags', 'flagged', 'updatedAt', 'archived', 'note', 'notes', 'reason', 'photoKey'];

function without<R extends object>(row: R, ...names: (keyof R & string)[]): Fields {
  const left = [...BOOKKEEPING, ...names];
  return Object.fromEntries(Object.entries(row).filter(([name]) => !left.includes(name)));
}

function standing<R extends { name: string }>(field: keyof R & string): Dated<R> {
  return { asOf: (row) => ({ [field]: row[field] }), titleOf: ({ name }) => name, isStanding: true };
}

/** Bushels by where they stood on the day. */
function partsOn(ticket: Ticket, day: string): Record<string, number> {
  const places: Record<string, number> = {};
  for (const { bushels, ...part } of sizedParts(ticket)) {
    const wasStored = part.kind === 'storage' || (part.soldOn ?? day) > day;
    const place = wasStored
      ? `stored ${part.ownerId}`
      : JSON.stringify(
          Object.entries({ ...part, payOn: null })
            .filter(([, value]) => value)
            .sort(),
        );
    if (bushels > 0 || !wasStored) places[place] = add(places[place] ?? 0, bushels);
  }
  return places;
}

export const ROWS_AS_OF: { [T in TableName]: Declaration<Row<T>> } = {
  tickets: {
    asOf(ticket, day) {
      if (ticket.status !== 'reviewed' || ticket.sortDate > day) return undefined;
      const aboutPaper = ['photoChanges', 'aiFields', 'overriddenBy', 'isCropYearChosen'] as const;
      const aboutParts = ['contractId', 'unitPrice', 'locked', 'paidSaleIds'] as const;
      return { ...without(ticket, ...aboutPaper, ...aboutParts), allocations: partsOn(ticket, day) };
    },
    titleOf: ({ ticketNo }) => (ticketNo ? `Ticket ${ticketNo}` : 'An opening balance'),
  },
  movements: {
    asOf(movement, day) {
      // A ticket answers for its draw, and a count's bushels follow from what came before it.
      if (movement.status === 'void' || movement.date > day || movement.ticketId) return undefined;
      return without(
        movement,
        'status',
        'cropYears',
        ...(movement.isCount ? (['bushels', 'changeBu'] as const) : []),
      );
    },
    titleOf: async ({ binId, date }, farm) =>
      `A movement in ${(await farm.get('bins', binId))?.name ?? 'a bin'} on ${formatDay(date)}`,
  },
  contracts: {
    async asOf(contract, day, farm) {
      const then = await contractOn(farm, contract, day);
      return then && without(then, 'priceBy', 'payOn');
    },
    titleOf: ({ contractNo }) => `Contract ${contractNo}`,
  },
  checks: {
    asOf: (check, day) => (check.status !== 'void' && check.date <= day ? without(check) : undefined),
    titleOf: ({ date }) => `A check of ${formatDay(date)}`,
  },
  lots: {
    // Its tickets' parts have these too, but a lot that a check has paid on outlasts its tickets.
    asOf: ({ status, date, unitPrice }, day) => (date <= day ? { status, date, unitPrice } : undefined),
    titleOf: ({ date }) => `A sale of stored grain on ${formatDay(date)}`,
  },
  plantings: {
    async asOf(planting, day, farm) {
      const isYearOver = `${planting.cropYear}-12-31` <= day;
      const counts =
        (isYearOver && planting.expectedYield !== null) ||
        (await loadSizesOf(farm, planting, day)).length > 0;
      if (!counts) return undefined;
      // Closing the books in the middle of harvest must not stop a field from being finished.
      return isYearOver ? without(planting) : without(planting, 'expectedYield', 'harvested');
    },
    titleOf: async ({ cropYear, fieldId }, farm) =>
      `The ${cropYear} planting of ${(await farm.get('fields', fieldId))?.name ?? 'a field'}`,
  },
  fields: standing('insuranceUnit'),
  owners: standing('isOurs'),

  deliveries: 'follows',
  holdings: 'follows',
  sales: 'follows',
  payments: 'follows',

  // A load keeps the pounds a bushel and the base that it was figured at.
  crops: 'undated',
  bases: 'undated',
  bins: 'undated',
  buyers: 'undated',
  members: 'undated',
  lessons: 'undated',
  imports: 'undated',
  // They suggest and question, and no booked figure follows from them.
  terms: 'undated',
  books: 'undated',
  lateChanges: 'undated',
};
