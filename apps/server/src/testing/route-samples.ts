import { randomUUID } from 'node:crypto';
import { COMMANDS, FORMAT } from '@grain/ledger';
import type { Action } from '../records/actions';
import { nestFor } from '../records/flat-input';
import type { Answer, Client } from './client';
import { AS_JPEG, JPEG, type PlantedFarm } from './planted-farm';

/** A request that works on a planted farm. */
export interface Sample {
  /** The least that it takes. Written here, apart from the routes, so that a slip in either shows. */
  needs: 'employee' | 'finance' | 'owner';
  /** The address's parameters. `:employee` stands for that member's id, and `:invite` for the open code. */
  params?: Record<string, string>;
  query?: string;
  body?: unknown;
  headers?: Record<string, string>;
  /** Its body names records of the farm. */
  links?: true;
}

const employee = (id?: string, body?: unknown): Sample => ({
  needs: 'employee',
  params: id ? { id } : undefined,
  body,
});
const finance = (id?: string, body?: unknown): Sample => ({ ...employee(id, body), needs: 'finance' });
const owner = (id?: string, body?: unknown): Sample => ({ ...employee(id, body), needs: 'owner' });
const linking = (sample: Sample): Sample => ({ ...sample, links: true });
const csv = (who: typeof employee, text: string): Sample => ({
  ...who(undefined, Buffer.from(text)),
  headers: { 'content-type': 'text/csv' },
});
const exported = (who: typeof employee, ...tables: string[]): Record<string, Sample> =>
  Object.fromEntries(
    tables.flatMap((table) => ['csv', 'xlsx'].map((format) => [`GET /exports/${table}.${format}`, who()])),
  );

const PLANTING = 'home-place:2027:corn';
const reason = { reason: 'Entered twice' };
const day = { date: '2026-10-15' };
const corn = { buyerId: 'coop', crop: 'corn' };
const load = { ...corn, ...day, status: 'reviewed', ticketNo: '77', grossLbs: 60_000, tareLbs: 32_000 };
const terms = {
  ...corn,
  contractNo: 'C-9',
  type: 'cash',
  bushels: 100,
  startDate: day.date,
  endDate: day.date,
};
const saleId = 'contract:priced';

