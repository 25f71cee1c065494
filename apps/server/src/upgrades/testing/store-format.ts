// npm run store-format: writes the fixtures of a new format. Those of a released one are never written again.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { FORMAT } from '@grain/ledger';
import { sql } from 'kysely';
import { COLUMNS } from '../../db/columns';
import { readSettings } from '../../settings';
import { Phone } from '../../sync/testing/phone';
import { PASSWORD } from '../../testing/client';
import { AS_JPEG, JPEG, plantFarm, ROLES, type Crew } from '../../testing/planted-farm';
import { createTestStorage } from '../../testing/test-database';
import { startTestServer } from '../../testing/test-server';
import { backUp } from '../../backups/back-up';
import { bundleRelease } from './bundle-release';
import { playStory } from './store-story';
import { STORED_OWNER, storedFormat } from './stored-formats';

const stored = storedFormat(FORMAT);
if (existsSync(stored.folder)) {
  console.error(`${stored.folder} exists. If that format was never released, delete the folder first.`);
  process.exit(1);
}

const { env, remove } = await createTestStorage({ sqlite: true });
const server = await startTestServer(env);
const people = await Promise.all(
  ROLES.map(async (role) => [role, await server.signUp(`${role}@example.com`)]),
);
const { farmId, crew } = await plantFarm(server, Object.fromEntries(people) as Crew);
const owner = crew.owner.under(`/farms/${farmId}`);
await owner.ok('PUT', '/tickets/spot/photo', Buffer.concat([JPEG, Buffer.from('replaced')]), AS_JPEG);
await owner.ok('PUT', '/tickets/spot/photo', JPEG, AS_JPEG);
await owner.delete('/bins/unused');

// An edit from a device leaves a receipt.
const phone = new Phone(server.url);
const client = await phone.start();
await client.auth.signIn({ email: STORED_OWNER, password: PASSWORD });
const farm = await phone.openFarm(client, farmId);
await farm.sync();
await farm.records.submit({
  name: 'ticket.save',
  input: { id: 'stored', isNew: false, changes: { note: 'Señor “Wet”' } },
});
await farm.sync();
phone.kill();

mkdirSync(stored.folder, { recursive: true });
const { devices, figures } = await playStory(server, {
  backup: async () => void (await backUp(readSettings(env), stored.backup, Date.now())),
  async database() {
    const copy = join(env.DATA_DIR, 'copy.sqlite');
    await sql`vacuum into ${copy}`.execute(server.services.database.read);
    writeFileSync(stored.database, gzipSync(readFileSync(copy)));
  },
});
await server.close();
await remove();

writeFileSync(stored.devices, gzipSync(JSON.stringify(devices)));
writeFileSync(stored.figures, `${JSON.stringify(figures, null, 2)}\n`);
writeFileSync(stored.release, gzipSync(await bundleRelease()));
writeFileSync(
  join(import.meta.dirname, `../../db/migrations/columns/format-${FORMAT}.json`),
  JSON.stringify(COLUMNS),
);
console.log(`Wrote ${stored.folder}`);
