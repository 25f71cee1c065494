import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';

const saleSchema = z.object({
  id: column.text,
  /** Null for a spot sale. */
  contractId: column.text.nullable(),
  buyerId: column.text,
  crop: column.text,
  /** The day of the first load, or of the first payment if no load is left. */
  date: column.day,
  ticketIds: z.array(column.text),
  /** The tickets that this sale's payments name or cover. */
  paidTicketIds: z.array(column.text),
  bushels: column.bushels,
  /** Null while unpriced, and so are the amount due and the balance. */
  pricePerBu: column.price.nullable(),
  amountDue: column.dollars.nullable(),
  /** Cash received. */
  paid: column.dollars,
  deductions: column.dollars,
  balance: column.dollars.nullable(),
  status: z.enum(['owed', 'paid', 'overpaid', 'unpriced']),
});

export type Sale = z.output<typeof saleSchema>;

export const sales = defineTable({
  schema: saleSchema,
  indexes: {
    byDate: { by: [], order: ['date'] },
    byStatus: { by: ['status'], order: ['date'] },
    byBuyer: { by: ['buyerId'], order: ['date'] },
  },
  open: 'nothing',
  derived: true,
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
  'other',
] as const;

const deductionSchema = z.object({ kind: z.enum(DEDUCTION_KINDS), amount: column.dollars });

export type Deduction = z.output<typeof deductionSchema>;

const paymentSchema = z.object({
  id: column.text,
  /** Null when the sale was gone by the time the payment reached the server. */
  saleId: column.text.nullable(),
  buyerId: column.text.nullable(),
  /** Cash received. */
  amount: column.dollars,
  deductions: column.dollars,
  deductionLines: z.array(deductionSchema),
  /** The bushels paid on each ticket. With none, the payment covers the sale's oldest loads first. */
  tickets: z.array(z.object({ ticketId: column.text, bushels: column.bushels })),
  date: column.day,
  method: z.enum(PAYMENT_METHODS),
  reference: column.text.nullable(),
  /** Shared by the payments that one check made on several sales. */
  settlementId: column.text.nullable(),
  photoKey: column.text.nullable(),
  status: z.enum(['recorded', 'void']),
  /** Why it was last corrected, or voided. */
  reason: column.text.nullable(),
  ...flaggable,
  ...entered,
});

export type Payment = z.output<typeof paymentSchema>;

const order = ['date', 'entry'] as const;

export const payments = defineTable({
  schema: paymentSchema,
  indexes: {
    byDate: { by: [], order },
    bySale: { by: ['saleId'], order },
    byBuyer: { by: ['buyerId'], order },
    bySettlement: { by: ['settlementId'], order: [] },
    byFlag: { by: ['flagged'], order: [] },
  },
  open: 'nothing',
});
