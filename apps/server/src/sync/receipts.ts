import type { Receipt } from '@grain/sync';
import { isAmong } from '../db/among';
import { runCompiled } from '../db/compiled';
import { insertRows } from '../db/insert-rows';
import type { FarmWrite } from '../farms/write-farm';

/** The receipts that this member already has for these commands, by command id. */
export async function readReceipts(
  { tx, farmId, member }: FarmWrite,
  commands: readonly { id: string }[],
): Promise<Map<string, Receipt>> {
  const ids = JSON.stringify(commands.map(({ id }) => id));
  const rows = await runCompiled(tx, 'receipts', [farmId, member.id, ids], () =>
    tx
      .selectFrom('receipts')
      .select(['commandId', 'version', 'refusal'])
      .where('farmId', '=', farmId)
      .where('userId', '=', member.id)
      .where(isAmong(tx, 'commandId', ids)),
  );
  return new Map(
    rows.map(({ commandId: id, version, refusal }) => [
      id,
      { id, version, refusal: JSON.parse(refusal ?? 'null') as Receipt['refusal'] },
    ]),
  );
}

export function saveReceipts({ tx, farmId, member }: FarmWrite, receipts: Receipt[]): Promise<void> {
  return insertRows(
    tx,
    { table: 'receipts', columns: ['farmId', 'userId', 'commandId', 'version', 'refusal'] },
    receipts.map(({ id, version, refusal }) => [
      farmId,
      member.id,
      id,
      version,
      refusal && JSON.stringify(refusal),
    ]),
  );
}
