import type { FarmReader, Member } from '@grain/ledger';
import { runCompiled } from '../db/compiled';
import type { Sql } from '../db/database';
import { SqlFarm } from '../db/sql-farm';
import type { Services } from '../services';
import { checkMember, notMember, type Caller } from './membership';

export interface FarmRead {
  tx: Sql;
  farmId: string;
  farm: FarmReader;
  member: Member;
  version: number;
}

/** Reads a farm as it stood at one version, with the member as they stood then too. */
export function readFarm<T>(
  { database, turns }: Services,
  caller: Caller,
  work: (read: FarmRead) => Promise<T>,
): Promise<T> {
  const { farmId } = caller;
  const read = async (tx: Sql): Promise<T> => {
    const member = await checkMember(tx, caller);
    const [row] = await runCompiled(tx, 'farm version', [farmId], () =>
      tx.selectFrom('farms').select('version').where('id', '=', farmId),
    );
    if (!row) throw notMember();
    return work({ tx, farmId, farm: new SqlFarm(tx, farmId), member, version: row.version });
  };
  return turns.reads.take(farmId, () => database.snapshot(read));
}
