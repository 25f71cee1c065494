/** What the reader is told of the tickets that people have saved. */
import type { FarmReader } from '../kernel/farm-reader';
import { cropWord } from '../lists/crops';
import type { ReadValues } from '../tickets/reading-result';
import type { Ticket } from '../tickets/records';
import type { Form, Lesson } from './records';

/** A buyer's are enough for two forms in use at once. */
const MOST_FORMS = { aBuyer: 6, aFarm: 48 };
const RECENT_TICKETS = 60;

/** A ticket as a person saved it, and its form if that was learned from it. */
export interface SavedTicket extends ReadValues {
  form?: Form;
}

/** Changes whenever the ticket is corrected in something that its paper prints. */
export function figuresOf(ticket: Ticket): string {
  const { buyerId, ticketNo, date, crop, grossLbs, tareLbs, netLbs, netBushels } = ticket;
  const grades = [ticket.moisturePct, ticket.testWeight, ticket.dockagePct, ticket.foreignMaterialPct];
  return [buyerId, ticketNo, date, crop, grossLbs, tareLbs, netLbs, netBushels, ...grades].join('|');
}

export function canTeach(ticket: Ticket | undefined): ticket is Ticket {
  return ticket?.status === 'reviewed';
}

export async function savedTicketOf(farm: FarmReader, ticket: Ticket): Promise<SavedTicket> {
  const { ticketNo, date, grossLbs, tareLbs, netLbs, netBushels, buyerId, crop, contractId } = ticket;
  const { moisturePct, testWeight, dockagePct, foreignMaterialPct } = ticket;
  const contract = contractId ? await farm.get('contracts', contractId) : undefined;
  return {
    ...{ ticketNo, date, grossLbs, tareLbs, netLbs, netBushels },
    ...{ moisturePct, testWeight, dockagePct, foreignMaterialPct },
    buyer: (buyerId && (await farm.get('buyers', buyerId))?.name) ?? null,
    crop: crop && (await cropWord(farm, crop)),
    // A ticket may print a contract that the farm has not entered.
    contractNo: contract?.contractNo ?? ticket.aiFields.contractNo?.value?.toString() ?? null,
  };
}

/** The few that are worth keeping, of tickets that are given newest first. The rest would only make syncing slow. */
export function worthKeeping<Saved extends Pick<SavedTicket, 'buyer' | 'form'>>(
  saved: readonly Saved[],
): Saved[] {
  const taught: Saved[] = [];
  for (const ticket of saved) {
    const hasRoom =
      taught.length < MOST_FORMS.aFarm &&
      taught.filter(({ buyer }) => buyer === ticket.buyer).length < MOST_FORMS.aBuyer;
    if (ticket.form && hasRoom) taught.push(ticket);
  }
  return saved.filter((ticket, at) => (ticket.form ? taught.includes(ticket) : at < RECENT_TICKETS));
}

/** Every lesson, newest first. It has its `ticket` only while that stands as it was when it taught. */
export async function allLessons(farm: FarmReader): Promise<{ lesson: Lesson; ticket?: Ticket }[]> {
  const lessons = await farm.range('lessons', { index: 'byEntry', reverse: true });
  const found = [];
  for (const lesson of lessons) {
    const ticket = await farm.get('tickets', lesson.id);
    found.push(canTeach(ticket) && figuresOf(ticket) === lesson.taughtBy ? { lesson, ticket } : { lesson });
  }
  return found;
}

/** The farm's latest tickets and those that taught a form, newest first. */
export async function savedTickets(farm: FarmReader): Promise<SavedTicket[]> {
  const taught = (await allLessons(farm)).flatMap(({ lesson, ticket }) =>
    ticket ? [{ ticket, form: lesson.form }] : [],
  );
  const recent = await farm.range('tickets', {
    index: 'byStatus',
    key: ['reviewed'],
    reverse: true,
    limit: RECENT_TICKETS,
  });
  const others = recent.filter(({ id }) => taught.every(({ ticket }) => ticket.id !== id));
  const all: { ticket: Ticket; form?: Form }[] = [...taught, ...others.map((ticket) => ({ ticket }))];
  const saved = [];
  for (const { ticket, form } of all.sort((a, b) => b.ticket.entry - a.ticket.entry)) {
    saved.push({ ...(await savedTicketOf(farm, ticket)), ...(form && { form }) });
  }
  return saved;
}
