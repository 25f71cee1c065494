import { describe, expect, test } from 'vitest';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer();

async function farmWithContract() {
  const farm = await server.createFarm();
  const { owner } = farm;
  const buyer = await owner.post('/buyers', { name: 'Riverside Co-op' });
  const bin = await owner.post('/bins', { name: 'Bin 1', capacityBu: 10_000 });
  await owner.post('/movements', {
    binId: bin.id,
    type: 'in',
    crop: 'corn',
    bushels: 8000,
    date: '2026-10-01',
  });
  const corn = { buyerId: buyer.id, crop: 'corn' };
  const window = { startDate: '2026-10-01', endDate: '2026-10-31' };
  const contract = await owner.post('/contracts', {
    ...corn,
    ...window,
    contractNo: 'F-1',
    type: 'forward',
    bushels: 5000,
    pricePerBu: 4.5,
  });
  const load = {
    ...corn,
    status: 'reviewed',
    ticketNo: '1001',
    date: '2026-10-12',
    grossLbs: 60_000,
    tareLbs: 32_000,
  };
  const totals = async () => [
    (await owner.get(`/contracts/${contract.id}`)).remainingBu,
    (await owner.get(`/bins/${bin.id}`)).currentBu,
  ];
  return {
    ...farm,
    buyer,
    bin,
    contract,
    load,
    hauled: { ...load, binId: bin.id, contractId: contract.id },
    totals,
  };
}

describe('a ticket', () => {
  test('moves its contract and bin once however often it is sent, and its void moves them back', async () => {
    const { owner, farmId, hauled, totals } = await farmWithContract();
    const [ticket, repeat] = await Promise.all(
      [1, 2].map(() => owner.post('/tickets', { ...hauled, id: 'mine' })),
    );
    expect(ticket).toMatchObject({
      ...hauled,
      id: 'mine',
      farmId,
      netLbs: 28_000,
      netBushels: 500,
      createdBy: owner.userId,
    });
    expect([repeat, await owner.list('/tickets'), await totals()]).toEqual([ticket, [ticket], [4500, 7500]]);
    expect((await owner.post('/tickets/mine/void', { reason: 'Wrong farm' })).status).toBe('void');
    expect(await totals()).toEqual([5000, 8000]);
  });

  test('starts as a bare Draft, and PATCH changes only what it is given', async () => {
    const { owner, hauled, totals } = await farmWithContract();
    const { id } = await owner.post('/tickets', { status: 'draft' });
    const early = await owner.send('PATCH', `/tickets/${id}`, { status: 'reviewed' });
    expect([early.status, early.body.error.problems]).toEqual([
      400,
      expect.arrayContaining([{ field: 'buyerId', message: expect.any(String) }]),
    ]);
    await owner.patch(`/tickets/${id}`, { ...hauled, moisturePct: 16.2 });
    const edited = await owner.patch(`/tickets/${id}`, {
      netBushels: 490.25,
      createdBy: 'someone',
      locked: true,
    });
    expect(edited).toMatchObject({
      ...hauled,
      moisturePct: 16.2,
      netBushels: 490.25,
      createdBy: owner.userId,
      locked: false,
    });
    expect(await totals()).toEqual([4509.75, 7509.75]);
    await owner.delete(`/tickets/${id}`);
    expect([(await owner.send('GET', `/tickets/${id}`)).status, await totals()]).toEqual([404, [5000, 8000]]);
  });

  test('that is fetched, changed and sent back whole changes only in that', async () => {
    const { owner, hauled, totals } = await farmWithContract();
    const ticket = await owner.post('/tickets', hauled);
    const path = `/tickets/${ticket.id}`;
    const reweighed = await owner.patch(path, { ...ticket, grossLbs: 65_600 });
    expect([reweighed.overriddenBy, await totals()]).toEqual([null, [4400, 7400]]);
    // Given on their own, the same bushels are meant.
    await owner.patch(path, { grossLbs: 71_200, netBushels: 600 });
    expect(await owner.get(path)).toMatchObject({ scaleBushels: 700, netBushels: 600 });
  });

  test('with a bad value is a 400 in the words of the form', async () => {
    const { owner, load } = await farmWithContract();
    const { status, body } = await owner.send('POST', '/tickets', { ...load, moisturePct: 41 });
    const message = 'Moisture must be 0–40%';
    expect([status, body]).toEqual([
      400,
      { error: { code: 'invalid', message, problems: [{ field: 'moisturePct', message }] } },
    ]);
    expect((await owner.send('POST', '/tickets', {})).body.error.problems[0].field).toBe('status');
  });

  test('that needs a yes is a 409 until it is confirmed, and one that overdraws its bin says so', async () => {
    const { owner, load, hauled } = await farmWithContract();
    const first = await owner.post('/tickets', load);
    const large = { ...hauled, grossLbs: 600_000, confirm: ['unlikely_figure'] };
    const { status, body } = await owner.send('POST', '/tickets', large);
    expect([status, body.error.code, body.error.warnings]).toMatchObject([
      409,
      'duplicate',
      [{ recordId: first.id }, { code: 'over_delivery' }],
    ]);
    const confirm = [...large.confirm, 'duplicate'];
    expect((await owner.send('POST', '/tickets', { ...large, confirm })).body.error.code).toBe(
      'over_delivery',
    );
    const saved = await owner.post('/tickets', { ...large, confirm: [...confirm, 'over_delivery'] });
    expect(saved.notices).toHaveLength(1);
    expect(await owner.list('/movements?status=held')).toMatchObject([{ ticketId: saved.id }]);
  });
});

