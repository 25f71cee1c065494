/** The farm that each format's fixtures hold. It has something of every kind of record and command. */
import type { UncheckedCommand } from '@grain/ledger';

/** Long enough for a page to say it only once. */
const loadId = (at: number) => `0199e000-0000-7000-8000-${String(at).padStart(12, '0')}`;

const command = (name: string, id: string, input: object = {}): UncheckedCommand => ({
  name,
  input: { id, ...input },
});
const add = (noun: string, id: string, changes: object) =>
  command(`${noun}.save`, id, { isNew: true, changes });
const edit = (noun: string, id: string, changes: object) =>
  command(`${noun}.save`, id, { isNew: false, changes });
const move = (id: string, date: string, binId: string, type: string, more: object) =>
  command('bin.move', id, { date, binId, type, ...more });
const pay = (id: string, date: string, saleId: string, amount: number, more: object = {}) =>
  command('payment.record', id, { date, saleId, amount, ...more });

/** 1,000 bu of corn to the co-op, unless it says otherwise. */
const load = (id: string, date: string, changes: object = {}) =>
  add('ticket', id, {
    ...{ status: 'reviewed', ticketNo: id.slice(-6), date, buyerId: 'coop', crop: 'corn' },
    ...{ grossLbs: 86_000, tareLbs: 30_000, moisturePct: 15, ...changes },
  });
const contract = (id: string, type: string, bushels: number, terms: object) =>
  add('contract', id, {
    ...{ contractNo: id.toUpperCase(), buyerId: 'coop', crop: 'corn', cropYear: 2026, type, bushels },
    ...{ startDate: '2026-09-15', endDate: '2026-12-31', signedOn: '2026-05-01', ...terms },
  });
const paidOn = (...loads: [string, number][]) => loads.map(([ticketId, bushels]) => ({ ticketId, bushels }));

const reason = 'Entered by mistake';
const BEANS = { crop: 'soybeans', buyerId: 'crusher', grossLbs: 90_000 };

const LISTS = [
  add('buyer', 'coop', { name: 'Riverside Co-op', location: 'Riverside' }),
  add('buyer', 'crusher', { name: 'Prairie Crush' }),
  add('buyer', 'coop-again', { name: 'Riverside Cooperative Elevator' }),
  add('buyer', 'crusher-again', { name: 'PC Beans' }),
  add('buyer', 'unused', { name: 'Hilltop Feed' }),
  add('crop', 'oats', { name: 'Oats', standardLbsPerBu: 32 }),
  add('field', 'home', { name: 'Home', acres: 160, insuranceUnit: '0001' }),
  add('field', 'creek', {
    name: 'Creek',
    acres: 240,
    insuranceUnit: '0002',
    landlord: 'Creek Trust',
    landlordSharePct: 40,
  }),
  add('field', 'east', { name: 'East 80', acres: 78.5, landlord: 'creek trust', landlordSharePct: 50 }),
  add('field', 'river', { name: 'River', landlord: 'Ann Olsen', landlordSharePct: 33.33 }),
  add('field', 'rented', { name: 'Cash rent', acres: 40, landlord: 'Bill Hart' }),
  add('bin', 'bin-1', { name: 'Bin 1', capacityBu: 150_000 }),
  add('bin', 'bin-2', { name: 'Bin 2', capacityBu: 10_000 }),
  add('bin', 'hopper', { name: 'Hopper', capacityBu: 1500 }),
  add('bin', 'spare', { name: 'Spare', capacityBu: 1000 }),
];

const LAST_YEAR = [
  move('in-2025', '2025-10-20', 'bin-1', 'in', { crop: 'corn', bushels: 9000, fieldId: 'creek' }),
  contract('last-year', 'cash', 2500, {
    ...{ cropYear: 2025, startDate: '2025-10-01', endDate: '2025-12-31', signedOn: '2025-09-01' },
    pricePerBu: 4.1,
  }),
  load('Y1', '2025-10-21', { fieldId: 'home', contractId: 'last-year' }),
  load('Y2', '2025-12-10', { binId: 'bin-1', contractId: 'last-year' }),
  edit('contract', 'last-year', { status: 'closed', closedOn: '2025-12-31' }),
  pay('last-year', '2026-01-05', 'contract:last-year', 8180, { deductions: 20, method: 'ACH' }),
];

