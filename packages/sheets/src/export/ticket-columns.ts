import { type FieldKind, isUnplaced, type Ticket, TICKET_FIELDS, ticketFieldsWith } from '@grain/ledger';
import type { ColumnKind, ExportColumn, Value } from '../files/export-list';
import { writeSplit } from '../split';
import { asWords, type Names, yes } from './names';

export interface RecordColumn<Item> extends ExportColumn<Item> {
  /** Left out for members without finance. Their rows are projected as well, so this only tidies the file. */
  isMoney?: boolean;
}

/** A cell of this kind that holds the value as it is stored, or text made from it. */
type Writing = ColumnKind | ((value: never, ticket: Ticket) => Value);

function writings(names: Names): Record<FieldKind, Writing> {
  return {
    text: 'text',
    code: 'text',
    month: 'text',
    photo: 'text',
    photoChanges: 'text',
    day: 'day',
    year: 'number',
    number: 'number',
    lbsPerBu: 'number',
    percent: 'number',
    pounds: 'pounds',
    bushels: 'bushels',
    price: 'price',
    dollars: 'dollars',
    // The only choice that can be blank is where a load came from.
    choice: (code: string | null, ticket) => (code ? asWords(code) : isUnplaced(ticket) ? 'Not said' : null),
    yesNo: yes,
    buyer: names.buyer,
    crop: names.crop,
    bin: names.bin,
    field: names.field,
    contract: names.contract,
    owner: names.owner,
    shares: 'text',
    percentTiers: 'text',
    priceTiers: 'text',
    parts: (_parts, ticket) => writeSplit(ticket, names),
  };
}

/** A Draft's or a void ticket's size is in columns of its own, so that the others add up to the screen's totals. */
const UNCOUNTED: Partial<Record<keyof Ticket, string>> = {
  netLbs: 'Uncounted Lbs',
  netBushels: 'Uncounted Bushels',
};

export function ticketColumns(names: Names): RecordColumn<Ticket>[] {
  const byKind = writings(names);
  const uncounted: RecordColumn<Ticket>[] = [];
  const columns = ticketFieldsWith('title').flatMap((name): RecordColumn<Ticket> | [] => {
    const { title, kind, seenBy } = TICKET_FIELDS[name];
    if (title === null) return [];
    const [writing, isMoney] = [byKind[kind], seenBy === 'finance'];
    const otherTitle = UNCOUNTED[name];
    if (otherTitle && typeof writing === 'string') {
      const valueIf =
        (counts: boolean) =>
        (ticket: Ticket): Value =>
          (ticket.status === 'reviewed') === counts ? (ticket[name] as Value) : null;
      uncounted.push({ title: otherTitle, kind: writing, value: valueIf(false) });
      return { title, kind: writing, value: valueIf(true) };
    }
    return typeof writing === 'string'
      ? { title, isMoney, kind: writing, value: (ticket) => ticket[name] as Value }
      : { title, isMoney, value: (ticket) => writing(ticket[name] as never, ticket) };
  });
  return [...columns, ...uncounted];
}
