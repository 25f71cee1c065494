import { type SavedTicket, worthKeeping } from '@grain/ledger';
import type { FarmHints, TicketFields } from '../reading';
import type { BundledReader } from '../ticket-reader';

/** What a farm would know once it had saved these tickets, in this order. */
export async function hintsAfter<Photo>(
  reader: Pick<BundledReader<Photo>, 'learn'>,
  tickets: readonly { photo: Photo; fields: TicketFields }[],
  today: string,
): Promise<FarmHints> {
  let saved: SavedTicket[] = [];
  for (const { photo, fields } of tickets) {
    const form = await reader.learn(photo, fields, { saved, today });
    saved = worthKeeping([{ ...fields, ...(form && { form }) }, ...saved]);
  }
  return { saved, today, buyers: [...new Set(tickets.flatMap(({ fields }) => fields.buyer ?? []))] };
}
