import { randomUUID } from 'node:crypto';
import { newMember, Posting, TABLE_NAMES, type Command } from '@grain/ledger';
import { addBin, addBuyer, addContract, addTerms, addTicket, move } from '@grain/ledger/testing';
import { commitToFarm } from '../farms/commit';
import { writeFarm } from '../farms/write-farm';
import { SqlFarm } from '../db/sql-farm';
import { accepted } from '../records/refusals';
import type { Client } from './client';
import type { TestServer } from './test-server';

export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from('a photo'), 0xff, 0xd9]);
export const AS_JPEG = { 'content-type': 'image/jpeg' };

/** Money in every place that can hold it, and the sums that follow. No other figure in the farm looks like these. */
export const PLANTED = [
  '7.77123',
  '8.88123',
  '0.43219',
  '0.03217',
  '6.66123',
  '0.01987',
  '2031-07',
  '0.21987',
  '0.13579',
  '5.55123',
  '2031-09',
  '1234.56',
  '3330.62',
  'SECRET',
];

const payment = { saleId: 'contract:priced', amount: 1234.56, reference: 'SECRET', date: '2026-10-13' };
const TIERS = [{ from: 20, rate: 0.01987, per: 'whole' }];
const save = (name: string, id: string, changes: object, isNew = true) =>
  ({ name, input: { id, isNew, changes } }) as Command;

const RECORDS: Command[] = [
  addBuyer('coop'),
  addBuyer('spare'),
  save('crop.save', 'oats', { name: 'Oats', standardLbsPerBu: 32 }),
  save('field.save', 'home-place', { name: 'Home place' }),
  save('owner.save', 'trust', { name: 'Creek Trust' }),
  save('planting.save', 'planting', {
    ...{ fieldId: 'home-place', cropYear: 2027, crop: 'corn', acres: 100, expectedYield: 200 },
    shares: [{ ownerId: 'trust', pct: 40 }],
  }),
  addTerms('terms', { dryingPerPoint: 0.01987, dryingTiers: TIERS, storagePerBuPerDay: 0.01987 }),
  save('terms.save', 'terms', { shrinkPctPerPoint: 1.5, checkoffPerBu: 0.01987, damageTiers: TIERS }, false),
  save('field.save', 'home-plase', { name: 'Home plase' }),
  addBin('bin', 10_000),
  addBin('unused', 5000),
  move('harvest', { binId: 'bin', type: 'in', crop: 'corn', bushels: 8000 }),
  move('cleanings', { binId: 'bin', type: 'out', bushels: 10 }),
  move('late', { binId: 'bin', type: 'out', bushels: 10, date: '2020-10-12' }),
  { name: 'movement.void', input: { id: 'late', reason: 'Never happened' } },
  save('crop.setBase', 'corn', { baseMoisturePct: 15.5 }),
  addContract('priced', { pricePerBu: 1, notes: 'SECRET' }),
  save('contract.save', 'priced', { pricePerBu: 7.77123 }, false),
  addContract('hta', {
    type: 'hta',
    pricePerBu: null,
    futuresPrice: 8.88123,
    feePerBu: 0.03217,
    futuresMonth: '2031-07',
  }),
  addContract('basis', { type: 'basis', pricePerBu: null, basis: -0.43219 }),
  addTicket('paid', { contractId: 'priced', binId: 'bin' }),
  addTicket('spot', { unitPrice: 6.66123, hasPhoto: true }),
  addTicket('stored'),
  addTicket('sold', { date: '2026-10-11' }),
  {
    name: 'stored.sell',
    input: {
      id: 'lot',
      buyerId: 'coop',
      crop: 'corn',
      bushels: 500,
      date: '2026-10-12',
      unitPrice: 5.55123,
      payOn: '2031-07-04',
    },
  },
  {
    name: 'contract.price',
    input: { id: 'hta', pricingId: 'pricing', bushels: 100, changes: { basis: -0.21987 } },
  },
  {
    name: 'contract.roll',
    input: { id: 'hta', pricingId: 'roll', bushels: 100, toMonth: '2031-09', spread: 0.13579 },
  },
  { name: 'sale.correct', input: { id: 'spot:spot:1', changes: { payOn: '2031-07-04' } } },
  save('ticket.save', 'draft', { status: 'draft', unitPrice: 6.66123 }),
  {
    name: 'import.record',
    input: {
      id: 'import',
      changes: {
        importId: 'import',
        fileName: null,
        kind: 'tickets',
        added: 0,
        updated: 1,
        steps: [{ table: 'tickets', id: 'spot', was: { unitPrice: 6.66123 }, mark: '' }],
      },
    },
  },
  { name: 'payment.record', input: { id: 'payment', ...payment } },
  {
    name: 'settlement.record',
    input: {
      hasPhoto: true,
      id: 'check',
      date: '2026-10-14',
      method: 'Check',
      checkTotal: 1,
      lines: [{ saleId: payment.saleId }],
    },
  },
];

export const ROLES = ['owner', 'finance', 'employee', 'suspended', 'removed', 'outsider'] as const;
export type Role = (typeof ROLES)[number];
export type Crew = Record<Role, Client>;

export async function signUpCrew(server: TestServer): Promise<Crew> {
  return Object.fromEntries(await Promise.all(ROLES.map(async (role) => [role, await server.signUp()])));
}

export interface PlantedFarm {
  farmId: string;
  code: string;
  crew: Crew;
}

/** A small farm with one of everything. The suspended and removed members were Owners. */
export async function plantFarm({ services }: TestServer, crew: Crew): Promise<PlantedFarm> {
  const { id: farmId } = await crew.owner.post('/farms', { id: randomUUID(), name: 'Planted' });
  const now = new Date().toISOString();
  await commitToFarm(services, farmId, async ({ tx }) => {
    const posting = new Posting(new SqlFarm(tx, farmId));
    for (const role of ['finance', 'employee', 'suspended', 'removed'] as const) {
      const isGone = role === 'suspended' || role === 'removed';
      const member = newMember(
        { id: crew[role].userId, displayName: role, email: role },
        isGone ? 'owner' : 'employee',
        now,
      );
      const placed = {
        ...member,
        canFinance: role !== 'employee',
        status: isGone ? role : 'active',
      } as const;
      await posting.setMember(placed, 'farm.join', { actor: placed, now, entry: 0 });
    }
    return { ...(await posting.finish()), result: null };
  });
  await writeFarm(services, { farmId, userId: crew.owner.userId }, async (write) => {
    for (const command of RECORDS) accepted(await write.run(command, { arrival: 'asked' }));
  });
  const { code } = await crew.owner.post(`/farms/${farmId}/invites`);
  return { farmId, code, crew };
}

/** Everything stored for a farm but its sync bookkeeping, to show that a request changed nothing. */
export function storedFor({ services }: TestServer, farmId: string): Promise<unknown> {
  return services.database.snapshot(async (tx) => {
    const stored: unknown[] = [
      await tx.selectFrom('farms').select('name').where('id', '=', farmId).execute(),
    ];
    for (const table of [...TABLE_NAMES, 'invites', 'history', 'tombstones'] as const) {
      const rows = await tx.selectFrom(table).selectAll().where('farmId', '=', farmId).execute();
      stored.push(rows.map((row) => JSON.stringify(row)).sort());
    }
    return stored;
  });
}
