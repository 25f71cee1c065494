import type { Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { addFlags, setFlags } from '../kernel/flag';
import type { Warning } from '../kernel/outcome';
import { numberKeyOf } from './number';
import type { Ticket } from './records';

type Numbered = Pick<Ticket, 'id' | 'ticketNo' | 'buyerId'>;

/** Other tickets from the same buyer with the same number. Drafts count, and Void tickets do not. */
export async function twinsOf(farm: FarmReader, { id, ticketNo, buyerId }: Numbered): Promise<Ticket[]> {
  if (!ticketNo || !buyerId) return [];
  const key = numberKeyOf(ticketNo);
  const sameNumber = await farm.range('tickets', { index: 'byNumber', from: key, to: key });
  return sameNumber.filter(
    (other) => other.id !== id && other.buyerId === buyerId && other.status !== 'void',
  );
}

export async function savedTwinsOf(farm: FarmReader, ticket: Numbered): Promise<Ticket[]> {
  return (await twinsOf(farm, ticket)).filter(({ status }) => status === 'reviewed');
}

export async function duplicateWarning(farm: FarmReader, ticket: Numbered): Promise<Warning[]> {
  // A Draft counts toward nothing, and is asked about in its turn.
  const [twin] = await savedTwinsOf(farm, ticket);
  if (!twin?.buyerId) return [];
  const buyer = await farm.get('buyers', twin.buyerId);
  const message = `Ticket ${twin.ticketNo} from ${buyer?.name ?? 'this buyer'} is already saved.`;
  return [{ code: 'duplicate', message, recordId: twin.id }];
}

/** Two that meet only at the server are both kept, and both flagged. */
export async function flagTwins({ farm }: Work, ticket: Ticket): Promise<void> {
  const flag = { code: 'duplicate', message: `Ticket ${ticket.ticketNo} was entered more than once.` };
  for (const twin of await savedTwinsOf(farm, ticket)) await farm.put('tickets', addFlags(twin, [flag]));
}

/** Voiding one of a pair answers the question for the other. */
export async function unflagLastTwin({ farm }: Work, gone: Ticket): Promise<void> {
  const [twin, another] = await twinsOf(farm, gone);
  if (!twin || another) return;
  const others = twin.flags.filter((flag) => flag.code !== 'duplicate');
  await farm.put('tickets', setFlags(twin, others));
}
