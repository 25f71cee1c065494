import { FORMAT } from '@grain/ledger';
import { rowsOf, type Answer } from '@grain/sync';
import { describe, expect, it } from 'vitest';
import type { Client } from '../testing/client';
import { sharedServer } from '../testing/shared-server';
import { appOf, editTicket, newId, newTicket, stock } from './testing/crew';

const server = await sharedServer();

const pull = (person: Client, cursor = ''): Promise<Answer> => person.get(`/pull?cursor=${cursor}`);
const push = (person: Client, commands: object[]): Promise<Answer> => person.post('/push', { commands });
const pushed = (command: object) => ({ id: newId(), format: FORMAT, ...command });

describe('push', () => {
  it('commits 500 tickets as one version, and answers a repeat from receipts alone', async () => {
    const { owner } = await server.createFarm();
    const { buyerId, contractId } = await stock(owner);
    const commands = Array.from({ length: 500 }, () => pushed(newTicket({ buyerId, contractId })));

    const first = await push(owner, commands);
    const repeat = await push(owner, commands);

    expect(new Set(first.receipts.map(({ version }) => version))).toEqual(new Set([first.page.version]));
    expect(rowsOf(first.page.changes, 'contracts')).toMatchObject([{ deliveredBu: 250_000 }]);
    expect(repeat.receipts).toEqual(expect.arrayContaining(first.receipts));
    expect(repeat.page.cursor).toBe(first.page.cursor);
    expect((await owner.send('POST', '/push', { commands: [...commands, commands[0]] })).status).toBe(400);
  });

  it('refuses a malformed command alone, and remembers the refusal', async () => {
    const { owner } = await server.createFarm();
    const { buyerId } = await stock(owner);
    const good = pushed(newTicket({ buyerId }));
    const commands = [
      pushed({ name: 'ticket.shred', input: {} }),
      pushed({ name: 'ticket.save', input: null }),
      pushed(newTicket({ buyerId, moisturePct: 155 })),
      good,
      good,
    ];

    const { receipts } = await push(owner, commands);

    expect(receipts.map(({ refusal }) => refusal?.code)).toEqual([
      'invalid',
      'invalid',
      'invalid',
      undefined,
    ]);
    expect((await push(owner, commands)).receipts).toEqual(expect.arrayContaining(receipts));
    expect(await owner.list('/tickets')).toHaveLength(1);
  });

  it.each([
    ['changes.trailer', { trailer: 'Red' }],
    ['changes.allocations.0.pool', { allocations: [{ kind: 'storage', pool: 'A' }] }],
  ])('refuses a command with the unknown field %s, and saves none of it', async (field, extra) => {
    const { owner } = await server.createFarm();
    const { buyerId } = await stock(owner);

    const { receipts } = await push(owner, [pushed(newTicket({ buyerId, ...extra }))]);

    expect(receipts[0]!.refusal).toEqual({ code: 'invalid', message: expect.stringContaining(`"${field}"`) });
    expect(await owner.list('/tickets')).toEqual([]);
  });

  it('runs nothing of a push that is newer than the server, and gives no receipt', async () => {
    const { owner } = await server.createFarm();
    const { buyerId } = await stock(owner);
    const [ours, theirs] = [pushed(newTicket({ buyerId })), pushed(newTicket({ buyerId }))];

    for (const [path, body] of [
      ['/push', { commands: [ours, { ...theirs, format: FORMAT + 1 }] }],
      [`/sync/${FORMAT + 1}/push`, { batches: [[ours]] }],
    ] as const) {
      const answer = await owner.send('POST', path, body);
      expect(answer).toMatchObject({ status: 409, body: { error: { code: 'update_server' } } });
    }
    expect((await owner.send('POST', '/push', { commands: [{ ...ours, signedBy: 'Pat' }] })).status).toBe(
      400,
    );

    expect(await owner.list('/tickets')).toEqual([]);
    expect((await push(owner, [ours, theirs])).receipts).toMatchObject([
      { refusal: null },
      { refusal: null },
    ]);
  });

  it('never asks: two tickets of one number that meet at the server are both kept and flagged', async () => {
    const { owner, hire } = await server.createFarm();
    const { buyerId } = await stock(owner);
    await push(owner, [pushed(newTicket({ buyerId, ticketNo: '1001' }))]);
    await push(await hire(), [pushed(newTicket({ buyerId, ticketNo: '01001' }))]);

    const flagged = { flags: [{ code: 'duplicate' }] };
    expect(await owner.list('/tickets')).toMatchObject([flagged, flagged]);
  });

  it("keeps one member's receipts from another", async () => {
    const { owner, hire } = await server.createFarm();
    const { buyerId } = await stock(owner);
    const id = newId();
    await push(owner, [{ id, name: 'payment.record', input: {} }]);

    const { receipts } = await push(await hire(), [{ id, ...newTicket({ buyerId }) }]);

    expect(receipts).toMatchObject([{ id, refusal: null }]);
  });

  it('lets a device get past a command that the server will not even read', async () => {
    const { owner, farmId } = await server.createFarm();
    const { buyerId } = await stock(owner);
    const app = await appOf(server.url, farmId, owner);
    const unreadable = { ...newTicket({ buyerId }), confirm: ['x'.repeat(200)] };
    for (const command of [newTicket({ buyerId }), unreadable, newTicket({ buyerId })]) await app.do(command);

    await app.sync();

    expect(await owner.list('/tickets')).toHaveLength(2);
    expect(app.records.refused).toMatchObject([{ command: unreadable, code: 'invalid' }]);
  });
});

describe('pull', () => {
  it('brings what changed past the cursor, and what was deleted', async () => {
    const { owner } = await server.createFarm();
    const { buyerId } = await stock(owner);
    const [kept, deleted] = [newId(), newId()];
    const before = await push(
      owner,
      [kept, deleted, newId()].map((id) => pushed(newTicket({ buyerId }, id))),
    );
    await push(owner, [pushed(editTicket(kept, { note: 'Wet' }))]);
    await owner.delete(`/tickets/${deleted}`);

    const { page } = await pull(owner, before.page.cursor);

    expect(page).toMatchObject({ fresh: false, more: false, changes: { tickets: { deleted: [deleted] } } });
    expect(rowsOf(page.changes, 'tickets')).toMatchObject([{ id: kept, note: 'Wet' }]);
    expect((await pull(owner, page.cursor)).page).toMatchObject({ cursor: page.cursor, fresh: false });
  });

  it('starts a fresh copy on any mismatch, and reports a restore only for a commit that it never made', async () => {
    const { owner } = await server.createFarm();
    const [version, token, scope, format] = (await pull(owner)).page.cursor.split('.');

    for (const [cursor, restored] of [
      ['nonsense', false],
      [`${version}.${token}.crew.${format}`, false],
      [`${version}.other.${scope}.${format}`, true],
      [`99.${token}.${scope}.${format}`, true],
    ] as const) {
      expect(await pull(owner, cursor)).toMatchObject({ restored, page: { fresh: true } });
    }
  });

  it('does not tell a driver which hidden prices are alike', async () => {
    const { owner, hire } = await server.createFarm();
    const { buyerId } = await stock(owner);
    await push(
      owner,
      [4.1, 4.1, 4.1, 4.2, 4.2, 4.2].map((unitPrice) => pushed(newTicket({ buyerId, unitPrice }))),
    );

    const { changes } = (await pull(await hire())).page;

    expect(changes.tickets?.rows?.columns.unitPrice).toEqual({ values: [null] });
    expect(changes.tickets?.rows?.columns.allocations).not.toHaveProperty('picks');
    expect(changes.sales).toBeUndefined();
  });
});