const HARVEST = [
  contract('forward', 'forward', 5000, { pricePerBu: 4.6825, notes: 'Rolled once' }),
  contract('season', 'forward', 130_000, { pricePerBu: 4.5 }),
  contract('basis', 'basis', 5000, {
    ...{ crop: 'soybeans', buyerId: 'crusher' },
    basis: -0.35,
    futuresMonth: '2026-11',
  }),
  contract('hta', 'hta', 10_000, { futuresPrice: 4.85, feePerBu: 0.03, futuresMonth: '2026-12' }),
  contract('next-year', 'forward', 15_000, {
    cropYear: 2027,
    startDate: '2027-10-01',
    endDate: '2027-11-30',
    pricePerBu: 4.7,
  }),
  contract('mistake', 'cash', 100, { pricePerBu: 4 }),
  move('in-home', '2026-09-20', 'bin-1', 'in', { crop: 'corn', bushels: 110_000, fieldId: 'home' }),
  move('in-creek', '2026-09-21', 'bin-1', 'in', { crop: 'corn', bushels: 20_000.5, fieldId: 'creek' }),
  move('in-river', '2026-09-22', 'bin-2', 'in', { crop: 'soybeans', bushels: 4000, fieldId: 'river' }),
  move('in-twice', '2026-09-22', 'bin-2', 'in', { crop: 'soybeans', bushels: 4000 }),
  command('movement.void', 'in-twice', { reason }),
  move('across', '2026-09-23', 'bin-1', 'transfer', { toBinId: 'hopper', bushels: 1200 }),
  move('feed', '2026-09-24', 'bin-1', 'out', { bushels: 250, note: 'Feed' }),
  move('count', '2026-09-25', 'bin-2', 'adjust', { measuredBu: 3950, note: 'Taped' }),

  load('F0', '2026-09-26', { isOpeningBalance: true, ticketNo: null, contractId: 'forward' }),
  load('F1', '2026-10-01', {
    fieldId: 'home',
    contractId: 'forward',
    moisturePct: 20,
    netBushels: 930,
    hasPhoto: true,
  }),
  load('F2', '2026-10-01', {
    fieldId: 'creek',
    allocations: [{ kind: 'landlord', bushels: 400 }, { contractId: 'forward' }],
  }),
  load('F3', '2026-10-02', { fieldId: 'creek', contractId: 'forward' }),
  load('L1', '2026-10-02', { fieldId: 'east', allocations: [{ kind: 'landlord' }] }),
  load('L2', '2026-10-03', { binId: 'bin-1', allocations: [{ kind: 'landlord' }] }),
  load('H1', '2026-10-03', { fieldId: 'rented', contractId: 'hta' }),
  load('H2', '2026-10-04', { binId: 'bin-1', contractId: 'hta' }),
  load('B1', '2026-10-04', { ...BEANS, fieldId: 'river', contractId: 'basis' }),
  load('B2', '2026-10-05', { ...BEANS, binId: 'bin-2', contractId: 'basis' }),
  load('S1', '2026-10-05', { binId: 'hopper', unitPrice: 4.405 }),
  load('S2-held', '2026-10-06', { binId: 'hopper', unitPrice: 4.38 }),
  load('S3', '2026-10-06', { buyerId: 'coop-again', crop: 'oats', grossLbs: 62_000, unitPrice: 3.2 }),
  command('buyer.merge', 'coop-again', { intoId: 'coop' }),
  ...['E1', 'E2', 'E3', 'E4'].map((id) => load(id, '2026-10-07', { fieldId: 'home' })),
  load('V1', '2026-10-08', { binId: 'bin-1', contractId: 'forward' }),
  command('ticket.void', 'V1', { reason }),
  load('twice', '2026-10-08', { fieldId: 'home', ticketNo: 'E4' }),
  load('extra', '2026-10-08', { fieldId: 'home' }),
  add('ticket', 'draft', { status: 'draft', hasPhoto: true }),
  command('ticket.read', 'draft', {
    reading: { ticketNo: '7001', grossLbs: 81_000, confidence: { ticketNo: 0.6, grossLbs: 0.99 } },
  }),
  ...Array.from({ length: 110 }, (_, at) =>
    load(loadId(at + 100), `2026-10-${10 + (at % 20)}`, {
      binId: 'bin-1',
      contractId: 'season',
      grossLbs: 80_000 + 20 * at,
    }),
  ),
];

const MONEY = [
  command('contract.price', 'basis', {
    childId: 'basis-1',
    bushels: 1500,
    changes: { futuresPrice: 10.2525, pricedOn: '2026-10-09' },
  }),
  command('contract.price', 'hta', {
    childId: 'hta-1',
    bushels: 1500,
    changes: { basis: -0.3, pricedOn: '2026-10-09' },
  }),
  command('stored.sell', 'lot', {
    buyerId: 'coop',
    crop: 'corn',
    bushels: 1500,
    date: '2026-10-20',
    unitPrice: 4.44,
  }),
  command('stored.sell', 'applied', {
    buyerId: 'coop',
    crop: 'corn',
    bushels: 300,
    date: '2026-10-21',
    contractId: 'forward',
  }),
  pay('advance', '2026-10-15', 'contract:basis', 3500, { reference: 'Advance' }),
  pay('oldest-first', '2026-10-16', 'contract:hta-1', 3000, { deductions: 15 }),
  pay('too-much', '2026-10-17', 'spot:S3:1', 3300),
  pay('corrected', '2026-10-17', 'spot:S2-held:1', 438),
  command('payment.correct', 'corrected', { reason: 'Left off a digit', changes: { amount: 4380 } }),
  pay('bounced', '2026-10-18', 'contract:basis-1', 9000),
  command('payment.void', 'bounced', { reason }),
  command('settlement.record', 'check-1', {
    ...{ date: '2026-10-22', method: 'Check', reference: '5501', checkTotal: 11_124.38, hasPhoto: true },
    lines: [
      {
        saleId: 'contract:forward',
        tickets: paidOn(['F1', 930], ['F2', 550]),
        deductionLines: [
          { kind: 'drying', amount: 200 },
          { kind: 'checkoff', amount: 14.8 },
        ],
      },
      {
        saleId: 'spot:S1:1',
        tickets: paidOn(['S1', 1000]),
        deductionLines: [{ kind: 'discount', amount: -4.08 }],
      },
    ],
  }),
];

