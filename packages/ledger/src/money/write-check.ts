import { plainNumber } from '../tickets/number';
import type { StagedFarm } from '../kernel/staged-farm';
import { add, subtract, sumOf } from '../values/exact';
import { groupsOf } from '../values/groups';
import { apportionDeductions, byKind, totalOf } from './deductions';
import type { Check, CheckLine, Payment } from './records';

function deductionsOf(lines: CheckLine[]): Check['deductionLines'] {
  return lines.flatMap((line) => line.deductions);
}

export function withSums(check: Check): Check {
  return {
    ...check,
    deductions: add(totalOf(check.deductionLines), totalOf(deductionsOf(check.lines))),
    referenceKey: check.reference && plainNumber(check.reference.replace(/[^a-z0-9]/gi, '')),
  };
}

/** Deductions from the whole check are shared among its sales, in proportion to what it paid on each. */
export function paymentsOf(check: Check): Payment[] {
  const { flags: _flags, flagged: _flagged, referenceKey: _referenceKey, ...shared } = check;
  const shares = groupsOf(check.lines, (line) => line.paymentId);
  const paid = shares.map((lines) => sumOf(lines, (line) => line.dollars));
  const spread = apportionDeductions(check.deductionLines, paid);
  return shares.map((lines, at) => {
    const deductionLines = byKind([...deductionsOf(lines), ...(spread[at] ?? [])]);
    const deductions = totalOf(deductionLines);
    const [{ paymentId: id, saleId }] = lines;
    return {
      ...shared,
      id,
      checkId: check.id,
      saleId,
      lines,
      deductionLines,
      deductions,
      amount: subtract(paid[at] ?? 0, deductions),
    };
  });
}

/** The one way that a check is stored: its payments move with it. */
export async function writeCheck(farm: StagedFarm, given: Check): Promise<void> {
  const check = withSums(given);
  for (const { id } of await farm.range('payments', { index: 'byCheck', key: [check.id] }))
    await farm.delete('payments', id);
  await farm.put('checks', check);
  for (const payment of paymentsOf(check)) await farm.put('payments', payment);
}
