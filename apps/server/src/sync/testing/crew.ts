import { type Command, type TicketInput } from '@grain/ledger';
import type { OpenFarmOptions } from '@grain/sync';
import { v7 } from 'uuid';
import { expect, onTestFinished } from 'vitest';
import { PASSWORD, type Client } from '../../testing/client';
import { Phone } from './phone';

export const newId = () => v7();

/** A person's app, signed in and synced once, on a phone of their own unless one is given. */
export async function appOf(
  url: string,
  farmId: string,
  person: Pick<Client, 'email'>,
  { phone = new Phone(url), live = false }: OpenFarmOptions & { phone?: Phone } = {},
) {
  onTestFinished(() => phone.kill());
  const client = await phone.start();
  const signIn = () => client.auth.signIn({ email: person.email, password: PASSWORD });
  if (client.auth.session?.user.email !== person.email) await signIn();
  const farm = await phone.openFarm(client, farmId, { live });
  await farm.sync();
  return {
    ...farm,
    phone,
    client,
    signIn,
    /** Submits a command that the device must accept. */
    async do(command: Command) {
      const outcome = await farm.records.submit(command);
      expect(outcome).toMatchObject({ ok: true });
      return command.input.id;
    },
    ticket: (id: string) => farm.records.farm.get('tickets', id),
  };
}

export type App = Awaited<ReturnType<typeof appOf>>;

let ticketNo = 1000;

/** A reviewed load of 500 bu of corn. */
export function newTicket(changes: TicketInput, id: string = newId()): Command<'ticket.save'> {
  const load = { date: '2026-10-12', crop: 'corn', grossLbs: 60_000, tareLbs: 32_000 };
  const input = {
    id,
    isNew: true,
    changes: { status: 'reviewed', ticketNo: `${++ticketNo}`, ...load, ...changes },
  } as const;
  return { name: 'ticket.save', input };
}

export function editTicket(id: string, changes: TicketInput): Command<'ticket.save'> {
  return { name: 'ticket.save', input: { id, isNew: false, changes } };
}

export const CONTRACT = {
  contractNo: 'F-101',
  crop: 'corn',
  type: 'forward',
  bushels: 5000,
  startDate: '2026-10-01',
  endDate: '2026-10-31',
} as const;

/** A buyer, a bin of 8,000 bu and a 5,000 bu contract, by REST. */
export async function stock(owner: Client, pricePerBu = 4.5) {
  const { id: buyerId } = await owner.post('/buyers', { name: 'Riverside Co-op' });
  const { id: binId } = await owner.post('/bins', { name: 'Bin 1', capacityBu: 10_000 });
  await owner.post('/movements', { binId, type: 'in', bushels: 8000, crop: 'corn', date: '2026-10-01' });
  const { id: contractId } = await owner.post('/contracts', { ...CONTRACT, buyerId, pricePerBu });
  return { buyerId, binId, contractId } as Record<'buyerId' | 'binId' | 'contractId', string>;
}
