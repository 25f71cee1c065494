/** The days by which grain must be hauled or priced, or a check should have come. */
import { priceByDay, pricingOf } from '../contracts/pricing';
import { describePace } from '../contracts/pace';
import { leftToDeliverBu } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import { soldDay } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { type Actor, may } from '../kernel/permission';
import { cropWord } from '../lists/crops';
import { isOwedOn, loadsOf, salesThatAre } from '../money/loads';
import type { Sale } from '../money/records';
import { saleFacts } from '../money/sale';
import { averageLoadBu } from '../tickets/average-load';
import { daysAfter, daysBetween } from '../values/day';
import { subtract, sumOf } from '../values/exact';
import { countOf, formatBushels, formatDay, formatDollars } from '../values/format';
import { groupsOf } from './grouping';

export interface Deadline {
  /** The same from day to day, so that a calendar updates its event. */
  id: string;
  kind: 'delivery' | 'price' | 'check';
  /** The contract, or for a check the buyer. */
  recordId: string;
  day: string;
  /** What is to be done by then. It holds no dollars and no count of days, so it suits a calendar. */
  task: string;
  /** How it stands today. */
  detail: string;
  /** Set when it is time to speak up. */
  alert: string | null;
}

/** For a farm that has hauled nothing yet: a full semi. */
const FULL_LOAD_BU = 1000;
const WINDOW_NOTICE_DAYS = 7;
const PRICE_NOTICE_DAYS = 14;
/** How long a buyer is given to pay. Many wait for a contract to fill. */
const DAYS_TO_PAY = { usual: 14, whileHauling: 30 };

async function buyerName(farm: FarmReader, id: string): Promise<string> {
  return (await farm.get('buyers', id))?.name ?? 'the buyer';
}

function inDays(days: number): string {
  if (days < 0) return `${countOf(-days, 'day')} ago`;
  return days === 0 ? 'today' : `in ${countOf(days, 'day')}`;
}

async function delivery(
  farm: FarmReader,
  contract: Contract,
  loadBu: number,
  today: string,
): Promise<Deadline> {
  const { id, contractNo, startDate, endDate } = contract;
  const leftBu = leftToDeliverBu(contract);
  const loads = Math.ceil(leftBu / loadBu);
  const days = daysBetween(today > startDate ? today : startDate, endDate) + 1;
  const outruns = days > 0 && loads > days && daysBetween(today, startDate) <= WINDOW_NOTICE_DAYS;
  return {
    id: `delivery:${id}`,
    kind: 'delivery',
    recordId: id,
    day: endDate,
    task: `Last day to haul ${await cropWord(farm, contract.crop)} on ${contractNo} to ${await buyerName(farm, contract.buyerId)}`,
    detail: `${formatBushels(leftBu)} bu: ${describePace(contract, loadBu, today)}`,
    alert: outruns ? `${contractNo} has more loads left than days` : null,
  };
}

/** Once a contract is filled or closed, only what was hauled on it waits for a price. */
async function pricing(
  farm: FarmReader,
  contract: Contract,
  sale: Sale | undefined,
  today: string,
): Promise<Deadline[]> {
  const { id, contractNo } = contract;
  const day = priceByDay(contract);
  if (!day) return [];
  const bushels = contract.status === 'open' ? pricingOf(contract).unpricedBu : (sale?.unpricedBu ?? 0);
  const days = daysBetween(today, day);
  const alert =
    days < 0 ? `${contractNo} is past its price-by day` : `Price or roll ${contractNo} by ${formatDay(day)}`;
  return [
    {
      id: `price:${id}`,
      kind: 'price',
      recordId: id,
      day,
      task: `Last day to price or roll ${contractNo} with ${await buyerName(farm, contract.buyerId)}`,
      detail: `${formatBushels(bushels)} bu have no price. The day ${days < 0 ? 'was' : 'is'} ${inDays(days)}`,
      alert: days <= PRICE_NOTICE_DAYS ? alert : null,
    },
  ];
}

interface Owing {
  buyerId: string;
  day: string;
  dollars: number;
}