test('a payment takes its deductions as one number, and is corrected with a reason', async () => {
  const { owner, hauled } = await farmWithContract();
  await owner.post('/tickets', hauled);
  const [sale] = await owner.list('/sales');
  const { id } = await owner.post('/payments', {
    saleId: sale.id,
    amount: 2000,
    deductions: 50,
    date: '2026-10-20',
    method: 'check',
  });
  expect(await owner.list('/sales')).toMatchObject([{ amountDue: 2250, paid: 2000, balance: 200 }]);
  expect((await owner.send('POST', '/payments', { saleId: sale.id, amount: 201 })).body.error.code).toBe(
    'over_balance',
  );
  await owner.patch(`/payments/${id}`, { amount: 2200, reason: 'Misread' });
  expect((await owner.get(`/sales/${sale.id}`)).balance).toBe(0);

  const deductionLines = [{ kind: 'drying', amount: 30 }];
  const whole = { ...(await owner.get(`/payments/${id}`)), deductionLines };
  expect(await owner.patch(`/payments/${id}`, whole)).toMatchObject({ deductions: 30, deductionLines });
});

test('deleting a movement or a payment voids it', async () => {
  const { owner, bin, hauled, totals } = await farmWithContract();
  await owner.post('/tickets', hauled);
  const [sale] = await owner.list('/sales');
  await owner.post('/payments', { id: 'check', saleId: sale.id, amount: 2000 });
  await owner.post('/movements', { id: 'feed', binId: bin.id, type: 'out', bushels: 100 });
  for (const path of ['/payments/check', '/movements/feed']) {
    await owner.delete(path);
    expect((await owner.get(path)).status).toBe('void');
  }
  expect([await owner.list('/sales'), await totals()]).toEqual([[sale], [4500, 7500]]);
});

test('a standard crop is a record like any other to read or add again', async () => {
  const { owner } = await server.createFarm();
  const [corn] = await owner.list('/crops');
  expect(await owner.get('/crops/corn')).toEqual(corn);
  expect(await owner.post('/crops', { name: 'Corn', standardLbsPerBu: 56 })).toEqual(corn);
});

test('repeating a sale of stored grain sells it once, and a refused one may be tried again', async () => {
  const { owner, load, buyer } = await farmWithContract();
  const sale = {
    id: 'sold',
    buyerId: buyer.id,
    crop: 'corn',
    bushels: 200,
    unitPrice: 4,
    date: '2026-11-01',
  };
  expect((await owner.send('POST', '/holdings/sell', sale)).status).toBe(409);
  await owner.post('/tickets', load);
  await Promise.all([1, 2].map(() => owner.post('/holdings/sell', sale)));
  expect([await owner.list('/holdings'), await owner.list('/sales')]).toMatchObject([
    [{ bushels: 300 }],
    [{ amountDue: 800 }],
  ]);
});

