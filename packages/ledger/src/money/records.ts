import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';

const saleSchema = z.object({
  id: column.text,
  /** Null for a spot load, and for stored grain sold at a spot price. */
  contractId: column.text.nullable(),
  buyerId: column.text,
  /** The seller. Null is the farm's own. */
  ownerId: column.text.nullable(),
  crop: column.text,
  /** The day that its first load was sold, or of its first payment if no load is left. */
  date: column.day,
  /** The day on which the buyer was asked to pay. It is not late before then. */
  payOn: column.day.nullable(),
  ticketIds: z.array(column.text),
  /** The tickets that its checks have paid on. */
  paidTicketIds: z.array(column.text),
  bushels: column.bushels,
  unpricedBu: column.bushels,
  /** The average over its priced loads. Null while none is, and so are the amount due and the balance. */
  pricePerBu: column.price.nullable(),
  amountDue: column.dollars.nullable(),
  /** Cash received. */
  paid: column.dollars,
  deductions: column.dollars,
  /** Of the deductions, what the farm does not accept. */
  overcharged: column.dollars,
  /** Money beyond what is due, while bushels wait for their price. */
  advance: column.dollars,
  /** Cents that were let go to settle it. */
  rounding: column.dollars,
  /** Due − paid − deductions + overcharged + advance − rounding. */
  balance: column.dollars.nullable(),
  status: z.enum(['owed', 'paid', 'overpaid', 'unpriced']),
});

export type Sale = z.output<typeof saleSchema>;

export const sales = defineTable({
  schema: saleSchema,
  indexes: {
    byDate: { by: [], order: ['date'] },
    byStatus: { by: ['status'], order: ['date'] },
    byOwnerAndStatus: { by: ['ownerId', 'status'], order: ['date'] },
    byBuyer: { by: ['buyerId'], order: ['date'] },
  },
  open: 'nothing',
  derived: true,
});

const order = ['date', 'entry'] as const;

const byDayAndBuyer = {
  byDate: { by: [], order },
  byBuyer: { by: ['buyerId'], order },
} as const;

/** One decision to sell grain that sat at an elevator, however many loads it took. */
const lotSchema = z.object({
  id: column.text,
  buyerId: column.text,
  ownerId: column.text.nullable(),
  crop: column.text,
  date: column.day,
  bushels: column.bushels,
  /** It has a price of its own, or it went on a contract. */
  unitPrice: column.price.nullable(),
  contractId: column.text.nullable(),
  payOn: column.day.nullable(),
  ticketIds: z.array(column.text),
  status: z.enum(['sold', 'undone']),
  ...flaggable,
  ...entered,
});

export type Lot = z.output<typeof lotSchema>;

export const lots = defineTable({
  schema: lotSchema,
  indexes: { ...byDayAndBuyer, byFlag: { by: ['flagged'], order: [] } },
  open: 'nothing',
});

export const PAYMENT_METHODS = ['Check', 'ACH', 'Wire', 'Other'] as const;

/** A premium is a deduction below zero. */
export const DEDUCTION_KINDS = [
  'drying',
  'discount',
  'checkoff',
  'storage',
  'freight',
  'fee',
  'applied_to_account',
  'written_off',
  'other',
] as const;

const deductionSchema = z.object({ kind: z.enum(DEDUCTION_KINDS), amount: column.dollars });

export type Deduction = z.output<typeof deductionSchema>;

/** With a ticket, what was paid on that load. With only a sale, an advance. With neither, money that matches no load. */
const lineSchema = z.object({
  paymentId: column.text,
  saleId: column.text.nullable(),
  ticketId: column.text.nullable(),
  bushels: column.bushels,
  /** Before deductions. Below zero, it takes back what an earlier check paid. */
  dollars: column.dollars,
  deductions: z.array(deductionSchema),
  /** Of those deductions, what the farm does not accept. It stays owed. */
  overcharged: column.dollars,
  note: column.text.nullable(),
  /** A person gave it, or it is part of a sum that `covered` a sale's oldest loads, or the check's unexplained `difference`. */
  origin: z.enum(['given', 'covered', 'difference']),
});

export type CheckLine = z.output<typeof lineSchema>;

/** What a check and each of its payments both have. */
const deposit = {
  id: column.text,
  /** Null when its sale was gone by the time that it reached the server. */
  buyerId: column.text.nullable(),
  /** The payee. Null is the farm's own. */
  ownerId: column.text.nullable(),
  date: column.day,
  method: z.enum(PAYMENT_METHODS),
  reference: column.text.nullable(),
  /** Cash received: the lines' dollars, less every deduction. */
  amount: column.dollars,
  /** Every deduction, summed. */
  deductions: column.dollars,
  lines: z.array(lineSchema),
  photoKey: column.text.nullable(),
  status: z.enum(['recorded', 'void']),
  /** Why it was last corrected, or voided. */
  reason: column.text.nullable(),
  ...entered,
};

/** One line at the bank. What it paid on each load is stored when it is recorded. */
const checkSchema = z.object({
  ...deposit,
  /** Taken from the whole check, beside those that its lines have. */
  deductionLines: z.array(deductionSchema),
  /** The reference as it is compared. */
  referenceKey: column.text.nullable(),
  ...flaggable,
});

export type Check = z.output<typeof checkSchema>;

export const checks = defineTable({
  schema: checkSchema,
  indexes: {
    ...byDayAndBuyer,
    byReference: { by: ['referenceKey'], order: [] },
    byFlag: { by: ['flagged'], order: [] },
  },
  open: 'nothing',
});

/** A check's share on one sale, as a row that the sale can be summed from. */
const paymentSchema = z.object({
  ...deposit,
  checkId: column.text,
  /** Null for the money that matches no load. */
  saleId: column.text.nullable(),
  /** All of its deductions, by kind. */
  deductionLines: z.array(deductionSchema),
});

export type Payment = z.output<typeof paymentSchema>;

export const payments = defineTable({
  schema: paymentSchema,
  indexes: { ...byDayAndBuyer, bySale: { by: ['saleId'], order }, byCheck: { by: ['checkId'], order: [] } },
  open: 'nothing',
  derived: true,
});
