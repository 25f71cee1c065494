/**
 * Which harvests a bin holds. Grain comes in with its crop year, and leaves from the oldest unless it names another.
 * A bin with 3,000 bu of 2025 and 4,000 of 2026 that gives up 5,000 is left with 2,000 of 2026.
 */
import type { FarmReader, Selection } from '../kernel/farm-reader';
import { compareRows } from '../kernel/position';
import { first } from '../kernel/scan';
import type { StagedFarm } from '../kernel/staged-farm';
import { defaultCropYear } from '../lists/crop-year';
import { add, fromUnits, subtract, sumOf, toUnits } from '../values/exact';
import { balanceBefore, balanceOf, levelOf, placeOf } from './balance';
import { type Movement, movements as movementTable, type YearsGrain } from './records';

function totalOf(years: YearsGrain[]): number {
  return sumOf(years, ({ bushels }) => bushels);
}

/** Few bins are ever exactly empty. Further back than this, every load is taken to have left oldest first. */
const YEARS_FOLLOWED = 2;

/** Newest first, a calendar year at a time: every load of a batch then asks the same questions, which are asked once. */
async function eachYearBack(
  farm: FarmReader,
  binId: string,
  until: Pick<Selection, 'to' | 'after'>,
  take: (movements: Movement[]) => boolean,
): Promise<void> {
  const latest = { index: 'byStatus', key: [binId, 'applied'], ...until, reverse: true } as const;
  let newest = await first(farm, 'movements', latest);
  while (newest) {
    const year = Number(newest.date.slice(0, 4));
    const to = [`${year}-12-31`, until.to ?? '9999'].sort()[0];
    if (!take(await farm.range('movements', { ...latest, from: `${year}-01-01`, to }))) return;
    newest = await first(farm, 'movements', { ...latest, to: `${year - 1}-12-31` });
  }
}

/**
 * The applied movements, oldest first, from when the bin was last empty until a point where it held `endBu`.
 * Those before the years that are followed are replaced by the latest arrivals that make up what it held then.
 */
async function sinceEmpty(
  farm: FarmReader,
  binId: string,
  endBu: number,
  until: Pick<Selection, 'to' | 'after'>,
): Promise<Movement[]> {
  const movements: Movement[] = [];
  let book = toUnits(endBu);
  let followedFrom: string | undefined;
  let isFollowed = true;
  await eachYearBack(farm, binId, until, (year) =>
    year.every((movement) => {
      const { date, sourceId, changeBu, ticketId } = movement;
      followedFrom ??= `${Number(date.slice(0, 4)) - YEARS_FOLLOWED}${date.slice(4)}`;
      // A ticket's corrections are never parted from its draw.
      if (sourceId !== movements[movements.length - 1]?.sourceId) {
        if (book === 0) return false;
        if (book > 0 && date < followedFrom) isFollowed = false;
      }
      if (!isFollowed && (changeBu <= 0 || ticketId)) return true;
      const kept = isFollowed ? movement : cutTo(movement, fromUnits(book));
      movements.push(kept);
      book -= toUnits(kept.changeBu);
      return true;
    }),
  );
  return movements.reverse();
}

/** What is left of an arrival when no more than `mostBu` of it is still there: its newest grain. */
function cutTo(arrival: Movement, mostBu: number): Movement {
  const goneBu = subtract(arrival.changeBu, mostBu);
  if (goneBu <= 0) return arrival;
  const cropYears = changed(arrival.cropYears, takenFrom(arrival.cropYears, goneBu), -1);
  return { ...arrival, changeBu: mostBu, cropYears };
}

function merged(movements: Movement[], isOne: (last: Movement, next: Movement) => boolean): Movement[] {
  const net: Movement[] = [];
  for (let start = 0, end = 1; start < movements.length; start = end++) {
    while (end < movements.length && isOne(movements[end - 1]!, movements[end]!)) end++;
    const run = movements[start]!;
    net.push(
      end === start + 1
        ? run
        : { ...run, changeBu: sumOf(movements.slice(start, end), (each) => each.changeBu) },
    );
  }
  return net;
}

/** A ticket's draw and its corrections are one movement, and so is a run of loads out that name one year. */
function netted(movements: Movement[]): Movement[] {
  const isLoadOut = ({ changeBu, type }: Movement): boolean => changeBu < 0 && type !== 'transfer';
  return merged(
    merged(movements, (last, next) => last.sourceId === next.sourceId),
    (last, next) => isLoadOut(last) && isLoadOut(next) && last.cropYear === next.cropYear,
  );
}

/** The crop years of so many bushels taken from a bin. It is short by whatever the bin does not have. */
function takenFrom(held: YearsGrain[], bushels: number, firstYear?: number | null): YearsGrain[] {
  const isFirst = ({ cropYear }: YearsGrain): number => Number(cropYear === firstYear);
  const taken: YearsGrain[] = [];
  let left = bushels;
  for (const year of [...held].sort((a, b) => isFirst(b) - isFirst(a))) {
    if (left > 0) taken.push({ cropYear: year.cropYear, bushels: Math.min(left, year.bushels) });
    left = subtract(left, year.bushels);
  }
  return taken;
}

