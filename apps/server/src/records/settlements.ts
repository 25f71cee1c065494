import type { FarmReader, Payment } from '@grain/ledger';
import { z } from 'zod';
import { notFound } from '../http/api-error';
import { present, RECORD_SCHEMAS, type Viewer } from './present';

export const settlementSchema = z.object({ id: z.string(), payments: z.array(RECORD_SCHEMAS.payments) });

/** A settlement has no row of its own: it is the payments that one check made. */
export async function paymentsOfSettlement(farm: FarmReader, id: string): Promise<Payment[]> {
  const payments = await farm.range('payments', { index: 'bySettlement', key: [id] });
  if (payments.length === 0) throw notFound('settlement');
  return payments;
}

export async function presentSettlement(
  farm: FarmReader,
  id: string,
  viewer: Viewer,
): Promise<z.infer<typeof settlementSchema>> {
  const payments = await paymentsOfSettlement(farm, id);
  return { id, payments: payments.map((payment) => present('payments', payment, viewer)) };
}