export const STORY = {
  beforeTheBackup: [...LISTS, ...LAST_YEAR, ...HARVEST, ...MONEY],

  /** The server took these, so a restore must get them from the devices again. */
  afterTheBackup: {
    office: [
      edit('field', 'east', { landlordSharePct: 45 }),
      command('contract.price', 'hta', {
        childId: 'hta-2',
        bushels: 2000,
        changes: { basis: -0.25, pricedOn: '2026-11-01' },
      }),
      pay('after-backup', '2026-11-02', 'contract:season', 100_000, {
        deductions: [{ kind: 'checkoff', amount: 225 }],
      }),
    ],
    driver: [load('D1', '2026-11-02', { binId: 'bin-1', contractId: 'season', hasPhoto: true })],
  },

  /** The office's REST call puts a movement in this bin first, so the server refuses it. */
  refused: command('bin.delete', 'spare'),

  unsent: {
    office: [
      add('buyer', 'ethanol', { name: 'Valley Ethanol' }),
      command('buyer.merge', 'crusher-again', { intoId: 'crusher' }),
      command('buyer.delete', 'unused'),
      add('crop', 'rye', { name: 'Rye', standardLbsPerBu: 56 }),
      add('field', 'north', { name: 'North', acres: 120, landlord: 'Ann Olsen', landlordSharePct: 25 }),
      edit('field', 'home', { acres: 158 }),
      add('bin', 'bin-3', { name: 'Bin 3', capacityBu: 5000 }),
      add('bin', 'bin-4', { name: 'Bin 4', capacityBu: 5000 }),
      command('bin.delete', 'bin-4'),
      move('in-north', '2026-11-03', 'bin-3', 'in', { crop: 'corn', bushels: 3000, fieldId: 'north' }),
      command('movement.void', 'feed', { reason }),
      contract('ethanol', 'basis', 3000, { buyerId: 'ethanol', basis: 0.05 }),
      load('O1', '2026-11-03', {
        buyerId: 'ethanol',
        fieldId: 'north',
        allocations: [{ kind: 'landlord', bushels: 250 }, { contractId: 'ethanol' }],
      }),
      command('contract.price', 'ethanol', {
        childId: 'ethanol-1',
        bushels: 1000,
        changes: { futuresPrice: 4.61, pricedOn: '2026-11-04' },
      }),
      pay('on-priced-part', '2026-11-05', 'contract:ethanol-1', 3495),
      edit('contract', 'next-year', { pricePerBu: 4.75 }),
      command('contract.delete', 'mistake'),
      command('stored.sell', 'second-lot', {
        buyerId: 'coop',
        crop: 'corn',
        bushels: 700,
        date: '2026-11-04',
        unitPrice: 4.52,
      }),
      command('settlement.record', 'check-2', {
        ...{ date: '2026-11-06', method: 'Wire', checkTotal: 4672.5, hasPhoto: true },
        lines: [
          {
            saleId: 'contract:forward',
            tickets: paidOn(['F3', 1000]),
            deductionLines: [{ kind: 'checkoff', amount: 10 }],
          },
        ],
      }),
      command('settlement.attachPhoto', 'check-2'),
      command('payment.correct', 'too-much', { reason: 'Misread', changes: { amount: 3250 } }),
      command('payment.void', 'oldest-first', { reason }),
      command('payment.dismissFlags', 'advance'),
      command('ticket.dismissFlags', 'twice'),
      command('ticket.delete', 'extra'),
    ],
    driver: [
      add('ticket', 'U1', { status: 'draft', hasPhoto: true }),
      command('ticket.read', 'U1', {
        reading: { ticketNo: '9001', grossLbs: 86_000, tareLbs: 30_000, confidence: {} },
      }),
      edit('ticket', 'U1', {
        ...{ status: 'reviewed', ticketNo: '9001', date: '2026-11-03', buyerId: 'coop', crop: 'corn' },
        ...{ grossLbs: 86_000, tareLbs: 30_000, binId: 'bin-1', contractId: 'season' },
      }),
      add('ticket', 'U2', { status: 'draft', hasPhoto: true }),
      load('U3', '2026-11-03', {
        fieldId: 'creek',
        allocations: [{ kind: 'landlord', bushels: 400 }, { contractId: 'hta' }],
      }),
      edit('ticket', 'E4', { moisturePct: 16.5 }),
      command('ticket.void', 'L2', { reason }),
      move('in-late', '2026-11-03', 'bin-2', 'in', { crop: 'soybeans', bushels: 500, fieldId: 'river' }),
    ],
  },
};
