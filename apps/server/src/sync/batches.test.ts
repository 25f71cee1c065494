import { addBin, addBuyer, addTicket, editTicket, move } from '@grain/ledger/testing';
import { expect, test } from 'vitest';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer();

test('a batch that is looked up all at once still meets the tickets, numbers and draws that are there', async () => {
  const { owner } = await server.createFarm();
  const push = (...commands: object[]) =>
    owner.post('/push', { commands: commands.map((command) => ({ id: crypto.randomUUID(), ...command })) });
  const fromBin = { binId: 'bin' };
  await push(
    addBuyer('coop'),
    addBin('bin', 10_000),
    move('harvest', { binId: 'bin', type: 'in', crop: 'corn', bushels: 8000 }),
    addTicket('a', fromBin),
    addTicket('b', fromBin),
  );

  const { receipts } = await push(
    addTicket('a', { ...fromBin, netBushels: 1 }),
    editTicket('b', { netBushels: 400 }),
    addTicket('twin', { ...fromBin, ticketNo: '0A' }),
    addTicket('c', fromBin),
    addTicket('twin-of-c', { ticketNo: 'c' }),
    addTicket('odd', { ticketNo: 'nul\0' }),
  );
  expect(receipts.map(({ refusal }) => refusal?.code)).toEqual([...Array(5), 'invalid']);
  const flagged = await owner.list('/tickets?flagged=true');
  expect(flagged.map(({ id }) => id)).toEqual(['a', 'c', 'twin', 'twin-of-c']);
  expect((await owner.get('/bins/bin')).currentBu).toBe(8000 - 500 - 400 - 500 - 500);
});