/** One for each route under `/farms/:farmId`. The role tests fail on a route that has none. */
export const SAMPLES: Record<string, Sample> = {
  'GET ': employee(),
  'PATCH ': owner(undefined, { name: 'Renamed', closedThrough: '2025-12-31' }),
  'GET /home': employee(),
  'GET /owed': finance(),
  'GET /unpaid': finance(),
  'GET /history': employee(),
  'GET /pull': employee(),
  'POST /push': employee(undefined, { commands: [] }),
  'GET /sync/:format/pull': { ...employee(), params: { format: `${FORMAT}` } },
  'POST /sync/:format/push': { ...employee(undefined, { commands: [] }), params: { format: `${FORMAT}` } },

  'GET /lateChanges': finance(),
  'GET /lateChanges/:id': finance('movements:late'),
  'POST /lateChanges/:id/dismiss-flags': owner('movements:late'),

  'GET /backup': owner(),
  'GET /invites': owner(),
  'POST /invites': owner(),
  'DELETE /invites/:code': { needs: 'owner', params: { code: ':invite' } },
  'GET /members': employee(),
  'GET /members/:id': employee(':finance'),
  'PATCH /members/:id': owner(':employee', { role: 'owner', canFinance: true }),
  'POST /members/:id/confirm': owner(':suspended'),
  'POST /members/:id/reset-link': owner(':employee'),
  'DELETE /members/:id': owner(':finance'),

  'GET /tickets': employee(),
  'POST /tickets': linking(employee(undefined, { ...load, contractId: 'priced', binId: 'bin' })),
  'GET /tickets/:id': employee('spot'),
  'PATCH /tickets/:id': employee('spot', { moisturePct: 15.5 }),
  'DELETE /tickets/:id': owner('stored'),
  'POST /tickets/:id/read': employee('draft', { reading: { ticketNo: '88', confidence: { ticketNo: 0.9 } } }),
  'POST /tickets/:id/into-bin': employee('draft', { loadId: 'weighed', binId: 'bin', netLbs: 56_000 }),
  'POST /tickets/:id/void': employee('spot', reason),
  'POST /tickets/:id/unvoid': employee('spot'),
  'POST /tickets/:id/dismiss-flags': employee('spot'),
  'PUT /tickets/:id/photo': { ...employee('stored', JPEG), headers: AS_JPEG },
  'GET /tickets/:id/photo': employee('spot'),
  'POST /tickets/:id/photo-changes': employee('spot', {
    changeId: 'crop',
    originalId: 'first',
    how: 'cropped',
  }),
  'PUT /tickets/:id/originals/:originalId': {
    ...employee('stored', JPEG),
    params: { id: 'stored', originalId: 'first' },
    headers: AS_JPEG,
  },
  'GET /tickets/:id/originals/:originalId': {
    ...employee('spot'),
    params: { id: 'spot', originalId: 'first' },
  },

  'GET /bins': employee(),
  'POST /bins': owner(undefined, { name: 'Bin 3', capacityBu: 3000 }),
  'GET /bins/:id': employee('bin'),
  'PATCH /bins/:id': owner('bin', { name: 'Big bin' }),
  'DELETE /bins/:id': owner('unused'),
  'POST /bins/:id/dismiss-flags': owner('bin'),
  'GET /movements': employee(),
  'POST /movements': linking(
    employee(undefined, { binId: 'bin', toBinId: 'unused', type: 'transfer', bushels: 5 }),
  ),
  'GET /movements/:id': employee('harvest'),
  'PATCH /movements/:id': employee('cleanings', { bushels: 1 }),
  'DELETE /movements/:id': owner('cleanings'),
  'POST /movements/:id/void': employee('cleanings', reason),

  'GET /contracts': employee(),
  'POST /contracts': linking(finance(undefined, { ...terms, pricePerBu: 4.5 })),
  'GET /contracts/:id': employee('priced'),
  'PATCH /contracts/:id': finance('priced', { bushels: 6000 }),
  'DELETE /contracts/:id': owner('basis'),
  'POST /contracts/:id/price': finance('hta', { bushels: 1000, basis: -0.2 }),
  'POST /contracts/:id/roll': finance('hta', { toMonth: '2031-12', spread: 0.1 }),
  'POST /contracts/:id/undo-pricing': finance('hta', { pricingId: 'pricing' }),
  'POST /contracts/:id/dismiss-flags': finance('priced'),
  'GET /holdings': employee(),
  'GET /holdings/:id': employee('stored:coop:corn'),
  'POST /holdings/sell': linking(finance(undefined, { ...corn, ...day, bushels: 100, unitPrice: 4.4 })),

  'GET /sales': finance(),
  'GET /sales/:id': finance(saleId),
  'PATCH /sales/:id': finance('spot:spot:1', { unitPrice: 4.1 }),
  'GET /lots': finance(),
  'GET /lots/:id': finance('lot'),
  'PATCH /lots/:id': finance('lot', { unitPrice: 4.1 }),
  'POST /lots/:id/undo': finance('lot'),
  'POST /lots/:id/dismiss-flags': finance('lot'),
  'GET /checks': finance(),
  'POST /checks': linking(finance(undefined, { buyerId: 'coop', ...day, amount: 10, lines: [{ saleId }] })),
  'GET /checks/:id': finance('check'),
  'PATCH /checks/:id': finance('check', { ...reason, reference: '5501' }),
  'DELETE /checks/:id': owner('check'),
  'POST /checks/:id/void': finance('check', reason),
  'POST /checks/:id/dismiss-flags': finance('check'),
  'POST /write-offs': linking(finance(undefined, { saleId: 'spot:spot:1', dollars: 3330.62, ...reason })),
  'GET /payments': finance(),
  'POST /payments': linking(finance(undefined, { saleId, ...day, amount: 10, deductions: 1, method: 'ACH' })),
  'GET /payments/:id': finance('payment'),
  'PATCH /payments/:id': finance('payment', { ...reason, amount: 1200 }),
  'DELETE /payments/:id': owner('payment'),
  'POST /payments/:id/void': finance('payment', reason),
  'POST /payments/:id/dismiss-flags': finance('payment'),
  'POST /settlements': linking(
    finance(undefined, { ...day, method: 'Check', checkTotal: 9, lines: [{ saleId }] }),
  ),
  'GET /settlements/:id': finance('check'),
  'PUT /settlements/:id/photo': { ...finance('check', JPEG), headers: AS_JPEG },
  'GET /settlements/:id/photo': finance('check'),

  'GET /buyers': employee(),
  'POST /buyers': employee(undefined, { name: 'Otter Bend', location: 'Highway 9' }),
  'GET /buyers/:id': employee('coop'),
  'PATCH /buyers/:id': finance('coop', { name: 'Riverside' }),
  'DELETE /buyers/:id': owner('spare'),
  'POST /buyers/:id/merge': owner('coop', { intoId: 'spare' }),
  'POST /buyers/:id/dismiss-flags': finance('coop'),
  'GET /crops': employee(),
  'POST /crops': employee(undefined, { name: 'Rye', standardLbsPerBu: 56 }),
  'GET /crops/:id': employee('oats'),
  'PATCH /crops/:id': finance('oats', { standardLbsPerBu: 34 }),
  'POST /crops/:id/merge': owner('oats', { intoId: 'wheat', confirm: ['unlike_items'] }),
  'POST /fields/:id/merge': owner('home-plase', { intoId: 'home-place' }),
  'GET /bases': employee(),
  'GET /bases/:id': employee('corn'),
  'POST /bases': linking(finance(undefined, { id: 'oats', baseMoisturePct: 13 })),
  'POST /crops/:id/dismiss-flags': finance('oats'),
  'GET /fields': employee(),
  'POST /fields': employee(undefined, { name: 'Creek 80', acres: 80 }),
  'GET /fields/:id': employee('home-place'),
  'POST /fields/:id/dismiss-flags': finance('home-place'),
  'PATCH /fields/:id': finance('home-place', { acres: 160 }),
  'GET /position': employee(),
  'GET /balances': employee(),
  'GET /owners': employee(),
  'POST /owners': finance(undefined, { name: 'Hill Farms LLC', isOurs: true }),
  'GET /owners/:id': employee('trust'),
  'PATCH /owners/:id': finance('trust', { name: 'Creek Family Trust' }),
  'POST /owners/:id/dismiss-flags': finance('trust'),
  'GET /plantings': employee(),
  'POST /plantings': linking(finance(undefined, { fieldId: 'home-place', cropYear: 2028, crop: 'corn' })),
  'GET /plantings/:id': employee(PLANTING),
  'PATCH /plantings/:id': finance(PLANTING, { harvested: true }),
  'DELETE /plantings/:id': finance(PLANTING),
  'POST /plantings/copy-forward': finance(undefined, { cropYear: 2028 }),
  'POST /plantings/:id/dismiss-flags': finance(PLANTING),
  'GET /tickets/:id/expected': employee('spot'),
  'GET /sales/:id/expected': finance(saleId),
  'GET /deadlines': employee(),
  'GET /exports/deadlines.ics': employee(),
  'GET /exports/deposits.csv': finance(),
  'GET /terms': employee(),
  'POST /terms': linking(
    finance(undefined, { ...corn, from: '2026-11-01', baseMoisturePct: 15, shrinkPctPerPoint: 1.4 }),
  ),
  'GET /terms/:id': employee('terms'),
  'PATCH /terms/:id': finance('terms', { dryingOn: 'dry' }),
  'DELETE /terms/:id': finance('terms'),
  'POST /terms/:id/dismiss-flags': finance('terms'),

  'POST /imports/tickets': csv(
    employee,
    'Ticket,Date,Buyer,Crop,Bushels,Contract\n78,10/15/26,coop,Corn,9000,priced',
  ),
  'POST /imports/contracts': csv(
    finance,
    'Contract,Buyer,Crop,Bushels,Start,End\nC-9,coop,Corn,100,10/1/26,10/31/26',
  ),
  'POST /imports/fields': csv(finance, 'Field,Acres\nCreek,40'),
  'POST /imports/loads': csv(employee, 'Date,Bin,Crop,Bushels\n10/15/26,Bin 1,Corn,10'),
  'POST /imports/checks': csv(finance, 'Check,Date,Buyer,Amount\n77,10/15/26,coop,100'),
  'POST /imports/everything': csv(owner, 'A planted farm is not empty'),
  'GET /imports': employee(),
  'POST /imports/:id/undo': owner('import'),
  'POST /audits': csv(finance, 'Ticket,Bushels,Price\n1001,500,4.50'),
  'POST /papers': csv(finance, 'Ticket,Bushels,Price\n1001,500,4.50'),
  'POST /imports/bins': csv(owner, 'Bin,Capacity,Crop,Bushels\nBin 3,3000,Corn,2500'),
  ...exported(employee, 'tickets', 'contracts', 'bins', 'movements', 'buyers', 'crops', 'fields'),
  ...exported(employee, 'owners', 'plantings', 'terms'),
  ...exported(finance, 'lots', 'sales', 'checks', 'payments'),
  'GET /exports/everything.zip': owner(),
};

