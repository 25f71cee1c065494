/** What people do on their devices. Each command is made from what that device shows. */
import {
  BOOKS_ID,
  itemsOf,
  may,
  type Command,
  type FarmReader,
  type Member,
  type Ticket,
  type TicketInput,
} from '@grain/ledger';
import type { Dice } from './dice';

/** Every price that the simulator types ends in these digits, so that a leak can be searched for. */
export const PLANTED_PRICE =
  /\d\.\d731[,}\]]|"name":"(contract|check|lot|payment|sale|settlement|stored|terms)\./;

export async function chooseWork(
  dice: Dice,
  farm: FarmReader,
  member: Member,
  note: string,
): Promise<Command | undefined> {
  const { int, chance, pick } = dice;
  const id = dice.uuid();
  const date = `2026-10-${int(10, 13)}`;
  const price = () => (int(40, 49) * 1000 + 731) / 10_000;
  const crop = chance(90) ? 'corn' : 'soybeans';
  const [finance, owner] = [Number(may(member, 'finance')), Number(may(member, 'owner'))];

  const buyer = pick(await itemsOf(farm, 'buyers'));
  const bins = await farm.range('bins', { index: 'all' });
  const contract = pick(await farm.range('contracts', { index: 'byEndDate' }));
  const tickets = await farm.range('tickets', { index: 'byDate' });
  // Half the time one of the first few, which every device has, so that people's work meets.
  const ticket = pick(chance(50) ? tickets.sort((a, b) => a.entry - b.entry).slice(0, 3) : tickets);
  const fields = await itemsOf(farm, 'fields');
  const holder = pick(await itemsOf(farm, 'owners'));
  const planting = pick(await farm.range('plantings', { index: 'byYear' }));
  const shares = holder ? [{ ownerId: holder.id, pct: int(1, 5) * 10 }] : [];
  const sale = pick(await farm.range('sales', { index: 'byDate' }));
  const payment = pick(await farm.range('payments', { index: 'byDate' }));
  const check = pick(await farm.range('checks', { index: 'byDate' }));
  const lot = pick(await farm.range('lots', { index: 'byDate' }));
  const sheet = pick(await farm.range('terms', { index: 'byDate' }));
  const movement = pick(await farm.range('movements', { index: 'byDate' }));
  const holding = pick(await farm.range('holdings', { index: 'all' }));
  const otherCrop = pick(await itemsOf(farm, 'crops'));
  const lateChange = pick(await farm.range('lateChanges', { index: 'byFlag', key: [true] }));
  const [bin, otherBin] = [pick(bins), pick(bins)];

  const where = (): TicketInput =>
    dice.oneOf<TicketInput>([
      [2, () => ({})],
      [1, () => ({ allocations: [{ ownerId: holder?.id }] })],
      [4, () => ({ contractId: contract?.id ?? null })],
      [2 * finance, () => ({ contractId: null, unitPrice: price() })],
      [
        2,
        () => ({
          allocations: [
            { contractId: contract?.id, bushels: int(50, 400) },
            { unitPrice: finance ? price() : null },
          ],
        }),
      ],
    ]);
  const load = (): TicketInput => ({
    ...{ status: 'reviewed', ticketNo: `${int(1, 40)}`, date, crop, buyerId: buyer?.id },
    ...{
      grossLbs: int(55_000, 80_000),
      tareLbs: int(28_000, 32_000),
      binId: chance(70) ? bin?.id : null,
      ...where(),
    },
  });
  const edit = (): TicketInput =>
    dice.oneOf<TicketInput>([
      [3, () => ({ moisturePct: int(12, 20) })],
      [2, () => ({ grossLbs: int(33_000, 80_000) })],
      [1, () => ({ tareLbs: int(28_000, 50_000) })],
      [1, () => ({ binId: bin?.id })],
      [2, where],
    ]);
  /** As the form makes it: what was typed, and on a review the defaults for the Draft's blanks. */
  const saveOf = ({ status, fieldId }: Ticket) => {
    const typed = {
      note,
      ...(chance(40) && { truck: note }),
      ...(chance(30) && { fieldId: pick(fields)?.id }),
    };
    if (status !== 'draft' || chance(30)) return { changes: { ...edit(), ...typed } };
    return { changes: { ...load(), ...typed }, suggested: fieldId ? {} : { fieldId: pick(fields)?.id } };
  };
  const weighed = () => ({
    binId: bin?.id,
    fieldId: pick(fields)?.id,
    netLbs: int(20_000, 60_000),
    moisturePct: int(12, 25),
    truck: note,
    crop,
    date,
  });
  const terms = () =>
    chance(60) ? { type: 'forward', pricePerBu: price() } : { type: 'hta', futuresPrice: price() };
  const window = { startDate: '2026-10-01', endDate: '2026-10-31' };
  const reason = 'Entered by mistake';

  const choices: [weight: number, name: Command['name'], input: () => object | undefined][] = [
    [20, 'ticket.save', () => ({ id, isNew: true, changes: load() })],
    [4, 'ticket.save', () => ({ id, isNew: true, changes: { status: 'draft', hasPhoto: true } })],
    [30, 'ticket.save', () => ticket && { id: ticket.id, isNew: false, ...saveOf(ticket) }],
    [2, 'ticket.read', () => ticket && { id: ticket.id, reading: { ticketNo: '77', moisturePct: 15.5 } }],
    [3, 'ticket.void', () => ticket && { id: ticket.id, reason }],
    [2, 'ticket.unvoid', () => (ticket?.status === 'void' ? { id: ticket.id } : undefined)],
    [1, 'ticket.dismissFlags', () => ticket && { id: ticket.id }],
    [2 * owner, 'ticket.delete', () => ticket && { id: ticket.id }],
    [
      5,
      'bin.move',
      () => ({ id, binId: bin?.id, type: pick(['in', 'in', 'out']), bushels: int(100, 2500), crop, date }),
    ],
    [
      3,
      'bin.move',
      () => ({ id, binId: bin?.id, toBinId: otherBin?.id, type: 'transfer', bushels: int(100, 1500), date }),
    ],
    [
      3 * owner,
      'bin.move',
      () => ({ id, binId: bin?.id, type: 'adjust', measuredBu: int(0, 3) * 1000, crop, date, note }),
    ],
    [5, 'bin.move', () => ({ id, type: 'in', ...weighed() })],
    [
      6,
      'ticket.intoBin',
      () => (ticket?.status === 'draft' ? { id: ticket.id, loadId: id, ...weighed() } : undefined),
    ],
    [
      owner,
      'bin.save',
      () => bin && { id: bin.id, isNew: false, changes: { driesIntoId: chance(70) ? otherBin?.id : null } },
    ],
    [finance, 'crop.setBase', () => ({ id: crop, isNew: false, changes: { baseMoisturePct: int(13, 16) } })],
    [owner, 'field.merge', () => fields[1] && { id: pick(fields)?.id, intoId: pick(fields)?.id }],
    [owner, 'crop.merge', () => otherCrop && { id: otherCrop.id, intoId: crop }],
    [
      2 * owner,
      'books.save',
      () => ({ id: BOOKS_ID, isNew: false, changes: { closedThrough: chance(60) ? '2026-10-10' : null } }),
    ],
    [owner, 'lateChange.dismissFlags', () => lateChange && { id: lateChange.id }],
    [2, 'movement.void', () => movement && { id: movement.id, reason }],
    [
      2 * owner,
      'bin.save',
      () => ({ id, isNew: true, changes: { name: note, capacityBu: int(1, 5) * 1000 } }),
    ],
    [owner, 'bin.save', () => bin && { id: bin.id, isNew: false, changes: { capacityBu: int(1, 5) * 1000 } }],
    [owner, 'bin.delete', () => bin && { id: bin.id }],
    [
      3,
      'buyer.save',
      () => ({ id, isNew: true, changes: { name: pick(['Riverside', 'RIVERSIDE', 'Hilltop', 'Valley']) } }),
    ],
    [owner, 'buyer.merge', () => buyer && { id: buyer.id, intoId: ticket?.buyerId }],
    [owner, 'buyer.delete', () => buyer && { id: buyer.id }],
    [
      1,
      'field.save',
      () => ({
        id,
        isNew: true,
        changes: {
          name: pick(['Home', 'East']),
          ...(chance(50) && { landlord: 'Trust', landlordSharePct: 40 }),
        },
      }),
    ],
    [
      2 * finance,
      'owner.save',
      () => ({ id, isNew: true, changes: { name: pick(['Trust', 'Son', 'LLC']), isOurs: chance(30) } }),
    ],
    [
      3 * finance,
      'planting.save',
      () => ({
        id,
        isNew: true,
        changes: {
          fieldId: pick(fields)?.id,
          cropYear: 2026,
          crop,
          acres: 80,
          expectedYield: int(150, 220),
          shares,
        },
      }),
    ],
    [
      3 * finance,
      'planting.save',
      () =>
        planting && { id: planting.id, isNew: false, changes: chance(70) ? { shares } : { harvested: true } },
    ],
    [finance, 'planting.copyForward', () => ({ id, cropYear: 2027 })],
    [finance, 'planting.delete', () => planting && { id: planting.id }],
    [
      2 * finance,
      'terms.save',
      () =>
        buyer && {
          id,
          isNew: true,
          changes: { buyerId: buyer.id, crop, from: date, baseMoisturePct: 15, dryingPerPoint: 0.0731 },
        },
    ],
    [
      finance,
      'terms.save',
      () =>
        sheet && {
          id: sheet.id,
          isNew: false,
          changes: { shrinkPctPerPoint: int(1, 2), checkoffPerBu: 0.1731 },
        },
    ],
    [finance, 'terms.delete', () => sheet && { id: sheet.id }],
    [1, 'crop.save', () => ({ id, isNew: true, changes: { name: 'Oats', standardLbsPerBu: 32 } })],
    [
      5 * finance,
      'contract.save',
      () => ({
        id,
        isNew: true,
        changes: {
          contractNo: note,
          buyerId: buyer?.id,
          crop,
          bushels: int(5, 30) * 100,
          ...window,
          ...terms(),
        },
      }),
    ],
    [
      2 * finance,
      'contract.save',
      () =>
        contract && {
          id: contract.id,
          isNew: false,
          changes: chance(70) ? { pricePerBu: price() } : { status: 'closed' },
        },
    ],
    [
      3 * finance,
      'contract.price',
      () =>
        contract && {
          id: contract.id,
          pricingId: id,
          bushels: chance(60) ? 300 : null,
          changes: { basis: -0.3 },
        },
    ],
    [
      finance,
      'contract.roll',
      () => contract && { id: contract.id, pricingId: id, bushels: 200, toMonth: '2027-03', spread: 0.1731 },
    ],
    [
      finance,
      'contract.undoPricing',
      () => contract?.pricings?.[0] && { id: contract.id, pricingId: contract.pricings[0].id },
    ],
    [finance, 'lot.correct', () => lot && { id: lot.id, changes: { unitPrice: price() } }],
    [finance, 'lot.undo', () => lot && { id: lot.id }],
    [finance, 'sale.correct', () => sale && { id: sale.id, changes: { unitPrice: price() } }],
    [finance, 'sale.writeOff', () => sale && { id, saleId: sale.id, dollars: sale.balance, reason }],
    [
      3 * finance,
      'check.record',
      () =>
        sale && {
          id,
          date,
          buyerId: sale.buyerId,
          amount: int(500, 2000),
          lines: sale.ticketIds.map((ticketId) => ({ saleId: sale.id, ticketId, price: price() })),
        },
    ],
    [
      2 * finance,
      'check.correct',
      () => check && { id: check.id, reason, changes: { amount: int(1, 2000) } },
    ],
    [finance, 'check.void', () => check && { id: check.id, reason }],
    [owner, 'contract.delete', () => contract && { id: contract.id }],
    [
      4 * finance,
      'stored.sell',
      () =>
        holding && {
          id,
          buyerId: holding.buyerId,
          crop: holding.crop,
          bushels: int(50, 300),
          date: '2026-10-14',
          unitPrice: price(),
        },
    ],
    [
      6 * finance,
      'payment.record',
      () => sale && { id, saleId: sale.id, amount: int(1, 300_000) / 100, deductions: int(0, 50), date },
    ],
    [
      3 * finance,
      'settlement.record',
      () =>
        sale && {
          id,
          date,
          method: 'Check',
          checkTotal: int(500, 2000),
          hasPhoto: true,
          lines: [
            { saleId: sale.id, tickets: sale.ticketIds.map((ticketId) => ({ ticketId, bushels: 100 })) },
          ],
        },
    ],
    [
      2 * finance,
      'payment.correct',
      () => payment && { id: payment.id, reason, changes: { amount: int(1, 2000) } },
    ],
    [finance, 'payment.void', () => payment && { id: payment.id, reason }],
    [finance, 'payment.dismissFlags', () => payment && { id: payment.id }],
  ];
  return dice.oneOf(
    choices.map(([weight, name, make]) => [
      weight,
      () => {
        const input = make();
        return input && ({ name, input } as Command);
      },
    ]),
  );
}
