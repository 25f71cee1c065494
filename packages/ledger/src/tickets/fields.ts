/**
 * Every field of a ticket, in the order of an export. Its row, its input, who sees it, its history and its
 * spreadsheet columns all follow from here.
 */
import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { entered } from '../kernel/table';
import { column } from '../values/column';
import { type Field, type FieldsWith, internal, pluck, type ShownField, typed } from '../values/field';
import * as input from '../values/input';
import { aiFieldSchema, partSchema, photoChangeSchema } from './shapes';

/** No load is this many bushels, and hardly any is fewer pounds. */
const BUSHELS_OR_POUNDS = 3000;
const NET = 'net, net units, quantity, net quantity, units';

export const TICKET_FIELDS = {
  ...internal('everyone', { id: column.text }),
  ticketNo: {
    ...typed.code('Ticket number', 40),
    seenBy: 'everyone',
    title: 'Ticket Number',
    headings: `ticket number, ticket no, to ticket no, ticket, scale ticket, scale ticket no, ticket id,
      inbound ticket, receipt no, receipt, weigh no, weigh ticket, cert no, certificate no, from ticket no,
      load no, load id, no`,
  },
  date: {
    ...typed.day('Date'),
    seenBy: 'everyone',
    title: 'Date',
    headings: `ticket date, delivery date, date, date delivered, load date, date time, timestamp, date in,
      delivered on, ship date, weigh date, weigh in at, day`,
  },
  buyerId: { ...typed.link('buyer', 'Buyer'), seenBy: 'everyone', title: 'Buyer' },
  crop: { ...typed.crop('Crop'), seenBy: 'everyone', title: 'Crop' },
  cropYear: { ...typed.year('Crop year'), seenBy: 'everyone', title: 'Crop Year' },
  status: {
    kind: 'choice',
    label: 'Status',
    column: z.enum(['draft', 'reviewed', 'void']),
    input: input.choice('Status', ['draft', 'reviewed']),
    seenBy: 'everyone',
    title: 'Status',
  },
  grossLbs: {
    ...typed.pounds('Gross', 1),
    seenBy: 'everyone',
    title: 'Gross Lbs',
    headings: `gross lbs, gross weight, gross, to gross, weigh in, weight in, loaded weight, loaded,
      full weight, from gross`,
  },
  tareLbs: {
    ...typed.pounds('Tare', 0),
    seenBy: 'everyone',
    title: 'Tare Lbs',
    headings:
      'tare lbs, tare weight, tare, to tare, weigh out, weight out, empty weight, empty, vehicle weight, from tare',
  },
  /** What is typed counts only when gross or tare is missing. */
  netLbs: {
    ...typed.pounds('Net weight', 1),
    seenBy: 'everyone',
    title: 'Net Lbs',
    headings: `net lbs, net weight, scale weight, wet weight, wet lbs, weight unloaded, unload weight, weight,
      pounds, net kg, net tonnes, net mt, kg, tonnes`,
    vague: { headings: `scale, ${NET}, to net, from net`, range: [BUSHELS_OR_POUNDS, Infinity] },
  },
  moisturePct: {
    ...typed.percent('Moisture', 40),
    seenBy: 'everyone',
    title: 'Moisture %',
    headings: 'moisture, moisture pct, to moisture, moisture content, mo, mst, from moisture',
    vague: { headings: 'mt, m, mc', range: [5, 40] },
  },
  testWeight: {
    ...typed.lbsPerBu('Test weight'),
    seenBy: 'everyone',
    title: 'Test Weight',
    headings:
      'test weight, tw, test weight lbs, test weight lbs bu, test, to test weight, from test weight, bushel weight, lbs bu',
  },
  dockagePct: {
    ...typed.percent('Dockage', 20),
    seenBy: 'everyone',
    title: 'Dockage %',
    headings: 'dockage, dockage pct, to dockage, from dockage',
    // Some elevators list the pounds docked under this heading.
    vague: { headings: 'dock, dkg', range: [0, 20] },
  },
  foreignMaterialPct: {
    ...typed.percent('Foreign material', 100),
    seenBy: 'everyone',
    title: 'Foreign Material %',
    headings: 'foreign material, foreign material pct, fm, bcfm, foreign matter',
  },
  damagePct: {
    ...typed.percent('Damage', 100),
    seenBy: 'everyone',
    title: 'Damage %',
    headings: 'damage, damage pct, total damage, damaged kernels, dmg, dkt',
  },
  /** Giving it overrides the scale bushels. Null goes back to them. */
  netBushels: {
    ...typed.bushels('Net bushels'),
    seenBy: 'everyone',
    title: 'Net Bushels',
    headings: `net bushels, bushels net, pay bushels, paid bushels, bushels paid, settled bushels, dry bushels,
      adjusted bushels, bushels, bushels delivered, total bushels, scale bushels, gross bushels, wet bushels`,
    vague: { headings: NET, range: [0, BUSHELS_OR_POUNDS] },
  },
  scaleBushels: {
    kind: 'bushels',
    label: 'Scale bushels',
    column: column.bushels.nullable(),
    seenBy: 'everyone',
    title: 'Scale Bushels',
  },
  /** Kept with the ticket, so that changing a crop's figure later leaves old loads alone. */
  standardLbsPerBu: {
    kind: 'lbsPerBu',
    label: 'Figured at',
    column: column.hundredths.nullable(),
    seenBy: 'everyone',
    title: 'Lbs per Bushel',
  },
  /** The first contract among the allocations. Giving it is short for one part on that contract. */
  contractId: { ...typed.link('contract', 'Contract'), seenBy: 'everyone', title: 'Contract' },
  /** The first spot price among the allocations. Giving it is short for one part sold spot. */
  unitPrice: { ...typed.price('Price'), label: 'Spot price', seenBy: 'finance', title: 'Spot Price' },
  allocations: {
    kind: 'parts',
    label: 'Goes to',
    column: z.array(partSchema),
    seenBy: 'everyone',
    title: 'Split',
  },
  binId: { ...typed.link('bin', 'Bin'), seenBy: 'everyone', title: 'Bin' },
  fieldId: { ...typed.link('field', 'Field'), seenBy: 'everyone', title: 'Field' },
  truck: {
    ...typed.text('Truck', input.TEXT_LIMITS.name),
    seenBy: 'everyone',
    title: 'Truck',
    headings: 'truck, truck no, truck id, truck name, vehicle, vehicle no, vehicle id',
  },
  /** It follows from `binId` or `fieldId`. With neither it is `field` for an unnamed one, or null: not said. */
  source: {
    kind: 'choice',
    label: 'Came from',
    column: z.enum(['field', 'bin']).nullable(),
    input: input.choiceOrBlank('Came from', ['field', 'bin']),
    seenBy: 'everyone',
    title: 'Came From',
  },
  /** A load from a shared field that was split by hand, or not at all. */
  ignoresShares: {
    kind: 'yesNo',
    label: 'Not split by the field’s shares',
    column: column.yesNo,
    input: z.boolean(),
    seenBy: 'everyone',
    title: 'Not Split by Shares',
  },
  /** Stands for loads delivered before the farm began keeping tickets here. */
  isOpeningBalance: {
    kind: 'yesNo',
    label: 'Opening balance',
    column: column.yesNo,
    input: z.boolean(),
    seenBy: 'everyone',
    title: 'Opening Balance',
  },
  note: {
    ...typed.text('Note', input.TEXT_LIMITS.note),
    seenBy: 'everyone',
    title: 'Note',
    headings: 'note, comment, memo, remarks',
  },
  voidReason: {
    kind: 'text',
    label: 'Reason',
    column: column.text.nullable(),
    seenBy: 'everyone',
    title: 'Void Reason',
  },
  photoKey: {
    kind: 'photo',
    label: 'Photo',
    column: column.text.nullable(),
    seenBy: 'everyone',
    title: null,
  },
  photoChanges: {
    kind: 'photoChanges',
    label: 'Photo',
    column: z.array(photoChangeSchema),
    seenBy: 'everyone',
    title: null,
  },
  locked: {
    kind: 'yesNo',
    label: 'Tied to a payment',
    column: column.yesNo,
    seenBy: 'everyone',
    title: null,
  },
  ...internal('everyone', {
    /** Who put a printed figure in place of the scale bushels. */
    overriddenBy: z.enum(['reader', 'person']).nullable(),
    isCropYearChosen: column.yesNo,
    aiFields: z.record(z.string(), aiFieldSchema),
    /** The load into a bin that a ticket from the farm's own scale became. The ticket itself is then void. */
    loadId: column.text.nullable(),
    numberKey: column.text,
    /** The date, or for a Draft without one a day that lists it on top. */
    sortDate: column.day,
    ...flaggable,
    ...entered,
  }),
  ...internal('finance', {
    /** The sales whose payments lock it. */
    paidSaleIds: z.array(column.text).nullable(),
  }),
} satisfies Record<string, Field>;

export type TicketFieldWith<Key extends keyof ShownField> = FieldsWith<typeof TICKET_FIELDS, Key>;

/** The fields that have this property, in order. */
export function ticketFieldsWith<Key extends keyof ShownField>(key: Key): TicketFieldWith<Key>[] {
  return Object.keys(pluck(TICKET_FIELDS, key)) as TicketFieldWith<Key>[];
}
