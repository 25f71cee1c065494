/** A check that is given sale by sale, as a settlement sheet totals it. */
import { z } from 'zod';
import { defineCommand } from '../kernel/command';
import { done, invalidField } from '../kernel/outcome';
import * as input from '../values/input';
import {
  checkFace,
  deductionLines,
  type EnteredLine,
  MAX_LINES_PER_CHECK,
  recordsPaid,
  TOO_MANY_LOADS,
} from './check-fields';
import { saleFacts, wholeSaleId } from './sale';
import { blankCheck, changeCheck } from './save-check';
import { linesOfShare, paidTickets } from './shares';

const lineSchema = z.object({
  saleId: input.anyId,
  tickets: paidTickets.default([]),
  deductionLines: deductionLines.default([]),
  /** The cash on this sale, when the buyer's sheet says. Otherwise it is worked out. */
  amount: input.dollars('Amount', 0).default(null),
});

export type SettlementLine = z.output<typeof lineSchema>;

export const recordSettlement = defineCommand({
  kind: 'action',
  table: 'checks',
  permission: 'finance',
  input: checkFace.extend({
    id: input.id,
    reference: checkFace.shape.reference.default(null),
    checkTotal: input.required(input.dollars("The check's total", 0), "Enter the check's total"),
    lines: z
      .array(lineSchema)
      .min(1, 'Tick the tickets that this check pays')
      .max(MAX_LINES_PER_CHECK, TOO_MANY_LOADS),
    hasPhoto: z.boolean().default(false),
  }),
  refersTo: ({ lines }) => recordsPaid(lines.flatMap((line) => [line, ...line.tickets])),
  async run(work, { id, checkTotal, lines: shares, ...face }) {
    const { farm } = work;
    if (await farm.get('checks', id)) return done(id);
    if (new Set(shares.map((share) => share.saleId)).size < shares.length)
      return invalidField('lines', 'Give each sale one line');
    const lines: EnteredLine[] = [];
    for (const [at, share] of shares.entries()) {
      const facts = await saleFacts(farm, await wholeSaleId(farm, share.saleId));
      lines.push(...linesOfShare(facts, { ...share, paymentId: `${id}:${at + 1}` }));
    }
    return changeCheck(work, blankCheck(work, id), { ...face, amount: checkTotal, lines });
  },
});
