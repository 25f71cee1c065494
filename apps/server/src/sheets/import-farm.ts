/**
 * Brings a ZIP from "Download everything" into a new farm, as the same rows. Running its commands again would not do:
 * a ledger's figures depend on the order and the day of each.
 */
import { createHash } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { type Change, entryOf, type Member, type Row, TABLE_NAMES, type TableName } from '@grain/ledger';
import { z } from 'zod';
import { SqlFarm } from '../db/sql-farm';
import { commitToFarm } from '../farms/commit';
import { type Caller, checkMember } from '../farms/membership';
import { type Commit, saveHistory } from '../farms/save-commit';
import { callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import { ApiError } from '../http/api-error';
import type { App } from '../http/app-type';
import { LIMITS } from '../limits';
import { storePhoto } from '../photos/store-photo';
import { photoKeyIn } from '../records/present';
import type { Services } from '../services';
import { FarmZip } from './read-farm-zip';
import { openSpool } from './spool';

const answerSchema = z.object({ records: z.record(z.string(), z.int()), photos: z.int() });

/** Stands in the farm while its records arrive, and lets the same ZIP carry on after a stop. */
type Marker = Row<'imports'>;

/** Answers the file's digest. */
async function receive(body: Readable, file: FileHandle): Promise<string> {
  const hash = createHash('sha256');
  let size = 0;
  for await (const piece of body as AsyncIterable<Buffer>) {
    if ((size += piece.length) > LIMITS.farmZipBytes)
      throw new ApiError(413, 'too_large', 'The limit is 16 GB.');
    hash.update(piece);
    await file.appendFile(piece);
  }
  return hash.digest('hex');
}

function commit(
  services: Services,
  caller: Caller,
  work: (commit: Commit) => Promise<Change[]>,
): Promise<void> {
  return commitToFarm(services, caller.farmId, async (locked) => {
    await checkMember(locked.tx, caller);
    return { changes: await work(locked), history: [], result: undefined };
  });
}

function put(table: TableName, row: Row): Change {
  return { table, id: row.id, before: undefined, after: row } as Change;
}

async function refuseIfInUse({ tx, farmId }: Pick<Commit, 'tx' | 'farmId'>): Promise<void> {
  for (const table of TABLE_NAMES.filter((name) => name !== 'members')) {
    if (await tx.selectFrom(table).select('id').where('farmId', '=', farmId).limit(1).executeTakeFirst())
      throw new ApiError(
        409,
        'not_empty',
        'This farm already has records. Make a new farm, and import the ZIP into that.',
      );
  }
}

async function begin(services: Services, caller: Caller, zip: FarmZip, id: string): Promise<Marker> {
  const marker = { id, importId: id, fileName: null, kind: 'everything', added: 0, updated: 0, steps: null };
  const entered = { createdBy: caller.userId, entry: 0, updatedAt: new Date(services.now()).toISOString() };
  await commit(services, caller, async (locked) => {
    await refuseIfInUse(locked);
    // The order of entry follows from the farm's version, and what is entered from now on must come last.
    locked.version += Math.ceil(zip.lastEntry / entryOf(1, 0));
    await locked.tx
      .updateTable('farms')
      .set({ version: locked.version })
      .where('id', '=', caller.farmId)
      .execute();
    entered.entry = entryOf(locked.version, 0);
    return [put('imports', { ...marker, ...entered })];
  });
  return { ...marker, ...entered };
}

/** The old team keeps its names on the records, and nobody is let in by a file. */
async function strangersIn({ tx, farmId }: Commit, team: Member[]): Promise<Member[]> {
  const here = await tx.selectFrom('members').select('id').where('farmId', '=', farmId).execute();
  const strangers = team.filter(({ id }) => here.every((member) => member.id !== id));
  return strangers.map((member) => ({ ...member, status: 'removed' }));
}

async function saveRecords(services: Services, caller: Caller, zip: FarmZip, marker: Marker): Promise<void> {
  for (const table of TABLE_NAMES) {
    await zip.eachRows(table, (rows) =>
      commit(services, caller, async (locked) =>
        (table === 'members' ? await strangersIn(locked, rows as Member[]) : rows).map((row) =>
          put(table, row),
        ),
      ),
    );
  }

  const [{ farmId }, version] = [caller, marker.entry / entryOf(1, 0)];
  const { database } = services;
  await database.write((tx) =>
    tx.deleteFrom('history').where('farmId', '=', farmId).where('version', '=', version).execute(),
  );
  let position = zip.eventCount;
  await zip.eachEvents(async (events) => {
    position -= events.length;
    await database.write((tx) => saveHistory({ tx, farmId, version }, events.reverse(), position));
  });
  await commit(services, caller, async () => [
    { table: 'imports', id: marker.id, before: marker, after: undefined },
  ]);
}

async function importFarm(
  services: Services,
  caller: Caller,
  body: Readable,
): Promise<z.output<typeof answerSchema>> {
  const { farmId, userId } = caller;
  const { allowances, database, now } = services;
  allowances.refuseIfSpent(userId, ['history', 'photos'], now());
  const file = await openSpool(services);
  try {
    const digest = await receive(body, file);
    const begun = await new SqlFarm(database.read, farmId).get('imports', digest);
    if (!begun) await refuseIfInUse({ tx: database.read, farmId });
    const zip = await FarmZip.open(file);
    await zip.check();

    // Photos go first. They may run into the day's allowance, and the farm is then still empty.
    for (const key of zip.photoKeys)
      await storePhoto(services, caller, { key: photoKeyIn(farmId, key), bytes: await zip.photo(key) });
    allowances.spend(userId, { history: zip.recordBytes });
    await saveRecords(services, caller, zip, begun ?? (await begin(services, caller, zip, digest)));
    return { records: zip.counts, photos: zip.photoKeys.size };
  } finally {
    await file.close();
  }
}

export function importFarmRoutes(app: App, services: Services): void {
  // Years of photos do not fit in memory, so the body goes to disk as it comes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, body, done) => done(null, body));
  app.post(
    '/farms/:farmId/imports/everything',
    {
      config: { access: 'owner', turns: 'imports' },
      schema: {
        tags: ['imports'],
        summary: 'Fill a new farm from the ZIP of “Download everything”, sent as the body',
        params: farmParams,
        response: { 200: answerSchema },
      },
    },
    (request) =>
      importFarm(
        services,
        callerOf(request),
        request.body instanceof Readable ? request.body : Readable.from([]),
      ),
  );
}
