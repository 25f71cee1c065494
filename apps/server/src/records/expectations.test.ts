import { strFromU8 } from 'fflate';
import { expect, test } from 'vitest';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer();

test('terms in their short form question a ticket and give the check to expect, which is then a deposit', async () => {
  const { owner } = await server.createFarm();
  const corn = { buyerId: (await owner.post('/buyers', { name: 'Riverside' })).id, crop: 'corn' };
  const usual = { baseMoisturePct: 15, shrinkPctPerPoint: 1.4, dryingPerPoint: 0.04, checkoffPerBu: 0.01 };
  const terms = { ...corn, from: '2025-09-01', ...usual, dryingOn: 'wet' };
  expect(await owner.post('/terms', terms)).toMatchObject(terms);

  const load = { status: 'reviewed', ticketNo: '1', date: '2025-10-12', grossLbs: 84_000, tareLbs: 28_000 };
  const { id } = await owner.post('/tickets', {
    ...corn,
    ...load,
    moisturePct: 20,
    netBushels: 880,
    unitPrice: 4.62,
  });
  expect(await owner.get(`/tickets/${id}/expected`)).toEqual({
    expected: { bushels: 930, shortBu: 50, source: 'terms' },
  });

  await owner.send('PATCH', `/tickets/${id}`, { netBushels: 930 });
  const [sale] = await owner.list('/sales');
  expect(sale.amountDue).toBe(4296.6);
  expect((await owner.get(`/sales/${sale.id}/expected`)).expected.net).toBe(4087.3);
  expect(await owner.get('/deadlines')).toMatchObject({ items: [{ kind: 'check', day: '2025-10-26' }] });

  await owner.post('/payments', { saleId: sale.id, date: '2025-10-20', amount: 4087.3, deductions: 209.3 });
  expect(await owner.get('/deadlines')).toEqual({ items: [] });
  const { bytes } = await owner.send('GET', '/exports/deposits.csv?from=2025-01-01&bank=Farm%20Credit');
  expect(strFromU8(bytes)).toMatch(
    /10\/20\/2025,Farm Credit,Riverside Check,4087.3,\r\n.*Grain Sales:Corn,.*,4296.6/,
  );
});