function paramsOf({ params = {} }: Sample, { code, crew }: PlantedFarm): Record<string, string> {
  const valueOf = (value: string) => (value === ':invite' ? code : (crew[value.slice(1)]?.userId ?? value));
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, valueOf(value)]));
}

export function sendSample(
  person: Client,
  route: string,
  farm: PlantedFarm,
  sample = SAMPLES[route],
): Promise<Answer> {
  const [method, pattern] = route.split(' ');
  const params = paramsOf(sample, farm);
  const path = pattern.replace(/:(\w+)/g, (_whole, name) => encodeURIComponent(params[name]));
  return person.send(
    method,
    `/farms/${farm.farmId}${path}${sample.query ?? ''}`,
    sample.body,
    sample.headers,
  );
}

export function sampleOf({ method, path }: Action): Sample {
  return SAMPLES[`${method} /${path}`];
}

/** The same request as a device would push it. */
export function sampleCommand(action: Action, farm: PlantedFarm, { body } = sampleOf(action)) {
  const ids = { id: randomUUID(), pricingId: randomUUID(), isNew: !action.path.includes(':id') };
  const flat = { ...ids, ...paramsOf(sampleOf(action), farm), ...(body as object) };
  return {
    id: randomUUID(),
    format: FORMAT,
    name: action.command,
    input: nestFor(COMMANDS[action.command].input, flat),
  };
}
