import type { Sql } from '../database';

/** What was told of a payment is told of its check. A settlement's payments were named `ID:1`, `ID:2` and so on. */
export async function moveHistoryToChecks(tx: Sql): Promise<void> {
  const told = await tx
    .selectFrom('history')
    .select(['farmId', 'recordId'])
    .distinct()
    .where('table', '=', 'payments')
    .execute();
  for (const { farmId, recordId } of told) {
    await tx
      .updateTable('history')
      .set({ table: 'checks', recordId: recordId.replace(/:\d+$/, '') })
      .where('farmId', '=', farmId)
      .where('recordId', '=', recordId)
      .where('table', '=', 'payments')
      .execute();
  }
}