function changed(held: YearsGrain[], by: YearsGrain[], sign: 1 | -1): YearsGrain[] {
  const years = new Map(held.map(({ cropYear, bushels }) => [cropYear, bushels]));
  for (const { cropYear, bushels } of by) years.set(cropYear, add(years.get(cropYear) ?? 0, sign * bushels));
  return [...years]
    .map(([cropYear, bushels]) => ({ cropYear, bushels }))
    .filter(({ bushels }) => bushels > 0)
    .sort((a, b) => a.cropYear - b.cropYear);
}

/** Grain that names no year, as when a count finds more than the book, is of the newest that the bin has. */
function arriving(held: YearsGrain[], movement: Movement): YearsGrain[] {
  const { cropYears, changeBu, crop, date } = movement;
  const cropYear = movement.cropYear ?? held.at(-1)?.cropYear ?? defaultCropYear(crop ?? '', date);
  return [...cropYears, { cropYear, bushels: subtract(changeBu, totalOf(cropYears)) }];
}

/** Most bins hold one harvest, and each load out of one asks which. */
function onlyYearOf(movements: Movement[]): number | undefined {
  const year = movements[0]?.cropYear ?? undefined;
  const isOfIt = ({ cropYear, cropYears }: Movement): boolean =>
    (cropYear ?? year) === year && cropYears.every((each) => each.cropYear === year);
  return movements.every(isOfIt) ? year : undefined;
}

function yearsAfter(
  movements: Movement[],
  onTaken?: (movement: Movement, taken: YearsGrain[]) => unknown,
): YearsGrain[] {
  let held: YearsGrain[] = [];
  let bookBu = 0;
  for (const movement of netted(movements)) {
    if (movement.changeBu > 0) held = changed(held, arriving(held, movement), 1);
    bookBu = add(bookBu, movement.changeBu);
    // By the level and not by the movement, since a book that was overdrawn takes its due from what comes next.
    const goneBu = subtract(totalOf(held), levelOf(bookBu));
    if (goneBu <= 0) continue;
    const taken = takenFrom(held, goneBu, movement.cropYear);
    onTaken?.(movement, taken);
    held = changed(held, taken, -1);
  }
  return held;
}

/**
 * The last movement that is no ticket's, and then all the loads hauled since as one, if they name one year.
 * They are summed and not read, so a bin's five hundredth load costs no more than its first.
 */
async function latestHauling(farm: FarmReader, binId: string, day?: string): Promise<Movement[]> {
  const key = [binId, 'applied'];
  const load = await first(farm, 'movements', { index: 'byStatus', key, to: day, reverse: true });
  if (!load?.ticketId) return [];
  const other = await first(farm, 'movements', {
    index: 'byTicket',
    key: [...key, null],
    to: day,
    reverse: true,
  });
  if (!other) return [];
  const since = { after: placeOf(other), to: day };
  const changeBu = await farm.sum('movements', { index: 'byStatus', key, ...since }, 'changeBu');
  const namedBu = await farm.sum(
    'movements',
    { index: 'byYear', key: [...key, load.cropYear], ...since },
    'changeBu',
  );
  return changeBu < 0 && changeBu === namedBu ? [other, { ...load, changeBu }] : [];
}

/** Oldest first, now or at the end of a day. They add up to what the bin held. */
export async function cropYearsIn(farm: FarmReader, binId: string, day?: string): Promise<YearsGrain[]> {
  const bushels = await balanceOf(farm, binId, day);
  if (bushels <= 0) return [];
  const latest = await latestHauling(farm, binId, day);
  const until = latest[0] ? { after: placeOf(latest[0]) } : { to: day };
  const earlierBu = subtract(
    bushels,
    sumOf(latest, ({ changeBu }) => changeBu),
  );
  const movements = [...(await sinceEmpty(farm, binId, earlierBu, until)), ...latest];
  const cropYear = onlyYearOf(movements);
  return cropYear ? [{ cropYear, bushels }] : yearsAfter(movements);
}

/** Gives each transfer among these applied legs the oldest grain that its source had, in one pass for each source. */
export async function carryCropYears(farm: StagedFarm, legs: Movement[]): Promise<void> {
  const outs = legs.filter(({ type }) => type === 'transfer');
  for (const binId of new Set(outs.map((out) => out.binId))) {
    const own = outs
      .filter((out) => out.binId === binId)
      .sort((a, b) => compareRows(movementTable.indexes.byBin, a, b));
    const [earliest, ids] = [own[0] as Movement, new Set(own.map(({ id }) => id))];
    const after = placeOf(earliest);
    const before = await sinceEmpty(farm, binId, await balanceBefore(farm, earliest), { after });
    const since = { index: 'byStatus', key: [binId, 'applied'], after, to: own.at(-1)?.date } as const;
    const later = own.length > 1 ? await farm.range('movements', since) : [];
    const carried = new Map<string, YearsGrain[]>();
    yearsAfter([...before, earliest, ...later], ({ id }, taken) => ids.has(id) && carried.set(id, taken));
    for (const [id, cropYears] of carried) {
      const arrival = await farm.get('movements', `${id}:in`);
      if (arrival) await farm.put('movements', { ...arrival, cropYears });
    }
  }
}
