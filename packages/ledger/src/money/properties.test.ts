/** Any sequence of the commands that touch money leaves one amount owed. `MONEY_RUNS=2000` searches further. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Command, CommandName } from '../catalog/commands';
import { TABLES } from '../catalog/tables';
import { cashByYear, positionOn } from '../reports';
import { moneySummary } from '../reports/home';
import {
  addBuyer,
  addContract,
  addTicket,
  editTicket,
  expectedSales,
  OWNER,
  TestFarm,
  voidTicket,
} from '../testing';
import { owedLines, unmatchedMoney } from './owed';

const QUESTIONS = [
  ...['duplicate', 'over_delivery', 'other_buyer', 'moves_money', 'changes_price', 'duplicate_check'],
  ...['duplicate_sale', 'over_balance', 'advance_on_unpriced', 'settlement_difference'],
];
const BUYERS = ['coop', 'mill', 'crush'];

const cents = (dollars: number | null) => Math.round((dollars ?? 0) * 100);
const total = <T>(rows: Iterable<T>, of: (row: T) => number) =>
  [...rows].reduce((sum, row) => sum + of(row), 0);

/** A command that a person looking at this farm might make. */
function choose(farm: TestFarm, id: string, dice: number[]): Command | undefined {
  let rolls = 0;
  const roll = (sides: number) => dice[rolls++ % dice.length]! % sides;
  const pick = <T>([...from]: Iterable<T>): T => from[roll(from.length || 1)]!;
  const kind = roll(27);
  const [ticket, contract] = [pick(farm.rows('tickets').values()), pick(farm.rows('contracts').values())];
  const [sale, check] = [pick(farm.rows('sales').values()), pick(farm.rows('checks').values())];
  const [lot, payment] = [pick(farm.rows('lots').values()), pick(farm.rows('payments').values())];
  const holding = pick(farm.rows('holdings').values());
  const [date, buyerId, reason] = [`2026-10-${10 + roll(3)}`, pick(BUYERS), 'A slip'];
  const [bushels, price, amount] = [
    (30_000 + roll(70_000)) / 100,
    (40_000 + roll(9000)) / 10_000,
    roll(600_000) / 100,
  ];
  const deductions = [{ kind: 'drying', amount: roll(9000) / 100 }];
  const command = (name: CommandName, input: object | undefined) => input && ({ name, input } as Command);
  const place = () =>
    pick([
      { contractId: contract.id },
      { contractId: contract.id },
      { contractId: null, unitPrice: price },
      { contractId: null, unitPrice: null },
    ]);
  const lines = () => [
    ...(sale?.ticketIds ?? [])
      .filter(() => roll(3) > 0)
      .map((ticketId) => ({
        saleId: sale.id,
        ticketId,
        ...pick([{}, {}, { price }, { bushels }, { deductions, overcharged: deductions[0]!.amount }]),
      })),
    pick([
      { dollars: amount },
      { saleId: sale?.id },
      { saleId: sale?.id, dollars: amount - 1000, isAdvance: true },
    ]),
  ];
  const choices: (() => Command | undefined)[] = [
    ...[1, 2, 3, 4].map(() => () => addTicket(id, { date, buyerId, netBushels: bushels, ...place() })),
    () =>
      addTicket(id, {
        date,
        netBushels: bushels,
        allocations: [{ contractId: contract.id, bushels: 200 }, { kind: 'spot' }],
      }),
    () => ticket && editTicket(ticket.id, pick([{ netBushels: bushels }, { buyerId }, { date }, place()])),
    () => ticket && editTicket(ticket.id, { netBushels: bushels }),
    () => ticket && voidTicket(ticket.id),
    () =>
      command(
        'ticket.unvoid',
        [...farm.rows('tickets').values()]
          .filter(({ status }) => status === 'void')
          .map(({ id }) => ({ id }))[0],
      ),
    ...[1, 2].map(
      () => () =>
        command('contract.price', {
          ...{ id: contract.id, pricingId: id, bushels: pick([bushels, bushels, null]) },
          changes: {
            pricedOn: pick([date, '2026-10-12']),
            futuresMonth: contract.pricings?.findLast(({ toMonth }) => toMonth)?.toMonth,
            ...(contract.type === 'hta' ? { basis: -roll(60) / 100 } : { futuresPrice: price }),
          },
        }),
    ),
    () =>
      command('contract.roll', {
        id: contract.id,
        pricingId: id,
        bushels,
        date,
        toMonth: `2027-0${3 + roll(3)}`,
        spread: (roll(40) - 10) / 100,
        feePerBu: 0.02,
      }),
    () =>
      command('contract.undoPricing', {
        id: contract.id,
        pricingId: pick([contract, ...(contract.pricings ?? [])]).id,
      }),
    () =>
      command('contract.save', {
        id: contract.id,
        isNew: false,
        changes: pick([{ buyerId }, { feePerBu: roll(9) / 100 }, { bushels: 1500 + roll(2000) }]),
      }),
    () =>
      command(
        'stored.sell',
        holding && {
          id,
          buyerId: holding.buyerId,
          crop: 'corn',
          bushels: Math.min(holding.bushels, bushels),
          date: '2026-10-12',
          ...pick([{ unitPrice: price }, { contractId: contract.id }]),
        },
      ),
    () =>
      command(
        pick(['lot.correct', 'lot.undo'] as const),
        lot && { id: lot.id, changes: { unitPrice: price } },
      ),
    () => command('sale.correct', sale && { id: sale.id, changes: { unitPrice: price } }),
    () => command('payment.record', sale && { id, saleId: sale.id, amount, deductions, date }),
    () =>
      command(
        'payment.record',
        sale && { id, saleId: sale.id, amount: (cents(sale.balance) - roll(3)) / 100, date },
      ),
    ...[1, 2].map(
      () => () =>
        command('check.record', {
          id,
          buyerId,
          date,
          amount,
          reference: `${roll(3)}`,
          lines: lines(),
          deductionLines: pick([[], deductions]),
        }),
    ),
    () =>
      command(
        'settlement.record',
        sale && {
          id,
          date,
          method: 'ACH',
          checkTotal: amount,
          lines: [{ saleId: sale.id, tickets: sale.ticketIds.map((ticketId) => ({ ticketId, bushels })) }],
        },
      ),
    () =>
      command(
        'check.correct',
        check && {
          id: check.id,
          reason,
          changes: pick([{ amount }, { date }, { lines: lines() }, { deductionLines: deductions }]),
        },
      ),
    () =>
      command(
        'payment.correct',
        payment && { id: payment.id, reason, changes: pick([{ amount }, { saleId: sale?.id }]) },
      ),
    () =>
      pick([
        command('check.void', check && { id: check.id, reason }),
        command('payment.void', payment && { id: payment.id, reason }),
      ]),
    () => command('sale.writeOff', sale && { id, saleId: sale.id, dollars: sale.balance, reason }),
    () => command('buyer.merge', { id: 'crush', intoId: 'mill' }),
  ];
  return choices[kind]!();
}

