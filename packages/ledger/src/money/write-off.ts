import { z } from 'zod';
import { defineCommand, missing, withReason } from '../kernel/command';
import { blocked, done } from '../kernel/outcome';
import { subtract, sumOf } from '../values/exact';
import * as input from '../values/input';
import { BLANK_LINE, type EnteredLine, recordsPaid } from './check-fields';
import { explainSale, type OwedLine } from './owed';
import { blankCheck, changeCheck } from './save-check';

/** A charge that is accepted was deducted already. Anything else is paid by a deduction of the same size. */
function settling({ kind, sale, load, bushels, dollars }: OwedLine): EnteredLine {
  const line = { ...BLANK_LINE, saleId: sale.id, ticketId: load?.ticketId ?? null, isAdvance: true };
  if (kind === 'overcharged') return { ...line, bushels: 0, dollars: 0, overcharged: subtract(0, dollars) };
  const deductions = [{ kind: 'written_off', amount: dollars } as const];
  return { ...line, bushels: Math.sign(dollars) * (bushels ?? 0) + 0, dollars, deductions };
}

/** Lets go of a sale's balance, or of one load's. It is kept as a check for $0, and voiding that takes it back. */
export const writeOff = defineCommand({
  kind: 'action',
  table: 'checks',
  permission: 'finance',
  input: z.object({
    id: input.id,
    saleId: input.required(input.reference('sale'), 'Choose a sale'),
    ticketId: input.reference('ticket').default(null),
    /** What the person saw. If it has changed since, nothing is written off. */
    dollars: input.required(input.dollars('Amount'), 'Enter the amount to write off'),
    date: input.day.default(null),
    reason: withReason.shape.reason,
  }),
  refersTo: (given) => recordsPaid([given]),
  async run(work, { id, saleId, ticketId, dollars, date, reason }) {
    if (await work.farm.get('checks', id)) return done(id);
    const sale = await work.farm.get('sales', saleId);
    if (!sale) return missing(work, 'saleId', 'sale');
    const lines = (await explainSale(work.farm, sale)).filter(
      ({ load }) => !ticketId || load?.ticketId === ticketId,
    );
    if (lines.length === 0 || sumOf(lines, (line) => line.dollars) !== dollars)
      return blocked(
        'balance_changed',
        'That is no longer the amount owed, so nothing was written off',
        'dollars',
      );
    const check = { ...blankCheck(work, id), method: 'Other', date: date ?? work.today, reason } as const;
    return changeCheck(work, check, { lines: lines.map(settling) });
  },
});
