import { entryOf, Posting } from '@grain/ledger';
import type { Trust } from '../backups/lost-access';
import type { Sql } from '../db/database';
import { SqlFarm } from '../db/sql-farm';
import { saveCommit } from '../farms/save-commit';

const STEPPED_DOWN = { role: 'employee', canFinance: false } as const;

/**
 * Versions leap to the time, in hundredths of a second. No farm commits that often for long, so every write from here
 * on outranks every lost one, also when the same backup is restored twice.
 */
function versionAt(now: number): number {
  return Math.floor(now / 10);
}

/**
 * Makes a database that was just restored from a backup safe to serve. Call it in a write transaction, before any
 * request can see the restored rows. The backup knows nothing of who was removed since, so nobody stays signed in,
 * no invite works, and each employee waits for an Owner's word, as does an Owner whom `trust` leaves out.
 * The new epoch tells devices to resend.
 */
export async function afterRestore(tx: Sql, now: number, trust?: Trust): Promise<void> {
  for (const table of ['sessions', 'resets', 'invites'] as const) await tx.deleteFrom(table).execute();

  for (const farm of await tx.selectFrom('farms').select(['id', 'version', 'epoch']).execute()) {
    const version = Math.max(farm.version + 1, versionAt(now));
    const epoch = Math.max(farm.epoch + 1, now);
    await tx.updateTable('farms').set({ version, epoch }).where('id', '=', farm.id).execute();

    const posting = new Posting(new SqlFarm(tx, farm.id));
    for (const member of await posting.farm.range('members', { index: 'byStatus', key: ['active'] })) {
      if (trust ? trust.ownerOf.get(farm.id) === member.id : member.role === 'owner') continue;
      const steppedDown = trust?.formerOwners.has(`${farm.id} ${member.id}`) && STEPPED_DOWN;
      const context = { actor: member, now: new Date(now).toISOString(), entry: entryOf(version, 0) };
      await posting.setMember({ ...member, ...steppedDown, status: 'suspended' }, 'server.restore', context);
    }
    await saveCommit({ tx, farmId: farm.id, version }, await posting.finish());
  }
}