test('a second spelling or a merged buyer leads to the one that stands', async () => {
  const { owner, buyer } = await farmWithContract();
  expect(await owner.post('/buyers', { name: 'riverside coop' })).toEqual(buyer);
  const kept = await owner.post('/buyers', { name: 'Riverside Farmers' });
  await owner.post(`/buyers/${buyer.id}/merge`, { intoId: kept.id });
  expect([await owner.get(`/buyers/${buyer.id}`), await owner.list('/buyers')]).toEqual([kept, [kept]]);
});

test('writes that arrive at once are all counted, and a bin never gives more than it has', async () => {
  const { owner, bin, hauled, totals } = await farmWithContract();
  await Promise.all(
    Array.from({ length: 10 }, (_, n) => owner.post('/tickets', { ...hauled, ticketNo: `N${n}` })),
  );
  const outs = await Promise.all(
    Array.from({ length: 8 }, () =>
      owner.send('POST', '/movements', { binId: bin.id, type: 'out', bushels: 1000 }),
    ),
  );
  expect(outs.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409, 409, 409, 409, 409]);
  expect(await totals()).toEqual([0, 0]);
});

describe('lists', async () => {
  const { owner, bin, hauled } = await farmWithContract();
  for (let n = 1; n <= 9; n++) {
    await owner.post('/tickets', {
      ...hauled,
      id: `t${n}`,
      ticketNo: `${n % 2 ? 5 : 6}0${n}`,
      date: `2026-10-1${Math.ceil(n / 3)}`,
    });
  }
  const ids = async (path: string) => (await owner.list(path)).map((row) => row.ticketId ?? row.id).join(' ');

  test.each([1, 2, 9, 200])('come whole and in order in pages of %i', async (limit) => {
    expect((await owner.get(`/tickets?limit=${limit}`)).items).toHaveLength(Math.min(limit, 9));
    expect(await ids(`/tickets?limit=${limit}`)).toBe('t9 t8 t7 t6 t5 t4 t3 t2 t1');
    expect(await ids(`/tickets?limit=${limit}&from=2026-10-12&to=2026-10-12`)).toBe('t6 t5 t4');
    expect(await ids(`/tickets?limit=${limit}&search=60`)).toBe('t2 t4 t6 t8');
    expect(await ids(`/movements?limit=${limit}&binId=${bin.id}&type=out&to=2026-10-12`)).toBe(
      't6 t5 t4 t3 t2 t1',
    );
  });

  test("refuse a cursor that is not theirs, and a filter's bad value", async () => {
    const { next } = await owner.get('/tickets?limit=1');
    for (const query of [
      `cursor=${next}`,
      'cursor=nonsense',
      'limit=1001',
      'status=lost',
      'from=yesterday',
    ]) {
      expect((await owner.send('GET', `/movements?${query}`)).status, query).toBe(400);
    }
  });
});

test('history tells who changed what, and an employee pages past what was only money', async () => {
  const { owner, contract, hire } = await farmWithContract();
  const driver = await hire();
  await owner.patch(`/contracts/${contract.id}`, { bushels: 6000, pricePerBu: 4.6 });
  for (let cents = 1; cents <= 110; cents++)
    await owner.patch(`/contracts/${contract.id}`, { pricePerBu: 5 + cents / 100 });

  const path = `/history?table=contracts&recordId=${contract.id}`;
  const all = await owner.list(`${path}&limit=50`);
  expect(all).toHaveLength(112);
  expect(all[0]).toMatchObject({
    userId: owner.userId,
    displayName: owner.email.split('@')[0],
    before: { pricePerBu: 6.09 },
    after: { pricePerBu: 6.1 },
  });
  const seen = await driver.list(`${path}&limit=1`);
  expect(seen.map(({ action }) => action)).toEqual(['changed', 'created']);
  expect([seen[0].before, seen[0].after]).toEqual([{ bushels: 5000 }, { bushels: 6000 }]);
});
