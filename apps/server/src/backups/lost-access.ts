// A backup cannot know who lost access after it was taken. So each such loss is noted beside the backups at once.
import { z } from 'zod';
import type { Sql } from '../db/database';
import { readJson, writeJson, type FileStore } from '../files/file-store';
import type { Services } from '../services';

const FOLDER = 'access';

/** An account's new password, or a farm of which it is no longer an Owner. */
const lossSchema = z.object({
  userId: z.string(),
  at: z.number(),
  passwordHash: z.string().optional(),
  farmId: z.string().optional(),
});

type Loss = z.infer<typeof lossSchema>;
export type Noting = Pick<Services, 'backupStore' | 'log' | 'now'>;

/** Call it after the commit. It never throws: a store that is down must not keep anyone from being put out. */
export async function noteLostAccess(
  { backupStore, log, now }: Noting,
  loss: Omit<Loss, 'at'>,
): Promise<void> {
  const key = `${FOLDER}/${[loss.userId, loss.farmId].filter(Boolean).join('.')}.json`;
  await writeJson(backupStore, key, { ...loss, at: now() }).catch((err: unknown) =>
    log.error({ err, userId: loss.userId }, 'could not note a change of access; take a backup soon'),
  );
}

export async function lossesSince(stores: FileStore[], takenAt: string): Promise<Loss[]> {
  const losses: Loss[] = [];
  for (const store of stores) {
    for await (const { key } of store.list(FOLDER)) {
      const loss = await readJson(store, key, lossSchema);
      if (loss && loss.at >= Date.parse(takenAt)) losses.push(loss);
    }
  }
  return losses.sort((a, b) => a.at - b.at);
}

export interface FarmWithoutOwner {
  id: string;
  name: string;
  /** The e-mail addresses of those who were its Owners in the backup. */
  owners: string[];
}

/** Whose word counts in a restored database. */
export interface Trust {
  /** By farm, the one Owner who stays in. */
  ownerOf: Map<string, string>;
  /** As "farmId userId": those who were noted as Owners no longer. */
  formerOwners: Set<string>;
  withoutOwner: FarmWithoutOwner[];
}

/**
 * Sets the newer passwords, and decides which Owners stay in. Of two Owners either may have removed the other, and
 * a note can be missing, so only a farm's sole remaining Owner does.
 */
export async function applyLosses(tx: Sql, losses: Loss[]): Promise<Trust> {
  const formerOwners = new Set<string>();
  for (const { userId, farmId, passwordHash } of losses) {
    if (farmId) formerOwners.add(`${farmId} ${userId}`);
    if (passwordHash) await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  }

  const trust: Trust = { ownerOf: new Map(), formerOwners, withoutOwner: [] };
  for (const farm of await tx.selectFrom('farms').select(['id', 'name']).execute()) {
    const owners = await tx
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.id')
      .select(['users.id', 'users.email'])
      .where(({ and }) => and({ farmId: farm.id, role: 'owner', status: 'active' }))
      .execute();
    const [sole, ...others] = owners.filter(({ id }) => !formerOwners.has(`${farm.id} ${id}`));
    if (sole && others.length === 0) trust.ownerOf.set(farm.id, sole.id);
    else trust.withoutOwner.push({ ...farm, owners: owners.map(({ email }) => email) });
  }
  return trust;
}