/** What the command puts in the bank, or takes out, by what was typed. */
function deposited(farm: TestFarm, { name, input }: Command): number {
  const given = { ...input, ...('changes' in input && input.changes) } as {
    amount?: number;
    checkTotal?: number;
  };
  if (name.endsWith('.record')) return cents(given.amount ?? given.checkTotal ?? 0);
  const row = farm.rows(name.startsWith('check.') ? 'checks' : 'payments').get(input.id);
  if (row?.status !== 'recorded' || !/^(check|payment)\./.test(name)) return 0;
  return cents(name.endsWith('.void') ? 0 : (given.amount ?? row.amount)) - cents(row.amount);
}

async function expectOneAmountOwed(farm: TestFarm, inBank: number) {
  const all = <T extends keyof typeof TABLES>(table: T) => [...farm.rows(table).values()];
  const expected = expectedSales({
    tickets: all('tickets'),
    contracts: all('contracts'),
    checks: all('checks'),
  });
  expect(new Map(all('sales').map(({ id, balance }) => [id, balance && cents(balance)]))).toEqual(
    new Map([...expected].map(([id, { balance }]) => [id, balance])),
  );
  const summary = await moneySummary(farm);
  expect(cents(summary.outstanding)).toBe(
    total(expected.values(), ({ balance }) => Math.max(0, balance ?? 0)),
  );
  expect((await positionOn(farm, '2026-12-31', OWNER)).money).toMatchObject(summary);
  expect(total(await owedLines(farm, {}, 'overpaid'), ({ dollars }) => cents(dollars))).toBe(
    0 - cents(summary.overpaid),
  );
  for (const buyerId of BUYERS) {
    // A lot and a spot load that is gone have a buyer that their tickets no longer say.
    const stored = all('sales').filter((sale) => sale.buyerId === buyerId && sale.status === 'owed');
    const lines = await owedLines(farm, { buyerId });
    expect(total(lines, ({ dollars }) => cents(dollars))).toBe(
      total(stored, ({ id }) => expected.get(id)?.balance ?? 0),
    );
    for (const { id } of stored) expect([undefined, buyerId]).toContain(expected.get(id)?.buyerId);
    // Rounding must not be where a real difference goes to hide.
    for (const { kind, dollars, sale } of lines)
      if (kind === 'rounding')
        expect(Math.abs(cents(dollars))).toBeLessThanOrEqual(
          3 * (sale.ticketIds.length + sale.paidTicketIds.length),
        );
  }

  const [year] = await cashByYear(farm, 2026, 2026);
  const standing = all('checks').filter(({ status }) => status === 'recorded');
  const writtenOff = ({ lines }: (typeof standing)[number]) =>
    total(
      lines.flatMap((line) => line.deductions),
      ({ kind, amount }) => (kind === 'written_off' ? cents(amount) : 0),
    );
  const deposits = standing.filter(
    (check) => check.amount > 0 || cents(check.deductions) !== writtenOff(check),
  );
  expect([cents(year?.cash ?? 0), year?.deposits.length ?? 0]).toEqual([inBank, deposits.length]);
  const onSales = total(all('sales'), (sale) => cents(sale.paid) + cents(sale.deductions));
  expect(onSales + total(await unmatchedMoney(farm), ({ dollars }) => cents(dollars))).toBe(
    cents(year?.gross ?? 0) + total(standing, writtenOff),
  );
  const paid = new Set(standing.flatMap(({ lines }) => lines.map(({ ticketId }) => ticketId)));
  for (const { id, locked } of all('tickets')) if (paid.has(id)) expect(locked).toBe(true);
}

