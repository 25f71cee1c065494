/** What a check from one buyer could pay, each with the line that ticking it adds. */
import {
  accountsOf,
  type Check,
  differencesOn,
  exact,
  type FarmReader,
  formatDay,
  formatDollars,
  formatTwoDecimals,
  linesOf,
  type Load,
  loadsOf,
  onAccount,
  OWED_WORDS,
  OWN,
  type Sale,
  salesThatAre,
} from '@grain/ledger';

import { ticketTitle } from '@/features/tickets';

import { titled, type Titled } from '../sale-names';
import { type TypedLine, typedLine } from './check-values';

export interface Tick {
  label: string;
  hint: string;
  figure: string;
  line: TypedLine;
  load?: Load;
  /** "Tick all" takes it. */
  isDue: boolean;
}

export interface Payable {
  sale: Titled<Sale>;
  ticks: Tick[];
}

export function keyOf({ saleId, ticketId }: Pick<TypedLine, 'saleId' | 'ticketId'>): string {
  return `${saleId} ${ticketId}`;
}

async function loadTick(farm: FarmReader, saleId: string, load: Load, isOnCheck: boolean): Promise<Tick[]> {
  const kinds = differencesOn(load).map(({ kind }) => kind);
  if (!isOnCheck && (kinds.length === 0 || (kinds.join() === 'advance' && load.pricedBu === 0))) return [];
  const ticket = await farm.get('tickets', load.ticketId);
  const bushels = exact.subtract(Math.max(load.pricedBu, Math.min(load.paidBu, load.bushels)), load.paidBu);
  const isPlain = bushels > 0 && load.owed === load.unpaidDollars;
  const why = kinds.filter((kind) => kind !== 'left_off').map((kind) => OWED_WORDS[kind]);
  return [
    {
      label: ticket ? ticketTitle(ticket) : 'A deleted ticket',
      hint: [...(ticket ? [formatDay(ticket.sortDate)] : []), ...why].join(' · '),
      figure: isPlain ? `${formatTwoDecimals(bushels)} bu` : formatDollars(load.owed),
      line: {
        ...typedLine({ saleId, ticketId: load.ticketId, bushels, dollars: isPlain ? null : load.owed }),
        ...(!isPlain && { opened: undefined }),
      },
      load,
      isDue: load.owed > 0,
    },
  ];
}

function accountTick(sale: Sale, account: number, isOnCheck: boolean): Tick[] {
  const tick = (label: string, hint: string, dollars: number | null, isDue: boolean): Tick[] => {
    const line = typedLine({ saleId: sale.id, dollars, isAdvance: true });
    return [{ label, hint, figure: dollars === null ? '' : formatDollars(dollars), line, isDue }];
  };
  if (account > 0 && sale.status === 'owed')
    return tick('Less the advance', 'This check takes it back', -account, true);
  if (account < 0)
    return tick('The rest of an earlier check', 'It came to less than its lines', -account, true);
  if (sale.unpricedBu > 0)
    return tick('An advance', `${formatTwoDecimals(sale.unpricedBu)} bu have no price yet`, null, false);
  return isOnCheck ? tick('A sum on this sale', 'It names no load', null, false) : [];
}

/** With a check that is being corrected, as they would be without it. */
export async function payablesOf(
  farm: FarmReader,
  buyerId: string,
  ownerId: string,
  check?: Check,
): Promise<Payable[]> {
  const open = buyerId
    ? await salesThatAre(farm, ['owed', 'overpaid', 'unpriced'], { buyerId, ownerId: ownerId || OWN.id })
    : [];
  const paid = check?.lines ?? [];
  const onCheck = new Set(paid.filter((line) => line.origin === 'given' || !line.ticketId).map(keyOf));
  const accounts = await accountsOf(farm, check?.id ?? '', [
    ...paid,
    ...open.map(({ id }) => ({ saleId: id })),
  ]);
  const payables: Payable[] = [];
  for (const facts of accounts.values()) {
    const saleId = facts.terms.id;
    const stored = await farm.get('sales', saleId);
    const [sale] = await titled(farm, stored ? [stored] : []);
    if (!sale) continue;
    const ticks: Tick[] = [];
    const own = paid
      .filter((line) => line.saleId === saleId)
      .map((line) => ({ ...line, bushels: 0, dollars: 0, overcharged: 0 }));
    for (const load of loadsOf(facts, [...linesOf(facts), ...own]))
      ticks.push(
        ...(await loadTick(farm, saleId, load, onCheck.has(keyOf({ saleId, ticketId: load.ticketId })))),
      );
    ticks.push(
      ...accountTick(sale, onAccount(linesOf(facts)), onCheck.has(keyOf({ saleId, ticketId: null }))),
    );
    payables.push({ sale, ticks });
  }
  return payables;
}
