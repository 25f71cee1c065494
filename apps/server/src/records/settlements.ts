import type { FarmReader } from '@grain/ledger';
import { z } from 'zod';
import { findRecord } from './find-record';
import { present, RECORD_SCHEMAS, type Viewer } from './present';

export const settlementSchema = z.object({ id: z.string(), payments: z.array(RECORD_SCHEMAS.payments) });

/** A settlement is a check, given as its payments. */
export async function presentSettlement(
  farm: FarmReader,
  id: string,
  viewer: Viewer,
): Promise<z.infer<typeof settlementSchema>> {
  await findRecord(farm, 'checks', id);
  const payments = await farm.range('payments', { index: 'byCheck', key: [id] });
  return { id, payments: payments.map((payment) => present('payments', payment, viewer)) };
}