const step = fc.record({
  dice: fc.array(fc.noBias(fc.nat()), { minLength: 24, maxLength: 24 }),
  /** Made with no signal, it arrives this many steps later. */
  offlineFor: fc.constantFrom(0, 0, 0, 2, 5),
});

test('every screen’s amount owed is an independent sum’s, and cash is the checks’', async () => {
  const landed = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }), async (steps) => {
      const farm = new TestFarm();
      for (const id of BUYERS) await farm.must(addBuyer(id));
      const unpriced = { bushels: 2500, pricePerBu: null, futuresMonth: '2026-12' };
      await farm.must(addContract('forward', { bushels: 2500, pricePerBu: 4.5725 }));
      await farm.must(addContract('basis', { ...unpriced, type: 'basis', basis: -0.35, buyerId: 'mill' }));
      await farm.must(addContract('hta', { ...unpriced, type: 'hta', futuresPrice: 4.85, feePerBu: 0.03 }));

      const outbox: { command: Command | undefined; at: number; arrival: 'asked' | 'pushed' }[] = [];
      let inBank = 0;
      for (const [now, { dice, offlineFor }] of steps.entries()) {
        outbox.push({
          command: choose(farm, `r${now}`, dice),
          at: now + offlineFor,
          arrival: offlineFor ? 'pushed' : 'asked',
        });
        for (const { command, at, arrival } of outbox) {
          if (at !== now || !command) continue;
          const deposit = deposited(farm, command);
          if (!(await farm.run(command, { arrival, confirm: arrival === 'asked' ? QUESTIONS : [] })).ok)
            continue;
          landed.add(command.name);
          inBank += deposit;
          await expectOneAmountOwed(farm, inBank);
        }
      }
      for (const table of ['checks', 'payments', 'lots', 'sales'] as const)
        TABLES[table].schema.array().parse([...farm.rows(table).values()]);
    }),
    {
      seed: Number(process.env.MONEY_SEED ?? 15),
      numRuns: Number(process.env.MONEY_RUNS ?? 100),
      endOnFailure: true,
    },
  );
  expect([...landed]).toHaveLength(20);
}, 600_000);