/** A sale's balance, by the day on which each part of it should be paid. */
async function owingsOf(farm: FarmReader, sale: Sale, isHauling: boolean): Promise<Owing[]> {
  const { buyerId, payOn } = sale;
  const dueAfter = (day: string): string =>
    payOn && payOn >= day ? payOn : daysAfter(day, isHauling ? DAYS_TO_PAY.whileHauling : DAYS_TO_PAY.usual);
  const facts = sale.contractId && (await saleFacts(farm, sale.id));
  const soldOn = new Map(facts ? facts.deliveries.map((load) => [load.ticketId, soldDay(load)]) : []);

  // An advance has paid for the oldest loads, so the balance is laid on the latest first.
  const owings: Owing[] = [];
  let left = sale.balance ?? 0;
  for (const load of facts ? loadsOf(facts).filter(isOwedOn).reverse() : []) {
    const days = [soldOn.get(load.ticketId), ...load.prices.map(({ pricedOn }) => pricedOn)];
    const since = days.reduce<string>((latest, day) => (day && day > latest ? day : latest), sale.date);
    const dollars = Math.min(left, Math.max(0, load.owed));
    owings.push({ buyerId, day: dueAfter(since), dollars });
    left = subtract(left, dollars);
  }
  return [...owings, { buyerId, day: dueAfter(sale.date), dollars: left }].filter(
    ({ dollars }) => dollars > 0,
  );
}

const A_MONDAY = '2024-01-01';

function weekOf(day: string): number {
  return Math.floor(daysBetween(A_MONDAY, day) / 7);
}

/** For each buyer, one for all that is late, and one for each week to come, on its first due day. */
async function checks(farm: FarmReader, owings: Owing[], today: string): Promise<Deadline[]> {
  const found: Deadline[] = [];
  for (const group of groupsOf(
    owings,
    ({ buyerId, day }) => `${buyerId} ${day < today ? 'late' : weekOf(day)}`,
  )) {
    const { buyerId, day } = group.reduce((oldest, owing) => (owing.day < oldest.day ? owing : oldest));
    const buyer = await buyerName(farm, buyerId);
    const dollars = formatDollars(sumOf(group, (owing) => owing.dollars));
    const isLate = day < today;
    found.push({
      id: `check:${buyerId}:${day}`,
      kind: 'check',
      recordId: buyerId,
      day,
      task: `Check due from ${buyer}`,
      detail: `${dollars} before charges, ${isLate ? `due since ${formatDay(day)}` : 'due that week'}`,
      alert: isLate ? `A check from ${buyer} is late` : null,
    });
  }
  return found;
}

async function moneyDeadlines(farm: FarmReader, open: Contract[], today: string): Promise<Deadline[]> {
  const contracts = new Map(open.map((contract) => [contract.id, contract]));
  const found: Deadline[] = [];
  const owings: Owing[] = [];
  for (const contract of open) found.push(...(await pricing(farm, contract, undefined, today)));
  for (const sale of await salesThatAre(farm, ['owed', 'unpriced'])) {
    const isHauling = contracts.has(sale.contractId ?? '');
    const done =
      sale.contractId && !isHauling && sale.unpricedBu > 0 && (await farm.get('contracts', sale.contractId));
    if (done) found.push(...(await pricing(farm, done, sale, today)));
    if (sale.status === 'owed') owings.push(...(await owingsOf(farm, sale, isHauling)));
  }
  return [...found, ...(await checks(farm, owings, today))];
}

/** Soonest first. Without finance, only deliveries. */
export async function deadlinesOf(
  farm: FarmReader,
  viewer: Omit<Actor, 'id'>,
  today: string,
): Promise<Deadline[]> {
  const open = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
  const loadBu = (await averageLoadBu(farm)) || FULL_LOAD_BU;
  const found = may(viewer, 'finance') ? await moneyDeadlines(farm, open, today) : [];
  for (const contract of open) found.push(await delivery(farm, contract, loadBu, today));
  return found.sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)));
}
